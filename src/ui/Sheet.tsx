import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TRANSITION } from './motion';
import { Overlay } from './OverlayHost';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { radii, shadows, spacing } from './theme';
import { useBackButton } from './useBackButton';
import { useBottomInset } from './useBottomInset';
import { createThemedStyles } from './useTheme';

const HANDLE_HEIGHT = 16;
/** Only a vertical drag past this range moves the sheet. Any other would cancel a slider's drag. */
const PAN_SLOP_RANGE: [number, number] = [-10, 10];

interface SheetProps {
  isOpen: boolean;
  /** Called for a swipe down, the scrim, the header's button and Android's back button. */
  onClose: () => void;
  /** Mounted anew each time the sheet opens. See `Overlay` for where to keep an input's state. */
  children: ReactNode;
  title?: string;
  closeAction?: 'cancel' | 'done';
  /** If false, the screen behind stays undimmed and usable. */
  hasScrim?: boolean;
  /** Fixes the height, for `children` that contain their own list. By default the sheet fits them. */
  height?: number;
  /** Upper bound for a sheet that fits its children; past it they scroll. */
  maxHeight?: number;
  onHeightChange?: (height: number) => void;
}

export function Sheet(props: SheetProps) {
  const { isOpen, onClose, hasScrim = true } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  const [openCount, setOpenCount] = useState(0);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      setIsMounted(true);
      setOpenCount(openCount + 1);
    }
  }
  useBackButton(isOpen, onClose);
  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timeout = setTimeout(() => setIsMounted(false), TRANSITION.duration);
    return () => clearTimeout(timeout);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  return (
    <Overlay isModal={isOpen && hasScrim}>
      <SheetLayer key={openCount} {...props} hasScrim={hasScrim} />
    </Overlay>
  );
}

function SheetLayer(latestProps: SheetProps) {
  const { isOpen } = latestProps;
  // While it slides out, the sheet keeps the content that it had when it was last open.
  const [props, setProps] = useState(latestProps);
  if (isOpen && props !== latestProps) setProps(latestProps);
  const { onClose, title, closeAction = 'cancel', height, onHeightChange } = props;

  const { t } = useTranslation();
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const bottomInset = useBottomInset();
  const maxHeight = props.maxHeight ?? windowSize.height - topInset;
  const sheetRef = useRef<BottomSheet>(null);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: withTiming(isOpen ? 1 : 0, TRANSITION) }));

  useEffect(() => {
    if (isOpen) return;
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
  }, [isOpen]);

  const header = title !== undefined && (
    <View style={styles.headerBackground}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <TextButton label={t(`common.${closeAction}`)} variant="button" onPress={onClose} />
      </View>
    </View>
  );
  return (
    <View
      aria-hidden={!isOpen}
      style={[StyleSheet.absoluteFill, isOpen ? styles.open : styles.closing]}
    >
      {props.hasScrim && (
        <Animated.View
          entering={FadeIn.duration(TRANSITION.duration)}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={[styles.scrim, scrimStyle]}>
            <Pressable
              role="button"
              aria-label={t('common.dismiss')}
              onPress={onClose}
              style={styles.fill}
            />
          </Animated.View>
        </Animated.View>
      )}
      <BottomSheet
        ref={sheetRef}
        // An accessible container would hide every control inside it from VoiceOver.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        activeOffsetY={PAN_SLOP_RANGE}
        failOffsetX={PAN_SLOP_RANGE}
        enableDynamicSizing={height === undefined}
        snapPoints={height === undefined ? undefined : [height]}
        maxDynamicContentSize={maxHeight}
        topInset={topInset}
        animationConfigs={TRANSITION}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isOpen ? onClose : undefined}
      >
        {height === undefined ? (
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            stickyHeaderIndices={header ? [0] : undefined}
            onContentSizeChange={(_width: number, contentHeight: number) =>
              onHeightChange?.(Math.min(contentHeight + HANDLE_HEIGHT, maxHeight))
            }
          >
            {header}
            <View style={[styles.content, { paddingBottom: bottomInset }]}>{props.children}</View>
          </BottomSheetScrollView>
        ) : (
          <View style={{ height: height - HANDLE_HEIGHT }}>
            {header}
            {props.children}
          </View>
        )}
      </BottomSheet>
    </View>
  );
}

function SheetBackground() {
  return <View style={useStyles().background} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  open: { pointerEvents: 'box-none', overflow: 'hidden' },
  closing: { pointerEvents: 'none', overflow: 'hidden' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 36, height: 5, borderRadius: radii.capsule, backgroundColor: colors.border },
  headerBackground: {
    // Covers the rounding gap through which scrolled content would show above the header.
    marginTop: -1,
    paddingTop: 1,
    borderTopLeftRadius: radii.tile,
    borderTopRightRadius: radii.tile,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
}));
