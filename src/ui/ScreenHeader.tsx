import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { MIN_TARGET_SIZE, spacing, type ColorName } from './theme';
import { CONSTRAINED_FONT_SCALE } from './typography';
import { useGoBack } from './useGoBack';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: ReactNode;
  leaveAction?: 'back' | 'close';
  /** Defaults to going back. */
  onLeave?: () => void;
  buttonFill?: ColorName;
  trailing?: ReactNode;
}

/** The header of a stack screen. */
export function ScreenHeader(props: ScreenHeaderProps) {
  const { title, subtitle, leaveAction = 'back', onLeave, buttonFill, trailing } = props;
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        <IconButton
          label={t(`common.${leaveAction}`)}
          icon={leaveAction === 'back' ? CaretLeftIcon : XIcon}
          fill={buttonFill}
          onPress={onLeave ?? goBack}
        />
      </View>
      <View style={styles.titles}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="cardTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {typeof subtitle === 'string' ? (
          <Text
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      <View style={styles.trailing}>{trailing ?? <View style={styles.spacer} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  leading: { flexGrow: 1, minWidth: MIN_TARGET_SIZE, alignItems: 'flex-start' },
  titles: { flexShrink: 1, alignItems: 'center' },
  trailing: { flexGrow: 1, minWidth: MIN_TARGET_SIZE, alignItems: 'flex-end' },
  // Balances the leading button, so that the title is centred.
  spacer: { width: MIN_TARGET_SIZE },
});
