import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { BackupFailure } from './BackupFailure';
import { BackupOverview } from './BackupOverview';
import { BackupProgress } from './BackupProgress';
import { RestoredResult, SavedResult } from './BackupResults';
import { useBackupFlow, type BackupFlow } from './useBackupFlow';

export function BackupScreen() {
  const { t } = useTranslation();
  const flow = useBackupFlow();
  // Going back during an operation cancels it, and the screen stays to report that.
  usePreventRemove(flow.state.status === 'running', flow.cancelOperation);
  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} />
      <BackupContent flow={flow} />
    </Screen>
  );
}

function BackupContent({ flow }: { flow: BackupFlow }) {
  const { state } = flow;
  switch (state.status) {
    case 'idle':
      return <BackupOverview flow={flow} />;
    case 'running':
      return (
        <BackupProgress
          operation={state.operation}
          percent={state.percent}
          onCancel={flow.cancelOperation}
        />
      );
    case 'saved':
      return <SavedResult sizeBytes={state.sizeBytes} onDone={flow.resetState} />;
    case 'restored':
      return <RestoredResult summary={state.summary} onDone={flow.resetState} />;
    case 'notSaved':
    case 'failed':
      return <BackupFailure state={state} flow={flow} />;
  }
}
