import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import logo from '../../../assets/app-icon/widget-logo.png';
import type { Board } from '../../domain/board';
import { useServices } from '../../services/useServices';
import { Text } from '../../ui/Text';
import { radii, shadows, spacing } from '../../ui/theme';
import { createThemedStyles } from '../../ui/useTheme';

/** Mirrors the layout of the home-screen widget. */
export function WidgetPreview({ board }: { board: Board | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.widget}>
      {board === null ? (
        <>
          <Image source={logo} alt="" style={styles.logo} />
          <Text variant="cardTitle" isCentered allowFontScaling={false}>
            {t('widget.chooseBoard')}
          </Text>
        </>
      ) : (
        <Snapshot board={board} />
      )}
    </View>
  );
}

function Snapshot({ board: { snapshotPath, background } }: { board: Board }) {
  const styles = useStyles();
  const { files } = useServices();
  if (snapshotPath === null) {
    return <View style={[styles.layer, { backgroundColor: background.color }]} />;
  }
  const source = { uri: files.getDocumentUri(snapshotPath) };
  return (
    <View style={styles.layer}>
      <Image source={source} alt="" cachePolicy="memory" blurRadius={12} style={styles.backdrop} />
      <Image
        source={source}
        alt=""
        cachePolicy="memory"
        contentFit="contain"
        style={styles.snapshot}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  widget: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.toolbar,
    backgroundColor: colors.background,
    boxShadow: shadows.card,
  },
  logo: { width: '46%', aspectRatio: 1 },
  layer: { position: 'absolute', inset: 0, borderRadius: radii.toolbar, overflow: 'hidden' },
  // The overhang hides the edge of the blur.
  backdrop: { position: 'absolute', inset: -spacing.xl, opacity: 0.6 },
  snapshot: { flex: 1 },
}));
