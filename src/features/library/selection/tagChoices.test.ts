import { buildSticker } from '../../../../test/builders';
import { chooseTypedTag, createTagChoices, getTagChanges, toggleTagChoice } from './tagChoices';

const selected = [buildSticker({ tags: ['Travel', 'Food'] }), buildSticker({ tags: ['Travel'] })];
const choices = createTagChoices(selected, [buildSticker({ tags: ['Café'] }), ...selected]);

test('the tags of the selection come first, each with its coverage', () => {
  expect(choices.map(({ text, coverage }) => [text, coverage])).toEqual([
    ['Travel', 'all'],
    ['Food', 'some'],
    ['Café', 'none'],
  ]);
});

test.each([
  ['cafe', 1, { addedTags: ['Café'], removedTags: [] }],
  ['cafe', 2, { addedTags: [], removedTags: [] }],
  ['travel', 1, { addedTags: [], removedTags: ['Travel'] }],
  ['food', 1, { addedTags: ['Food'], removedTags: [] }],
  ['food', 2, { addedTags: [], removedTags: ['Food'] }],
  ['food', 3, { addedTags: [], removedTags: [] }],
])('toggling %s %i times gives %j', (key, toggleCount, expected) => {
  let toggled = choices;
  for (let index = 0; index < toggleCount; index++) toggled = toggleTagChoice(toggled, key);

  expect(getTagChanges(toggled)).toEqual(expected);
});

test.each([
  [' To swap ', ['To swap']],
  ['CAFE', ['Café']],
  ['travel', []],
  ['  ', []],
])('typing %j adds %j', (typedText, expected) => {
  expect(getTagChanges(chooseTypedTag(choices, typedText)).addedTags).toEqual(expected);
});
