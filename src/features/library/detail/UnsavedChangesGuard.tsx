import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AnnouncedText } from '../../../ui/AnnouncedText';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';
import { radii, shadows, spacing } from '../../../ui/theme';
import { useExclusiveAction } from '../../../ui/useExclusiveAction';
import { createThemedStyles, useTheme } from '../../../ui/useTheme';
import type { DetailsDraft } from './useDetailsDraft';

/** Saves `draft` before the screen is left. If a save fails, it says so and asks before leaving. */
export function UnsavedChangesGuard({ draft }: { draft: DetailsDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const [saveAndLeave] = useExclusiveAction(async (action: NavigationAction) => {
    Keyboard.dismiss();
    if (await draft.saveDetails()) navigation.dispatch(action);
    else setBlockedAction(action);
  });
  const hasUnsavedEdits = draft.status === 'pending' || draft.status === 'failed';
  usePreventRemove(hasUnsavedEdits, ({ data }) => saveAndLeave(data.action));

  return (
    <>
      {draft.status === 'failed' && <SaveFailure onRetry={() => void draft.saveDetails()} />}
      <ConfirmSheet
        isOpen={blockedAction !== null}
        title={t('library.detail.discard.title')}
        message={t('library.detail.discard.message')}
        confirmLabel={t('library.detail.discard.confirm')}
        cancelLabel={t('library.detail.discard.cancel')}
        onConfirm={() =>
          blockedAction && navigation.isFocused() && navigation.dispatch(blockedAction)
        }
        onCancel={() => setBlockedAction(null)}
      />
    </>
  );
}

/** Floats at the top of its parent, because the keyboard would cover a toast. */
function SaveFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="alert" style={styles.failure}>
      <WarningCircleIcon size={22} weight="fill" color={colors.danger} />
      <View style={styles.message}>
        <AnnouncedText variant="label">{t('common.notEnoughStorage')}</AnnouncedText>
        <Text variant="footnote" color="textSecondary">
          {t('library.detail.unsaved')}
        </Text>
      </View>
      <TextButton label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  failure: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.toolbar,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
}));
