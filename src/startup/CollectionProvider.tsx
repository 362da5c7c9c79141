import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { createQueryClient } from '../queries/queryClient';
import { StorageContext } from '../queries/useStorage';
import { useServices } from '../services/useServices';
import { openStorage, type OpenStorageResult } from '../storage/openStorage';
import { BackgroundTasks } from './BackgroundTasks';
import { FailureScreen } from './FailureScreen';
import { RebuildButton } from './RebuildButton';
import { HasRecoveredContext } from './useHasRecovered';

/** Opens the collection behind the splash screen, and shows `children` or the reason it cannot. */
export function CollectionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [result, setResult] = useState<OpenStorageResult | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);
  const [hasRecovered, setHasRecovered] = useState(false);

  useEffect(() => {
    void openStorage(services).then(setResult);
  }, [services, attemptCount]);

  useEffect(() => {
    if (result !== null) SplashScreen.hide();
  }, [result]);

  if (result === null) return null;
  if (result.status !== 'opened') {
    const reopenStorage = () => setAttemptCount(attemptCount + 1);
    return (
      <FailureScreen cause={result.status} onRetry={reopenStorage}>
        {result.status === 'missingDatabase' && <RebuildButton onRebuilt={reopenStorage} />}
      </FailureScreen>
    );
  }
  return (
    <StorageContext value={result.storage}>
      <QueryClientProvider client={queryClient}>
        <ErrorBoundary
          onError={(error) => services.adsAndAnalytics.reportCrash(error)}
          onReset={() => {
            setHasRecovered(true);
            void queryClient.resetQueries();
          }}
          fallbackRender={({ resetErrorBoundary }) => (
            <FailureScreen cause="crash" onRetry={() => resetErrorBoundary()} />
          )}
        >
          <BackgroundTasks />
          <HasRecoveredContext value={hasRecovered}>{children}</HasRecoveredContext>
        </ErrorBoundary>
      </QueryClientProvider>
    </StorageContext>
  );
}
