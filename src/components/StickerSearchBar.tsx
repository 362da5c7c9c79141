import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// Unlike React Native's scroll view, this one also scrolls inside a sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { Chip } from '../ui/Chip';
import { TextField } from '../ui/TextField';
import { spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';
import { useWindowClass } from '../ui/useWindowClass';
import type { StickerSearch } from './useStickerSearch';

interface StickerSearchBarProps {
  search: StickerSearch;
  /** A control beside the search field. */
  trailing?: ReactNode;
}

/** The search field above the tag chips. It includes the screen margins. */
export function StickerSearchBar({ search, trailing }: StickerSearchBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useWindowClass();
  const clearButton = (
    <Touchable
      label={t('library.search.clear')}
      onPress={() => search.setQuery('')}
      style={styles.clearButton}
    >
      <XCircleIcon size={20} weight="fill" color={colors.textSecondary} />
    </Touchable>
  );
  return (
    <View style={styles.bar}>
      <View style={styles.fieldRow}>
        <View style={styles.field}>
          <TextField
            shape="capsule"
            role="searchbox"
            icon={MagnifyingGlassIcon}
            label={t('library.search.label')}
            placeholder={t(isNarrow ? 'library.search.label' : 'library.search.placeholder')}
            value={search.query}
            onChangeText={search.setQuery}
            autoCapitalize="none"
            enterKeyHint="search"
            trailing={search.query !== '' && clearButton}
          />
        </View>
        {trailing}
      </View>
      {search.tags.length > 0 && (
        <TagFilter tags={search.tags} tagKey={search.tagKey} setTagKey={search.setTagKey} />
      )}
    </View>
  );
}

/** Memoised, so that a keystroke renders no chip. */
const TagFilter = memo(function TagFilter(
  props: Pick<StickerSearch, 'tags' | 'tagKey' | 'setTagKey'>,
) {
  const { tags, tagKey, setTagKey } = props;
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('library.search.allTags')}
        isSelected={tagKey === null}
        onPress={() => setTagKey(null)}
      />
      {tags.map(({ key, text }) => (
        <Chip
          key={key}
          label={text}
          isSelected={key === tagKey}
          onPress={() => setTagKey(key === tagKey ? null : key)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingBottom: spacing.sm },
  fieldRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  field: { flex: 1 },
  clearButton: { alignItems: 'center', justifyContent: 'center', marginRight: -spacing.md },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
