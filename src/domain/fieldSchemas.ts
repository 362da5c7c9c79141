import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { MAX_BOARD_TITLE_LENGTH } from './board';
import { MAX_MEMO_LENGTH, MAX_SHOP_LENGTH, MAX_STICKER_NAME_LENGTH } from './sticker';
import { normalizeTags } from './tags';
import { countCharacters } from './text';

// `v.maxGraphemes` requires Intl.Segmenter, which Hermes lacks.
function createTextSchema(fieldName: string, maxLength: number) {
  return v.pipe(
    v.string(),
    v.check(
      (text) => text.length <= maxLength || countCharacters(text) <= maxLength,
      ({ input }) =>
        `${fieldName} must have at most ${maxLength} characters, got ${countCharacters(input)}`,
    ),
  );
}

const calendarDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(
    (date) => isValid(parseISO(date)),
    ({ input }) => `acquiredOn must be an existing date, got ${input}`,
  ),
);

export const stickerDetailsSchema = v.object({
  name: createTextSchema('name', MAX_STICKER_NAME_LENGTH),
  shop: createTextSchema('shop', MAX_SHOP_LENGTH),
  acquiredOn: v.nullable(calendarDateSchema),
  memo: createTextSchema('memo', MAX_MEMO_LENGTH),
  tags: v.pipe(v.array(v.string()), v.transform(normalizeTags)),
});

export const boardTitleSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('title must not be empty'),
  createTextSchema('title', MAX_BOARD_TITLE_LENGTH),
);
