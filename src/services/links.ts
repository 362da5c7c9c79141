/** URLs into and out of the app. */
export interface Links {
  /** Returns the `stickerboard://` URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports `stickerboard://` URLs opened while the app runs. Returns the function that unsubscribes. */
  subscribeToUrls(listener: (url: string) => void): () => void;
  /** Opens `url` in the browser. Rejects if there is none. */
  openWebPage(url: string): Promise<void>;
}
