import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

const css = execFileSync(
  process.execPath,
  [
    require.resolve('tailwindcss/lib/cli'),
    '--no-autoprefixer',
    '-i',
    'src/shared/design/base.css',
  ],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

/** Under Jest, classes are inert until they are compiled as Metro would. */
export function applyNativeStyles() {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
}
