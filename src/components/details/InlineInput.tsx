import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countCharacters } from '../../domain/text';
import { AnnouncedText } from '../../ui/AnnouncedText';
import { Text } from '../../ui/Text';
import { TextInput, type TextInputProps } from '../../ui/TextInput';
import { spacing } from '../../ui/theme';

/** The counter appears once this fraction of the limit is used. */
const COUNTER_THRESHOLD = 0.9;

interface InlineInputProps extends TextInputProps {
  value: string;
  maxCharacterCount: number;
}

/**
 * An unframed input that wraps and grows. It reports text past `maxCharacterCount` but never
 * rewrites `value`, which would end an input method's composition; the caller truncates on saving.
 */
export function InlineInput({ maxCharacterCount, style, ...props }: InlineInputProps) {
  const { t } = useTranslation();
  const characterCount = countCharacters(props.value);
  const isTooLong = characterCount > maxCharacterCount;
  return (
    <View>
      <TextInput multiline scrollEnabled={false} style={[styles.input, style]} {...props} />
      {characterCount >= maxCharacterCount * COUNTER_THRESHOLD && (
        <View style={styles.limit}>
          {isTooLong && (
            <AnnouncedText role="alert" variant="footnote" color="danger" style={styles.error}>
              {t('library.fields.tooLong', { maxCharacterCount })}
            </AnnouncedText>
          )}
          <Text variant="footnote" color={isTooLong ? 'danger' : 'textSecondary'}>
            {`${characterCount}/${maxCharacterCount}`}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingTop: 11, paddingBottom: 11, textAlignVertical: 'top' },
  limit: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  error: { flex: 1 },
});
