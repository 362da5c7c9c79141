export class FakeBackButton {
  private handlers: (() => boolean)[] = [];

  subscribeToPresses = (handler: () => boolean): (() => void) => {
    this.handlers.unshift(handler);
    return () => {
      this.handlers = this.handlers.filter((other) => other !== handler);
    };
  };

  /** Returns true if a handler consumed the press. */
  pressButton(): boolean {
    return this.handlers.some((handler) => handler());
  }
}
