import type { Page } from '@playwright/test';

import { MIN_TARGET_SIZE } from '../../src/ui/theme';

/** Returns a description of each reachable control without a role or label, or that is too small. */
export function auditControls(page: Page): Promise<string[]> {
  return page.evaluate((minSize) => {
    const selector = 'button, input, textarea, [tabindex="0"], [role="slider"]';
    const controls = [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'),
    );
    return controls.flatMap((control) => {
      const hasRole = control.role !== null || control.matches('button, input, textarea');
      const { ariaLabel, offsetWidth, offsetHeight } = control;
      const faults = [
        !hasRole && 'no role',
        !ariaLabel && 'no label',
        Math.min(offsetWidth, offsetHeight) < minSize && `${offsetWidth} × ${offsetHeight} pt`,
      ].filter(Boolean);
      const name = ariaLabel ?? control.outerHTML.slice(0, 200);
      return faults.length > 0 ? [`${name}: ${faults.join(', ')}`] : [];
    });
  }, MIN_TARGET_SIZE);
}
