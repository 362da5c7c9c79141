import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { FileZipIcon } from 'phosphor-react-native/src/icons/FileZip';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { StickerIcon } from 'phosphor-react-native/src/icons/Sticker';
import { useTranslation } from 'react-i18next';

import { formatFileSize } from '../../i18n/formatting';
import type { RestoreSummary } from '../../storage/backup/restoreBackup';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ListRow } from '../../ui/ListRow';
import { BackupLayout } from './BackupLayout';

const SUMMARY_ROWS = [
  { key: 'addedStickerCount', icon: StickerIcon },
  { key: 'updatedStickerCount', icon: PencilSimpleIcon },
  { key: 'addedBoardCount', icon: BookOpenIcon },
  { key: 'copiedBoardCount', icon: CopyIcon },
] as const;

function DoneFooter({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button label={t('common.done')} onPress={onDone} />
    </ButtonRow>
  );
}

export function SavedResult({ sizeBytes, onDone }: { sizeBytes: number; onDone: () => void }) {
  const { t } = useTranslation();
  return (
    <BackupLayout
      badge="success"
      title={t('backup.saved.title')}
      message={t('backup.saved.message')}
      footer={<DoneFooter onDone={onDone} />}
    >
      <ListRow
        icon={FileZipIcon}
        title={t('backup.saved.fileSize')}
        value={formatFileSize(sizeBytes)}
        hasSeparator={false}
      />
    </BackupLayout>
  );
}

export function RestoredResult(props: { summary: RestoreSummary; onDone: () => void }) {
  const { summary, onDone } = props;
  const { t } = useTranslation();
  const rows = SUMMARY_ROWS.filter(({ key }) => summary[key] > 0);
  const hasChanges = rows.length > 0;
  return (
    <BackupLayout
      badge="success"
      title={t(hasChanges ? 'backup.restored.title' : 'backup.restored.unchangedTitle')}
      message={t(hasChanges ? 'backup.restored.message' : 'backup.restored.unchangedMessage')}
      footer={<DoneFooter onDone={onDone} />}
    >
      {rows.map(({ key, icon }, index) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`backup.restored.${key}`)}
          value={String(summary[key])}
          hasSeparator={index < rows.length - 1}
        />
      ))}
    </BackupLayout>
  );
}
