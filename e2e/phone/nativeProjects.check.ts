import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PALETTES } from '@/theme/colors';

import { dependencies } from '../../package.json';
import { expo } from './support/expo';
import { PROJECT_ROOT } from './support/projectRoot';

const copy = mkdtempSync(join(tmpdir(), 'kick-feedback-prebuild-'));
const read = (path) => readFileSync(join(copy, path), 'utf8');

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets/images']) {
    cpSync(join(PROJECT_ROOT, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  expo(copy, 'prebuild', '--no-install');
});
afterAll(() => rmSync(copy, { recursive: true }));

/** Merges manifests as Gradle does: the libraries', then the app's, then the build type's. */
function permissionsOf(buildType) {
  const packages = new Set([...Object.keys(dependencies), ...readdirSync(join(copy, 'node_modules'))]);
  const folders = [...packages].map((name) => `node_modules/${name}/android/src/main`);
  const manifests = [...folders, 'android/app/src/main', `android/app/src/${buildType}`]
    .map((folder) => `${folder}/AndroidManifest.xml`)
    .filter((path) => existsSync(join(copy, path)));
  const granted = new Set();
  for (const [tag, name] of manifests
    .map(read)
    .join()
    .matchAll(/<uses-permission[^>]*name="([^"]+)"[^>]*>/g)) {
    granted[tag.includes('tools:node="remove"') ? 'delete' : 'add'](name.replace('android.permission.', ''));
  }
  return [...granted].sort();
}

describe('Android', () => {
  test('a release build may use the camera and vibrate, and nothing else', () => {
    expect(permissionsOf('release')).toEqual(['CAMERA', 'VIBRATE']);
  });

  test('a debug build can still reach Metro', () => {
    expect(permissionsOf('debug')).toContain('INTERNET');
  });

  test('storage may grow to 2,048 MB, and is not backed up to the cloud', () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=2048$/m);
    expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
  });

  test("the icon and the splash are in the theme's red", () => {
    const colours = read('android/app/src/main/res/values/colors.xml');
    for (const name of ['iconBackground', 'splashscreen_background']) {
      expect(colours).toContain(`<color name="${name}">${PALETTES.light.brand}</color>`);
    }
  });
});

describe('iOS', () => {
  const plist = () => read('ios/KickFeedback/Info.plist').replace(/>\s+</g, '><');

  test('the camera prompt says what becomes of the picture', () => {
    expect(plist()).toMatch(
      /<key>NSCameraUsageDescription<\/key><string>[^<]*stays on this phone[^<]*<\/string>/,
    );
  });

  test('a release build asks for nothing else', () => {
    const asked = [...plist().matchAll(/<key>NS(\w+)UsageDescription/g)].map(([, name]) => name);
    expect(asked).toEqual(['Camera', 'LocalNetwork']);
    expect(read('ios/KickFeedback.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('storage is not backed up to the cloud', () => {
    expect(plist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
  });
});
