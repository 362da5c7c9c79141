import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance } from 'react-native';

import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { spacing } from '../../ui/theme';
import { useTabBarClearance } from '../../ui/useBottomInset';
import { GeneralRows } from './GeneralRows';
import { ProCard } from './ProCard';
import { SectionHeading } from './SectionHeading';
import { SubscriptionRows } from './SubscriptionRows';

export function SettingsScreen() {
  const { t } = useTranslation();
  const paddingBottom = useTabBarClearance();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useScrollToTop(scrollViewRef);
  return (
    <Screen edges={['top']}>
      <TabHeader title={t('common.tabs.Settings')} />
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
      >
        <ProCard />
        <SectionHeading title={t('settings.general')} />
        <GeneralRows />
        <SectionHeading title={t('settings.subscription')} />
        <SubscriptionRows />
      </ScrollView>
    </Screen>
  );
}
