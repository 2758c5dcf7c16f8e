import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs the built server, or another script that logs its address, as a process of its own on a free port. */
export async function startBuiltServer(
  settings: Record<string, string>,
  args = ['dist/server/main.js'],
  cwd?: string,
) {
  const child = spawn(process.execPath, args, {
    cwd,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...settings },
  });
  const exited = once(child, 'exit');
  const log: string[] = [];

  const origin = await new Promise<string>((resolve, reject) => {
    void exited.then(() => reject(new Error(`The server stopped as it started:\n${log.join('\n')}`)));
    createInterface(child.stdout).on('line', (line) => {
      log.push(line);
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
      if (address) resolve(address);
    });
  });

  /** Gives the exit code. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return (await exited)[0];
  }
  return { origin, log, pid: child.pid!, stop };
}
