import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorOption } from '../style/ColorOption';
import { BACKGROUND_COLOR_NAMES, BACKGROUND_COLORS } from './backgroundColors';
import type { BackgroundPanelProps } from './panelProps';

export function SolidPanel({ background, onChange }: BackgroundPanelProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.grid}>
      {BACKGROUND_COLOR_NAMES.map((name) => {
        const color = BACKGROUND_COLORS[name];
        return (
          <ColorOption
            key={name}
            label={t(`style.colors.${name}`)}
            color={color}
            diameter={46}
            isSelected={background.kind === 'solid' && background.color === color}
            onSelect={() => onChange({ kind: 'solid', color, patternId: null, photoPath: null })}
            style={styles.option}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4, marginHorizontal: -8 },
  option: { width: '20%' },
});
