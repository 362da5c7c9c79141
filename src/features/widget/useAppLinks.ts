import { CommonActions, useNavigation } from '@react-navigation/native';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { parseAppLink, type AppLink } from '../../domain/appLink';
import type { RootNavigation } from '../../navigation/routes';
import { useStorage } from '../../queries/useStorage';
import { useServices } from '../../services/useServices';
import { getBoard } from '../../storage/boardRepository';
import { showToast } from '../../ui/toast';
import { getRoutesAfterLink } from './linkRoutes';

/** Follows the widget's links, from a cold or a warm start. Call it in the root stack's first screen. */
export function useAppLinks(isLaunch: boolean): void {
  const { t } = useTranslation();
  const { links } = useServices();
  const storage = useStorage();
  const navigation = useNavigation<RootNavigation>();

  function navigateToLink(link: AppLink): void {
    const state = navigation.getState();
    const routes = getRoutesAfterLink(state.routes, link);
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }

  const followUrl = useEffectEvent(async (url: string | null) => {
    const link = url === null ? null : parseAppLink(url);
    if (link === null) return;
    if (link.kind === 'board' && (await getBoard(storage, link.boardId)) === null) {
      navigateToLink({ kind: 'widget' });
      showToast({ message: t('widget.boardDeleted'), icon: InfoIcon });
    } else {
      navigateToLink(link);
    }
  });

  useEffect(() => {
    if (isLaunch) void links.getInitialUrl().then((url) => followUrl(url));
    return links.subscribeToUrls((url) => void followUrl(url));
  }, [isLaunch, links]);
}
