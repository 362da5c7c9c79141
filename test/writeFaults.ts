import { noop } from 'es-toolkit';

import type { FakeServices } from './createFakeServices';

/** `failure` rejects one write. `termination` stops the process just before the write completes. */
export type FaultKind = 'failure' | 'termination';

/**
 * Makes the file or database write with the zero-based index `faultIndex` fail. A file that is
 * being written is left with partial content.
 */
export async function injectWriteFault(
  services: FakeServices,
  kind: FaultKind,
  faultIndex: number,
) {
  const { files } = services;
  const database = await services.openDatabase();
  let writeCount = 0;
  let reportTermination = noop;
  const termination = new Promise<void>((resolve) => (reportTermination = resolve));

  function interceptWrites<Name extends string>(
    target: Record<NoInfer<Name>, (...parameters: never[]) => Promise<void>>,
    methodName: Name,
    writePartially: (uri: string) => void = noop,
  ) {
    const write = target[methodName];
    target[methodName] = async (...parameters) => {
      const writeIndex = writeCount++;
      if (writeIndex === faultIndex) writePartially(parameters[0]);
      if (kind === 'termination' && writeIndex >= faultIndex) {
        reportTermination();
        await new Promise(noop);
      }
      if (writeIndex === faultIndex) throw new Error(`Injected fault at writeIndex=${writeIndex}`);
      return write.apply(target, parameters);
    };
    return () => (target[methodName] = write);
  }

  // FakeFileStore implements copyFile and moveFile with writeFile.
  const restoreFunctions = [
    interceptWrites(files, 'writeFile', (uri) => files.contentByUri.set(uri, new Uint8Array(1))),
    interceptWrites(files, 'deleteFile'),
    interceptWrites(files, 'deleteDirectory'),
    interceptWrites(database, 'executeScript'),
    interceptWrites(database, 'runStatement'),
  ];

  return {
    /** Resolves when the simulated process has terminated. */
    termination,
    getWriteCount: () => writeCount,
    /** Removes the fault and discards an open transaction, as SQLite does after a crash. */
    async endProcess() {
      restoreFunctions.forEach((restore) => restore());
      await database.executeScript('ROLLBACK').catch(noop);
    },
  };
}
