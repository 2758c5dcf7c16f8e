import { Refusal } from './refusal';
import type { Call } from './route';

type Dated<Name extends string> = Record<Name, string | null>;

/** For the date of something that has happened. */
export function refuseFuture<Name extends string>(
  { today }: Call,
  fields: Dated<NoInfer<Name>>,
  name: Name,
): void {
  if ((fields[name] ?? today) > today) throw Refusal.at(name, 'notYetHappened');
}

/** For the date of something that is still to happen. */
export function refusePast<Name extends string>(
  { today }: Call,
  fields: Dated<NoInfer<Name>>,
  name: Name,
): void {
  if ((fields[name] ?? today) < today) throw Refusal.at(name, 'dayHasPassed');
}
