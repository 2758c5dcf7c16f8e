import { slipsApi, type Slip } from '@talaan/core/imports/api';
import { batchesOf, PASSWORDS_AT_ONCE } from '@talaan/core/imports/limits';
import { useEffect, useRef, useState } from 'react';

import type { ApiError } from '../../api/api';
import { useSession } from '../../hooks/useSession';

interface AccountGroup {
  group: string;
  accountIds: string[];
}

export interface Issuing {
  /** The only copy of these passwords. It ends with the screen. */
  slips: Slip[];
  waiting: AccountGroup[];
  failure?: string;
}

/** Issues passwords a few at a time, so that progress shows and a lost connection loses none. */
export function useIssuing() {
  const { send, queryClient } = useSession();
  const [issuing, setIssuing] = useState<Issuing>();
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  async function resume({ slips, waiting }: Issuing) {
    setIssuing({ slips, waiting });
    const [next, ...rest] = waiting;
    if (!next || !isOpen.current) return void queryClient.invalidateQueries();
    await send(slipsApi.issue, { accountIds: next.accountIds }).then(
      ({ reply }) =>
        resume({
          slips: [...slips, ...reply.map((issued) => ({ ...issued, group: next.group }))],
          waiting: rest,
        }),
      ({ message }: ApiError) => setIssuing({ slips, waiting, failure: message }),
    );
  }

  function start(groups: AccountGroup[]) {
    const waiting = groups.flatMap(({ group, accountIds }) =>
      batchesOf(accountIds, PASSWORDS_AT_ONCE).map((batch) => ({ group, accountIds: batch })),
    );
    return resume({ slips: [], waiting });
  }

  return { issuing, start, resume, finish: () => setIssuing(undefined) };
}
