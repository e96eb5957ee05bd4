// Raw tag values by name, as exifreader or a phone's picker hands them over.

export type Tags = Record<string, unknown>;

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
