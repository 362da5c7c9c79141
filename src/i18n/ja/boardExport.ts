import type { boardExport as english } from '../en/boardExport';

export const boardExport: typeof english = {};
