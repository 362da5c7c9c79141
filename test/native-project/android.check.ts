/* eslint-disable @typescript-eslint/no-floating-promises -- node:test awaits each test. */
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import { difference, uniq } from 'es-toolkit';
import { AndroidConfig, XML } from 'expo/config-plugins';

import packageJson from '../../package.json';
import { generateNativeProject, PROJECT_ROOT } from './expoProject';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const readGeneratedFile = generateNativeProject('android', {
  APP_BUNDLE_ID: 'org.example.check',
  ADMOB_ANDROID_APP_ID: 'ca-app-pub-1111111111111111~2222222222',
});

let manifest: Manifest;
let application: AndroidConfig.Manifest.ManifestApplication;

before(async () => {
  manifest = await parseManifest(readGeneratedFile('app/src/main/AndroidManifest.xml'));
  application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
});

async function parseManifest(xml: string) {
  return (await XML.parseXMLAsync(xml)) as Manifest;
}

/** Prebuild does not merge these. The manifests of their Maven dependencies are not available. */
function readLibraryManifests() {
  const paths = Object.keys(packageJson.dependencies).map((name) =>
    path.join(PROJECT_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
  );
  const sources = paths.filter(existsSync).map((file) => readFileSync(file, 'utf8'));
  return Promise.all(sources.map(parseManifest));
}

function getMetaData(name: string) {
  return { ...application['meta-data']?.find(({ $ }) => $['android:name'] === name)?.$ };
}

function getIntentData() {
  const { 'intent-filter': filters = [] } = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  return filters.flatMap((filter) => filter.data ?? []).map(({ $ }) => $);
}

test('the application id comes from APP_BUNDLE_ID', () => {
  assert.match(readGeneratedFile('app/build.gradle'), /applicationId\W+org\.example\.check'/);
});

test('the app and its libraries request exactly the expected permissions', async () => {
  const declarations = [manifest, ...(await readLibraryManifests())].flatMap(
    (source) => source.manifest['uses-permission'] ?? [],
  );
  const declared = declarations.map(({ $ }) => $['android:name']);
  const removed = declarations
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);

  assert.deepEqual(uniq(difference(declared, removed)).sort(), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.android.vending.BILLING',
  ]);
});

test('the minimum Android version has ImageDecoder', () => {
  assert.match(readGeneratedFile('gradle.properties'), /^android\.minSdkVersion=28$/m);
});

test('cloud backup is off, and no rule excludes files from device transfer', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], undefined);
});

test('Play services fetches the segmentation model at install time', () => {
  assert.deepEqual(getMetaData('com.google.mlkit.vision.DEPENDENCIES'), {
    'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
    'android:value': 'subject_segment',
    'tools:replace': 'android:value',
  });
});

test("the backend of ML Kit's metrics upload is removed", () => {
  const service = application.service?.find(({ $ }) =>
    $['android:name'].endsWith('.TransportBackendDiscovery'),
  );

  assert.match(JSON.stringify(service), /cct\.CctBackendFactory","tools:node":"remove"/);
});

test("the camera's barcode and document scanners are left out", () => {
  const properties = readGeneratedFile('gradle.properties');

  assert.match(properties, /^expo\.camera\.barcode-scanner-enabled=false$/m);
  assert.match(properties, /^expo\.camera\.document-scanner-enabled=false$/m);
});

test('the ad app id comes from ADMOB_ANDROID_APP_ID', () => {
  assert.equal(
    getMetaData('com.google.android.gms.ads.APPLICATION_ID')['android:value'],
    'ca-app-pub-1111111111111111~2222222222',
  );
});

test('ad measurement waits for consent', () => {
  const metaData = getMetaData('com.google.android.gms.ads.DELAY_APP_MEASUREMENT_INIT');

  assert.equal(metaData['android:value'], 'true');
});

test('minification keeps the consent SDK', () => {
  assert.match(readGeneratedFile('app/proguard-rules.pro'), /-keep class \S+consent_sdk/);
});

test('the app opens content URIs by MIME type', () => {
  const contentData = getIntentData().filter((data) => data['android:scheme'] === 'content');

  assert.deepEqual(
    contentData.map((data) => data['android:mimeType']),
    ['application/vnd.stickerboard.stickerpack', 'application/octet-stream'],
  );
});

test('the app opens stickerboard links', () => {
  assert.ok(getIntentData().some((data) => data['android:scheme'] === 'stickerboard'));
});

test('the widget provider is registered', () => {
  assert.deepEqual(
    application.receiver?.map(({ $ }) => $['android:name']),
    ['.BoardWidgetProvider'],
  );
});

test('the initial widget layout exists', () => {
  const registry = readGeneratedFile('app/src/main/expo-widgets-layout-registry.config.json');
  const { widgets } = JSON.parse(registry) as { widgets: { initialLayout: string }[] };

  assert.ok(existsSync(path.join(PROJECT_ROOT, widgets[0].initialLayout)));
});

test('the widget description has a Japanese translation', () => {
  const resourceName = /<string name="board_widget_description">/;

  assert.match(readGeneratedFile('app/src/main/res/values/expo_widgets.xml'), resourceName);
  assert.match(readGeneratedFile('app/src/main/res/values-b+ja/strings.xml'), resourceName);
});

const readMainActivity = () =>
  readGeneratedFile('app/src/main/java/org/example/check/MainActivity.kt');

test('the activity stores an intent that arrives before JavaScript runs', () => {
  assert.match(readMainActivity(), /onNewIntent\(intent: Intent\) \{\s+setIntent\(intent\)/);
});

test('a restored activity does not reopen the file that first started it', () => {
  assert.match(readMainActivity(), /intent\.data = null[^}]+super\.onCreate/);
});
