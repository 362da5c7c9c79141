import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Sticker } from '../../domain/sticker';
import type { RootNavigation } from '../../navigation/routes';
import { useCreateStickers } from '../../queries/useStickerMutations';
import { useServices } from '../../services/useServices';
import { playHaptic } from '../../ui/haptics';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useErrorToast } from '../../ui/useErrorToast';
import { useExclusiveAction } from '../../ui/useExclusiveAction';
import { useGoBack } from '../../ui/useGoBack';
import { ImportCard } from './ImportCard';
import { ImportFooter } from './ImportFooter';
import type { ReceivedSticker } from './readExchangeFile';
import { useImportSelection } from './useImportSelection';

interface ImportChooserProps {
  receivedStickers: ReceivedSticker[];
  libraryStickers: Sticker[];
}

export function ImportChooser({ receivedStickers, libraryStickers }: ImportChooserProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const goBack = useGoBack();
  const { adsAndAnalytics } = useServices();
  const { showStorageError } = useErrorToast();
  const createStickers = useCreateStickers();
  const selection = useImportSelection(receivedStickers, libraryStickers);
  const { pendingStickers, acceptedStickers, addableStickers } = selection;

  function leaveScreen(): void {
    // A file can arrive above unfinished work, such as a cutout review, which must stay open.
    if (navigation.getState().routes.length > 2) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Library' });
  }

  const [addStickers, isAdding] = useExclusiveAction(async () => {
    const result = await createStickers
      .mutateAsync(addableStickers.map((sticker) => ({ ...sticker, source: 'exchange' })))
      .catch(showStorageError);
    if (!result) return;
    const count = result.savedStickers.length;
    adsAndAnalytics.trackEvent('exchange_imported', count);
    playHaptic('success');
    showToast({ message: t('exchange.added', { count }), icon: CheckCircleIcon });
    selection.removeStickers(addableStickers.slice(0, count));
    if (count === acceptedStickers.length && navigation.isFocused()) leaveScreen();
  });

  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {t('exchange.received', { count: pendingStickers.length || receivedStickers.length })}
          </Text>
          <Text color="textSecondary">{t('exchange.chooseHint')}</Text>
        </View>
        <IconButton label={t('common.close')} icon={XIcon} onPress={goBack} />
      </View>
      <ScrollView contentContainerStyle={styles.grid}>
        {pendingStickers.map((sticker) => (
          <ImportCard
            key={receivedStickers.indexOf(sticker)}
            sticker={sticker}
            choice={selection.getChoice(sticker)}
            isDuplicate={selection.isDuplicate(sticker)}
            onToggle={() => selection.toggleSticker(sticker)}
          />
        ))}
      </ScrollView>
      <ImportFooter
        libraryCount={libraryStickers.length}
        acceptedCount={acceptedStickers.length}
        addableCount={addableStickers.length}
        isAdding={isAdding}
        onAdd={addStickers}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1, gap: spacing.xs, paddingTop: 6 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.screen,
    paddingHorizontal: spacing.screen - 6,
    paddingBottom: spacing.lg,
  },
});
