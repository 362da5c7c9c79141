import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|bench)\/|\.test\.tsx?$/;

const outputDirectory = mkdtempSync(join(tmpdir(), 'sticker-board-export-'));

function readBundleSources(platform: string): string[] {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'))!;
  return (JSON.parse(readFileSync(join(directory, mapName), 'utf8')) as { sources: string[] })
    .sources;
}

before(() => {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Hermes ships its compiler for Linux on x86-64 only.
  const bytecodeOptions =
    process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      ...platformOptions,
      ...bytecodeOptions,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
});

after(() => rmSync(outputDirectory, { recursive: true }));

for (const platform of PLATFORMS) {
  void test(`the ${platform} bundle contains the native services`, () => {
    assert.ok(readBundleSources(platform).includes('/src/native/createNativeServices.ts'));
  });

  void test(`the ${platform} bundle contains no development or test module`, () => {
    assert.deepEqual(
      readBundleSources(platform).filter((source) => DEVELOPMENT_SOURCE.test(source)),
      [],
    );
  });
}
