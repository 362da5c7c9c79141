import { createStandardText, readNoticeFiles, type Notice } from './licenceText';

const APACHE_LICENCE_DIRECTORY = 'node_modules/@iabtcf/core';

/** Native libraries as name, licence and the copyright line of their licence file. */
const NATIVE_LIBRARIES = [
  ['Brotli', 'MIT', 'the Brotli Authors'],
  ['CSSColorParser', 'MIT', '2012 Dean McNamee; 2014-2017 Mapbox, Konstantin Käfer'],
  ['dav1d', 'BSD-2-Clause', 'VideoLAN and dav1d authors'],
  ['{fmt}', 'MIT', '2012 - present, Victor Zverovich and {fmt} contributors'],
  ['Glide', 'BSD-2-Clause', '2014 Google, Inc.'],
  ['glog', 'BSD-3-Clause', 'Google Inc.'],
  ['Hermes', 'MIT', 'Meta Platforms, Inc. and affiliates.'],
  ['libavif', 'BSD-2-Clause', '2019 Joe Drago'],
  ['ONNX Runtime', 'MIT', 'Microsoft Corporation'],
  ['QBImagePicker', 'MIT', '2015 Katsuma Tanaka'],
  ['SDWebImage', 'MIT', 'Olivier Poitrey'],
  ['SDWebImageSVGCoder', 'MIT', '2018 lizhuoli1126@126.com'],
  ['TOCropViewController', 'MIT', 'Tim Oliver'],
  ['UIImage+Resize', 'MIT', '2010 Olivier Halligon'],
  ['ZipArchive', 'MIT', 'ZipArchive, https://github.com/ZipArchive'],
  ['Zstandard', 'BSD-3-Clause', 'Meta Platforms, Inc. and affiliates.'],
];

function createNotice(name: string, licence: string, copyrightHolder: string): Notice {
  return { name, licence, text: createStandardText(licence, copyrightHolder) };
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
    createNotice('Fluent Emoji', 'MIT', 'Microsoft Corporation.'),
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
    ...NATIVE_LIBRARIES.map(([name, licence, holder]) => createNotice(name, licence, holder)),
    {
      name: 'AndroidSVG, AndroidX, Folly, Kotlin, OkHttp, uCrop and Zip4j',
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
