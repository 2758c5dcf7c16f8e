import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy on loopback for a PostgreSQL or SMTP address, which a test can cut, stall and mend. */
export async function cableTo(url) {
  const address = new URL(url);
  const host = decodeURIComponent(address.hostname);
  const port = Number(address.port || 5432);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port, noDelay: true };
  const forward = (socket) => pipeline(socket, connect(target), socket, () => {});

  const sockets = [];
  const stalled = [];
  let accept = forward;
  const proxy = createServer({ noDelay: true }, (socket) => {
    sockets.push(socket.on('error', () => {}));
    accept(socket);
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  address.host = `127.0.0.1:${proxy.address().port}`;

  return {
    url: address.href,
    stalled,
    cut() {
      accept = (socket) => socket.destroy();
      stalled.length = 0;
      sockets.splice(0).forEach(accept);
    },
    /** New connections get no answer until the cable is mended. */
    stall() {
      accept = (socket) => stalled.push(socket);
    },
    mend() {
      accept = forward;
      stalled.splice(0).forEach(accept);
    },
  };
}
