import type { Endpoint, ReplyOf, Sent } from '@talaan/core/api/endpoint';
import { explain, type ErrorReply } from '@talaan/core/api/errors';
import type { Language } from '@talaan/core/common/phrases';
import type { ProblemCode } from '@talaan/core/problems';

export const TIMEOUT_MS = 15_000;

export interface Answer<Reply> {
  reply: Reply;
  etag?: string;
}

interface SendOptions<Reply> {
  language: Language;
  token?: string;
  /** The copy at hand. It is given back if nothing has changed. */
  cached?: Answer<Reply>;
  /** The user didn't ask for it. */
  unattended?: boolean;
}

export interface Api {
  /** The server's, which is also where a browser finds the app. */
  address: string;
  /** Rejects with an ApiError. */
  send<E extends Endpoint>(
    endpoint: E,
    sent: Sent<E>,
    options: SendOptions<ReplyOf<E>>,
  ): Promise<Answer<ReplyOf<E>>>;
}

export class ApiError extends Error {
  constructor(
    /** 0 when the server didn't answer in time, or at all. */
    readonly status: number,
    readonly reply: ErrorReply,
  ) {
    super(reply.message);
  }

  static of(status: number, code: ProblemCode, language: Language): ApiError {
    return new ApiError(status, { code, message: explain(code, language) });
  }
}

/** What a failed read keeps of its error, also once it has been through storage. */
export type Failure = Pick<ApiError, 'status' | 'reply'>;

export const isOffline = (failure: Failure | null) => failure?.status === 0;

/** The server said no, so a cached copy must not be shown either. */
export const isRefusal = (failure: Failure | null) => failure?.status === 403 || failure?.status === 404;
