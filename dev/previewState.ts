import { createStore } from 'zustand/vanilla';

import type { PurchaseResult } from '../src/services/billing';
import type { WidgetContent } from '../src/services/widget';

const STORAGE_KEY = 'previewState';

/** The state of the simulated phone. It survives a reload. */
export interface PreviewState {
  isOffline: boolean;
  isStorageFull: boolean;
  isCameraDenied: boolean;
  isPhotosDenied: boolean;
  /** Takes effect at the next launch. */
  isTextLarge: boolean;
  cameraSample: 'desk-single' | 'desk-multiple' | 'desk-empty';
  isSubscribed: boolean;
  storeAnswer: PurchaseResult['status'] | 'unresponsive';
  widget: WidgetContent | null;
}

export const INITIAL_STATE: PreviewState = {
  isOffline: false,
  isStorageFull: false,
  isCameraDenied: false,
  isPhotosDenied: false,
  isTextLarge: false,
  cameraSample: 'desk-single',
  isSubscribed: false,
  storeAnswer: 'purchased',
  widget: null,
};

export const previewState = createStore<PreviewState>(() => ({
  ...INITIAL_STATE,
  ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<PreviewState>),
}));

previewState.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));

export function assertStorageAvailable(): void {
  if (previewState.getState().isStorageFull) throw new Error('database or disk is full');
}
