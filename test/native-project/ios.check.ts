/* eslint-disable @typescript-eslint/no-floating-promises -- node:test awaits each test. */
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import plist from '@expo/plist';

import { generateNativeProject, PROJECT_ROOT } from './expoProject';

const PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const readGeneratedFile = generateNativeProject('ios', {
  APP_BUNDLE_ID: 'org.example.check',
  ADMOB_IOS_APP_ID: 'ca-app-pub-1111111111111111~3333333333',
});

function readPlist(relativePath: string) {
  // The clone gives the parsed dictionaries the prototype that strict equality compares.
  return structuredClone(plist.parse(readGeneratedFile(relativePath)) as Record<string, unknown>);
}

const infoPlist = readPlist('StickerBoard/Info.plist');
const xcodeProject = readGeneratedFile('StickerBoard.xcodeproj/project.pbxproj');

test('dependencies come from CocoaPods', () => {
  assert.match(readGeneratedFile('Podfile'), /use_expo_modules!/);
});

test('the app requests exactly the expected permissions', () => {
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  // The development launcher adds the local network key and removes it from release builds.
  assert.deepEqual(keys.sort(), [...PERMISSION_KEYS, 'NSLocalNetworkUsageDescription'].sort());
});

for (const language of ['en', 'ja']) {
  test(`every permission has a text in language ${language}`, () => {
    const strings = readGeneratedFile(
      `StickerBoard/Supporting/${language}.lproj/InfoPlist.strings`,
    );

    assert.deepEqual(strings.match(/NS\w+UsageDescription/g)?.sort(), PERMISSION_KEYS);
  });
}

test('the ad app id comes from ADMOB_IOS_APP_ID', () => {
  assert.equal(infoPlist.GADApplicationIdentifier, 'ca-app-pub-1111111111111111~3333333333');
});

test('ad measurement waits for consent', () => {
  assert.equal(infoPlist.GADDelayAppMeasurementInit, true);
});

test('the app declares the stickerpack file type', () => {
  assert.deepEqual(infoPlist.UTExportedTypeDeclarations, [
    {
      UTTypeIdentifier: 'org.example.check.stickerpack',
      UTTypeDescription: 'Sticker pack',
      UTTypeConformsTo: ['public.data', 'public.content'],
      UTTypeTagSpecification: {
        'public.filename-extension': ['stickerpack'],
        'public.mime-type': ['application/vnd.stickerboard.stickerpack'],
      },
    },
  ]);
});

test('the app owns the stickerpack file type', () => {
  assert.deepEqual(infoPlist.CFBundleDocumentTypes, [
    {
      CFBundleTypeName: 'Sticker pack',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Owner',
      LSItemContentTypes: ['org.example.check.stickerpack'],
    },
  ]);
});

test('an opened file arrives as a copy', () => {
  assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
});

test('the app opens stickerboard links', () => {
  assert.match(JSON.stringify(infoPlist.CFBundleURLTypes), /"stickerboard"/);
});

test('the project has a widget extension target below APP_BUNDLE_ID', () => {
  assert.match(xcodeProject, /productType = "com\.apple\.product-type\.app-extension"/);
  assert.match(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?org\.example\.check\.widget"?;/);
});

for (const target of ['StickerBoard', 'ExpoWidgetsTarget']) {
  test(`the only entitlement of ${target} is the app group`, () => {
    assert.deepEqual(readPlist(`${target}/${target}.entitlements`), {
      'com.apple.security.application-groups': ['group.org.example.check'],
    });
  });
}

test('the initial widget layout exists', () => {
  const registry = readGeneratedFile('ExpoWidgetsTarget/ExpoWidgetsLayoutRegistry.config.json');
  const { widgets } = JSON.parse(registry) as { widgets: { initialLayout: string }[] };

  assert.ok(existsSync(path.join(PROJECT_ROOT, widgets[0].initialLayout)));
});
