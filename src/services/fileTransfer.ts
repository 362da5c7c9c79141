export interface ShareSheet {
  /** `uri` must be in the cache. Resolves when the sheet closes. */
  shareFile(file: { uri: string; mimeType: string }): Promise<'shared' | 'dismissed'>;
}

/** Files from outside the app. Their URIs may lack an extension and are readable by `FileStore`. */
export interface IncomingFiles {
  /** Returns the URI of the file that launched the app, if any. */
  getInitialUri(): Promise<string | null>;
  /** Reports files opened while the app runs. Returns the function that unsubscribes. */
  subscribeToUris(listener: (uri: string) => void): () => void;
  /** Opens the system file picker. Resolves with null if the user cancels. */
  pickFile(): Promise<string | null>;
  /** Deletes the copy that the system made for the app, if there is one; never the user's file. */
  releaseFile(uri: string): Promise<void>;
}
