import { fileURLToPath } from 'node:url';

import { createTransport } from 'nodemailer';

import { openDatabase } from './db/database';
import { webApp } from './http/webApp';
import { buildServer } from './server';
import { readSettings, stopOnSetupError } from './settings';

async function main() {
  const settings = readSettings(process.env);
  const database = await openDatabase(settings.DATABASE_URL);
  const transport = createTransport(settings.SMTP_URL, { from: settings.MAIL_FROM });
  const server = await buildServer(
    { database, mailer: { send: (mail) => transport.sendMail(mail) }, clock: () => new Date() },
    { trustProxy: settings.TRUST_PROXY },
  );
  await server.register(webApp, { root: fileURLToPath(new URL('../web/', import.meta.url)) });
  await server.listen({ port: settings.PORT, host: '0.0.0.0' });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close().then(database.close));
  }
}

await main().catch(stopOnSetupError);
