import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BoardThumbnail } from '../../components/BoardThumbnail';
import { ASPECT_RATIOS } from '../../domain/board';
import type { BoardSummary } from '../../domain/savedBoard';
import { getBoardPixelSize } from '../../rendering/backgroundImage';
import { EXPORT_EDGE_PX } from '../../rendering/renderBoardImage';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { radii, shadows, spacing } from '../../ui/theme';
import { createThemedStyles } from '../../ui/useTheme';

const CORNER_RADIUS = 6;

interface ExportPreviewProps {
  board: BoardSummary;
  /** The snapshot stands in until this is defined. */
  fileUri: string | undefined;
  /** 0 to 1 while rendering; null otherwise. */
  progress: number | null;
}

export function ExportPreview({ board, fileUri, progress }: ExportPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const width = Math.min(area.width, area.height * ASPECT_RATIOS[board.aspect]);
  const placeholder = board.isSnapshotStale ? { ...board, snapshotPath: null } : board;
  return (
    <View style={styles.preview}>
      <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
        <View style={styles.frame}>
          <BoardThumbnail board={placeholder} borderRadius={CORNER_RADIUS} style={{ width }} />
          {fileUri !== undefined && (
            <Image
              source={fileUri}
              accessible
              accessibilityLabel={t('boardExport.preview', { title: board.title })}
              cachePolicy="none"
              transition={150}
              style={styles.image}
            />
          )}
        </View>
        {progress !== null && (
          <View style={styles.progressCard}>
            <Text variant="label" isCentered>
              {t('boardExport.rendering')}
            </Text>
            <ProgressBar label={t('boardExport.rendering')} fraction={progress} />
          </View>
        )}
      </View>
      <Text variant="footnote" color="textSecondary" isCentered>
        {t('boardExport.format', { ...getBoardPixelSize(board.aspect, EXPORT_EDGE_PX) })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { flex: 1, minHeight: 200, gap: spacing.md },
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the board's size never affects the measured area.
  frame: { position: 'absolute' },
  image: { position: 'absolute', inset: 0, borderRadius: CORNER_RADIUS },
  progressCard: {
    minWidth: 200,
    gap: spacing.md,
    padding: spacing.screen,
    borderRadius: radii.toolbar,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
