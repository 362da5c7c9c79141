import { useTranslation } from 'react-i18next';

import { useServices } from '../services/useServices';
import { useErrorToast } from '../ui/useErrorToast';

/** Actions that leave the app. Each shows a toast if it fails. */
export function useExternalPages() {
  const { t } = useTranslation();
  const { appInfo, billing, links } = useServices();
  const { showError } = useErrorToast();

  const openWebPage = (url: string) =>
    void links.openWebPage(url).catch(() => showError(t('settings.about.pageUnavailable')));
  const legalUrls = [
    ['terms', appInfo.termsUrl],
    ['privacy', appInfo.privacyPolicyUrl],
  ] as const;

  return {
    /** Only the pages whose URL is configured. */
    legalPages: legalUrls.flatMap(([id, url]) =>
      url === null ? [] : [{ id, openPage: () => openWebPage(url) }],
    ),
    openSubscriptionManagement: () =>
      void billing.openSubscriptionManagement().catch(() => showError(t('paywall.unavailable'))),
  };
}
