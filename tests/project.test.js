// The app's config, its text and its lint rules, which no screen test would notice going wrong.
import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import en from '@/locales/en.json';

const sources = ['app', 'components', 'hooks', 'ledger']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
  .filter((file) => /\.jsx?$/.test(file))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');

test('every refusal and every named text has its words', () => {
  const refusals = [...sources.matchAll(/new Refusal\('(\w+)'/g)].map(
    ([, code]) => `refusal.${code}`,
  );
  const named = [...sources.matchAll(/\bt\('([\w.]+)'/g)].map(([, key]) => key);
  const textAt = (key) => key.split('.').reduce((group, name) => group?.[name], en);
  expect(named.length).toBeGreaterThan(100);
  expect([...refusals, ...named].filter((key) => !textAt(key) && !textAt(`${key}_other`))).toEqual(
    [],
  );
});

test('the iOS build has its iCloud container and a scene, and backs up its records', () => {
  const output = execFileSync(process.execPath, [
    'node_modules/expo/bin/cli',
    'config',
    '--type',
    'introspect',
    '--json',
  ]);
  const { entitlements, infoPlist, bundleIdentifier } = JSON.parse(output).ios;
  expect(entitlements).toMatchObject({
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.ubiquity-container-identifiers': [`iCloud.${bundleIdentifier}`],
  });
  // Without the scene life cycle, iOS 27 stops the app at launch.
  expect(JSON.stringify(infoPlist.UIApplicationSceneManifest)).toContain('EXExpoAppSceneDelegate');
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  // The development launcher's string, which a release build strips.
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocalNetworkUsageDescription',
  ]);
});

/** The numbers of the `lines` of `file` that the linter refuses with `words`. */
function refusedLines(file, lines, words) {
  const command = [
    'node_modules/eslint/bin/eslint.js',
    '--format',
    'json',
    '--stdin',
    '--stdin-filename',
    file,
  ];
  const [{ messages }] = JSON.parse(
    spawnSync(process.execPath, command, { input: lines.join(';\n') }).stdout,
  );
  return messages.filter(({ message }) => words.test(message)).map(({ line }) => line);
}

test('the linter refuses what Hermes lacks', () => {
  const lacking = [
    '[].toSorted()',
    'Object.groupBy([], String)',
    'new Map().values().map(String)',
    'new Intl.PluralRules()',
    'new Intl.Locale("en")',
    'new Intl.NumberFormat().formatToParts(1)',
  ];
  expect(refusedLines('ledger/example.js', lacking, /Hermes/)).toEqual([1, 2, 3, 4, 5, 6]);
});

test('the linter refuses a way up the layers, around services/ or around the tap shield', () => {
  const imports = [
    "import '../app/App'",
    "import '@/components/Button'",
    "import 'expo-network'",
    "import { Pressable } from 'react-native'",
    "import '../ledger/days'",
  ];
  expect(refusedLines('hooks/example.js', imports, /layers|services|Touchable/)).toEqual([
    1, 2, 3, 4,
  ]);
});
