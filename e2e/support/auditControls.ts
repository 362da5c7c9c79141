import type { Page } from '@playwright/test';

import { MIN_TARGET_SIZE } from '../../src/ui/theme';

/** Describes each reachable control that lacks a role or label, is too small or leaves the screen. */
export function auditControls(page: Page): Promise<string[]> {
  return page.evaluate((minSize) => {
    const selector = 'button, input, textarea, [tabindex="0"], [role="slider"]';
    const controls = [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'),
    );
    const canScrollSideways = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || canScrollSideways(element.parentElement));
    const leavesScreen = (control: HTMLElement) => {
      const { left, right } = control.getBoundingClientRect();
      const isMovable = canScrollSideways(control) || control.closest('[data-testid=board]');
      return !isMovable && (left < -1 || right > innerWidth + 1);
    };
    return controls.flatMap((control) => {
      const hasRole = control.role !== null || control.matches('button, input, textarea');
      const { ariaLabel, offsetWidth, offsetHeight } = control;
      const faults = [
        !hasRole && 'no role',
        !ariaLabel && 'no label',
        Math.min(offsetWidth, offsetHeight) < minSize && `${offsetWidth} × ${offsetHeight} pt`,
        leavesScreen(control) && 'leaves the screen',
      ].filter(Boolean);
      const name = ariaLabel ?? control.outerHTML.slice(0, 200);
      return faults.length > 0 ? [`${name}: ${faults.join(', ')}`] : [];
    });
  }, MIN_TARGET_SIZE);
}
