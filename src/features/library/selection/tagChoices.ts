import { uniqBy } from 'es-toolkit';

import type { StickerDetails } from '../../../domain/sticker';
import { listTags } from '../../../domain/suggestions';
import { foldTag } from '../../../domain/tags';

/** Which of the selected stickers have a tag. */
type Coverage = 'all' | 'some' | 'none';

export interface TagChoice {
  text: string;
  key: string;
  /** The number of selected stickers that have the tag now. */
  taggedCount: number;
  initialCoverage: Coverage;
  coverage: Coverage;
}

/** Returns every tag of the library; those of `selectedStickers` come first. */
export function createTagChoices(
  selectedStickers: StickerDetails[],
  libraryStickers: StickerDetails[],
): TagChoice[] {
  const unusedTags = listTags(libraryStickers).map((tag) => ({ ...tag, stickerCount: 0 }));
  const tags = uniqBy([...listTags(selectedStickers), ...unusedTags], ({ key }) => key);
  return tags.map(({ text, key, stickerCount: taggedCount }) => {
    const partialCoverage = taggedCount === 0 ? 'none' : 'some';
    const coverage = taggedCount === selectedStickers.length ? 'all' : partialCoverage;
    return { text, key, taggedCount, initialCoverage: coverage, coverage };
  });
}

function getNextCoverage({ coverage, initialCoverage }: TagChoice): Coverage {
  if (coverage === 'all') return 'none';
  return coverage === 'none' && initialCoverage === 'some' ? 'some' : 'all';
}

/** Toggles a tag. One that only some stickers have cycles through all, none and unchanged. */
export function toggleTagChoice(choices: TagChoice[], key: string): TagChoice[] {
  return choices.map((choice) =>
    choice.key === key ? { ...choice, coverage: getNextCoverage(choice) } : choice,
  );
}

/** Chooses `typedText` for all stickers, in its existing spelling if the library has one. */
export function chooseTypedTag(choices: TagChoice[], typedText: string): TagChoice[] {
  const key = foldTag(typedText);
  if (key === '') return choices;
  const choice = choices.find((candidate) => candidate.key === key) ?? {
    text: typedText.trim(),
    key,
    taggedCount: 0,
    initialCoverage: 'none',
  };
  return [{ ...choice, coverage: 'all' }, ...choices.filter((other) => other.key !== key)];
}

export function getTagChanges(choices: TagChoice[]) {
  const listChangedTo = (coverage: Coverage) =>
    choices
      .filter((choice) => choice.coverage === coverage && choice.initialCoverage !== coverage)
      .map(({ text }) => text);
  return { addedTags: listChangedTo('all'), removedTags: listChangedTo('none') };
}
