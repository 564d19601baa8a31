import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, resolve } from 'node:path';
import { createInterface } from 'node:readline';

const REPOSITORY_ROOT = resolve(__dirname, '../..');

/** Set by `npm run test:e2e:cluster`: several API processes and workers behind a proxy. */
export const IS_CLUSTER = !!process.env.E2E_CLUSTER;

/** Starts test/server with its own database on a free port. */
export const startServer = async ({ isSeeded, env }: { isSeeded: boolean; env?: object }) => {
  const child = spawn(
    'server/.venv/bin/python',
    ['test/server/main.py', ...(isSeeded ? ['--seed'] : []), ...(IS_CLUSTER ? ['--cluster'] : [])],
    {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, ...env, PYTHONPATH: ['server', '.'].join(delimiter) },
      stdio: ['pipe', 'pipe', 'inherit'],
    }
  );
  const exit = once(child, 'exit');
  const output = createInterface(child.stdout);
  const readLine = async () => {
    const [line] = await Promise.race([once(output, 'line'), exit]);
    if (typeof line !== 'string') throw new Error(`the test server exited with code=${line}`);
    return line;
  };

  return {
    url: await readLine(),
    /** Only in a cluster. */
    controlService: async (action: 'kill' | 'start', name: 'redis' | 'api-1' | 'api-2') => {
      child.stdin.write(`${action} ${name}\n`);
      await readLine();
    },
    stop: async () => {
      child.stdin.end();
      await exit;
    },
  };
};

export type TestServer = Awaited<ReturnType<typeof startServer>>;
