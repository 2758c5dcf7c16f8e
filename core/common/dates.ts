const wallClocks = new Map<string, { format: Intl.DateTimeFormat; second: number; reading: WallClock }>();

interface WallClock {
  /** YYYY-MM-DD */
  date: string;
  /** HH:MM:SS */
  time: string;
}

/** What a calendar and clock in that zone show. The last reading is kept: Intl is slow, and every request asks. */
export function wallClock(instant: Date, timeZone: string): WallClock {
  const second = Math.floor(instant.getTime() / 1000);
  const last = wallClocks.get(timeZone);
  if (last?.second === second) return last.reading;

  const format =
    last?.format ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
  // Not formatToParts, which Hermes on iOS lacks or gets wrong.
  const [month, day, year, ...time] = format.format(instant).match(/\d+/g)!;
  const reading = { date: `${year}-${month}-${day}`, time: time.join(':') };
  wallClocks.set(timeZone, { format, second, reading });
  return reading;
}

/** Named zones only: PostgreSQL reads an offset such as "+08:00" with the opposite sign. */
export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name }).format();
    return name === 'UTC' || name.includes('/');
  } catch {
    return false;
  }
}
