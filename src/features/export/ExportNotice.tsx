import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { View } from 'react-native';

import { AnnouncedText } from '../../ui/AnnouncedText';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { radii, shadows, spacing } from '../../ui/theme';
import { createThemedStyles, useTheme } from '../../ui/useTheme';

interface ExportNoticeProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function ExportNotice({ title, message, actionLabel, onAction }: ExportNoticeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="alert" style={styles.card}>
      <WarningCircleIcon size={26} weight="fill" color={colors.danger} />
      <View style={styles.texts}>
        <AnnouncedText variant="compactButton">{title}</AnnouncedText>
        <Text variant="footnote" color="textSecondary">
          {message}
        </Text>
        <TextButton label={actionLabel} onPress={onAction} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.toolbar,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1, alignItems: 'flex-start', paddingTop: spacing.md },
}));
