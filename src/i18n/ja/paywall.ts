import type { paywall as english } from '../en/paywall';

export const paywall: typeof english = {};
