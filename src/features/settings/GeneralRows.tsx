import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { HardDriveIcon } from 'phosphor-react-native/src/icons/HardDrive';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { useTranslation } from 'react-i18next';

import { formatDate, formatFileSize } from '../../i18n/formatting';
import type { RootNavigation } from '../../navigation/routes';
import { useSettings } from '../../queries/useSettings';
import { useStorageUsed } from '../../queries/useStorageUsed';
import { useWidgetBoard } from '../../queries/useWidgetBoard';
import { useServices } from '../../services/useServices';
import { ListRow } from '../../ui/ListRow';
import { useLanguageName } from './useLanguageName';
import { AdPrivacyRow, AnalyticsRow } from './PrivacyRows';

export function GeneralRows() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { appInfo } = useServices();
  const { language, lastBackupAt } = useSettings();
  const languageName = useLanguageName(language);
  const widgetBoard = useWidgetBoard();
  const { data: storageUsedBytes } = useStorageUsed(useIsFocused());
  const backupStatus = lastBackupAt
    ? t('settings.lastBackup', { date: formatDate(lastBackupAt, i18n.language) })
    : t('settings.noBackup');

  return (
    <>
      <ListRow
        icon={SquaresFourIcon}
        title={t('widget.title')}
        value={widgetBoard?.title ?? t('settings.noWidgetBoard')}
        onPress={() => navigation.navigate('WidgetSetup')}
      />
      <ListRow
        icon={TranslateIcon}
        title={t('settings.language.title')}
        value={languageName}
        onPress={() => navigation.navigate('Language')}
      />
      <ListRow
        icon={ArchiveIcon}
        title={t('settings.backup')}
        subtitle={backupStatus}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon={HardDriveIcon}
        title={t('settings.storageUsed')}
        value={storageUsedBytes === undefined ? '–' : formatFileSize(storageUsedBytes)}
      />
      <AnalyticsRow />
      <AdPrivacyRow />
      <ListRow
        icon={InfoIcon}
        title={t('settings.about.title')}
        value={t('settings.version', { version: appInfo.version })}
        hasSeparator={false}
        onPress={() => navigation.navigate('About')}
      />
    </>
  );
}
