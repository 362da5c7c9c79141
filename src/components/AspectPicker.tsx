import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Background, PatternId } from '../domain/background';
import { ASPECT_RATIOS, BOARD_ASPECTS, type BoardAspect } from '../domain/board';
import { getDefaultTint } from '../rendering/patterns/patterns';
import { SelectionRing } from '../ui/SelectionRing';
import { Text } from '../ui/Text';
import { shadows, spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { PatternSwatch } from './PatternSwatch';

const ASPECT_OPTIONS = {
  '3:4': { name: 'page', patternId: 'dots', widthRatio: 0.235 },
  '1:1': { name: 'square', patternId: 'gridPaper', widthRatio: 0.235 },
  '9:16': { name: 'story', patternId: 'stripes', widthRatio: 0.195 },
} as const satisfies Record<
  BoardAspect,
  { name: string; patternId: PatternId; widthRatio: number }
>;

/** Returns the background that the picker shows for `aspect`, which a new board starts with. */
export function getInitialBackground(aspect: BoardAspect): Background {
  const { patternId } = ASPECT_OPTIONS[aspect];
  return { kind: 'pattern', patternId, color: getDefaultTint(patternId), photoPath: null };
}

interface AspectPickerProps {
  value: BoardAspect;
  onChange: (aspect: BoardAspect) => void;
}

export function AspectPicker({ value, onChange }: AspectPickerProps) {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  return (
    <View role="radiogroup" style={styles.row}>
      {BOARD_ASPECTS.map((aspect) => {
        const { name, patternId, widthRatio } = ASPECT_OPTIONS[aspect];
        const width = Math.round(windowSize.width * widthRatio);
        const isSelected = aspect === value;
        return (
          <Touchable
            key={aspect}
            role="radio"
            label={`${t(`boards.aspects.${name}`)}, ${aspect}`}
            aria-checked={isSelected}
            onPress={() => onChange(aspect)}
            style={styles.option}
          >
            <SelectionRing isSelected={isSelected} contentRadius={spacing.md}>
              <View style={styles.page}>
                <PatternSwatch
                  patternId={patternId}
                  tint={getDefaultTint(patternId)}
                  width={width}
                  height={Math.round(width / ASPECT_RATIOS[aspect])}
                  borderRadius={spacing.md}
                />
              </View>
            </SelectionRing>
            <Text variant="label" color={isSelected ? 'accent' : 'text'} style={styles.name}>
              {t(`boards.aspects.${name}`)}
            </Text>
            <Text variant="footnote" color="textSecondary">
              {aspect}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', paddingVertical: spacing.sm },
  option: { flex: 1, alignItems: 'center' },
  page: { borderRadius: spacing.md, boxShadow: shadows.control },
  name: { marginTop: spacing.sm },
});
