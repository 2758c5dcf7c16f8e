/** Divides whole numbers and rounds half up, with no floating-point step. */
export function divideHalfUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  const quotient = (dividend - remainder) / divisor;
  return 2 * Math.abs(remainder) >= divisor ? quotient + Math.sign(dividend) : quotient;
}

export function sumOf<Item>(items: readonly Item[], amount: (item: Item) => number): number {
  return items.reduce((total, item) => total + amount(item), 0);
}

// Commas count only as thousands separators, so "85,5" is refused instead of read as 855.
const typedNumber = /^(?:₱|PHP)?\s*(-?)([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d*))?$/i;

/** Reads typed text as a whole count of its smallest unit: "1,250.5" is 125050. Null if it is no such number. */
export function parseDecimal(text: string, decimals = 2): number | null {
  const [, sign = '', whole = '', fraction = ''] = typedNumber.exec(text.trim()) ?? [];
  if ((!whole && !fraction) || /[1-9]/.test(fraction.slice(decimals))) return null;
  const value = Number(sign + whole.replaceAll(',', '') + fraction.slice(0, decimals).padEnd(decimals, '0'));
  return Number.isSafeInteger(value) ? value + 0 : null;
}

/** 8250 is "82.50". */
export function formatDecimal(value: number, decimals = 2): string {
  return (value / 10 ** decimals).toFixed(decimals);
}

/** 8250 is "82.5" and 8200 is "82", as people type them. */
export function formatShort(value: number, decimals = 2): string {
  return String(value / 10 ** decimals);
}
