import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

const READY_POLL_INTERVAL_MS = 300;
const LOOPBACK_ADDRESS = '127.0.0.1';

const { values: options } = parseArgs({
  options: { lan: { type: 'boolean' } },
});
const apiPort = process.env.API_PORT ?? '8080';
const expoPort = process.env.EXPO_PORT ?? '8081';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find(entry => entry?.family === 'IPv4' && !entry.internal)
      ?.address ??
    exitWithMessage('--lan needs a network interface with an IPv4 address.')
  );
}

function compileServer(): void {
  console.log(
    'Compiling the dev server. The first build takes about 30 seconds.',
  );
  const { error, status } = spawnSync(
    'go',
    ['-C', 'server', 'build', '-o', 'bin/devserver', './dev/cmd/devserver'],
    {
      stdio: 'inherit',
    },
  );
  if (error) {
    exitWithMessage(
      'Go is not on PATH: install it from https://go.dev/dl/ and run this command again.',
    );
  }
  if (status !== 0) {
    process.exit(1);
  }
}

async function waitUntilReachable(url: string): Promise<void> {
  while (
    !(await fetch(url).then(
      response => response.ok,
      () => false,
    ))
  ) {
    await sleep(READY_POLL_INTERVAL_MS);
  }
}

const host = options.lan ? getLanAddress() : LOOPBACK_ADDRESS;
const apiUrl = `http://${host}:${apiPort}`;
const previewUrl = `http://localhost:${expoPort}/preview.html`;

compileServer();

const { result } = concurrently(
  [
    {
      command: 'bin/devserver',
      cwd: 'server',
      env: { HTTP_ADDR: `${options.lan ? '0.0.0.0' : host}:${apiPort}` },
    },
    {
      command: `npm run --silent preview -- --port ${expoPort} ${options.lan ? '--lan' : '--localhost'}`,
      env: { EXPO_PUBLIC_API_URL: apiUrl },
    },
  ],
  { raw: true, killOthersOn: ['failure', 'success'] },
);

void Promise.all(
  [`http://${LOOPBACK_ADDRESS}:${apiPort}/healthz`, previewUrl].map(
    waitUntilReachable,
  ),
).then(() =>
  console.log(`
Kinbell is running. Press Ctrl-C to stop it.
  App preview        ${previewUrl}
  Watch simulator    ${apiUrl}/dev/
  Development build  ${options.lan ? `http://${host}:${expoPort}` : 'use `npm run dev -- --lan` to connect a phone'}
`),
);

result.then(
  () => process.exit(0),
  () => process.exit(1),
);
