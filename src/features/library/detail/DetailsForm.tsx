import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { NoteIcon } from 'phosphor-react-native/src/icons/Note';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '../../../components/details/DateField';
import { DetailRow } from '../../../components/details/DetailRow';
import { InlineInput } from '../../../components/details/InlineInput';
import { ShopField } from '../../../components/details/ShopField';
import { TagsField } from '../../../components/details/TagsField';
import { MAX_MEMO_LENGTH, MAX_STICKER_NAME_LENGTH, type Sticker } from '../../../domain/sticker';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import type { TextInputHandle } from '../../../ui/TextInput';
import { spacing } from '../../../ui/theme';
import { useTheme } from '../../../ui/useTheme';
import type { DetailsDraft } from './useDetailsDraft';
import { UsedOnRow } from './UsedOnRow';

export function DetailsForm({ sticker, draft }: { sticker: Sticker; draft: DetailsDraft }) {
  const { t } = useTranslation();
  const { details, editDetails } = draft;
  return (
    <>
      <NameField value={details.name} onChange={(name) => editDetails({ name })} />
      <View style={styles.subtitle}>
        <Text variant="footnote" color="textSecondary" style={styles.grow}>
          {t(`library.detail.source.${sticker.source}`)}
        </Text>
        {draft.status === 'saved' && <SavedMark />}
      </View>
      <ShopField value={details.shop} onChange={(shop) => editDetails({ shop })} />
      <DateField
        value={details.acquiredOn}
        onChange={(acquiredOn) => editDetails({ acquiredOn })}
      />
      <DetailRow icon={NoteIcon} label={t('library.fields.memo')}>
        <InlineInput
          label={t('library.fields.memo')}
          placeholder={t('library.fields.memoPlaceholder')}
          value={details.memo}
          maxCharacterCount={MAX_MEMO_LENGTH}
          onChangeText={(memo) => editDetails({ memo })}
        />
      </DetailRow>
      <TagsField value={details.tags} onChange={(tags) => editDetails({ tags })} />
      <UsedOnRow stickerId={sticker.id} />
    </>
  );
}

function NameField({ value, onChange }: { value: string; onChange: (name: string) => void }) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInputHandle>(null);
  return (
    <View style={styles.name}>
      <View style={styles.grow}>
        <InlineInput
          ref={inputRef}
          variant="title"
          label={t('library.fields.name')}
          placeholder={t('library.fields.namePlaceholder')}
          value={value}
          maxCharacterCount={MAX_STICKER_NAME_LENGTH}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          onChangeText={onChange}
          style={styles.nameInput}
        />
      </View>
      <IconButton
        label={t('library.fields.editName')}
        icon={PencilSimpleIcon}
        fill={null}
        color="textSecondary"
        onPress={() => inputRef.current?.focus()}
      />
    </View>
  );
}

function SavedMark() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <CheckIcon size={12} weight="bold" color={colors.textSecondary} />
      <Text variant="footnote" color="textSecondary">
        {t('library.detail.saved')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.md },
  nameInput: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
