import type { Links } from '../../src/services/links';

export class FakeLinks implements Links {
  initialUrl: string | null = null;
  readonly openedWebPages: string[] = [];
  private readonly listeners = new Set<(url: string) => void>();

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  subscribeToUrls(listener: (url: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openWebPage(url: string): Promise<void> {
    this.openedWebPages.push(url);
  }

  /** Delivers `url` as the system does while the app runs. */
  deliverUrl(url: string): void {
    this.listeners.forEach((listener) => listener(url));
  }
}
