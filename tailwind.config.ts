import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { PALETTES, type Palette, TYPEFACES } from './src/shared/design/tokens';

function asVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([hue, hex]) => [`--${hue}`, hex]),
  );
}

export default {
  content: [
    './app/**/*.tsx',
    './src/**/components/*.{ts,tsx}',
    './src/**/*.tsx',
  ],
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  // Otherwise every element carries 50 variables, and restyling a frame is slow.
  experimental: { optimizeUniversalDefaults: true },
  corePlugins: { preflight: false },
  theme: {
    colors: Object.fromEntries(
      Object.keys(PALETTES.light).map((hue) => [hue, `var(--${hue})`]),
    ),
    fontFamily: Object.fromEntries(
      Object.entries(TYPEFACES).map(([weight, name]) => [
        weight,
        [name, 'sans-serif'],
      ]),
    ),
    extend: { borderRadius: { panel: '32px', field: '20px' } },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': asVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': asVariables(PALETTES.dark),
        },
      }),
    ),
  ],
} satisfies Config;
