import { useIsFocused } from '@react-navigation/native';
import { createElement, type PropsWithChildren } from 'react';
import { createPortal } from 'react-dom';

import { buildTheme } from '../theme/colors';
import { ThemeContext } from '../theme/useTheme';

const onPaper = buildTheme('light', 'bato');

/** The styles in index.html hide it on screen, and all else on paper. */
export function PrintedPage({ children }: PropsWithChildren) {
  const page = createElement(
    'div',
    { id: 'printed' },
    createElement(ThemeContext, { value: onPaper }, children),
  );
  return useIsFocused() && createPortal(page, document.body);
}

export const usePrint = () => () => window.print();
