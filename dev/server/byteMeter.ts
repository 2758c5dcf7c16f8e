import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Counts every byte that a local server sends, to a page and to its service worker. */
export async function startByteMeter(origin: string) {
  const sockets: Socket[] = [];
  const relay = createServer((browser) => {
    const server = connect(Number(new URL(origin).port), '127.0.0.1');
    sockets.push(server);
    pipeline(browser, server, browser, () => {});
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  const bytes = () => sockets.reduce((sum, { bytesRead }) => sum + bytesRead, 0);
  return { baseURL: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`, bytes };
}
