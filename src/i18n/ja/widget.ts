import type { widget as english } from '../en/widget';

export const widget: typeof english = {};
