import { Socket } from 'node:net';

/** Sends the queries of one tick in one write. Writes to the socket are a third of a read's time in Node. */
export class BatchingSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}
