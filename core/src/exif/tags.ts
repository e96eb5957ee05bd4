// Raw tag values by name, as exifreader or a phone's picker hands them over.

import type { Sidecar } from './sidecar';

export type Tags = Record<string, unknown>;

/** What is known of a file from outside its bytes. */
export type Beside = {
  /** The `exif` of a phone's picker, for what the file itself does not give. */
  picker?: Tags;
  sidecar?: Sidecar;
};

export type RawTags = Beside & {
  exif?: Tags;
  xmp?: Tags;
  iptc?: Tags;
  png?: Tags;
  /** From Samsung's trailer. */
  trailerInstant?: number | null;
};

/** From exifreader's tags, which wrap each value. */
export const valuesOf = (group: object = {}): Tags =>
  Object.fromEntries(Object.entries(group).map(([name, tag]) => [name, tag?.value]));

/** A tag's text, which may come as a string, a list of strings or a list of character codes. */
export function textOf(value: unknown): string {
  const parts: unknown[] = Array.isArray(value) ? value : [value];
  const isCodes = Array.isArray(value) && parts.every((part) => typeof part === 'number');
  const text = isCodes
    ? parts.map((code) => String.fromCharCode(code as number)).join('')
    : parts.find((part) => typeof part === 'string' || typeof part === 'number');
  const [beforeNul = ''] = String(text ?? '').split('\0');
  return beforeNul.trim();
}
