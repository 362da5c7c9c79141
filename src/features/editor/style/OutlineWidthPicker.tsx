import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FREE_OUTLINE_WIDTHS } from '../../../domain/freeTier';
import { MAX_OUTLINE_WIDTH } from '../../../domain/stickerStyle';
import type { RootNavigation } from '../../../navigation/routes';
import { useIsPro } from '../../../queries/useIsPro';
import { ProBadge } from '../../../ui/ProBadge';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Slider } from '../../../ui/Slider';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { CONSTRAINED_FONT_SCALE } from '../../../ui/typography';
import { OptionSection } from './OptionSection';

const WIDTH_STEP = 0.5;

interface OutlineWidthPickerProps {
  value: number;
  onPreview: (outlineWidth: number) => void;
  onChange: (outlineWidth: number) => void;
}

export function OutlineWidthPicker(props: OutlineWidthPickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const isPro = useIsPro();
  const [thinWidth, thickWidth] = FREE_OUTLINE_WIDTHS;
  return (
    <OptionSection title={t('style.thickness')} value={t('style.points', { width: props.value })}>
      <View style={styles.row}>
        <SegmentedControl<number>
          options={[
            { value: thinWidth, label: t('style.thin') },
            { value: thickWidth, label: t('style.thick') },
          ]}
          value={props.value}
          onChange={props.onChange}
          style={styles.presets}
        />
        {isPro ? (
          <WidthSlider {...props} />
        ) : (
          <Touchable
            label={t('common.proOption', { option: t('style.customThickness') })}
            onPress={() => navigation.navigate('Paywall', { reason: 'outlineWidth' })}
            style={styles.slider}
          >
            <View aria-hidden style={[styles.slider, styles.inert]}>
              <WidthSlider {...props} />
            </View>
            <ProBadge />
          </Touchable>
        )}
      </View>
    </OptionSection>
  );
}

function WidthSlider({ value, onPreview, onChange }: OutlineWidthPickerProps) {
  const { t } = useTranslation();
  // A screen reader changes the value without starting or completing a slide.
  const isSlidingRef = useRef(false);
  return (
    <View style={styles.slider}>
      <Text
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
        aria-hidden
        variant="footnote"
        color="textSecondary"
      >
        {0}
      </Text>
      <Slider
        label={t('style.customThickness')}
        value={value}
        maximumValue={MAX_OUTLINE_WIDTH}
        step={WIDTH_STEP}
        onSlidingStart={() => (isSlidingRef.current = true)}
        onValueChange={(width) => (isSlidingRef.current ? onPreview(width) : onChange(width))}
        onSlidingComplete={(width) => {
          isSlidingRef.current = false;
          onChange(width);
        }}
        style={styles.track}
      />
      <Text
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
        aria-hidden
        variant="footnote"
        color="textSecondary"
      >
        {MAX_OUTLINE_WIDTH}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  presets: { width: '42%' },
  slider: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  inert: { pointerEvents: 'none' },
  track: { flex: 1 },
});
