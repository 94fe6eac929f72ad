/** The parts of "nothing leaves the phone" that app.json has no setting for. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { withAppDelegate, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

// `blockedPermissions` would also cut a debug build off from its development server. A build
// type's own manifest outranks the main one and every library's.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"/>
</manifest>
`;

const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/release');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return mod;
    },
  ]);

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

// The database lives in Documents, which iCloud backs up unless the folder says otherwise.
const EXCLUDE_DOCUMENTS = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }

`;

const withoutICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUDE_DOCUMENTS)) return mod;
    if (!LAUNCH.test(contents)) throw new Error('AppDelegate.swift has no launch method');
    mod.modResults.contents = contents.replace(LAUNCH, `$&${EXCLUDE_DOCUMENTS}`);
    return mod;
  });

const withPrivacy: ConfigPlugin = (config) => withoutICloudBackup(withOfflineRelease(config));

export default withPrivacy;
