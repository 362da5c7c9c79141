import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { BackupLayout } from './BackupLayout';
import type { BackupOperation } from './backupState';

interface BackupProgressProps {
  operation: BackupOperation;
  percent: number;
  onCancel: () => void;
}

export function BackupProgress({ operation, percent, onCancel }: BackupProgressProps) {
  const { t } = useTranslation();
  const title = t(`backup.progress.${operation}`);
  return (
    <BackupLayout
      title={title}
      message={t('backup.progress.message')}
      footer={
        <ButtonRow>
          <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
        </ButtonRow>
      }
    >
      <ProgressBar label={title} fraction={percent / 100} style={styles.progressBar} />
      <Text variant="heading" color="accent" isCentered>
        {t('backup.progress.percent', { percent })}
      </Text>
    </BackupLayout>
  );
}

const styles = StyleSheet.create({
  progressBar: { height: 10, marginHorizontal: spacing.xl, marginVertical: spacing.lg },
});
