import { captureScreens } from './captureScreens';
import { configureLegalUrls } from './legalUrls';

const seed = { boards: [{ title: 'One' }, { title: 'Two' }, { title: 'Three' }] };

captureScreens('paywall', { seed }, async ({ app, page, t, capture }) => {
  await configureLegalUrls(page);
  await app.updateState({ storeAnswer: 'unresponsive' });
  await app.pressButton(t('boards.new'));
  await capture('paywall-loading');
  await page.getByText(t('paywall.unavailable')).waitFor();
  await capture('paywall-offline');

  await app.updateState({ storeAnswer: 'cancelled' });
  await app.pressButton(t('common.tryAgain'));
  await capture('paywall');

  for (const storeAnswer of ['cancelled', 'refused', 'pending'] as const) {
    await app.updateState({ storeAnswer });
    await app.pressButton(t('paywall.subscribe'));
    await capture(`paywall-${storeAnswer}`);
  }
  await app.pressButton(t('paywall.restore'));
  await capture('paywall-nothing-to-restore');

  await app.updateState({ storeAnswer: 'unresponsive' });
  await app.pressButton(t('paywall.subscribe'));
  await capture('paywall-purchasing');

  await app.updateState({ storeAnswer: 'purchased', isSubscribed: true });
  await app.openTab(t('common.tabs.Settings'));
  await capture('settings-pro');
  await app.pressButton(new RegExp(t('settings.pro.seeBenefits')));
  await capture('paywall-already-pro');
});
