import { onlineManager } from '@tanstack/react-query';

/** TanStack Query follows the browser's events by itself, but assumes that it starts online. */
export function followAppState(): void {
  onlineManager.setOnline(navigator.onLine);
}

export const isInView = () => document.visibilityState === 'visible' && document.hasFocus();
