import type { Icon } from 'phosphor-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countCharacters } from '../domain/text';
import { AnnouncedText } from './AnnouncedText';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { radii, spacing } from './theme';
import { createThemedStyles, useTheme } from './useTheme';

interface TextFieldProps extends TextInputProps {
  value: string;
  /** `capsule` suits search and tag entry. */
  shape?: 'box' | 'capsule';
  icon?: Icon;
  trailing?: ReactNode;
  /** Shows a counter, and an error past the limit. The caller decides whether to accept `value`. */
  maxCharacterCount?: number;
}

export function TextField(props: TextFieldProps) {
  const { shape = 'box', icon: FieldIcon, trailing, maxCharacterCount, ...inputProps } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(props.value);
  const isTooLong = maxCharacterCount !== undefined && characterCount > maxCharacterCount;
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          styles[shape],
          isFocused && shape === 'box' && styles.focused,
          isTooLong && styles.invalid,
        ]}
      >
        {FieldIcon && <FieldIcon size={19} weight="bold" color={colors.textSecondary} />}
        <TextInput
          {...inputProps}
          style={styles.input}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
        />
        {maxCharacterCount !== undefined && (
          <Text variant="footnote" color={isTooLong ? 'danger' : 'textSecondary'}>
            {`${characterCount}/${maxCharacterCount}`}
          </Text>
        )}
        {trailing}
      </View>
      {isTooLong && (
        <AnnouncedText role="alert" variant="footnote" color="danger">
          {t('common.textTooLong', { maxCharacterCount })}
        </AnnouncedText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  box: {
    minHeight: 54,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  capsule: { minHeight: 46, borderRadius: radii.capsule, backgroundColor: colors.fill },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { flex: 1 },
}));
