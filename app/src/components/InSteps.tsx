import { Children, useEffect, useState, type ReactNode } from 'react';

const ROWS_IN_VIEW = 10;

/** Draws a screenful of a long list at once, and one more with each frame, so that no tap waits for all of it. */
export function InSteps({ step = ROWS_IN_VIEW, children }: { step?: number; children: ReactNode }) {
  const items = Children.toArray(children);
  const [drawn, setDrawn] = useState(step);
  // A list that a filter shortened grows back in steps too.
  const next = drawn < items.length ? drawn + step : Math.min(drawn, items.length + step);

  useEffect(() => {
    if (next === drawn) return;
    const frame = requestAnimationFrame(() => setDrawn(next));
    return () => cancelAnimationFrame(frame);
  }, [drawn, next]);
  return items.slice(0, drawn);
}
