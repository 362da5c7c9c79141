import {
  buildTask,
  createBackupBytes,
  openPopulatedApp,
  restoreBackupBytes,
} from '../../test/backupHelpers';
import {
  addStickers,
  encodeText,
  freezeClock,
  grantPro,
  listCachePaths,
  openTestStorage,
  readPersistentState,
} from '../../test/storageHelpers';
import { injectWriteFault, type FaultKind } from '../../test/writeFaults';
import { BackupError } from './backup/backupError';
import { createBackup } from './backup/createBackup';
import { saveBoardContent } from './boardContent';
import { saveSnapshot, storeBackgroundPhoto } from './boardImages';
import { createBoard, deleteBoard, duplicateBoard, renameBoard } from './boardRepository';
import { StorageWriteError } from './errors';
import { updateSettings } from './settingsRepository';
import { deleteStickers, updateStickerDetails, updateStickerTags } from './stickerRepository';

const PHOTO_URI = 'file:///photos/photo.jpg';

type App = Awaited<ReturnType<typeof openPopulatedApp>>;
type Operation = (app: App) => Promise<unknown>;

let otherAppBackup: Uint8Array;

const OPERATIONS: Record<string, Operation> = {
  createStickers: ({ storage }) => addStickers(storage, 2),
  updateStickerDetails: ({ storage, stickers }) =>
    updateStickerDetails(storage, { stickerIds: getIds(stickers), changes: { shop: 'Expo' } }),
  updateStickerTags: ({ storage, stickers }) =>
    updateStickerTags(storage, { stickerIds: getIds(stickers), addedTags: ['new'] }),
  deleteStickers: ({ storage, stickers }) => deleteStickers(storage, getIds(stickers)),
  createBoard: ({ storage }) => createBoard(storage, { title: 'New', aspect: '1:1' }),
  renameBoard: ({ storage, photoBoard }) =>
    renameBoard(storage, { boardId: photoBoard.id, title: 'New' }),
  duplicateBoard: ({ storage, photoBoard }) =>
    duplicateBoard(storage, { boardId: photoBoard.id, title: 'Copy' }),
  deleteBoard: ({ storage, photoBoard }) => deleteBoard(storage, photoBoard.id),
  saveBoardContent: ({ storage, photoBoard, plainBoard }) =>
    saveBoardContent(storage, { boardId: photoBoard.id, content: plainBoard }),
  storeBackgroundPhoto: ({ storage }) => storeBackgroundPhoto(storage, PHOTO_URI),
  saveSnapshot: ({ storage, photoBoard: { id, contentRevision } }) =>
    saveSnapshot(storage, { boardId: id, contentRevision, pngBytes: encodeText('new') }),
  updateSettings: ({ storage, plainBoard }) =>
    updateSettings(storage, { widgetBoardId: plainBoard.id }),
  saveEntitlement: ({ storage }) => grantPro(storage),
  createBackup: ({ storage, services }) => createBackup(storage, services.archiver, buildTask()),
  restoreBackup: (app) => restoreBackupBytes(app, otherAppBackup),
};

function getIds(items: { id: string }[]) {
  return items.map(({ id }) => id);
}

/** Every call gives the same state, because ids are sequential and the clock is frozen. */
async function openDeterministicApp() {
  let idCount = 0;
  const app = await openPopulatedApp({ createId: () => `id-${idCount++}` });
  await app.services.files.writeFile(PHOTO_URI, 'new photo');
  await updateSettings(app.storage, { widgetBoardId: app.photoBoard.id });
  return app;
}

async function runWithFault(operation: Operation, kind: FaultKind, faultIndex: number) {
  const app = await openDeterministicApp();
  const earlierState = await readPersistentState(app.services);
  const fault = await injectWriteFault(app.services, kind, faultIndex);
  const settlement = operation(app).then(
    () => null,
    (error: unknown) => error,
  );
  const error = await Promise.race([settlement, fault.termination]);
  const immediateState = await readPersistentState(app.services);

  await fault.endProcess();
  await openTestStorage(app.services);
  return {
    error,
    writeCount: fault.getWriteCount(),
    earlierState,
    immediateState,
    relaunchState: await readPersistentState(app.services),
    relaunchCachePaths: listCachePaths(app.services.files),
  };
}

/** Runs `operation` without a fault, and then once with a fault at each of its writes. */
async function runWithEachFault(operation: Operation, kind: FaultKind) {
  const {
    error,
    writeCount,
    relaunchState: newState,
  } = await runWithFault(operation, kind, Infinity);
  expect(error).toBeNull();
  expect(writeCount).toBeGreaterThanOrEqual(3);
  const runs = [];
  for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
    runs.push(await runWithFault(operation, kind, faultIndex));
  }
  return { newState, runs };
}

beforeAll(async () => {
  freezeClock('2027-01-01T00:00:00Z');
  otherAppBackup = await createBackupBytes(await openPopulatedApp());
});

afterAll(() => jest.useRealTimers());

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  test('rejects and keeps the earlier state, or completes, whichever write fails', async () => {
    const { newState, runs } = await runWithEachFault(operation, 'failure');

    for (const { error, earlierState, immediateState, relaunchState } of runs) {
      if (error === null) {
        // Only the deletion of an unreferenced file failed.
        expect(relaunchState).toEqual(newState);
      } else {
        expect([StorageWriteError, BackupError]).toContain(error?.constructor);
        expect(immediateState).toEqual(earlierState);
      }
    }
  });

  test('leaves wholly the earlier or the new state, whichever write is the last', async () => {
    const { newState, runs } = await runWithEachFault(operation, 'termination');

    for (const { earlierState, relaunchState, relaunchCachePaths } of runs) {
      expect([earlierState, newState]).toContainEqual(relaunchState);
      expect(relaunchCachePaths).toEqual([]);
    }
  });
});
