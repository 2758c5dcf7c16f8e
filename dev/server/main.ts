import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { setTimeout as pause } from 'node:timers/promises';

import proxy from '@fastify/http-proxy';
import { openDatabase } from '@talaan/server/db/database';
import { buildServer } from '@talaan/server/server';
import type { Mailer } from '@talaan/server/services';
import { databaseUrlOrLocal, readSettings, stopOnSetupError } from '@talaan/server/settings';
import getPort from 'get-port';

import { seedDemo } from '../demo';
import logins from '../logins.json' with { type: 'json' };
import { createDatabaseIfMissing } from './databases';

const terminalMailer: Mailer = {
  send: async ({ to, subject, text }) => console.log(`\n── Mail to ${to}: ${subject} ──\n${text}\n`),
};

function networkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((one) => one?.family === 'IPv4' && !one.internal)?.address ?? 'localhost';
}

async function startExpo(port: number, serverUrl: string): Promise<void> {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', '--port', String(port)], {
    cwd: new URL('../../app/', import.meta.url),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_URL: serverUrl },
  });
  expo.on('exit', (code) => process.exit(code));
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
  while (!(await fetch(`http://localhost:${port}/status`).catch(() => null))) await pause(250);
}

async function main() {
  const { DATABASE_URL, PORT } = readSettings({ ...process.env, DATABASE_URL: databaseUrlOrLocal() });
  await createDatabaseIfMissing(DATABASE_URL);
  const database = await openDatabase(DATABASE_URL);
  if (await seedDemo(database, new Date())) console.log('Added the demo schools.');

  const host = networkAddress();
  const expoPort = await getPort({ port: 8081, exclude: [PORT] });
  await startExpo(expoPort, `http://${host}:${PORT}`);

  const server = await buildServer({ database, mailer: terminalMailer, clock: () => new Date() });
  // The browser gets the app and the API from one address, as it does in a release.
  await server.register(proxy, { upstream: `http://localhost:${expoPort}`, websocket: true });
  server.log.level = 'warn';
  await server.listen({ port: PORT, host: '0.0.0.0' });

  console.log(
    `\nTalaan is running.\n  In a browser:  http://localhost:${PORT}\n  In Expo Go:    exp://${host}:${expoPort}\n`,
  );
  for (const { schoolCode, login, password, roles } of [
    { schoolCode: 'School code', login: 'Login', password: 'Password', roles: ['Role'] },
    ...logins,
  ]) {
    console.log(`  ${schoolCode.padEnd(14)}${login.padEnd(14)}${password.padEnd(14)}${roles.join(', ')}`);
  }
}

await main().catch(stopOnSetupError);
