import type { LoanFields } from '@talaan/core/library/api';
import type { StudentIdentity } from '@talaan/core/students/api';
import { useState } from 'react';

import { ApiError } from '../../../api/api';
import { showToast } from '../../../stores/toast';

export const deskTasks = ['lend', 'takeBack', 'renew'] as const;
export type DeskTask = (typeof deskTasks)[number];

type HandledLoan = LoanFields & { id: string; student: StudentIdentity };
export type DeskEntry = { task: DeskTask; accessionNo: string } & (
  { loan: HandledLoan } | { problem: string }
);

/** Does the work for one scanned number, and lists how it went. Work that gives no loan is not finished yet. */
export type Handle = (accessionNo: string, work: () => Promise<HandledLoan | void>) => Promise<void>;

/** Every scan gets a line, so that a refused book in a stack of twenty is not missed. */
export function useDeskLog(task: DeskTask) {
  const [entries, setEntries] = useState<DeskEntry[]>([]);
  const add = (entry: DeskEntry) => setEntries((earlier) => [entry, ...earlier]);

  const handle: Handle = async (accessionNo, work) => {
    try {
      const loan = await work();
      if (loan) add({ task, accessionNo, loan });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const [problem = error.message] = Object.values(error.reply.fields ?? {});
      add({ task, accessionNo, problem });
      showToast(problem, 'danger');
    }
  };
  return { entries, handle };
}
