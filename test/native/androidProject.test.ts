import { existsSync, readdirSync } from 'node:fs';

import appJson from '../../app.json';
import packageJson from '../../package.json';
import { colors } from '../../src/theme/colors';
import { fontFamilies } from '../../src/theme/typography';
import { readText, readXml, resolvePath } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const buildScript = readText('android/app/build.gradle');

/** Merges the app's manifests with those of its npm dependencies. Maven manifests are not read. */
function listPermissions(buildType) {
  const declarations = [
    `android/app/src/${buildType}`,
    MAIN_DIRECTORY,
    ...Object.keys(packageJson.dependencies).map((name) => `node_modules/${name}/android/src/main`),
  ]
    .map((directory) => `${directory}/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(resolvePath(manifestPath)))
    .flatMap((manifestPath) => readXml(manifestPath).manifest[0]['uses-permission'] ?? []);
  const getName = (declaration) => declaration['android:name'].replace('android.permission.', '');
  const removedNames = declarations.filter((item) => item['tools:node'] === 'remove').map(getName);
  return [...new Set(declarations.map(getName))].filter((name) => !removedNames.includes(name));
}

it('has no network permission in release, only those for notifications and haptics', () => {
  expect(listPermissions('release').sort()).toEqual([
    'ACCESS_NOTIFICATION_POLICY',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

it('keeps the INTERNET permission in debug', () => {
  expect(listPermissions('debug')).toContain('INTERNET');
});

it('excludes app data from cloud backup', () => {
  const [application] = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`).manifest[0].application;
  const rules = readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);

  expect(application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  expect(rules['data-extraction-rules'][0]['cloud-backup'][0].exclude).toEqual(
    ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ domain, path: '.' })),
  );
});

it('signs only with a key from the environment', () => {
  expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
  expect(buildScript).not.toMatch(/Password\s+(?!System\.getenv)/);
});

it('agrees with app.json on the name', () => {
  const { string } = readXml(`${MAIN_DIRECTORY}/res/values/strings.xml`).resources[0];
  const activitySource = readText(`${MAIN_DIRECTORY}/java/com/dropwise/app/MainActivity.kt`);

  expect(string).toContainEqual({ name: 'app_name', '#text': appJson.displayName });
  expect(activitySource).toContain(`getMainComponentName(): String = "${appJson.name}"`);
});

it("has the application id and package.json's version", () => {
  expect(buildScript).toContain('applicationId "com.dropwise.app"');
  expect(buildScript).toContain('versionName packageJson.version');
});

it("launches on the theme's background color", () => {
  const { color } = readXml(`${MAIN_DIRECTORY}/res/values/colors.xml`).resources[0];

  expect(color).toContainEqual({ name: 'app_background', '#text': colors.background });
});

it.each(Object.values(fontFamilies))('packages the font %s', (fontFamily) => {
  expect(buildScript).toContain('assets.srcDirs += ["../../assets"]');
  expect(readdirSync(resolvePath('assets/fonts'))).toContain(`${fontFamily}.ttf`);
});

it.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])(
  'has the notification icon that the adapter names at %s',
  (density) => {
    const adapterSource = readText('src/services/native/notificationScheduler.ts');
    const iconName = /SMALL_ICON_NAME = '(\w+)'/.exec(adapterSource)?.[1];

    const fileNames = readdirSync(resolvePath(`${MAIN_DIRECTORY}/res/drawable-${density}`));

    expect(fileNames).toContain(`${iconName}.png`);
  },
);
