/* eslint-disable @typescript-eslint/no-floating-promises -- node:test awaits each test. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { PROJECT_ROOT } from './expoProject';

const SOURCE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/subject-cutout/ios');

registerDynamicLanguage({ swift });

function findSyntaxErrors(source: string): string[] {
  const root = parse('swift', source).root();
  const errors = root.findAll({ rule: { kind: 'ERROR' } });
  return errors.map((node) => `line ${node.range().start.line + 1}: ${node.text()}`);
}

test('the parser reports invalid Swift', () => {
  assert.notDeepEqual(findSyntaxErrors('func loadModel( -> { let = }'), []);
});

for (const fileName of readdirSync(SOURCE_DIRECTORY).filter((name) => name.endsWith('.swift'))) {
  test(`${fileName} has valid syntax`, () => {
    const source = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');

    assert.deepEqual(findSyntaxErrors(source), []);
  });
}
