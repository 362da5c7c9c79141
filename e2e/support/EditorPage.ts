import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';

import type { Point } from '../../src/domain/placementGeometry';

const DEFAULT_STEP_COUNT = 6;

/** Drives the board editor with real touch events, sent through the DevTools protocol. */
export class EditorPage {
  private constructor(
    readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  static async attach(page: Page): Promise<EditorPage> {
    return new EditorPage(page, await page.context().newCDPSession(page));
  }

  /** Opens the board from Boards home and waits for its images. */
  static async openBoard(page: Page, title: string): Promise<EditorPage> {
    const editor = await EditorPage.attach(page);
    await page.getByRole('button', { name: title, exact: true }).click();
    await editor.waitForImages();
    return editor;
  }

  async waitForImages(): Promise<void> {
    await expect(this.page.getByTestId('board')).toHaveAttribute('aria-busy', 'false');
  }

  getPlacement(name: string): Locator {
    return this.page.getByTestId('board').getByRole('button', { name, exact: true });
  }

  /** Reads the English accessibility value: `x`, `y` and `scale` in percent, and degrees. */
  async getTransform(name: string) {
    const value = await this.getPlacement(name).getAttribute('aria-valuetext');
    const [x, y, scale, rotation] = value!.match(/-?\d+/g)!.map(Number);
    return { x, y, scale, rotation };
  }

  getPlacementCenter(name: string): Promise<Point> {
    return getCenter(this.getPlacement(name));
  }

  async getHandleCenter(handle: 'rotate' | 'scale' | 'move'): Promise<Point> {
    const locator = this.page.getByTestId(`${handle}-handle`);
    await expect(locator).toHaveCSS('opacity', '1');
    return getCenter(locator);
  }

  async tapPlacement(name: string): Promise<void> {
    await this.tapPoint(await this.getPlacementCenter(name));
  }

  async tapPoint(point: Point): Promise<void> {
    await this.pressTouches([point]);
    await this.releaseTouches();
  }

  /** Moves one finger for each of `startPoints` in a straight line, then lifts them all. */
  async performGesture(startPoints: Point[], endPoints: Point[]): Promise<void> {
    await this.pressTouches(startPoints);
    await this.moveTouches(startPoints, endPoints);
    await this.releaseTouches();
  }

  async pressTouches(points: Point[]): Promise<void> {
    await this.dispatchTouches('touchStart', points);
  }

  async moveTouches(startPoints: Point[], endPoints: Point[], stepCount = DEFAULT_STEP_COUNT) {
    for (let step = 1; step <= stepCount; step++) {
      const points = startPoints.map(({ x, y }, index) => ({
        x: x + ((endPoints[index].x - x) * step) / stepCount,
        y: y + ((endPoints[index].y - y) * step) / stepCount,
      }));
      await this.dispatchTouches('touchMove', points);
    }
  }

  async releaseTouches(): Promise<void> {
    await this.dispatchTouches('touchEnd', []);
  }

  async cancelTouches(): Promise<void> {
    await this.dispatchTouches('touchCancel', []);
  }

  private dispatchTouches(type: `touch${'Start' | 'Move' | 'End' | 'Cancel'}`, points: Point[]) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    return this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

export function offsetPoint({ x, y }: Point, offsetX: number, offsetY: number): Point {
  return { x: x + offsetX, y: y + offsetY };
}

async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}
