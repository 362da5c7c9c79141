/** Parses the text of a JSON file, which editors on Windows start with a byte-order mark. */
export function parseJsonFile(text: string): unknown {
  return JSON.parse(text.replace(/^\uFEFF/, ''));
}
