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

/** Held while the app is not in the foreground, where iOS discards GPU work without an error. */
export const foregroundGate = new RenderGate();

/** Lets input events and React run before the next rendering step, and waits for the foreground. */
export async function yieldToEventLoop(): Promise<void> {
  await delay(0);
  await foregroundGate.waitUntilOpen();
}
