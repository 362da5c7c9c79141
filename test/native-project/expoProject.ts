import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets/app-icon'];

const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
};

/**
 * Runs prebuild in a temporary directory, which is deleted after the calling file's tests.
 * Returns a function that reads a generated file by its path below `android/` or `ios/`.
 */
export function generateNativeProject(
  platform: 'android' | 'ios',
  settings: Record<string, string>,
): (relativePath: string) => string {
  const directory = mkdtempSync(path.join(tmpdir(), 'sticker-board-prebuild-'));
  after(() => rmSync(directory, { recursive: true }));

  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));

  const command = [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '-p', platform];
  execFileSync(process.execPath, command, {
    cwd: directory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...settings },
    encoding: 'utf8',
    stdio: 'pipe',
  });

  return (relativePath) => readFileSync(path.join(directory, platform, relativePath), 'utf8');
}
