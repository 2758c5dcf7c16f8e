import type { PhraseValues } from '@talaan/core/common/phrases';
import type { ProblemCode } from '@talaan/core/problems';

interface RefusalDetails {
  values?: PhraseValues;
  fields?: Record<string, ProblemCode>;
  /** What is stored now. It passes through the endpoint's reply schema, as a reply does. */
  current?: unknown;
}

/** A request that the server declines on purpose. It rolls the transaction back. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ProblemCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }

  static at(field: string, code: ProblemCode, values?: PhraseValues): Refusal {
    return new Refusal(400, code, { fields: { [field]: code }, values });
  }
}

/** Input that failed its schema, with a finished message for each field. */
export class InvalidInput extends Error {
  constructor(readonly fields: Record<string, string>) {
    super('invalid');
  }
}
