// Reads the native projects that Expo writes from app.json. Nothing here compiles them.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {AndroidConfig} = require('expo/config-plugins');

const PROJECT = path.join(__dirname, '../..');

let root;
let manifest;

const read = name => fs.readFileSync(path.join(root, name), 'utf8');

beforeAll(async () => {
  root = fs.mkdtempSync(path.join(os.tmpdir(), 'flashcards-'));
  ['app.json', 'package.json', 'assets', 'plugins'].forEach(name =>
    fs.cpSync(path.join(PROJECT, name), path.join(root, name), {
      recursive: true,
    }),
  );
  fs.symlinkSync(
    path.join(PROJECT, 'node_modules'),
    path.join(root, 'node_modules'),
    'junction',
  );
  execFileSync(
    process.execPath,
    [path.join(PROJECT, 'scripts/expo.js'), 'prebuild', '--no-install'],
    {cwd: root, stdio: 'pipe'},
  );
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(root, 'android/app/src/main/AndroidManifest.xml'),
  );
}, 180000);

afterAll(() => fs.rmSync(root, {recursive: true}));

test('iOS starts through a scene, as Xcode 27 requires', () => {
  expect(read('ios/ItalianFlashcards/Info.plist')).toMatch(
    /UIApplicationSceneManifest.*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</s,
  );
  expect(read('ios/ItalianFlashcards/AppDelegate.swift')).toContain(
    'ExpoReactNativeFactoryProvider',
  );
});

test('Android keeps its activity, and so its speech engine, when the font size or language changes', () => {
  const {$: activity} = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  expect(activity['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining([
      'fontScale',
      'layoutDirection',
      'locale',
      'orientation',
      'uiMode',
    ]),
  );
});

test('an Android release joins device backups and allows no plain HTTP, as the manual says', () => {
  const {$: application} =
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  expect(application['android:allowBackup']).toBe('true');
  expect(application).not.toHaveProperty('android:fullBackupContent');
  expect(application).not.toHaveProperty('android:dataExtractionRules');
  expect(application).not.toHaveProperty('android:usesCleartextTraffic');
});
