import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { packages } from '../../package-lock.json';

let project;

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'shunting-prebuild-'));
  for (const name of ['app.json', 'app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(name, join(project, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: project,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
}, 180_000);

afterAll(() => rmSync(project, { recursive: true, force: true }));

const read = (path) => readFileSync(resolve(project, path), 'utf8');

const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
const manifest = (path) => parser.parse(read(path)).manifest;
const appManifest = (sourceSet) => manifest(`android/app/src/${sourceSet}/AndroidManifest.xml`);

const libraryManifests = () =>
  Object.keys(packages)
    .flatMap((folder) => ['android', 'ReactAndroid'].map((name) => join(folder, name)))
    .map((folder) => resolve(folder, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map(manifest);

/** Merges as Android's build does: libraries, then the main manifest, then the build type's. */
function permissionsOf(buildType) {
  const granted = new Set();
  for (const layer of [...libraryManifests(), appManifest('main'), appManifest(buildType)]) {
    for (const permission of [layer['uses-permission'] ?? []].flat()) {
      const name = permission['android:name'].replace('android.permission.', '');
      if (permission['tools:node'] === 'remove') granted.delete(name);
      else granted.add(name);
    }
  }
  return [...granted];
}

test('an Android release may only vibrate', () => {
  expect(libraryManifests().length).toBeGreaterThan(10);
  expect(permissionsOf('release')).toEqual(['VIBRATE']);
});

test('an Android debug build can still reach its development server', () => {
  expect(permissionsOf('debug')).toContain('INTERNET');
});

test('Android makes no cloud backup', () => {
  expect(appManifest('main').application['android:allowBackup']).toBe('false');
});

test('iOS asks for no permission, has no iCloud and keeps its database out of backups', () => {
  const file = (name) => read(`ios/ShuntingPlanner/${name}`);
  expect(file('Info.plist')).not.toMatch(/UsageDescription|UIFileSharingEnabled/);
  expect(file('ShuntingPlanner.entitlements')).not.toContain('<key>');
  expect(file('AppDelegate.swift')).toMatch(/documentDirectory[^}]*isExcludedFromBackup = true/);
  expect(file('PrivacyInfo.xcprivacy')).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
});

test('both apps have their identifier, and Android its adaptive and themed icon', () => {
  expect(read('android/app/build.gradle')).toContain("applicationId 'org.shuntingplanner.app'");
  expect(read('ios/ShuntingPlanner.xcodeproj/project.pbxproj')).toContain(
    'org.shuntingplanner.app',
  );
  expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toMatch(
    /<foreground[^]*<monochrome/,
  );
});
