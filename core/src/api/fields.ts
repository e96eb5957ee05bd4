// The rules for each kind of input, declared once for forms and server.

import * as z from 'zod';
import { limits } from '../limits';

export const idField = z.string().regex(/^[\w-]{12}$/, 'Not a valid id');
/** Chosen by the sender, so that repeating a request never repeats its effect. */
export const clientIdField = z.string().regex(/^[ -~]{1,128}$/, 'Not a valid client id');
export const keyField = z.string().regex(/^[ -~]{1,255}$/, 'Use 1–255 ASCII characters');
export const instantField = z.iso.datetime({ offset: true });
export const latField = z.number().min(-90).max(90);
export const lngField = z.number().min(-180).max(180);

/** NUL and half of a surrogate pair: neither database stores them as sent. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Anything but what draws nothing alone: spaces, controls, joiners, fillers, marks, blank Braille. */
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0\ufffc\u{1d159}]/u;

/** Trimmed text, with its length counted in characters so that an emoji is one. */
export function textField(max: number, { required = false } = {}) {
  return z
    .string()
    .trim()
    .refine((text) => !required || VISIBLE.test(text), 'This cannot be empty')
    .refine((text) => [...text].length <= max, `Use at most ${max} characters`)
    .refine((text) => !UNSTORABLE.test(text), 'This has a character that cannot be saved')
    .meta({ minLength: required ? 1 : 0, maxLength: max });
}

export const titleField = textField(limits.titleMax, { required: true });
export const descriptionField = textField(limits.descriptionMax);
export const displayNameField = textField(limits.displayNameMax, { required: true });

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(limits.emailMax, 'This address is too long')
  .regex(/^[^\s@\0]+@[^\s@\0.]+(\.[^\s@\0.]+)+$/, 'Enter an email address like name@example.com');

export const handleField = z
  .string()
  .trim()
  .toLowerCase()
  .regex(
    new RegExp(`^[a-z0-9_]{${limits.handleMin},${limits.handleMax}}$`),
    `Use ${limits.handleMin}–${limits.handleMax} characters: a–z, 0–9 and _`,
  );

export const newPasswordField = z
  .string()
  .min(limits.passwordMin, `Use at least ${limits.passwordMin} characters`)
  .max(limits.passwordMax, `Use at most ${limits.passwordMax} characters`);

export const currentPasswordField = z
  .string()
  .min(1, 'Enter your password')
  .max(limits.passwordMax, `Use at most ${limits.passwordMax} characters`);
