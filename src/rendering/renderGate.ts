import { delay } from 'es-toolkit';

/** Holds background rendering off, so that it does not compete with a gesture. */
export class RenderGate {
  private holdCount = 0;
  private waiters: (() => void)[] = [];

  /** Closes the gate until every hold is released. Returns the function that releases this one. */
  hold(): () => void {
    let isReleased = false;
    this.holdCount++;
    return () => {
      if (isReleased) return;
      isReleased = true;
      this.holdCount--;
      for (const resolve of this.waiters.splice(0)) resolve();
    };
  }

  async waitUntilOpen(): Promise<void> {
    while (this.holdCount > 0) await new Promise<void>((resolve) => this.waiters.push(resolve));
  }
}

/** Lets input events and React run between two rendering steps. */
export function yieldToEventLoop(): Promise<void> {
  return delay(0);
}
