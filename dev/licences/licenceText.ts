import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '../..');

export interface Notice {
  name: string;
  licence: string;
  text: string;
}

/** A blank line, or the start of a list item. */
const PARAGRAPH_BREAK_PATTERN = /\n\s*\n|\n(?= *(?:\*|\d\.) )/;
const NOTICE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;

/** Installed packages whose licence file has the standard wording of each licence. */
const STANDARD_TEXT_DIRECTORIES: Partial<Record<string, string>> = {
  MIT: 'node_modules/react',
  ISC: 'node_modules/semver',
  'BSD-2-Clause': 'node_modules/espree',
  'BSD-3-Clause': 'node_modules/@sinonjs/commons',
};

/** Removes comment markers and hard line breaks, so that the text wraps on a phone. */
function reflowText(text: string): string {
  return text
    .replaceAll('\r', '')
    .replace(/^\/\/|^[-=]{4,}$/gm, '')
    .split(PARAGRAPH_BREAK_PATTERN)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

/** Returns the licence and notice files of `packageDirectory` as one text; empty if it has none. */
export function readNoticeFiles(packageDirectory: string): string {
  const directory = join(PROJECT_DIRECTORY, packageDirectory);
  const fileNames = readdirSync(directory).filter((name) => NOTICE_FILE_PATTERN.test(name));
  const texts = fileNames.sort().map((name) => readFileSync(join(directory, name), 'utf8'));
  return reflowText(texts.join('\n\n'));
}

export function createStandardText(licence: string, copyrightHolder: string): string {
  const directory = STANDARD_TEXT_DIRECTORIES[licence];
  if (directory === undefined)
    throw new RangeError(`No standard text is known for licence ${licence}`);
  const text = readNoticeFiles(directory);
  return `Copyright (c) ${copyrightHolder}\n\n${text.slice(text.search(/Permission|Redistribution/))}`;
}
