import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import errorIllustration from '../../../assets/illustrations/exchange-error.png';
import type { RootScreenProps } from '../../navigation/routes';
import { queryKeys } from '../../queries/queryKeys';
import { useStickers } from '../../queries/useStickers';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useGoBack } from '../../ui/useGoBack';
import { ImportChooser } from './ImportChooser';
import { readExchangeFile } from './readExchangeFile';

export function ImportPreviewScreen({ route }: RootScreenProps<'ImportPreview'>) {
  const { fileUri } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const services = useServices();
  const { data: libraryStickers } = useStickers();
  const { data: result, refetch } = useQuery({
    queryKey: queryKeys.getImportKey(route.key),
    queryFn: () => readExchangeFile(services, fileUri),
    gcTime: 0,
    structuralSharing: false,
  });
  useEffect(
    () => () => void services.incomingFiles.releaseFile(fileUri).catch(noop),
    [services, fileUri],
  );

  if (result === undefined || libraryStickers === undefined) {
    return (
      <Screen>
        <ScreenHeader title={t('exchange.opening')} leaveAction="close" />
        <LoadingState />
      </Screen>
    );
  }
  if (result.status === 'read') {
    return <ImportChooser receivedStickers={result.stickers} libraryStickers={libraryStickers} />;
  }
  return (
    <Screen>
      <ScreenHeader leaveAction="close" />
      <EmptyState
        illustration={errorIllustration}
        illustrationSize={280}
        title={t(`exchange.failure.${result.status}.title`)}
        message={t(`exchange.failure.${result.status}.message`)}
      />
      <ButtonRow>
        <Button variant="secondary" label={t('common.close')} onPress={goBack} />
        {result.status === 'storageFull' && (
          <Button label={t('common.tryAgain')} onPress={() => void refetch()} />
        )}
      </ButtonRow>
    </Screen>
  );
}
