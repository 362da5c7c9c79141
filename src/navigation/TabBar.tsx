import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { StickerIcon } from 'phosphor-react-native/src/icons/Sticker';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';

import { FloatingBar } from '../ui/FloatingBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TAB_BAR_HEIGHT } from '../ui/useBottomInset';
import { useTheme } from '../ui/useTheme';
import { CaptureButton } from './CaptureButton';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Boards: BookOpenIcon,
  Library: StickerIcon,
  Exchange: ArrowsLeftRightIcon,
  Settings: GearSixIcon,
};

/** A screen hides the bar with the option `tabBarStyle: { display: 'none' }`. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const { options } = descriptors[state.routes[state.index].key];
  if ((options.tabBarStyle as ViewStyle | undefined)?.display === 'none') return null;

  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      name={route.name as keyof TabParamList}
      isSelected={index === state.index}
      onPress={() => {
        // `useScrollToTop` listens for this event.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
      }}
    />
  ));
  return (
    <FloatingBar role="tablist">
      {tabs.slice(0, 2)}
      <CaptureButton />
      {tabs.slice(2)}
    </FloatingBar>
  );
}

interface TabProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, isSelected, onPress }: TabProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const TabIcon = TAB_ICONS[name];
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'accent' : 'textSecondary';
  // The filled arrows are a solid square, unlike the other filled icons.
  const selectedWeight = name === 'Exchange' ? 'bold' : 'fill';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <TabIcon size={24} weight={isSelected ? selectedWeight : 'regular'} color={colors[color]} />
      <Text variant="tab" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
  // Five Japanese characters are slightly wider than a tab on the narrowest phone.
  label: { maxWidth: '120%' },
});
