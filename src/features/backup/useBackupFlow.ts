import { noop } from 'es-toolkit';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRestoreBackup } from '../../queries/useRestoreBackup';
import { useUpdateSettings } from '../../queries/useSettings';
import { useStorage } from '../../queries/useStorage';
import { useServices } from '../../services/useServices';
import { BackupError } from '../../storage/backup/backupError';
import type { BackupTask } from '../../storage/backup/backupTask';
import { createBackup } from '../../storage/backup/createBackup';
import { playHaptic } from '../../ui/haptics';
import { showToast } from '../../ui/toast';
import type { BackupOperation, BackupState } from './backupState';

/** Runs one backup or restore at a time, and cancels it on unmount. */
export function useBackupFlow() {
  const { t } = useTranslation();
  const [state, setState] = useState<BackupState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  const shareBackup = useShareBackup();
  const restorePickedFile = useRestorePickedFile();
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runOperation(
    operation: BackupOperation,
    run: (task: BackupTask) => Promise<BackupState>,
  ) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const onProgress = createProgressListener((percent) =>
      setState({ status: 'running', operation, percent }),
    );
    try {
      const result = await run({ signal: controllerRef.current.signal, onProgress });
      if (result.status === 'saved' || result.status === 'restored') playHaptic('success');
      setState(result);
    } catch (error) {
      // Only the file picker rejects with another type of error.
      const reason = error instanceof BackupError ? error.reason : 'unreadableArchive';
      if (reason === 'cancelled') showToast({ message: t('backup.cancelled'), icon: InfoIcon });
      setState(
        reason === 'cancelled' ? { status: 'idle' } : { status: 'failed', operation, reason },
      );
    }
    controllerRef.current = null;
  }

  return {
    state,
    startBackup: () => void runOperation('backup', shareBackup),
    startRestore: () => void runOperation('restore', restorePickedFile),
    cancelOperation: () => controllerRef.current?.abort(),
    resetState: () => setState({ status: 'idle' }),
  };
}

export type BackupFlow = ReturnType<typeof useBackupFlow>;

/** Reports each whole percent once, so that thousands of files cause at most 101 renders. */
function createProgressListener(onPercent: (percent: number) => void) {
  let lastPercent = -1;
  return (fraction: number) => {
    const percent = Math.round(fraction * 100);
    if (percent <= lastPercent) return;
    lastPercent = percent;
    onPercent(percent);
  };
}

function useShareBackup() {
  const storage = useStorage();
  const { archiver, shareSheet, adsAndAnalytics } = useServices();
  const updateSettings = useUpdateSettings();

  return async (task: BackupTask): Promise<BackupState> => {
    task.onProgress(0);
    const backup = await createBackup(storage, archiver, task);
    const shareResult = await shareSheet
      .shareFile({ uri: backup.uri, mimeType: 'application/zip' })
      .catch(noop);
    if (shareResult !== 'shared') {
      await backup.delete();
      return { status: 'notSaved' };
    }
    // A shared archive is kept, because the receiving app may read it after the sheet closes.
    updateSettings.mutate({ lastBackupAt: backup.createdAt });
    adsAndAnalytics.trackEvent('backup_created', backup.stickerCount);
    return { status: 'saved', sizeBytes: backup.sizeBytes };
  };
}

function useRestorePickedFile() {
  const { t } = useTranslation();
  const { incomingFiles, adsAndAnalytics } = useServices();
  const restoreBackup = useRestoreBackup();
  const copySuffix = t('backup.copySuffix');

  return async (task: BackupTask): Promise<BackupState> => {
    const uri = await incomingFiles.pickFile();
    if (uri === null) return { status: 'idle' };
    task.onProgress(0);
    try {
      const summary = await restoreBackup.mutateAsync({ ...task, uri, copySuffix });
      adsAndAnalytics.trackEvent('backup_restored', summary.addedStickerCount);
      return { status: 'restored', summary };
    } finally {
      await incomingFiles.releaseFile(uri).catch(noop);
    }
  };
}
