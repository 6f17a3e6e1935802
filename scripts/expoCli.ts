import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const repositoryRoot = path.resolve(__dirname, '..');

/** Run with `process.execPath`: the `expo` command needs a shell on Windows. */
export const expoCliPath = require.resolve('expo/bin/cli');

export const expoEnvironment: NodeJS.ProcessEnv = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Runs the Expo CLI in `projectRoot` to completion. Throws if its exit code is not 0. */
export function runExpo(projectRoot: string, cliArguments: string[]): void {
  execFileSync(process.execPath, [expoCliPath, ...cliArguments], {
    cwd: projectRoot,
    env: expoEnvironment,
    stdio: 'inherit',
  });
}
