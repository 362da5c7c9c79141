import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ExclamationMarkIcon } from 'phosphor-react-native/src/icons/ExclamationMark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { StickerImage } from '../../components/StickerImage';
import { useBoards } from '../../queries/useBoards';
import { useStickers } from '../../queries/useStickers';
import { useServices } from '../../services/useServices';
import { Text } from '../../ui/Text';
import { radii, shadows, THEMES } from '../../ui/theme';
import { ColorSchemeContext } from '../../ui/useTheme';
import { useWindowClass } from '../../ui/useWindowClass';
import { BOX_HEIGHT, BOX_WIDTH, BoxBack, BoxFront } from './BoxDrawing';

const MAX_HEIGHT_RATIO = { short: 0.24, tall: 0.31 };

/** Like the bundled illustrations, the box has the same colours in both themes. */
const { colors } = THEMES.light;

/** Back to front; the newest sticker takes the last position. */
const STICKER_POSITIONS = [
  { left: 150, top: 6, size: 92, rotate: '10deg' },
  { left: 66, top: 4, size: 92, rotate: '-8deg' },
  { left: 170, top: 50, size: 92, rotate: '14deg' },
  { left: 38, top: 48, size: 92, rotate: '-14deg' },
  { left: 100, top: 42, size: 102, rotate: '3deg' },
];

const BADGES = {
  success: { Icon: CheckIcon, backgroundColor: colors.accentFill },
  failure: { Icon: ExclamationMarkIcon, backgroundColor: colors.dangerFill },
};

export type CollectionBoxBadge = keyof typeof BADGES;

/** A cardboard box that holds the newest stickers and is labelled with the collection's counts. */
export function CollectionBox({ badge }: { badge?: CollectionBoxBadge }) {
  const { t } = useTranslation();
  const stickerCount = useStickers().data?.length ?? 0;
  const boardCount = useBoards().data?.length ?? 0;
  const { height } = useWindowDimensions();
  const { isShort } = useWindowClass();
  const maxHeight = height * MAX_HEIGHT_RATIO[isShort ? 'short' : 'tall'];
  const scale = Math.min(1, maxHeight / BOX_HEIGHT);

  return (
    <View style={[styles.frame, { height: BOX_HEIGHT * scale }]}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <View style={styles.shadow} />
        <BoxBack hasOutlines={stickerCount === 0} />
        <NewestStickers />
        <BoxFront />
        <ColorSchemeContext value="light">
          <View accessible style={styles.label}>
            <Text variant="cardTitle" allowFontScaling={false} numberOfLines={1}>
              {t('common.stickerCount', { count: stickerCount })}
            </Text>
            <Text variant="chip" color="textSecondary" allowFontScaling={false} numberOfLines={1}>
              {t('backup.boardCount', { count: boardCount })}
            </Text>
          </View>
        </ColorSchemeContext>
        {badge && <Badge {...BADGES[badge]} />}
      </View>
    </View>
  );
}

function NewestStickers() {
  const { files } = useServices();
  const stickers = (useStickers().data ?? []).slice(0, STICKER_POSITIONS.length).reverse();
  const positions = STICKER_POSITIONS.slice(STICKER_POSITIONS.length - stickers.length);
  return stickers.map(({ id, thumbPath }, index) => {
    const { left, top, size, rotate } = positions[index];
    return (
      <StickerImage
        key={id}
        uri={files.getDocumentUri(thumbPath)}
        style={[styles.sticker, { left, top, width: size, height: size, transform: [{ rotate }] }]}
      />
    );
  });
}

function Badge({ Icon, backgroundColor }: (typeof BADGES)[CollectionBoxBadge]) {
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon size={28} weight="bold" color={colors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  canvas: { width: BOX_WIDTH, height: BOX_HEIGHT, flexShrink: 0 },
  shadow: {
    position: 'absolute',
    left: 42,
    top: 126,
    width: 216,
    height: 108,
    borderRadius: 12,
    boxShadow: shadows.card,
  },
  sticker: { position: 'absolute' },
  label: {
    position: 'absolute',
    top: 157,
    alignSelf: 'center',
    minWidth: 132,
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 8,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
    transform: [{ rotate: '-2deg' }],
  },
  badge: {
    position: 'absolute',
    left: 228,
    top: 186,
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 4,
    borderColor: colors.surface,
    boxShadow: shadows.card,
    transform: [{ rotate: '8deg' }],
  },
});
