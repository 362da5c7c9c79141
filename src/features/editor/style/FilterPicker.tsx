import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Sticker } from '../../../domain/sticker';
import { FILTERS, type Filter } from '../../../domain/stickerStyle';
import { useFilterPreview } from '../../../queries/usePreviews';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { CONSTRAINED_FONT_SCALE } from '../../../ui/typography';
import { createThemedStyles } from '../../../ui/useTheme';
import { OptionButton } from './OptionButton';

interface FilterPickerProps {
  sticker: Sticker;
  value: Filter;
  onChange: (filter: Filter) => void;
}

export function FilterPicker(props: FilterPickerProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.picker}>
      <View style={styles.noneColumn}>
        <FilterOption {...props} filter="none" />
      </View>
      <View style={styles.divider} />
      <View style={styles.grid}>
        {FILTERS.filter((filter) => filter !== 'none').map((filter) => (
          <View key={filter} style={styles.cell}>
            <FilterOption {...props} filter={filter} />
          </View>
        ))}
      </View>
    </View>
  );
}

function FilterOption({
  sticker,
  filter,
  value,
  onChange,
}: FilterPickerProps & { filter: Filter }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const previewUri = useFilterPreview(sticker, filter);
  const label = t(`style.filters.${filter}`);
  const isSelected = filter === value;
  return (
    <OptionButton
      label={label}
      isSelected={isSelected}
      onSelect={() => onChange(filter)}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Image
        source={previewUri}
        alt=""
        cachePolicy="memory"
        contentFit="contain"
        transition={120}
        style={styles.preview}
      />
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

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { flexDirection: 'row', gap: spacing.xs },
  noneColumn: { flex: 1, justifyContent: 'center' },
  divider: { width: 1, marginVertical: spacing.lg, backgroundColor: colors.border },
  grid: { flex: 3.3, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.3%', paddingHorizontal: 2 },
  option: {
    paddingBottom: spacing.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
  preview: { width: '100%', maxWidth: 68, aspectRatio: 1 },
}));
