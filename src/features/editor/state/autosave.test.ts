import { buildBoard, buildPlacement, buildSticker } from '../../../../test/builders';
import type { BoardContent } from '../../../domain/board';
import { RenderGate } from '../../../rendering/renderGate';
import { Autosave } from './autosave';
import { createEditorStore } from './editorStore';

function buildSavedBoard(rotation: number, contentRevision: number) {
  const placements = [buildPlacement({ id: 'a', rotation })];
  return { ...buildBoard(), placements, placementCount: 1, contentRevision, isSnapshotStale: true };
}

function startAutosave() {
  const store = createEditorStore(buildSavedBoard(0, 0), { sticker: buildSticker() });
  const savedRotations: number[] = [];
  const saveContent = jest.fn(async ({ placements }: BoardContent) => {
    savedRotations.push(placements[0].rotation);
    return buildSavedBoard(placements[0].rotation, savedRotations.length);
  });
  const options = {
    store,
    saveContent,
    initialRevision: 0,
    gate: new RenderGate(),
    onFailure: jest.fn(),
  };
  const autosave = new Autosave(options);
  return {
    ...options,
    autosave,
    savedRotations,
    stop: autosave.start(),
    rotate: (rotation: number) => store.getState().transformPlacement('a', { rotation }),
    getRotation: () => store.getState().history.present.placements[0].rotation,
  };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test('saves the latest edit once, after a pause of 500 ms', async () => {
  const { rotate, savedRotations } = startAutosave();
  rotate(10);
  await jest.advanceTimersByTimeAsync(400);
  rotate(20);

  await jest.advanceTimersByTimeAsync(499);
  expect(savedRotations).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(savedRotations).toEqual([20]);
});

test('stopping saves at once', async () => {
  const { rotate, stop, savedRotations } = startAutosave();
  rotate(10);

  stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(savedRotations).toEqual([10]);
});

test('an unchanged board is not written', async () => {
  const { autosave, savedRotations } = startAutosave();

  await autosave.flush();

  expect(savedRotations).toEqual([]);
});

test('a delayed save waits for the end of a gesture', async () => {
  const { rotate, gate, savedRotations } = startAutosave();
  rotate(10);
  const releaseGate = gate.hold();

  await jest.advanceTimersByTimeAsync(2000);
  expect(savedRotations).toEqual([]);
  releaseGate();
  await jest.advanceTimersByTimeAsync(0);
  expect(savedRotations).toEqual([10]);
});

test('an undo during a save is saved afterwards', async () => {
  const { store, autosave, rotate, savedRotations } = startAutosave();
  rotate(10);
  void autosave.flush();

  store.getState().undo();
  await jest.advanceTimersByTimeAsync(500);

  expect(savedRotations).toEqual([10, 0]);
});

test('a failed save returns to the last saved state and reports it', async () => {
  const { autosave, rotate, getRotation, saveContent, onFailure } = startAutosave();
  rotate(10);
  await autosave.flush();
  rotate(20);
  saveContent.mockRejectedValueOnce(new Error('database or disk is full'));

  expect(await autosave.flush()).toBe(false);
  expect(getRotation()).toBe(10);
  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('a change saved outside the editor is adopted', async () => {
  const { autosave, getRotation } = startAutosave();

  await autosave.adoptExternalChange(buildSavedBoard(45, 1));

  expect(getRotation()).toBe(45);
});

test('the result of its own earlier save is not adopted', async () => {
  const { autosave, rotate, getRotation } = startAutosave();
  for (const rotation of [10, 20]) {
    rotate(rotation);
    await autosave.flush();
  }

  await autosave.adoptExternalChange(buildSavedBoard(10, 1));

  expect(getRotation()).toBe(20);
});
