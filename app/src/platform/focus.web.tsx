import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type PropsWithChildren } from 'react';

import { hasMouse } from './page';

/** Keeps the focus out of a covered screen. On opening it goes to the title, and on coming back to where it was. */
export function FocusScope({ children }: PropsWithChildren) {
  const active = useIsFocused();
  const scope = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    const screen = scope.current;
    if (!active || !screen || document.activeElement?.matches('[role=tab]')) return;
    const title = screen.querySelector('h1');
    title?.setAttribute('tabindex', '-1');
    // On a touch screen, going back to a field would raise the keyboard.
    for (const target of [hasMouse ? lastFocused.current : null, title]) {
      if (!screen.contains(document.activeElement)) target?.focus({ preventScroll: true });
    }
  }, [active]);

  return (
    <div
      ref={scope}
      inert={!active}
      onFocus={({ target, currentTarget }) => {
        // A dialog's events bubble here too.
        if (currentTarget.contains(target)) lastFocused.current = target;
      }}
      style={{ display: 'contents' }}
    >
      {children}
    </div>
  );
}

/** Gives the focus back to what opened a dialog. Modal looks too late when one of its fields takes the focus. */
export function useFocusReturn(): void {
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(
    () => () =>
      queueMicrotask(() => {
        if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
      }),
    [opener],
  );
}
