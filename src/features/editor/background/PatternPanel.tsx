import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PatternSwatch } from '../../../components/PatternSwatch';
import { PATTERN_IDS, type PatternId } from '../../../domain/background';
import { isFreePattern } from '../../../domain/freeTier';
import { useIsPro } from '../../../queries/useIsPro';
import { getDefaultTint } from '../../../rendering/patterns/patterns';
import { ProBadge } from '../../../ui/ProBadge';
import { RING_INSET, SelectionRing } from '../../../ui/SelectionRing';
import { Text } from '../../../ui/Text';
import { radii, shadows, spacing } from '../../../ui/theme';
import { CONSTRAINED_FONT_SCALE } from '../../../ui/typography';
import { ColorOption } from '../style/ColorOption';
import { OptionButton } from '../style/OptionButton';
import { BACKGROUND_COLORS, TINT_NAMES } from './backgroundColors';
import type { BackgroundPanelProps } from './panelProps';

const COLUMN_COUNT = 4;
const SWATCH_ASPECT_RATIO = 1.12;

export function PatternPanel({ background, onChange }: BackgroundPanelProps) {
  const { t } = useTranslation();
  return (
    <>
      <View role="radiogroup" style={styles.grid}>
        {PATTERN_IDS.map((patternId) => (
          <PatternOption key={patternId} {...{ patternId, background, onChange }} />
        ))}
      </View>
      {background.kind === 'pattern' && (
        <View role="radiogroup" style={styles.tints}>
          <Text variant="label">{t('style.tint')}</Text>
          {TINT_NAMES.map((name) => (
            <ColorOption
              key={name}
              label={t(`style.colors.${name}`)}
              color={BACKGROUND_COLORS[name]}
              diameter={32}
              isSelected={background.color === BACKGROUND_COLORS[name]}
              onSelect={() => onChange({ ...background, color: BACKGROUND_COLORS[name] })}
            />
          ))}
        </View>
      )}
    </>
  );
}

function PatternOption({
  patternId,
  background,
  onChange,
}: BackgroundPanelProps & { patternId: PatternId }) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const gridWidth = useWindowDimensions().width - 2 * (spacing.screen - RING_INSET);
  const width = Math.floor(gridWidth / COLUMN_COUNT - 2 * RING_INSET);
  const label = t(`style.patterns.${patternId}`);
  const isSelected = background.patternId === patternId;
  const isLocked = !isPro && !isFreePattern(patternId) && !isSelected;
  const tint = isSelected ? background.color : getDefaultTint(patternId);
  return (
    <OptionButton
      label={label}
      isSelected={isSelected}
      lockReason={isLocked ? 'pattern' : undefined}
      onSelect={() => onChange({ kind: 'pattern', color: tint, patternId, photoPath: null })}
      style={styles.option}
    >
      <SelectionRing isSelected={isSelected} contentRadius={radii.board}>
        <View style={styles.swatch}>
          <PatternSwatch
            patternId={patternId}
            tint={tint}
            width={width}
            height={Math.round(width / SWATCH_ASPECT_RATIO)}
            borderRadius={radii.board}
          />
        </View>
        {isLocked && <ProBadge style={styles.badge} />}
      </SelectionRing>
      <Text
        variant="caption"
        color={isSelected ? 'accent' : 'text'}
        isCentered
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
      >
        {label}
      </Text>
    </OptionButton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2, marginHorizontal: -RING_INSET },
  option: { width: `${100 / COLUMN_COUNT}%`, justifyContent: 'flex-start' },
  swatch: { borderRadius: radii.board, boxShadow: shadows.control },
  badge: { position: 'absolute', right: 7, bottom: 7 },
  tints: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.lg,
    paddingRight: spacing.xs,
  },
});
