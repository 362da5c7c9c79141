import { range } from 'es-toolkit';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Board } from '../../domain/board';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { WidgetPreview } from './WidgetPreview';

const WALLPAPER_COLORS = { start: '#213C6B', end: '#17807F' };
const APP_ICON_COLOR = '#FFFFFF33';

/** A drawing of a home screen that holds the widget. */
export function HomeScreenPreview({ board }: { board: Board | null }) {
  const { t } = useTranslation();
  const label = t('widget.preview', { content: board?.title ?? t('widget.chooseBoard') });
  return (
    <View accessible role="img" aria-label={label} style={styles.homeScreen}>
      <Wallpaper />
      <View style={styles.widgetColumn}>
        <WidgetPreview board={board} />
        <Text variant="caption" color="onAccent" isCentered allowFontScaling={false}>
          {t('common.appName')}
        </Text>
      </View>
      <View style={styles.appIcons}>
        {range(4).map((index) => (
          <View key={index} style={styles.app}>
            <View style={styles.appIcon} />
            <View style={styles.appName} />
          </View>
        ))}
      </View>
    </View>
  );
}

function Wallpaper() {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
            <Stop offset="0" stopColor={WALLPAPER_COLORS.start} />
            <Stop offset="1" stopColor={WALLPAPER_COLORS.end} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  homeScreen: {
    flexDirection: 'row',
    gap: spacing.screen,
    marginTop: spacing.xs,
    padding: spacing.screen,
    paddingTop: spacing.xl,
    borderRadius: radii.preview,
    overflow: 'hidden',
  },
  widgetColumn: { flex: 9, gap: spacing.sm },
  appIcons: {
    flex: 7,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'flex-start',
    rowGap: spacing.lg,
  },
  app: { width: '44%', alignItems: 'center', gap: spacing.sm },
  appIcon: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.board,
    backgroundColor: APP_ICON_COLOR,
  },
  appName: { width: '64%', height: 6, borderRadius: 3, backgroundColor: APP_ICON_COLOR },
});
