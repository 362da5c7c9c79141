import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import peeledDaisy from '../../assets/illustrations/daisy-peeled.png';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useTheme } from '../ui/useTheme';

interface FailureScreenProps {
  cause: 'newerSchema' | 'unreadable' | 'missingDatabase' | 'crash';
  onRetry: () => void;
  /** A further action, below Try again. */
  children?: ReactNode;
}

export function FailureScreen({ cause, onRetry, children }: FailureScreenProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        illustration={peeledDaisy}
        illustrationSize={160}
        title={t(`common.failure.${cause}.title`)}
        message={t(`common.failure.${cause}.message`)}
      >
        <Button label={t('common.tryAgain')} icon={ArrowClockwiseIcon} onPress={onRetry} />
        {children}
      </EmptyState>
    </SafeAreaView>
  );
}
