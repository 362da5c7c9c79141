export interface CacheEntry<Value> {
  value: Value;
  sizeBytes: number;
  dispose: () => void;
}

/**
 * A least-recently-used cache whose owner decides when to evict and which entries are pinned.
 * lru-cache has no pinning, and disposing an image that is on screen crashes the next frame.
 */
export class ImageCache<Value> {
  /** A Map iterates in insertion order, which `get` keeps equal to the order of use. */
  private readonly entries = new Map<string, CacheEntry<Value>>();
  private totalBytes = 0;

  get sizeBytes(): number {
    return this.totalBytes;
  }

  get(key: string): Value | undefined {
    const entry = this.entries.get(key);
    if (entry === undefined) return undefined;
    this.entries.delete(key);
    this.entries.set(key, entry);
    return entry.value;
  }

  /** `key` must be absent. */
  add(key: string, entry: CacheEntry<Value>): void {
    this.entries.set(key, entry);
    this.totalBytes += entry.sizeBytes;
  }

  /** Disposes the least recently used entries until `maxBytes` holds or only pinned ones remain. */
  evict(maxBytes: number, pinnedValues: ReadonlySet<unknown> = new Set()): void {
    for (const [key, entry] of this.entries) {
      if (this.totalBytes <= maxBytes) return;
      if (pinnedValues.has(entry.value)) continue;
      this.entries.delete(key);
      this.totalBytes -= entry.sizeBytes;
      entry.dispose();
    }
  }
}
