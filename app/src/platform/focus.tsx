import type { PropsWithChildren } from 'react';

// A phone moves its screen reader's focus itself.
export const FocusScope = ({ children }: PropsWithChildren) => children;
export function useFocusReturn(): void {}
