import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { RootScreenProps } from '../../navigation/routes';
import { useBoards } from '../../queries/useBoards';
import { useUpdateSettings } from '../../queries/useSettings';
import { useWidgetBoard } from '../../queries/useWidgetBoard';
import { Button } from '../../ui/Button';
import { playHaptic } from '../../ui/haptics';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useBottomInset } from '../../ui/useBottomInset';
import { useErrorToast } from '../../ui/useErrorToast';
import { HomeScreenPreview } from './HomeScreenPreview';
import { SetupSteps } from './SetupSteps';
import { WidgetBoardRow } from './WidgetBoardRow';

export function WidgetSetupScreen({ navigation }: RootScreenProps<'WidgetSetup'>) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const { data: boards } = useBoards();
  const widgetBoard = useWidgetBoard() ?? null;
  const { mutate: updateSettings } = useUpdateSettings();
  const { showStorageError } = useErrorToast();

  function selectBoard(widgetBoardId: string): void {
    playHaptic('selection');
    updateSettings({ widgetBoardId }, { onError: showStorageError });
  }

  function openBoards(): void {
    // The widget's link can open this screen above an unsaved cutout review.
    if (navigation.getState().routes.some(({ name }) => name === 'CutoutReview'))
      navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Boards' });
  }

  const header = (
    <>
      <HomeScreenPreview board={widgetBoard} />
      <Text role="heading" variant="cardTitle" style={styles.heading}>
        {t('widget.boardToShow')}
      </Text>
    </>
  );
  const emptyState = (
    <View style={styles.emptyState}>
      <Text color="textSecondary">{t('widget.noBoards')}</Text>
      <Button isCompact label={t('widget.goToBoards')} onPress={openBoards} />
    </View>
  );
  return (
    <Screen edges={['top']}>
      <ScreenHeader title={t('widget.title')} />
      {boards === undefined ? (
        <LoadingState />
      ) : (
        <FlatList
          data={boards}
          contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
          ListFooterComponent={<SetupSteps />}
          renderItem={({ item, index }) => (
            <WidgetBoardRow
              board={item}
              isSelected={item.id === widgetBoard?.id}
              hasSeparator={index < boards.length - 1}
              onPress={() => selectBoard(item.id)}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.lg, marginBottom: spacing.xs },
  emptyState: { alignItems: 'flex-start', gap: spacing.md, marginBottom: spacing.sm },
});
