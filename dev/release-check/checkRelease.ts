import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { TEST_CUSTOMER } from '../server/seed/seedTestCustomer';

const CLIENT_DIRECTORY = join(import.meta.dirname, '../../client');
const OUTPUT_DIRECTORY = join(CLIENT_DIRECTORY, 'dist');
const MAX_BUNDLE_BYTES = 7_000_000;
/** Three text weights and one icon set. */
const EXPECTED_FONT_COUNT = 4;
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(client\/)?(dev|test)\/|node_modules\/(react-native-web|react-dom|maplibre-gl)\//;

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];
const EXPECTED_IOS_PERMISSIONS = [
  // expo-dev-client adds it, with a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];

interface PlatformExport {
  bundle: string;
  assets: { ext: string }[];
}

function runExpo(commandLine: string): string {
  return execFileSync('npx', ['expo', ...commandLine.split(' ')], {
    cwd: CLIENT_DIRECTORY,
    env: {
      EXPO_PUBLIC_API_URL: 'https://jekpas.example',
      GOOGLE_MAPS_API_KEY: 'example',
      ...process.env,
    },
    encoding: 'utf8',
  });
}

function readOutputFile(fileName: string): string {
  return readFileSync(join(OUTPUT_DIRECTORY, fileName), 'utf8');
}

function checkBundle(platform: string, { bundle, assets }: PlatformExport): void {
  const bundleBytes = statSync(join(OUTPUT_DIRECTORY, bundle)).size;
  const sources: string[] = JSON.parse(readOutputFile(`${bundle}.map`)).sources;
  console.log(`${platform}: ${(bundleBytes / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  assert(bundleBytes < MAX_BUNDLE_BYTES, `${bundle} exceeds ${MAX_BUNDLE_BYTES} bytes`);
  assert(sources.includes('/client/src/App.tsx'), 'Source paths are not relative to the project');
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  assert(
    !readOutputFile(bundle).includes(TEST_CUSTOMER.name),
    `${bundle} contains the test customer`,
  );
  assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, EXPECTED_FONT_COUNT);
}

function checkPermissions(): void {
  const { android, ios } = JSON.parse(runExpo('config --type introspect --json'))._internal
    .modResults;
  const entries: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const androidPermissions = entries
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']?.replace('android.permission.', ''));
  const iosPermissions = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(iosPermissions.sort(), EXPECTED_IOS_PERMISSIONS);
}

checkPermissions();
runExpo('export --platform android --platform ios --source-maps');
const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));
for (const platform of ['android', 'ios']) checkBundle(platform, fileMetadata[platform]);
