import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findDetailMatch, findTextMatch, type TextMatch } from '../domain/searchMatch';
import type { Sticker } from '../domain/sticker';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { CONSTRAINED_FONT_SCALE } from '../ui/typography';

/** A longer lead-in, in UTF-16 units, would push the match out of a cell's single line. */
const MAX_LEAD_IN_LENGTH = { name: 8, detail: 3 };

/** A search result's name, and the other field that contains one of the folded `words`. */
export function SearchCaption({ sticker, words }: { sticker: Sticker; words: string[] }) {
  const { t } = useTranslation();
  const nameMatch = findTextMatch(sticker.name, words);
  const detailMatch = findDetailMatch(sticker, words);
  return (
    <View style={styles.caption}>
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
        isCentered
      >
        {nameMatch ? (
          <Excerpt textMatch={nameMatch} field="name" />
        ) : (
          sticker.name || t('common.untitledSticker')
        )}
      </Text>
      {detailMatch && (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          isCentered
        >
          {t(`library.search.matchedField.${detailMatch.field}`)}
          <Excerpt textMatch={detailMatch} field="detail" />
        </Text>
      )}
    </View>
  );
}

function Excerpt({ textMatch, field }: { textMatch: TextMatch; field: 'name' | 'detail' }) {
  const { before, match, after } = textMatch;
  return (
    <>
      {before.length > MAX_LEAD_IN_LENGTH[field] ? '…' : before.replaceAll('\n', ' ')}
      <Text
        variant={field === 'name' ? 'label' : 'caption'}
        color="accent"
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
      >
        {match}
      </Text>
      {after.replaceAll('\n', ' ')}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
