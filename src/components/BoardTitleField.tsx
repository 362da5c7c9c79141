import { useTranslation } from 'react-i18next';

import { MAX_BOARD_TITLE_LENGTH } from '../domain/board';
import { TextField } from '../ui/TextField';

interface BoardTitleFieldProps {
  title: string;
  onChange: (title: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function BoardTitleField({ title, onChange, onSubmit, autoFocus }: BoardTitleFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('boards.titleField')}
      placeholder={t('boards.titlePlaceholder')}
      value={title}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      maxCharacterCount={MAX_BOARD_TITLE_LENGTH}
      autoFocus={autoFocus}
      selectTextOnFocus
      returnKeyType="done"
    />
  );
}
