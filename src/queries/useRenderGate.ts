import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import { RenderGate } from '../rendering/renderGate';

/** The query client identifies one running app, so the gate needs no provider of its own. */
const gatesByClient = new WeakMap<QueryClient, RenderGate>();

function getRenderGate(queryClient: QueryClient): RenderGate {
  const gate = gatesByClient.get(queryClient) ?? new RenderGate();
  gatesByClient.set(queryClient, gate);
  return gate;
}

/** Returns the app's gate. The editor holds it during a gesture, which pauses snapshots. */
export function useRenderGate(): RenderGate {
  return getRenderGate(useQueryClient());
}
