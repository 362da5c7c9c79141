import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { radii, spacing } from '../ui/theme';
import { createThemedStyles, useTheme } from '../ui/useTheme';
import type { StickerSearch } from './useStickerSearch';

/** Sits at the top of the grid, where the keyboard does not cover it. */
export function NoSearchResults({ search }: { search: StickerSearch }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const hasTag = search.tagKey !== null;
  return (
    <View style={styles.container}>
      <View style={styles.outline}>
        <MagnifyingGlassIcon size={34} weight="duotone" color={colors.accent} />
      </View>
      <Text role="heading" variant="heading" isCentered>
        {t('library.noResults.title')}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {t(hasTag ? 'library.noResults.messageWithTag' : 'library.noResults.message')}
      </Text>
      <Button
        isCompact
        variant="secondary"
        label={t(hasTag ? 'library.noResults.searchAllTags' : 'library.noResults.showAll')}
        onPress={hasTag ? () => search.setTagKey(null) : () => search.setQuery('')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  outline: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.toolbar,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
    transform: [{ rotate: '-7deg' }],
  },
  message: { maxWidth: 280, marginBottom: spacing.sm },
}));
