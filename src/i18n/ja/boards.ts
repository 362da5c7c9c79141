import type { boards as english } from '../en/boards';

export const boards: typeof english = {};
