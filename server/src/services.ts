import type { Database } from './db/database';

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<unknown>;
}

/** What an entry point hands to the server. */
export interface Services {
  database: Database;
  mailer: Mailer;
  clock: () => Date;
}
