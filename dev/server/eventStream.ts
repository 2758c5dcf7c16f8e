import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { createInterface } from 'node:readline';

import { requestOf } from '@talaan/core/api/endpoint';
import { notificationsApi, type StreamedNews } from '@talaan/core/notifications/api';

/** One connection to a student's event stream, for tests and the benchmark. It doesn't reconnect. */
export async function openStream(origin: string, { token }: { token: string }, after?: number) {
  const request = get(origin + requestOf(notificationsApi.news, { after }).url, {
    agent: false,
    headers: { accept: 'text/event-stream', authorization: `Bearer ${token}` },
  });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  const heard: StreamedNews[] = [];
  const stream = { status: response.statusCode, heard, closed: false, close: () => request.destroy() };
  const noteClosed = () => (stream.closed = true);
  request.on('error', noteClosed).on('close', noteClosed);
  createInterface(response)
    .on('error', noteClosed)
    .on('line', (line) => line.startsWith('data:') && heard.push(JSON.parse(line.slice(5))));
  return stream;
}
