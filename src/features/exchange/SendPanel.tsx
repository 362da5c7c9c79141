import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import envelope from '../../../assets/illustrations/exchange-envelope.png';
import { useSettings } from '../../queries/useSettings';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useWindowClass } from '../../ui/useWindowClass';

/** The introduction above the grid. `children` follow its text. */
export function SendPanel({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const { exchangeIncludesDetails } = useSettings();
  const { isTextLarge } = useWindowClass();
  return (
    <View style={[styles.panel, isTextLarge && styles.textOnly]}>
      {!isTextLarge && (
        <Image source={envelope} alt="" contentFit="contain" style={styles.illustration} />
      )}
      <View style={styles.texts}>
        <Text variant="heading">{t('exchange.headline')}</Text>
        <Text variant="footnote" color="textSecondary">
          {t(exchangeIncludesDetails ? 'exchange.sendsDetails' : 'exchange.sendsNameOnly')}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.screen,
  },
  textOnly: { paddingLeft: spacing.screen },
  illustration: { width: '50%', aspectRatio: 1.06 },
  texts: { flex: 1, gap: 6 },
});
