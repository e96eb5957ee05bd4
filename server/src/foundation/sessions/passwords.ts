// Passwords are stored as argon2id hashes, at the library's default cost (19 MiB, 2 passes).

import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in how they encode an accented letter. */
const normalised = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> => hash(normalised(password));

/** Takes as long without an account as with one, so timing does not reveal who has signed up. */
export async function passwordMatches(
  stored: string | undefined,
  password: string,
): Promise<boolean> {
  if (stored) return verify(stored, normalised(password));
  await hashPassword(password);
  return false;
}
