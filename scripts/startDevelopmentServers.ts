import { spawn } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

import { expoCliPath, expoEnvironment, repositoryRoot } from './expoCli';
import { previewProjectRoot } from './previewSettings';

const POLL_INTERVAL_MS = 500;

const metroPort = process.env.METRO_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '8082';
const metroUrl = `http://localhost:${metroPort}`;
const previewUrl = `http://localhost:${previewPort}`;

// Headless mode skips the download of React Native DevTools, and also the QR code.
const headlessEnvironment = { ...expoEnvironment, EXPO_UNSTABLE_HEADLESS: '1' };

const metroServer = spawn(process.execPath, [expoCliPath, 'start', '--go', '--port', metroPort], {
  cwd: repositoryRoot,
  env: process.stdout.isTTY ? expoEnvironment : headlessEnvironment,
  stdio: 'inherit',
});

// Only the phone's server owns the terminal, for its QR code and keyboard commands.
const previewServer = spawn(
  process.execPath,
  [expoCliPath, 'start', '--localhost', '--port', previewPort],
  {
    cwd: previewProjectRoot,
    env: headlessEnvironment,
    stdio: ['ignore', 'pipe', 'inherit'],
  },
);
previewServer.stdout.pipe(process.stdout);

const servers = [metroServer, previewServer];

function stopServers(): void {
  servers.forEach((server) => server.kill());
}

async function isServerReady(url: string): Promise<boolean> {
  try {
    return (await fetch(`${url}/status`)).ok;
  } catch {
    return false;
  }
}

async function printAddressesWhenReady(): Promise<void> {
  while (!(await isServerReady(metroUrl)) || !(await isServerReady(previewUrl))) {
    // An unreferenced timer lets this process end if the servers exit first.
    await delay(POLL_INTERVAL_MS, undefined, { ref: false });
  }
  console.log(`\nPhone app (Metro): ${metroUrl}\nBrowser preview:   ${previewUrl}\n`);
}

/** npm forwards a signal only to the shell that runs this script, which exits without relaying it. */
function stopServersWhenOrphaned(): void {
  const parentProcessId = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentProcessId) stopServers();
  }, POLL_INTERVAL_MS).unref();
}

for (const server of servers) {
  server.on('exit', (exitCode) => {
    if (exitCode) process.exitCode = exitCode;
    stopServers();
  });
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, stopServers);
}
stopServersWhenOrphaned();
void printAddressesWhenReady();
