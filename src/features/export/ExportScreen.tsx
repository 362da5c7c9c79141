import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { SavedBoard } from '../../domain/savedBoard';
import type { RootScreenProps } from '../../navigation/routes';
import { useBoard } from '../../queries/useBoards';
import { useIsPro } from '../../queries/useIsPro';
import { useServices } from '../../services/useServices';
import { StorageWriteError } from '../../storage/errors';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { spacing } from '../../ui/theme';
import { ExportNotice } from './ExportNotice';
import { ExportPreview } from './ExportPreview';
import { RemoveLogoRow } from './RemoveLogoRow';
import { useBoardExport } from './useBoardExport';
import { useExportActions } from './useExportActions';

export function ExportScreen({ route }: RootScreenProps<'Export'>) {
  const { t } = useTranslation();
  const { data: board } = useBoard(route.params.boardId);
  return (
    <Screen>
      <ScreenHeader title={t('boardExport.title')} leaveAction="close" />
      {board ? <BoardExport board={board} /> : <LoadingState />}
    </Screen>
  );
}

function BoardExport({ board }: { board: SavedBoard }) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const hasLogo = !useIsPro();
  const { fileUri, error, progress, retryExport } = useBoardExport(board, hasLogo);
  const { saveToPhotos, isSaving, isSaveDenied, shareImage } = useExportActions();
  const isRendering = fileUri === undefined && error === null;
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <ExportPreview board={board} fileUri={fileUri} progress={isRendering ? progress : null} />
        {error && (
          <ExportNotice
            title={t(
              error instanceof StorageWriteError ? 'common.notEnoughStorage' : 'boardExport.failed',
            )}
            message={t('boardExport.boardIsSafe')}
            actionLabel={t('common.tryAgain')}
            onAction={retryExport}
          />
        )}
        {isSaveDenied && (
          <ExportNotice
            title={t('boardExport.denied.title')}
            message={t('boardExport.denied.message')}
            actionLabel={t('common.openSettings')}
            onAction={() => void openSystemSettings()}
          />
        )}
        {hasLogo && !error && !isSaveDenied && <RemoveLogoRow />}
      </ScrollView>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={DownloadSimpleIcon}
          label={t('boardExport.save')}
          isDisabled={fileUri === undefined}
          isBusy={isSaving}
          onPress={() => fileUri && saveToPhotos(fileUri)}
        />
        <Button
          icon={ExportIcon}
          label={t('boardExport.share')}
          isDisabled={fileUri === undefined}
          onPress={() => fileUri && shareImage(fileUri)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.screen,
  },
});
