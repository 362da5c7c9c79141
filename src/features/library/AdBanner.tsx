import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import { useIsPro } from '../../queries/useIsPro';
import { useServices } from '../../services/useServices';
import { spacing } from '../../ui/theme';
import { useTabBarClearance } from '../../ui/useBottomInset';
import { createThemedStyles } from '../../ui/useTheme';

interface AdBannerProps {
  /** True while a loaded ad gives the banner a height. */
  isVisible: boolean;
  onVisibilityChange: (isVisible: boolean) => void;
}

/** The free tier's banner, between the grid and the tab bar. Without an ad it takes no space. */
export function AdBanner({ isVisible, onVisibilityChange }: AdBannerProps) {
  const { Banner } = useServices().adsAndAnalytics;
  const styles = useStyles();
  const isPro = useIsPro();
  // A mounted banner keeps requesting ads, also behind another screen.
  const isFocused = useIsFocused();
  const paddingBottom = useTabBarClearance() - spacing.xs;
  return (
    <View style={isVisible && [styles.dock, { paddingBottom }]}>
      <View onLayout={({ nativeEvent }) => onVisibilityChange(nativeEvent.layout.height > 0)}>
        {isFocused && !isPro && <Banner />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dock: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
