import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { createThemedStyles } from '../../ui/useTheme';

const STEP_IDS = ['hold', 'open', 'add'] as const;

export function SetupSteps() {
  const { t } = useTranslation();
  const styles = useStyles();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  return (
    <View style={styles.steps}>
      <Text role="heading" variant="cardTitle">
        {t('widget.instructions')}
      </Text>
      {STEP_IDS.map((stepId, index) => (
        <View key={stepId} accessible style={styles.step}>
          <View style={styles.ordinal}>
            <Text variant="label" color="accent" maxFontSizeMultiplier={1.2}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.instruction}>{t(`widget.steps.${platform}.${stepId}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { gap: spacing.md, marginTop: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  ordinal: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.accentSubtle,
  },
  instruction: { flex: 1 },
}));
