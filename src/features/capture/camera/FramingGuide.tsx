import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';

const CORNERS_PATH =
  'M1 17V10a9 9 0 0 1 9-9h7M83 1h7a9 9 0 0 1 9 9v7M99 83v7a9 9 0 0 1-9 9h-7M17 99h-7a9 9 0 0 1-9-9v-7';

export function FramingGuide() {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.corners}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none">
          {/* The dark edge keeps the guide visible on white paper. */}
          <Path d={CORNERS_PATH} stroke="#00000026" strokeWidth={2} strokeLinecap="round" />
          <Path d={CORNERS_PATH} stroke="#FFFFFF" strokeWidth={1.2} strokeLinecap="round" />
        </Svg>
      </View>
      <View style={styles.hint}>
        <Text variant="chip" isCentered>
          {t('capture.framingHint')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'none' },
  corners: { position: 'absolute', top: '18%', bottom: '18%', left: '11%', right: '11%' },
  hint: {
    margin: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: '#171513B8',
  },
});
