import { expect, test } from 'vitest';
import { layerFaults, purityFaults } from './layers';
import { patternFaults } from './patterns';
import { sourceFile } from './source';

test('a feature may import an earlier one but not a later one', () => {
  const text = "import '../traffic/types'; import '../scope/rings';";
  expect(layerFaults(sourceFile('src/features/focus/rule.ts', text))).toEqual([
    'src/features/focus/rule.ts: imports src/features/scope/rings, which comes after it',
  ]);
});

test('a new feature must be given its place in the order', () => {
  expect(layerFaults(sourceFile('src/features/new/a.ts', ''))).toHaveLength(1);
});

test('React Native is found however deep under the step it is', () => {
  const files = [
    sourceFile('src/features/sky/step.ts', "import '../focus';"),
    sourceFile('src/features/focus/index.ts', "export * from './rule';"),
    sourceFile('src/features/focus/rule.ts', "import 'react-native';"),
    sourceFile('src/features/sky/useSky.ts', "import 'zustand';"),
  ];
  expect(purityFaults(files)).toEqual([
    'src/features/focus/rule: the pure step must not reach react-native',
  ]);
});

test.each([
  ['x\n'.repeat(301), 'has 301 lines'],
  ['try { f(); } catch { // fine\n }', 'swallows'],
  ['f().catch(() => undefined);', 'swallows'],
  ["import 'expo-haptics';", 'belongs behind'],
])('a banned pattern is named (%#)', (text, fault) => {
  expect(patternFaults(sourceFile('src/a.ts', text))).toEqual([
    expect.stringContaining(fault),
  ]);
});

test('a wrapper may import its library', () => {
  const file = sourceFile(
    'src/shared/design/feel.ts',
    "import 'expo-haptics';",
  );
  expect(patternFaults(file)).toEqual([]);
});
