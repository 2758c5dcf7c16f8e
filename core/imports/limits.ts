export const MAX_FILE_MEGABYTES = 10;
export const MAX_UNPACKED_MEGABYTES = 40;
export const MAX_ROWS = 20_000;
/** Empty cells don't count. */
export const MAX_CELLS = 500_000;
export const MAX_COLUMNS = 256;
export const ROWS_ABOVE_HEADINGS = 60;
/** More than any field takes, so a cell that was cut here is still refused as too long. */
export const LONGEST_CELL = 400;

export const MEGABYTE = 1024 * 1024;

/** Other requests are served between two batches. */
export const BATCH_ROWS = 250;
/** Few enough that a request for them ends in seconds on a slow server. */
export const PASSWORDS_AT_ONCE = 25;
export const SLIPS_PER_FILE = 2500;

export function batchesOf<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
