import { useTranslation } from 'react-i18next';

import type { Sticker } from '../../domain/sticker';
import { useSettings } from '../../queries/useSettings';
import { useServices } from '../../services/useServices';
import { StorageWriteError } from '../../storage/errors';
import { useErrorToast } from '../../ui/useErrorToast';
import { useExclusiveAction } from '../../ui/useExclusiveAction';
import { writeExchangeFile } from './writeExchangeFile';

/** Messaging apps discard a file of a type that they do not know, but accept this one. */
const SHARED_MIME_TYPE = 'application/octet-stream';

export function useSendStickers(stickers: Sticker[], onSent: () => void) {
  const { t } = useTranslation();
  const services = useServices();
  const { exchangeIncludesDetails } = useSettings();
  const { showError, showStorageError } = useErrorToast();
  return useExclusiveAction(async () => {
    try {
      const uri = await writeExchangeFile(services, stickers, exchangeIncludesDetails);
      const result = await services.shareSheet.shareFile({ uri, mimeType: SHARED_MIME_TYPE });
      if (result === 'dismissed') return;
      services.adsAndAnalytics.trackEvent('exchange_sent', stickers.length);
      onSent();
    } catch (error) {
      if (error instanceof StorageWriteError) showStorageError();
      else showError(t('exchange.sendFailed'));
    }
  });
}
