import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/useServices';

/** Opens files from the system above the current screen. Call it in the root stack's first screen. */
export function useIncomingFiles(isLaunch: boolean): void {
  const { incomingFiles } = useServices();
  const navigation = useNavigation<RootNavigation>();
  useEffect(() => {
    const openFile = (fileUri: string | null) => {
      if (fileUri !== null) navigation.push('ImportPreview', { fileUri });
    };
    if (isLaunch) void incomingFiles.getInitialUri().then(openFile);
    return incomingFiles.subscribeToUris(openFile);
  }, [incomingFiles, isLaunch, navigation]);
}
