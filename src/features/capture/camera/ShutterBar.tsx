import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { createThemedStyles, useTheme } from '../../../ui/useTheme';

interface ShutterBarProps {
  isShutterEnabled: boolean;
  onTakePhoto: () => void;
  onPickPhotos: () => void;
}

export function ShutterBar({ isShutterEnabled, onTakePhoto, onPickPhotos }: ShutterBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.side}>
          <Touchable label={t('capture.choosePhotos')} onPress={onPickPhotos} style={styles.photos}>
            <View style={styles.photosIcon}>
              <ImagesIcon size={24} color={colors.text} />
            </View>
            <Text variant="tab">{t('capture.photos')}</Text>
          </Touchable>
        </View>
        <Touchable
          label={t('capture.shutter')}
          disabled={!isShutterEnabled}
          onPress={onTakePhoto}
          style={styles.shutter}
        >
          <View style={styles.shutterDisc} />
        </Touchable>
        <View style={styles.side} />
      </View>
      <View style={styles.note}>
        <ShieldCheckIcon size={15} color={colors.textSecondary} />
        <Text variant="footnote" color="textSecondary" style={styles.noteText}>
          {t('capture.privacyNote')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { gap: spacing.lg, paddingTop: spacing.screen, paddingHorizontal: spacing.screen },
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'flex-start', paddingHorizontal: spacing.screen },
  // The padding balances the label, so that the icon is level with the shutter.
  photos: { alignItems: 'center', gap: spacing.xs, paddingTop: 18 },
  photosIcon: { padding: 14, borderRadius: radii.capsule, backgroundColor: colors.fill },
  shutter: {
    width: 82,
    height: 82,
    padding: spacing.xs,
    borderRadius: radii.capsule,
    borderWidth: 4,
    borderColor: colors.onAccent,
  },
  shutterDisc: { flex: 1, borderRadius: radii.capsule, backgroundColor: colors.onAccent },
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  noteText: { flexShrink: 1 },
}));
