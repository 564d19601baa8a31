import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, resolve } from 'node:path';
import { createInterface } from 'node:readline';

const REPOSITORY_ROOT = resolve(__dirname, '../..');

/** Starts test/server with its own database on a free port. */
export const startServer = async ({ isSeeded, env }: { isSeeded: boolean; env?: object }) => {
  const child = spawn(
    'server/.venv/bin/python',
    ['test/server/main.py', ...(isSeeded ? ['--seed'] : [])],
    {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, ...env, PYTHONPATH: ['server', '.'].join(delimiter) },
      stdio: ['pipe', 'pipe', 'inherit'],
    }
  );
  const exit = once(child, 'exit');
  const [url] = await Promise.race([once(createInterface(child.stdout), 'line'), exit]);
  if (typeof url !== 'string') throw new Error(`the test server exited with code=${url}`);

  return {
    url,
    stop: async () => {
      child.stdin.end();
      await exit;
    },
  };
};
