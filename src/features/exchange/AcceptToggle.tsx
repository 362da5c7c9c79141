import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../ui/Text';
import { radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles, useTheme } from '../../ui/useTheme';

const OPTIONS = [
  { name: 'accept', icon: CheckIcon, fill: 'accentSubtle', color: 'accent' },
  { name: 'decline', icon: XIcon, fill: 'text', color: 'background' },
] as const;

interface AcceptToggleProps {
  stickerName: string;
  isAccepted: boolean;
  onToggle: () => void;
}

export function AcceptToggle({ stickerName, isAccepted, onToggle }: AcceptToggleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" style={styles.track}>
      {OPTIONS.map(({ name, icon: OptionIcon, fill, color }) => {
        const isSelected = isAccepted === (name === 'accept');
        return (
          <Touchable
            key={name}
            role="radio"
            label={`${t(`exchange.${name}`)}, ${stickerName}`}
            aria-checked={isSelected}
            onPress={() => !isSelected && onToggle()}
            style={[styles.option, isSelected && { backgroundColor: colors[fill] }]}
          >
            {isSelected && <OptionIcon size={13} weight="bold" color={colors[color]} />}
            <Text variant="label" color={isSelected ? color : 'textSecondary'}>
              {t(`exchange.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 24,
  },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 3,
    borderRadius: radii.capsule,
  },
}));
