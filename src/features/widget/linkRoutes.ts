import { isEqual } from 'es-toolkit';

import type { AppLink } from '../../domain/appLink';
import type { RootStackParamList } from '../../navigation/routes';

interface StackRoute {
  name: keyof RootStackParamList;
  params?: object;
}

/** These belong to the screen beneath them and hold no work of their own. */
const TRANSIENT_ROUTE_NAMES: StackRoute['name'][] = ['Export', 'Paywall'];

/**
 * Returns the stack after following `link`. Its screen is on top and occurs once. Screens that can
 * hold unsaved work, such as a cutout review, stay beneath it; an editor saves when it is removed.
 */
export function getRoutesAfterLink(routes: StackRoute[], link: AppLink): StackRoute[] {
  const target: StackRoute =
    link.kind === 'board'
      ? { name: 'Editor', params: { boardId: link.boardId } }
      : { name: 'WidgetSetup' };
  const keptRoutes = routes.filter(({ name }) => !TRANSIENT_ROUTE_NAMES.includes(name));
  const topRoute = keptRoutes.at(-1);
  // Keeping the route keeps an editor's undo history.
  if (topRoute?.name === target.name && isEqual(topRoute.params, target.params)) return keptRoutes;
  return [...keptRoutes.filter(({ name }) => name !== target.name), target];
}
