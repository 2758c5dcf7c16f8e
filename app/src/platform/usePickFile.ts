import { useBrowserNeeded } from '../hooks/useBrowserNeeded';

/** Opens the browser's file picker. Gives nothing if no file is chosen. */
export type PickFile = (extensions: string[]) => Promise<File | void>;

export const usePickFile: () => PickFile = useBrowserNeeded;
