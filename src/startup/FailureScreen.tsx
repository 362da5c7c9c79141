import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import peeledDaisy from '../../assets/illustrations/daisy-peeled.png';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useTheme } from '../ui/useTheme';

interface FailureScreenProps {
  cause: 'newerSchema' | 'unreadable' | 'missingDatabase' | 'crash';
  onRetry: () => void;
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps) {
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
      </EmptyState>
    </SafeAreaView>
  );
}
