import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Reads a file under dev/samples, such as `photos/desk-single.jpg` or `stickers/daisy.png`. */
export function readSample(relativePath: string): Uint8Array {
  return new Uint8Array(readFileSync(join(__dirname, '../dev/samples', relativePath)));
}
