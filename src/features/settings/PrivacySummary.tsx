import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { createThemedStyles, useTheme } from '../../ui/useTheme';

export function PrivacySummary() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const facts = [
    { id: 'local', FactIcon: DeviceMobileIcon },
    { id: 'analytics', FactIcon: ChartBarIcon },
    { id: 'ads', FactIcon: StorefrontIcon },
    {
      id: Platform.OS === 'android' ? 'androidBackup' : 'iosBackup',
      FactIcon: ArrowsClockwiseIcon,
    },
  ] as const;
  return (
    <View style={styles.card}>
      {facts.map(({ id, FactIcon }) => (
        <View key={id} accessible style={styles.fact}>
          <FactIcon size={24} weight="duotone" color={colors.accent} />
          <View style={styles.texts}>
            <Text variant="rowTitle">{t(`settings.about.facts.${id}.title`)}</Text>
            <Text variant="footnote" color="textSecondary">
              {t(`settings.about.facts.${id}.detail`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.lg,
    marginTop: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.toolbar,
    backgroundColor: colors.surface,
  },
  fact: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
}));
