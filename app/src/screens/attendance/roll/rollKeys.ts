import type { Status } from '@talaan/core/attendance/api';
import type { View } from 'react-native';

import { letterOf } from '../looks';

interface Place {
  index: number;
  choice: Status;
  choices: readonly Status[];
  status: Status | null;
  choose: (status: Status) => void;
}

const steps: Record<string, [down: number, right: number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

/** The roll by keyboard: Tab stops once on each line, arrows move, and a letter marks the line and moves down. */
export function createRollKeys() {
  const buttons = new Map<string, View | null>();
  const focus = (index: number, choice?: Status) => buttons.get(`${index} ${choice}`)?.focus();

  return {
    propsOf: ({ index, choice, choices, status, choose }: Place) => ({
      ref: (button: View | null) => void buttons.set(`${index} ${choice}`, button),
      tabIndex: choice === (status ?? choices[0]) ? (0 as const) : (-1 as const),
      onKey(key: string): boolean {
        const typed = choices.find((one) => letterOf(one) === key.toUpperCase());
        const step = steps[key];
        if (typed) {
          choose(typed);
          focus(index + 1, typed);
        } else if (step) {
          focus(index + step[0], choices[choices.indexOf(choice) + step[1]]);
        }
        return !!(typed ?? step);
      },
    }),
  };
}

export type RollKeys = ReturnType<typeof createRollKeys>;
