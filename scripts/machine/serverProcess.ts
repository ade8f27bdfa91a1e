import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

interface Launch {
  /** Arguments to Node. */
  args: string[];
  /** Asked until it answers. */
  probeUrl: string;
  /** Its output is added to this file. */
  logFile: string;
  env?: Record<string, string>;
  cwd?: string;
}

/** Runs a server in a process of its own, which ends with this one at the latest. */
export async function startServerProcess({ args, probeUrl, logFile, env, cwd }: Launch) {
  const log = openSync(logFile, 'a');
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', log, log],
  });
  closeSync(log);
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  const exited = once(child, 'exit').finally(() => process.off('exit', kill));

  while (!(await fetch(probeUrl).catch(() => undefined))) {
    if (child.exitCode !== null || child.signalCode) {
      throw new Error(
        `${args.join(' ')} ended before it answered:\n${readFileSync(logFile, 'utf8').slice(-3000)}`,
      );
    }
    await sleep(100);
  }
  return {
    pid: child.pid,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
