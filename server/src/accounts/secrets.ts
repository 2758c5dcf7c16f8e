import { hash, randomInt } from 'node:crypto';

import argon2 from '@node-rs/argon2';
import PQueue from 'p-queue';

// Nothing that looks like another character: no 0, O, 1 or I. Each of the 32 carries 5 bits.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

function randomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export const newResetCode = () => `${randomText(CODE_ALPHABET, 5)}-${randomText(CODE_ALPHABET, 5)}`;
export const newPassword = () => randomText(PASSWORD_ALPHABET, 10);

/** For tokens and codes, which are random and so need no slow hash. */
export const digest = (secret: string) => hash('sha256', secret, 'base64url');

// Each hash takes 19 MiB and one of Node's four background threads, which also serve the web app's files.
const hashing = new PQueue({ concurrency: 2 });

/** Argon2id. Keyboards differ in how they encode ñ, so the password is normalized first. */
export function hashPassword(password: string): Promise<string> {
  return hashing.add(() => argon2.hash(password.normalize('NFC'), { memoryCost: 19 * 1024, timeCost: 2 }));
}

/** Takes as long with no hash as with one, so that timing doesn't tell which accounts exist. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return hashing.add(() => argon2.verify(passwordHash, password.normalize('NFC')));
  await hashPassword(password);
  return false;
}
