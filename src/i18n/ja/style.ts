import type { style as english } from '../en/style';

export const style: typeof english = {};
