import type { Icon } from 'phosphor-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Sticker } from '../../domain/sticker';
import { suggestTerms, type Term } from '../../domain/suggestions';
import { useStickers } from '../../queries/useStickers';
import { Chip } from '../../ui/Chip';
import { spacing } from '../../ui/theme';

interface SuggestionsProps {
  listTerms: (stickers: Sticker[]) => Term[];
  typedText: string;
  excludedTexts: string[];
  icon: Icon;
  onPick: (text: string) => void;
}

/** A row of earlier shops or tags that contain `typedText`. */
export function Suggestions(props: SuggestionsProps) {
  const { t } = useTranslation();
  const { data: stickers = [] } = useStickers();
  // Read once, so that autosaved partial input never comes back as a suggestion.
  const [terms] = useState(() => props.listTerms(stickers));
  const suggestions = suggestTerms(terms, props.typedText, props.excludedTexts);
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((text) => (
        <Chip
          key={text}
          label={text}
          accessibilityLabel={t('library.fields.suggestion', { text })}
          icon={props.icon}
          onPress={() => props.onPick(text)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.screen },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
