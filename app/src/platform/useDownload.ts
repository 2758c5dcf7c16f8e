import type { Sent } from '@talaan/core/api/endpoint';
import type { FileEndpoint } from '@talaan/core/api/files';

import { useBrowserNeeded } from '../hooks/useBrowserNeeded';

/** Fetches a file and hands it to the browser. Rejects with an ApiError. */
export type Download = <E extends FileEndpoint>(endpoint: E, sent: Sent<E>) => Promise<void>;

/** The phone app keeps no files, so it fetches none. */
export const useDownload: () => Download = useBrowserNeeded;
