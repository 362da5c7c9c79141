import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import stickers from '../../../assets/illustrations/paywall-stickers.png';
import { GridLines } from '../../components/GridLines';
import type { RootScreenProps } from '../../navigation/routes';
import { useIsPro } from '../../queries/useIsPro';
import { useServices } from '../../services/useServices';
import { IconButton } from '../../ui/IconButton';
import { radii, spacing } from '../../ui/theme';
import { useBottomInset } from '../../ui/useBottomInset';
import { useGoBack } from '../../ui/useGoBack';
import { createThemedStyles } from '../../ui/useTheme';
import { BenefitList } from './BenefitList';
import { PaywallHeading } from './PaywallHeading';
import { PurchaseFooter } from './PurchaseFooter';
import { SubscribedFooter } from './SubscribedFooter';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>) {
  const { reason } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { adsAndAnalytics } = useServices();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const [wasProOnOpen] = useState(isPro);
  const isAlreadyPro = isPro && wasProOnOpen;
  const hasUpgraded = isPro && !wasProOnOpen;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isContentClipped = Math.round(contentHeight) > Math.round(viewportHeight);
  const closePaywall = useGoBack();

  useEffect(() => adsAndAnalytics.trackEvent('paywall_opened'), [adsAndAnalytics]);
  useEffect(() => {
    if (hasUpgraded && isFocused) navigation.goBack();
  }, [hasUpgraded, isFocused, navigation]);

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {isFocused && <StatusBar style="light" />}
      <GridLines />
      <ScrollView
        bounces={false}
        contentContainerStyle={styles.scrollContent}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <View style={styles.hero}>
          <Image source={stickers} alt="" contentFit="contain" style={styles.heroImage} />
        </View>
        <View style={styles.card}>
          <PaywallHeading reason={reason} isAlreadyPro={isAlreadyPro} />
          <BenefitList />
        </View>
      </ScrollView>
      <View
        style={[
          styles.footer,
          isContentClipped && styles.footerEdge,
          { paddingBottom: bottom - spacing.sm },
        ]}
      >
        {isAlreadyPro ? <SubscribedFooter onDone={closePaywall} /> : <PurchaseFooter />}
      </View>
      <View style={[styles.closeButton, { top: top + spacing.sm }]}>
        <IconButton label={t('common.close')} icon={XIcon} fill="surface" onPress={closePaywall} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.accentFill },
  scrollContent: { flexGrow: 1 },
  hero: { flexGrow: 1, minHeight: 104 },
  heroImage: { position: 'absolute', inset: 0 },
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.screen,
    paddingBottom: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  footer: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
  footerEdge: { boxShadow: `0 -1px 0 ${colors.border}` },
  closeButton: { position: 'absolute', right: spacing.lg },
}));
