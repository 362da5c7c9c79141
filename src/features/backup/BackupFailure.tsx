import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Text } from '../../ui/Text';
import { BackupLayout } from './BackupLayout';
import type { BackupState } from './backupState';
import type { BackupFlow } from './useBackupFlow';

interface BackupFailureProps {
  state: Extract<BackupState, { status: 'failed' | 'notSaved' }>;
  flow: BackupFlow;
}

export function BackupFailure({ state, flow }: BackupFailureProps) {
  const { t } = useTranslation();
  const isFailed = state.status === 'failed';
  const keyPrefix = isFailed ? (`backup.failure.${state.reason}` as const) : 'backup.notSaved';
  const isRestore = isFailed && state.operation === 'restore';
  const needsAnotherFile = isRestore && state.reason !== 'notEnoughStorage';
  return (
    <BackupLayout
      badge="failure"
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`)}
      footer={
        <ButtonRow>
          <Button label={t('common.close')} variant="secondary" onPress={flow.resetState} />
          <Button
            label={t(needsAnotherFile ? 'backup.failure.chooseAnother' : 'common.tryAgain')}
            onPress={isRestore ? flow.startRestore : flow.startBackup}
          />
        </ButtonRow>
      }
    >
      {isRestore && (
        <Text variant="label" isCentered>
          {t('backup.failure.unchanged')}
        </Text>
      )}
    </BackupLayout>
  );
}
