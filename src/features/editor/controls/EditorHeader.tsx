import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Button } from '../../../ui/Button';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { CONSTRAINED_FONT_SCALE } from '../../../ui/typography';
import { useTheme } from '../../../ui/useTheme';
import { HEADER_HEIGHT } from '../editorLayout';
import { selectHasUnsavedChanges, type EditorState, type EditorStore } from '../state/editorStore';

function selectSaveStatus(state: EditorState) {
  if (state.isReverted) return 'reverted';
  return selectHasUnsavedChanges(state) ? 'saving' : 'saved';
}

function SaveStatus({ store }: { store: EditorStore }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = useStore(store, selectSaveStatus);
  return (
    <View style={styles.status}>
      {status === 'saved' && <CheckIcon size={12} weight="bold" color={colors.textSecondary} />}
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
      >
        {t(`editor.saveStatus.${status}`)}
      </Text>
    </View>
  );
}

interface EditorHeaderProps {
  store: EditorStore;
  title: string;
  onExport: () => void;
}

export function EditorHeader({ store, title, onExport }: EditorHeaderProps) {
  const { t } = useTranslation();
  return (
    <Animated.View entering={FadeIn} style={styles.header}>
      <ScreenHeader
        title={title}
        subtitle={<SaveStatus store={store} />}
        buttonFill="surface"
        trailing={<Button isCompact label={t('editor.export')} onPress={onExport} />}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, justifyContent: 'center' },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
