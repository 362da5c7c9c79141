import { createStandardText, readNoticeFiles, type Notice } from './licenceText';

const APACHE_LICENCE_DIRECTORY = 'node_modules/@iabtcf/core';

function createMitNotice(name: string, copyrightHolder: string): Notice {
  return { name, licence: 'MIT', text: createStandardText('MIT', copyrightHolder) };
}

/** Returns the notices of artwork, fonts and native code, which package-lock.json does not list. */
export function listCredits(): Notice[] {
  const readFontNotice = (name: string) =>
    readNoticeFiles(`node_modules/@expo-google-fonts/${name}`);
  return [
    {
      name: 'Bricolage Grotesque',
      licence: 'OFL-1.1',
      text: readFontNotice('bricolage-grotesque'),
    },
    { name: 'Figtree', licence: 'OFL-1.1', text: readFontNotice('figtree') },
    {
      name: 'Lettering in illustrations',
      licence: 'OFL-1.1',
      text: 'The illustrations are lettered in Anton, Bricolage Grotesque, Caveat, DM Mono, Fraunces, Lilita One and Pacifico, each under the SIL Open Font License 1.1.',
    },
    createMitNotice('Fluent Emoji', 'Microsoft Corporation.'),
    {
      name: 'Phosphor Icons',
      licence: 'MIT',
      text: readNoticeFiles('node_modules/phosphor-react-native'),
    },
    {
      name: 'Cutout model',
      licence: 'Training material',
      text: 'The cutout model was trained on synthetic scenes made from Iconify icon sets (Apache-2.0, MIT, CC0-1.0), Fontsource fonts (OFL-1.1, Apache-2.0), and images from furniture_sim, ambientCG and scikit-image (Apache-2.0, CC0-1.0, public domain).',
    },
    { name: 'Skia', licence: 'BSD-3-Clause', text: readNoticeFiles('node_modules/canvaskit-wasm') },
    createMitNotice('ONNX Runtime', 'Microsoft Corporation'),
    createMitNotice('Hermes', 'Meta Platforms, Inc. and affiliates.'),
    createMitNotice('SDWebImage', 'Olivier Poitrey'),
    createMitNotice('TOCropViewController', 'Tim Oliver'),
    createMitNotice('ZipArchive', 'ZipArchive, https://github.com/ZipArchive'),
    {
      name: 'AndroidSVG, AndroidX, Kotlin, OkHttp, uCrop and Zip4j',
      licence: 'Apache-2.0',
      text: readNoticeFiles(APACHE_LICENCE_DIRECTORY),
    },
    { name: 'SQLite', licence: 'Public domain', text: 'SQLite is in the public domain.' },
    {
      name: 'Google SDKs',
      licence: 'Google’s terms',
      text: 'The Google Mobile Ads SDK, the User Messaging Platform, ML Kit and the Play Billing Library are used under Google’s terms of service.',
    },
  ];
}
