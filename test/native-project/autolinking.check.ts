/* eslint-disable @typescript-eslint/no-floating-promises -- node:test awaits each test. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

import { PROJECT_ROOT } from './expoProject';

interface Resolution {
  configuration?: { buildFromSource: string[] };
  modules: {
    packageName: string;
    projects?: { modules: { classifier: string }[] }[];
    pods?: { podName: string }[];
    modules?: { class: string }[];
  }[];
}

function resolveModules(platform: 'android' | 'apple') {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--json', '-p', platform];
  const output = execFileSync(process.execPath, command, { cwd: PROJECT_ROOT, encoding: 'utf8' });
  const { configuration, modules } = JSON.parse(output) as Resolution;
  const subjectCutout = modules.find(({ packageName }) => packageName === 'subject-cutout');
  return { configuration, subjectCutout };
}

const android = resolveModules('android');
const apple = resolveModules('apple');

test('autolinking resolves the Kotlin module', () => {
  assert.equal(
    android.subjectCutout?.projects?.[0].modules[0].classifier,
    'expo.modules.subjectcutout.SubjectCutoutModule',
  );
});

test('autolinking resolves the Swift module and its pod', () => {
  assert.equal(apple.subjectCutout?.pods?.[0].podName, 'SubjectCutout');
  assert.equal(apple.subjectCutout.modules?.[0].class, 'SubjectCutout::SubjectCutoutModule');
});

test('expo-camera is built from source on Android, so its scanner properties apply', () => {
  assert.deepEqual(android.configuration?.buildFromSource, ['expo-camera']);
});
