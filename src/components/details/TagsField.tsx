import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listTags } from '../../domain/suggestions';
import { addTags, removeTags } from '../../domain/tags';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';
import { radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles, useTheme } from '../../ui/useTheme';
import { DetailRow } from './DetailRow';
import { Suggestions } from './Suggestions';

interface TagsFieldProps {
  value: string[];
  /** Includes the tag that is being typed, so that saving or leaving does not lose it. */
  onChange: (tags: string[]) => void;
}

interface TagDraft {
  confirmedTags: string[];
  typedText: string;
}

export function TagsField({ value, onChange }: TagsFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [draft, setDraft] = useState<TagDraft | null>(null);
  const startEditing = () => setDraft({ confirmedTags: value, typedText: '' });

  function updateDraft(confirmedTags: string[], typedText: string) {
    setDraft({ confirmedTags, typedText });
    onChange(addTags(confirmedTags, [typedText]));
  }

  if (draft === null) {
    return (
      <DetailRow icon={TagIcon} label={t('library.fields.tags')}>
        <View style={styles.chips}>
          {value.map((tag) => (
            <Chip key={tag} label={tag} onPress={startEditing} />
          ))}
          <AddTagButton onPress={startEditing} />
        </View>
      </DetailRow>
    );
  }

  const { confirmedTags, typedText } = draft;
  const tagInput = (
    <TagInput
      draft={draft}
      onChangeText={(text) => updateDraft(confirmedTags, text)}
      onConfirm={(tag) => updateDraft(addTags(confirmedTags, [tag]), '')}
      onClose={() => setDraft(null)}
    />
  );
  return (
    <DetailRow icon={TagIcon} label={t('library.fields.tags')} footer={tagInput}>
      <View style={styles.chips}>
        {confirmedTags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            accessibilityLabel={t('library.fields.removeTag', { tag })}
            trailingIcon={XIcon}
            onPress={() => updateDraft(removeTags(confirmedTags, [tag]), typedText)}
          />
        ))}
      </View>
    </DetailRow>
  );
}

function AddTagButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable label={t('library.fields.addTag')} onPress={onPress} style={styles.addTarget}>
      <View style={styles.addCircle}>
        <PlusIcon size={16} weight="bold" color={colors.accent} />
      </View>
    </Touchable>
  );
}

interface TagInputProps {
  draft: TagDraft;
  onChangeText: (typedText: string) => void;
  onConfirm: (tag: string) => void;
  onClose: () => void;
}

function TagInput({ draft, onChangeText, onConfirm, onClose }: TagInputProps) {
  const { confirmedTags, typedText } = draft;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.editor}>
      <View style={styles.inputRow}>
        <View style={styles.input}>
          <TextField
            autoFocus
            shape="capsule"
            label={t('library.fields.newTag')}
            placeholder={t('library.fields.newTag')}
            value={typedText}
            enterKeyHint="done"
            submitBehavior="submit"
            onChangeText={onChangeText}
            onSubmitEditing={() => (typedText.trim() === '' ? onClose() : onConfirm(typedText))}
          />
        </View>
        <IconButton
          label={t('library.fields.finishTags')}
          icon={CheckIcon}
          fill="accentFill"
          color="onAccent"
          onPress={onClose}
        />
      </View>
      <Suggestions
        listTerms={listTags}
        typedText={typedText}
        excludedTexts={confirmedTags}
        icon={PlusIcon}
        onPick={onConfirm}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  addTarget: { justifyContent: 'center' },
  addCircle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.border,
  },
  editor: { gap: spacing.xs, paddingVertical: spacing.xs },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1 },
}));
