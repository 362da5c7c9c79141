import { groupBy, uniq } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createStandardText, PROJECT_DIRECTORY, readNoticeFiles, type Notice } from './licenceText';

/** The entries of package-lock.json by directory. The empty key is the project. */
type LockedPackages = Record<string, { license?: string; dependencies?: Record<string, string> }>;

/** Name prefixes of indirect dependencies that run only at build time or in development builds. */
const BUILD_TOOL_PREFIXES = [
  '@babel/',
  '@expo/cli',
  '@expo/config',
  '@expo/env',
  '@expo/fingerprint',
  '@expo/image-utils',
  '@expo/local-build-cache-provider',
  '@expo/metro',
  '@expo/plist',
  '@expo/prebuild-config',
  '@expo/require-utils',
  '@expo/schema-utils',
  '@jest/',
  '@react-native/codegen',
  '@react-native/community-cli-plugin',
  '@react-native/gradle-plugin',
  '@types/',
  'babel-',
  'expo-dev-',
  'expo-modules-autolinking',
  'expo-modules-cli',
  'flow-parser',
  'hermes-',
  'metro',
  'react-devtools',
  'react-native-skia-',
  'yargs',
];

/** These match a build tool's prefix, but are bundled. */
const RUNTIME_HELPERS = ['@babel/runtime', 'metro-runtime'];

const META = 'Meta Platforms, Inc. and affiliates.';

/** For packages that are published without a licence file, by name or scope. */
const COPYRIGHT_HOLDERS: Partial<Record<string, string>> = {
  '@react-native': META,
  '@react-native-community/slider': '2019 callstack',
  boolbase: 'Felix Boehm',
  'metro-runtime': META,
};

function isBuildTool(name: string): boolean {
  const hasPrefix = BUILD_TOOL_PREFIXES.some((prefix) => name.startsWith(prefix));
  return hasPrefix && !RUNTIME_HELPERS.includes(name);
}

/** Resolves `name` from `directory` as Node does. */
function resolveDependency(packages: LockedPackages, directory: string, name: string): string {
  if (directory === '') return `node_modules/${name}`;
  const nestedDirectory = `${directory}/node_modules/${name}`;
  if (nestedDirectory in packages) return nestedDirectory;
  const parentDirectory = directory.slice(0, Math.max(0, directory.lastIndexOf('/node_modules/')));
  return resolveDependency(packages, parentDirectory, name);
}

function listShippedDirectories(packages: LockedPackages): string[] {
  const directories = new Set(['']);
  // A Set's iterator also visits the entries that are added during the loop.
  for (const directory of directories) {
    for (const name of Object.keys(packages[directory].dependencies ?? {})) {
      if (directory !== '' && isBuildTool(name)) continue;
      directories.add(resolveDependency(packages, directory, name));
    }
  }
  return [...directories].slice(1).sort();
}

function readNotice(packages: LockedPackages, directory: string): Notice {
  const name = directory.replace(/.*node_modules\//, '');
  const licence = packages[directory].license;
  if (licence === undefined) throw new Error(`${name} has no license field`);
  const text = readNoticeFiles(directory);
  if (text !== '') return { name, licence, text };
  const holder = COPYRIGHT_HOLDERS[name] ?? COPYRIGHT_HOLDERS[name.split('/')[0]];
  if (!holder) throw new Error(`${name} has no licence file; add it to COPYRIGHT_HOLDERS`);
  return { name, licence, text: createStandardText(licence, holder) };
}

/** Returns one notice for each direct or indirect dependency that can be part of the app. */
export function listPackageNotices(): Notice[] {
  const lockfile = readFileSync(join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8');
  const { packages } = JSON.parse(lockfile) as { packages: LockedPackages };
  const notices = listShippedDirectories(packages).map((path) => readNotice(packages, path));
  const noticesByName = groupBy(notices, ({ name }) => name);
  return Object.keys(noticesByName)
    .sort()
    .map((name) => ({
      name,
      licence: uniq(noticesByName[name].map(({ licence }) => licence)).join(', '),
      text: uniq(noticesByName[name].map(({ text }) => text)).join('\n\n'),
    }));
}
