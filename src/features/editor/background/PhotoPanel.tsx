import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RootNavigation } from '../../../navigation/routes';
import { useIsPro } from '../../../queries/useIsPro';
import { useServices } from '../../../services/useServices';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { createThemedStyles, useTheme } from '../../../ui/useTheme';
import type { BackgroundPanelProps } from './panelProps';
import { useBackgroundPhotoPicker } from './useBackgroundPhotoPicker';

export function PhotoPanel({ background, onChange }: BackgroundPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { files } = useServices();
  const navigation = useNavigation<RootNavigation>();
  const isPro = useIsPro();
  const [pickPhoto, isPicking] = useBackgroundPhotoPicker((photoPath) =>
    onChange({ kind: 'photo', color: background.color, patternId: null, photoPath }),
  );
  return (
    <>
      <View style={styles.summary}>
        <View style={styles.tile}>
          {background.kind === 'photo' ? (
            <Image
              source={files.getDocumentUri(background.photoPath)}
              alt=""
              cachePolicy="memory"
              style={styles.photo}
            />
          ) : (
            <ImageIcon size={40} weight="duotone" color={colors.accent} />
          )}
        </View>
        <View style={styles.texts}>
          <Text variant="cardTitle">{t('style.photo.title')}</Text>
          <Text variant="footnote" color="textSecondary">
            {t('style.photo.message')}
          </Text>
        </View>
      </View>
      {isPro ? (
        <Button
          icon={ImagesIcon}
          label={t(background.kind === 'photo' ? 'style.photo.replace' : 'style.photo.choose')}
          isBusy={isPicking}
          onPress={pickPhoto}
        />
      ) : (
        <Button
          icon={LockKeyIcon}
          label={t('style.photo.unlock')}
          onPress={() => navigation.navigate('Paywall', { reason: 'photoBackground' })}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tile: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.accentSubtle,
  },
  photo: { width: '100%', height: '100%' },
  texts: { flex: 1, gap: spacing.xs },
}));
