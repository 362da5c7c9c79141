import { useIsFocused } from '@react-navigation/native';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { HandPalmIcon } from 'phosphor-react-native/src/icons/HandPalm';
import { useTranslation } from 'react-i18next';

import { useIsAdPrivacyFormRequired } from '../../queries/useIsAdPrivacyFormRequired';
import { useSettings, useUpdateSettings } from '../../queries/useSettings';
import { useServices } from '../../services/useServices';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { useErrorToast } from '../../ui/useErrorToast';

export function AnalyticsRow() {
  const { t } = useTranslation();
  const { adsAndAnalytics } = useServices();
  const { analyticsEnabled } = useSettings();
  const { mutate: updateSettings, isPending, variables } = useUpdateSettings();
  const { showStorageError } = useErrorToast();

  function setAnalyticsEnabled(isEnabled: boolean): void {
    // The write may queue behind others, and no event may be sent meanwhile.
    adsAndAnalytics.setAnalyticsEnabled(isEnabled);
    updateSettings({ analyticsEnabled: isEnabled }, { onError: restoreSavedSetting });
  }

  function restoreSavedSetting(): void {
    adsAndAnalytics.setAnalyticsEnabled(analyticsEnabled);
    showStorageError();
  }

  return (
    <SwitchRow
      icon={ChartBarIcon}
      title={t('settings.analytics')}
      subtitle={t('settings.analyticsNote')}
      isOn={isPending ? variables.analyticsEnabled === true : analyticsEnabled}
      onChange={setAnalyticsEnabled}
    />
  );
}

export function AdPrivacyRow() {
  const { t } = useTranslation();
  const { adsAndAnalytics } = useServices();
  const isFormRequired = useIsAdPrivacyFormRequired(useIsFocused());
  if (!isFormRequired) return null;
  return (
    <ListRow
      icon={HandPalmIcon}
      title={t('settings.adPrivacy')}
      onPress={() => void adsAndAnalytics.showAdPrivacyForm()}
    />
  );
}
