import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { TrayArrowDownIcon } from 'phosphor-react-native/src/icons/TrayArrowDown';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/formatting';
import { useBoards } from '../../queries/useBoards';
import { useSettings } from '../../queries/useSettings';
import { useStickers } from '../../queries/useStickers';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ListRow } from '../../ui/ListRow';
import { BackupLayout } from './BackupLayout';
import type { BackupFlow } from './useBackupFlow';

export function BackupOverview({ flow }: { flow: BackupFlow }) {
  const { t, i18n } = useTranslation();
  const { lastBackupAt } = useSettings();
  const stickerCount = useStickers().data?.length;
  const boardCount = useBoards().data?.length;
  const isEmpty = stickerCount === 0 && boardCount === 0;

  return (
    <BackupLayout
      title={t(isEmpty ? 'backup.overview.emptyTitle' : 'backup.overview.title')}
      message={t(isEmpty ? 'backup.overview.emptyMessage' : 'backup.overview.message')}
      footer={
        <ButtonRow>
          <Button
            label={t('backup.restore')}
            icon={TrayArrowDownIcon}
            variant={isEmpty ? 'primary' : 'secondary'}
            onPress={flow.startRestore}
          />
          {!isEmpty && (
            <Button label={t('backup.backUp')} icon={ExportIcon} onPress={flow.startBackup} />
          )}
        </ButtonRow>
      }
    >
      <ListRow
        icon={ClockCounterClockwiseIcon}
        title={t('backup.overview.lastBackup')}
        value={lastBackupAt ? formatDate(lastBackupAt, i18n.language) : t('backup.overview.never')}
      />
      <ListRow
        icon={ShieldCheckIcon}
        title={t('backup.overview.restoreTitle')}
        subtitle={t('backup.overview.restoreNote')}
        hasSeparator={false}
      />
    </BackupLayout>
  );
}
