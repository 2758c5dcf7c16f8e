export const sessionStatuses = ['requested', 'scheduled', 'completed', 'cancelled', 'no_show'] as const;
export type SessionStatus = (typeof sessionStatuses)[number];

/** Such a session has a counselor and a time. */
export const isBooked = (status: SessionStatus) => status !== 'requested' && status !== 'cancelled';

/** Such a session can't be on a day still to come. */
export const isOver = (status: SessionStatus) => status === 'completed' || status === 'no_show';

export const agendaGroups = ['requests', 'today', 'unclosed', 'upcoming'] as const;

/** Where a requested or scheduled session stands on the counselor's agenda. */
export function agendaGroup(
  { status, date }: { status: SessionStatus; date: string },
  today: string,
): (typeof agendaGroups)[number] {
  if (status === 'requested') return 'requests';
  if (date === today) return 'today';
  return date < today ? 'unclosed' : 'upcoming';
}

/** A request is for any counselor to answer. */
export function concerns(
  session: { status: SessionStatus; counselorId: string | null },
  counselorId: string,
) {
  return session.status === 'requested' || session.counselorId === counselorId;
}
