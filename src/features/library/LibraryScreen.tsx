import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { useTranslation } from 'react-i18next';

import peeledDaisy from '../../../assets/illustrations/daisy-peeled.png';
import emptyIllustration from '../../../assets/illustrations/library-empty.png';
import { useOpenCapture } from '../../components/useOpenCapture';
import { useStickers } from '../../queries/useStickers';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { useTabBarClearance } from '../../ui/useBottomInset';
import { FreeTierCounter } from './FreeTierCounter';
import { StickerBrowser } from './StickerBrowser';

export function LibraryScreen() {
  const { t } = useTranslation();
  const { data: stickers, isPending, isError, refetch } = useStickers();
  if (stickers?.length) {
    return (
      <Screen edges={['top']}>
        <StickerBrowser stickers={stickers} />
      </Screen>
    );
  }
  return (
    <Screen edges={['top']}>
      <TabHeader title={t('common.tabs.Library')}>
        {stickers && <FreeTierCounter stickerCount={0} />}
      </TabHeader>
      {isPending && <LoadingState />}
      {isError && !stickers && <LoadFailure onRetry={() => void refetch()} />}
      {stickers && <EmptyLibrary />}
    </Screen>
  );
}

function EmptyLibrary() {
  const { t } = useTranslation();
  const openCapture = useOpenCapture();
  return (
    <EmptyState
      illustration={emptyIllustration}
      illustrationSize={340}
      title={t('library.empty.title')}
      message={t('library.empty.message')}
      paddingBottom={useTabBarClearance()}
    >
      <Button label={t('library.empty.action')} icon={CameraIcon} onPress={openCapture} />
    </EmptyState>
  );
}

function LoadFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={peeledDaisy}
      illustrationSize={180}
      title={t('library.loadFailure.title')}
      message={t('library.loadFailure.message')}
      paddingBottom={useTabBarClearance()}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
