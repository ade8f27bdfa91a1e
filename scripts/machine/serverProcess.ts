import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, openSync, readFileSync } from 'node:fs';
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

/** The most that has been resident. Only Linux keeps that, so elsewhere it is what is resident now. */
function peakMemoryMb(pid: string) {
  const status = `/proc/${pid}/status`;
  const kb = existsSync(status)
    ? /VmHWM:\s*(\d+)/.exec(readFileSync(status, 'utf8'))?.[1]
    : execFileSync('ps', ['-o', 'rss=', '-p', pid], { encoding: 'utf8' });
  return Math.round(Number(kb) / 1024);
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
    peakMemoryMb: () => peakMemoryMb(String(child.pid)),
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
