import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, resolve } from 'node:path';

import concurrently from 'concurrently';

import { configureJanus } from './janus';
import { findLanAddress } from './network';

const {
  API_PORT = '8000',
  JANUS_PORT = '8188',
  METRO_PORT = '8081',
  PREVIEW_PORT = '8082',
} = process.env;
const PYTHON = resolve('server/.venv/bin/python');
const CELERY = `"${PYTHON}" -m celery --quiet --app dev.server.main:celery`;

const lanAddress = findLanAddress();
const janus = configureJanus(resolve('var/janus'), Number(JANUS_PORT));
const apiUrl = `http://${lanAddress}:${API_PORT}`;
const env = {
  PUBLIC_URL: apiUrl,
  ...janus?.serverEnv,
  ...process.env,
  PYTHONPATH: [resolve('server'), resolve('.')].join(delimiter),
  EXPO_PUBLIC_API_PORT: API_PORT,
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  BROWSER: 'none',
};

if (!existsSync(PYTHON)) {
  console.error('The server’s packages are required: run `poetry -C server install`');
  process.exit(1);
}
if (spawnSync(PYTHON, ['-m', 'dev.server.prepare'], { env, stdio: 'inherit' }).status !== 0) {
  process.exit(1);
}

console.log(`API      ${apiUrl}`);
console.log(`Phone    http://${lanAddress}:${METRO_PORT} (open it in a development build)`);
console.log(`Preview  http://localhost:${PREVIEW_PORT}`);
if (!janus) console.log('Meetings and calls are off: Janus is not on PATH.');

const commands = {
  ...(janus && { janus: `janus ${janus.commandArguments.map(text => `"${text}"`).join(' ')}` }),
  api: `"${PYTHON}" -m uvicorn dev.server.main:app --host 0.0.0.0 --port ${API_PORT} --no-access-log --reload --reload-dir server/rabiang`,
  worker: `${CELERY} worker --pool solo`,
  beat: `${CELERY} beat --schedule var/beat-schedule`,
  phone: `expo start dev/phone --dev-client --scheme rabiang --port ${METRO_PORT}`,
  preview: `expo start dev/preview --port ${PREVIEW_PORT}`,
};

concurrently(
  Object.entries(commands).map(([name, command]) => ({ name, command, env })),
  { killOthersOn: ['failure', 'success'], padPrefix: true }
).result.catch(() => process.exit(1));
