import type { FunctionComponent, PropsWithChildren } from 'react';

import { useBrowserNeeded } from '../hooks/useBrowserNeeded';

/** What the browser prints in place of the screen. The phone app prints nothing. */
export const PrintedPage: FunctionComponent<PropsWithChildren> = () => null;

export const usePrint: () => () => unknown = useBrowserNeeded;
