import { randomBytes } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import which from 'which';

import { findLanAddress } from './network';

const TEMPLATE_DIRECTORY = resolve(__dirname, '../janus');

export const isJanusInstalled = () => which.sync('janus', { nothrow: true }) !== null;

/** Writes Janus's configuration into `directory`. Returns null when Janus is not installed. */
export const configureJanus = (directory: string, port: number, sessionTimeoutSeconds = 60) => {
  if (!isJanusInstalled()) return null;
  const secret = randomBytes(24).toString('hex');
  // Janus does no ICE on loopback, so media uses the LAN address even on one machine.
  const values: Record<string, unknown> = {
    secret,
    port,
    sessionTimeoutSeconds,
    address: findLanAddress(),
  };
  mkdirSync(directory, { recursive: true });
  for (const name of readdirSync(TEMPLATE_DIRECTORY)) {
    const template = readFileSync(join(TEMPLATE_DIRECTORY, name), 'utf8');
    writeFileSync(
      join(directory, name),
      template.replace(/{{(\w+)}}/g, (_, key) => String(values[key]))
    );
  }
  return {
    commandArguments: ['--config', join(directory, 'janus.jcfg'), '--configs-folder', directory],
    serverEnv: { JANUS_URL: `ws://127.0.0.1:${port}`, JANUS_SECRET: secret },
  };
};
