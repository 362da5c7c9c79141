import type { TFunction } from 'i18next';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Sticker } from '../../../domain/sticker';
import { foldTag } from '../../../domain/tags';
import { useUpdateStickerTags } from '../../../queries/useStickerMutations';
import { AnnouncedText } from '../../../ui/AnnouncedText';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { spacing } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import {
  chooseTypedTag,
  createTagChoices,
  getTagChanges,
  toggleTagChoice,
  type TagChoice,
} from './tagChoices';

/** Typing narrows the chips, which reaches the tags past this count. */
const MAX_CHIP_COUNT = 24;

interface BulkTagSheetProps {
  isOpen: boolean;
  stickers: Sticker[];
  libraryStickers: Sticker[];
  onClose: () => void;
  onTagged: () => void;
}

interface TagDraft {
  /** The selection that the draft is for. */
  stickers: Sticker[];
  choices: TagChoice[];
  typedText: string;
}

interface BulkTagFormProps extends BulkTagSheetProps {
  previousDraft: TagDraft | null;
  onDraftChange: (draft: TagDraft) => void;
}

/** Reopened for the same selection, it shows what was typed and chosen before it closed. */
export function BulkTagSheet(props: BulkTagSheetProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<TagDraft | null>(null);
  const previousDraft = draft?.stickers === props.stickers ? draft : null;
  const title = t('library.bulkTag.title', { count: props.stickers.length });
  return (
    <Sheet isOpen={props.isOpen} title={title} onClose={props.onClose}>
      <BulkTagForm {...props} previousDraft={previousDraft} onDraftChange={setDraft} />
    </Sheet>
  );
}

function BulkTagForm(props: BulkTagFormProps) {
  const { stickers, libraryStickers, previousDraft, onDraftChange, onClose, onTagged } = props;
  const { t } = useTranslation();
  const updateTags = useUpdateStickerTags();
  const [{ choices, typedText }, setDraft] = useState(
    () => previousDraft ?? { choices: createTagChoices(stickers, libraryStickers), typedText: '' },
  );
  const typedKey = foldTag(typedText);
  const changes = getTagChanges(chooseTypedTag(choices, typedText));

  function updateDraft(nextChoices: TagChoice[], nextTypedText = '') {
    const draft = { stickers, choices: nextChoices, typedText: nextTypedText };
    setDraft(draft);
    onDraftChange(draft);
  }

  function applyChanges() {
    const stickerIds = stickers.map(({ id }) => id);
    const onSuccess = () => {
      showToast({
        icon: TagIcon,
        message: t('library.bulkTag.updated', { count: stickers.length }),
      });
      onClose();
      onTagged();
    };
    updateTags.mutate({ stickerIds, ...changes }, { onSuccess });
  }

  return (
    <>
      <TextField
        shape="capsule"
        icon={PlusIcon}
        label={t('library.fields.newTag')}
        placeholder={t('library.fields.newTag')}
        value={typedText}
        enterKeyHint="done"
        submitBehavior={typedKey === '' ? 'blurAndSubmit' : 'submit'}
        onChangeText={(text) => updateDraft(choices, text)}
        onSubmitEditing={() => updateDraft(chooseTypedTag(choices, typedText))}
      />
      <View style={styles.chips}>
        {choices.length === 0 && <Text color="textSecondary">{t('library.bulkTag.hint')}</Text>}
        {choices
          .filter(({ key }) => key.includes(typedKey))
          .slice(0, MAX_CHIP_COUNT)
          .map((choice) => (
            <TagChip
              key={choice.key}
              choice={choice}
              stickerCount={stickers.length}
              onPress={() => updateDraft(toggleTagChoice(choices, choice.key))}
            />
          ))}
      </View>
      {/* A toast would be hidden behind the keyboard. */}
      {updateTags.isError && (
        <AnnouncedText role="alert" variant="label" color="danger" isCentered>
          {t('common.notEnoughStorage')}
        </AnnouncedText>
      )}
      <Button
        label={getApplyLabel(changes.addedTags.length, changes.removedTags.length, t)}
        isDisabled={changes.addedTags.length + changes.removedTags.length === 0}
        isBusy={updateTags.isPending}
        onPress={applyChanges}
      />
    </>
  );
}

function getApplyLabel(addedCount: number, removedCount: number, t: TFunction): string {
  if (addedCount > 0 && removedCount > 0) return t('library.bulkTag.update');
  if (addedCount > 0) return t('library.bulkTag.add', { count: addedCount });
  if (removedCount > 0) return t('library.bulkTag.remove', { count: removedCount });
  return t('library.bulkTag.unchanged');
}

interface TagChipProps {
  choice: TagChoice;
  stickerCount: number;
  onPress: () => void;
}

function TagChip({ choice, stickerCount, onPress }: TagChipProps) {
  const { t } = useTranslation();
  const { text: tag, taggedCount, coverage } = choice;
  const isPartial = coverage === 'some';
  return (
    <Chip
      label={tag}
      accessibilityLabel={
        isPartial ? t('library.bulkTag.partialTag', { tag, taggedCount, stickerCount }) : tag
      }
      icon={{ all: CheckIcon, some: CircleHalfIcon, none: undefined }[coverage]}
      isSelected={coverage === 'all'}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  chips: {
    minHeight: 88,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    columnGap: spacing.sm,
  },
});
