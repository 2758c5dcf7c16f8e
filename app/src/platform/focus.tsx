import type { ReactNode } from 'react';

export interface FocusScopeProps {
  /** Whether this is the screen in view. */
  active: boolean;
  children: ReactNode;
}

// A phone moves its screen reader's focus itself.
export const FocusScope = ({ children }: FocusScopeProps) => children;
export function useFocusReturn(): void {}
