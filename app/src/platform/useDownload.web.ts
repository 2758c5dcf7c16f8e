import { mediaTypes } from '@talaan/core/api/files';

import { useSession } from '../hooks/useSession';
import { useWrite } from '../hooks/useWrite';
import type { Download } from './useDownload';

// A browser that asks where to save reads the file some time after the click.
const KEEP_MS = 60_000;

export function useDownload(): Download {
  const { send } = useSession();
  const write = useWrite();
  return async (endpoint, sent) => {
    const { name, content } =
      endpoint.method === 'GET' ? (await send(endpoint, sent)).reply : await write(endpoint, sent);
    const href = URL.createObjectURL(new Blob([content], { type: mediaTypes[endpoint.file] }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
  };
}
