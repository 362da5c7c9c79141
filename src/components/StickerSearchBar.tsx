import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// Unlike React Native's list, this one also scrolls inside a sheet on Android.
import { FlatList } from 'react-native-gesture-handler';

import { Chip } from '../ui/Chip';
import { TextField } from '../ui/TextField';
import { spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';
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
            placeholder={t('library.search.placeholder')}
            value={search.query}
            onChangeText={search.setQuery}
            autoCapitalize="none"
            enterKeyHint="search"
            trailing={search.query !== '' && clearButton}
          />
        </View>
        {trailing}
      </View>
      {search.tags.length > 0 && <TagFilter search={search} />}
    </View>
  );
}

function TagFilter({ search: { tags, tagKey, setTagKey } }: { search: StickerSearch }) {
  const { t } = useTranslation();
  return (
    <FlatList
      horizontal
      data={[{ key: null, text: t('library.search.allTags') }, ...tags]}
      keyExtractor={({ key }) => JSON.stringify(key)}
      renderItem={({ item: { key, text } }) => (
        <Chip
          label={text}
          isSelected={key === tagKey}
          onPress={() => setTagKey(key === tagKey ? null : key)}
        />
      )}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    />
  );
}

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
