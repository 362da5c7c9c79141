import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isFreeOutlineColor } from '../../../domain/freeTier';
import { OUTLINE_COLORS, type OutlineColor } from '../../../domain/stickerStyle';
import { useIsPro } from '../../../queries/useIsPro';
import { ColorOption } from './ColorOption';
import { OptionSection } from './OptionSection';

const OPTIONS = Object.entries({ none: null, ...OUTLINE_COLORS }) as [
  name: keyof typeof OUTLINE_COLORS | 'none',
  color: OutlineColor | null,
][];

interface OutlineColorPickerProps {
  value: OutlineColor | null;
  onChange: (outlineColor: OutlineColor | null) => void;
}

export function OutlineColorPicker({ value, onChange }: OutlineColorPickerProps) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const selectedName = OPTIONS.find(([, color]) => color === value)?.[0] ?? 'none';
  return (
    <OptionSection title={t('style.outline')} value={t(`style.colors.${selectedName}`)}>
      <View role="radiogroup" style={styles.grid}>
        {OPTIONS.map(([name, color]) => (
          <ColorOption
            key={name}
            label={t(`style.colors.${name}`)}
            color={color}
            diameter={38}
            isSelected={color === value}
            lockReason={
              isPro || isFreeOutlineColor(color) || color === value ? undefined : 'outlineColor'
            }
            onSelect={() => onChange(color)}
            style={styles.option}
          />
        ))}
      </View>
    </OptionSection>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2, marginHorizontal: -8 },
  option: { width: '20%' },
});
