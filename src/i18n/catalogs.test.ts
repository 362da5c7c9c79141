import { flattenObject } from 'es-toolkit';

import { createI18n, resolveLanguage } from './createI18n';
import { en } from './en';
import { ja } from './ja';

const englishMessages = flattenObject(en) as Record<string, string>;
const japaneseMessages = flattenObject(ja) as Record<string, string>;

function listPlaceholders(message: string): string[] {
  return String(message).match(/{{\w+}}/g) ?? [];
}

test('no Japanese message uses a placeholder that the English one lacks', () => {
  const invalidKeys = Object.keys(japaneseMessages).filter((key) => {
    const available = listPlaceholders(englishMessages[key.replace(/_one$/, '_other')]);
    return listPlaceholders(japaneseMessages[key]).some((name) => !available.includes(name));
  });

  expect(invalidKeys).toEqual([]);
});

test.each(['<b>&"', '$t(common.ok)', '{{option}}', '$&'])(
  'the user text %s is inserted verbatim',
  (option) => {
    expect(createI18n('en').t('common.proOption', { option })).toBe(`${option}, Pro`);
  },
);

test.each([
  ['system', ['fr', 'ja', 'en'], 'ja'],
  ['system', ['fr'], 'en'],
  ['en', ['ja'], 'en'],
] as const)('the choice %s with system languages %j resolves to %s', (choice, codes, expected) => {
  expect(
    resolveLanguage(
      choice,
      codes.map((languageCode) => ({ languageCode })),
    ),
  ).toBe(expected);
});
