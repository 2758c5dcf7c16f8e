import type { Role } from './permissions';

const HOUR = 60 * 60;
const DAY = 24 * HOUR;

export const RESET_CODE_MINUTES = 15;
export const RESET_CODES_PER_HOUR = 3;
export const RESET_CODES_PER_DAY = 10;
/** For this long, a new password brings a dismissed notice back. It outlasts a summer break. */
export const DISMISSED_NOTICE_DAYS = 120;

export function idleSecondsAllowed(
  held: readonly Role[],
  { device, keepSignedIn }: { device: 'phone' | 'browser'; keepSignedIn: boolean },
): number {
  if (held.includes('student')) return device === 'phone' || keepSignedIn ? 90 * DAY : 2 * HOUR;
  return device === 'phone' ? 14 * DAY : 2 * HOUR;
}

export const passwordStates = ['own', 'issued', 'mustChange', 'lapsed'] as const;
export type PasswordState = (typeof passwordStates)[number];

/** A password from the school lapses after 30 days unused, and must be replaced 7 days after its first use. */
export function passwordState(
  { issuedAt, firstUsedAt }: { issuedAt: string | null; firstUsedAt: string | null },
  now: Date,
): PasswordState {
  const daysSince = (instant: string) => (now.getTime() - Date.parse(instant)) / 1000 / DAY;
  if (!issuedAt) return 'own';
  if (!firstUsedAt) return daysSince(issuedAt) >= 30 ? 'lapsed' : 'issued';
  return daysSince(firstUsedAt) >= 7 ? 'mustChange' : 'issued';
}

export function normalizeResetCode(typed: string): string {
  return typed.toUpperCase().replace(/[\s\-–—]/g, '');
}

export function gainsPrivateRole(before: readonly Role[], after: readonly Role[]): boolean {
  return after.some((role) => (role === 'nurse' || role === 'counselor') && !before.includes(role));
}
