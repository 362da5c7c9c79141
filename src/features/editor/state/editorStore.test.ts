import { range } from 'es-toolkit';
import fc from 'fast-check';

import {
  buildBoard,
  buildPlacement,
  buildSolidBackground,
  buildSticker,
} from '../../../../test/builders';
import { transformArbitrary } from '../../../../test/placementArbitraries';
import { DEFAULT_BACKGROUND } from '../../../domain/background';
import type { Placement } from '../../../domain/placement';
import { FILTERS, PLAIN_STYLE } from '../../../domain/stickerStyle';
import { createEditorStore, selectContent, type EditorStore } from './editorStore';

const STICKERS = { sticker: buildSticker(), other: buildSticker({ id: 'other' }) };

function createEditor(placements: Placement[] = [buildPlacement({ id: 'a' })]) {
  const store = createEditorStore({ ...buildBoard(), placements }, STICKERS);
  return { store, editor: store.getState(), getContent: () => selectContent(store.getState()) };
}

type Edit = (
  editor: ReturnType<EditorStore['getState']>,
  placementId: string,
  newId: string,
) => void;

const editArbitrary = fc.oneof(
  fc.constant<Edit>((editor, _id, newId) => editor.addSticker('sticker', newId)),
  fc.constant<Edit>((editor, id) => editor.deletePlacement(id)),
  transformArbitrary.map<Edit>((changes) => (editor, id) => editor.transformPlacement(id, changes)),
  fc.boolean().map<Edit>((locked) => (editor, id) => editor.setLocked(id, locked)),
  fc.nat().map<Edit>((seed) => (editor) => editor.arrangePlacements(seed)),
  fc
    .constantFrom('forward', 'backward')
    .map<Edit>((direction) => (editor, id) => editor.reorderPlacement(id, direction)),
  fc
    .constantFrom(...FILTERS)
    .map<Edit>((filter) => (editor, id) => editor.stylePlacement(id, { ...PLAIN_STYLE, filter })),
  fc
    .constantFrom('#000000', '#FFFFFF')
    .map<Edit>((color) => (editor) => editor.setBackground(buildSolidBackground(color))),
);

test('up to 50 edits, undone, restore the board, and redone, restore the result', () => {
  const editsArbitrary = fc.array(fc.tuple(editArbitrary, fc.nat()), {
    maxLength: 50,
    size: 'max',
  });
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const { editor, getContent } = createEditor(
        range(3).map((z) => buildPlacement({ id: `${z}`, z })),
      );
      const original = structuredClone(getContent());
      edits.forEach(([applyEdit, targetIndex], index) => {
        const { placements } = getContent();
        applyEdit(editor, placements[targetIndex % placements.length]?.id, `new${index}`);
      });
      const result = structuredClone(getContent());

      edits.forEach(() => editor.undo());
      expect(getContent()).toEqual(original);
      edits.forEach(() => editor.redo());
      expect(getContent()).toEqual(result);
    }),
  );
});

test('add, recolour, add, undo twice leaves one sticker and the original colour', () => {
  const { editor, getContent } = createEditor([]);
  editor.addSticker('sticker', 'a');
  editor.setBackground(buildSolidBackground('#000000'));
  editor.addSticker('sticker', 'b');

  editor.undo();
  editor.undo();

  expect(getContent()).toMatchObject({ background: DEFAULT_BACKGROUND, placements: [{ id: 'a' }] });
});

test('a locked placement ignores a transform', () => {
  const { editor, getContent } = createEditor([buildPlacement({ id: 'a', locked: true })]);

  editor.transformPlacement('a', { x: 0.9 });

  expect(getContent().placements[0].x).toBe(0.5);
});

test('a transform keeps the centre on the board', () => {
  const { editor, getContent } = createEditor();

  editor.transformPlacement('a', { x: 1.05 });

  expect(getContent().placements[0].x).toBe(1);
});

test('the 201st sticker is refused', () => {
  const { editor, getContent } = createEditor(
    range(200).map((z) => buildPlacement({ id: `${z}`, z })),
  );

  expect(editor.addSticker('sticker', 'new')).toBe('boardFull');
  expect(getContent().placements).toHaveLength(200);
});

test('a preview is shown but is not an undo step', () => {
  const { store, editor, getContent } = createEditor();

  editor.previewStyle('a', { ...PLAIN_STYLE, outlineWidth: 7 });

  expect(getContent().placements[0].outlineWidth).toBe(7);
  expect(store.getState().history.past).toEqual([]);
});

test('a slider drag is one undo step', () => {
  const { editor, getContent } = createEditor();
  for (const outlineWidth of [1, 2, 3]) editor.previewStyle('a', { ...PLAIN_STYLE, outlineWidth });
  editor.stylePlacement('a', { ...PLAIN_STYLE, outlineWidth: 3 });

  editor.undo();

  expect(getContent().placements[0].outlineWidth).toBe(0);
});

test('undoing the addition of the selected sticker clears the selection', () => {
  const { store, editor } = createEditor();
  editor.addSticker('sticker', 'b');

  editor.undo();

  expect(store.getState().selectedId).toBeNull();
});

test('a deleted sticker leaves the draft and the history', () => {
  const { store, editor } = createEditor();
  editor.addSticker('other', 'b');
  editor.transformPlacement('b', { x: 0.1 });

  editor.setStickers({ sticker: STICKERS.sticker });

  expect(store.getState().history).toMatchObject({
    past: [],
    present: { placements: [{ id: 'a' }] },
  });
});

test('a revert does not restore a deleted sticker', () => {
  const { editor, getContent } = createEditor();
  editor.setStickers({ other: STICKERS.other });

  editor.revertToSaved();

  expect(getContent().placements).toEqual([]);
});
