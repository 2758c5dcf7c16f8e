import { date } from '@talaan/core/common/fields';

/** An address can be typed by hand, so what stands for a date in it may be none. */
export const dateInAddress = (text: string | undefined) => date.safeParse(text).data;
