import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { DateField } from '../../components/details/DateField';
import { FIELD_KEYBOARD_OFFSET } from '../../components/details/DetailRow';
import { ShopField } from '../../components/details/ShopField';
import { TagsField } from '../../components/details/TagsField';
import type { RootScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { StickerFan } from './batch/StickerFan';
import { useBatchDetails } from './batch/useBatchDetails';

/** One shop, date and set of tags for the stickers that a capture has just saved. */
export function BatchDetailsScreen({ route }: RootScreenProps<'BatchDetails'>) {
  const { stickerIds } = route.params;
  const { t } = useTranslation();
  const { details, editDetails, ...form } = useBatchDetails(stickerIds);
  return (
    <Screen>
      <ScreenHeader leaveAction="close" onLeave={form.requestClose} />
      <KeyboardAwareScrollView
        bottomOffset={FIELD_KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        <StickerFan stickerIds={stickerIds} />
        <View style={styles.summary}>
          <Text role="heading" variant="title" isCentered>
            {t('capture.batch.title', { count: stickerIds.length })}
          </Text>
          <Text color="textSecondary" isCentered>
            {t('capture.batch.message')}
          </Text>
        </View>
        <ShopField value={details.shop} onChange={(shop) => editDetails({ shop })} />
        <DateField
          value={details.acquiredOn}
          onChange={(acquiredOn) => editDetails({ acquiredOn })}
        />
        <TagsField value={details.tags} onChange={(tags) => editDetails({ tags })} />
      </KeyboardAwareScrollView>
      <ButtonRow>
        <Button label={t('common.done')} isBusy={form.isSaving} onPress={form.saveDetails} />
      </ButtonRow>
      <ConfirmSheet
        {...form.discardSheetProps}
        title={t('capture.batch.discardTitle')}
        message={t('capture.batch.discardMessage')}
        confirmLabel={t('capture.discard.confirm')}
        cancelLabel={t('capture.discard.cancel')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingHorizontal: spacing.screen },
  summary: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.screen },
});
