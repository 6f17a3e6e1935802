import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { bundleForHermes } from './bundleForHermes';

const EXECUTABLE_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

function findHermesExecutable(): string {
  const executablePath = EXECUTABLE_PATHS[process.platform];
  if (!executablePath) {
    throw new Error(`hermes-engine-cli has no executable for platform "${process.platform}".`);
  }
  return path.join(path.dirname(require.resolve('hermes-engine-cli/package.json')), executablePath);
}

/**
 * Runs the module at `entryPath` on the Hermes VM and returns the JSON value that it prints.
 * The VM has no file access, so `input` reaches the module as the global `programInput`.
 */
export async function runHermesProgram<Output>(entryPath: string, input: unknown): Promise<Output> {
  const bundle = await bundleForHermes(entryPath);
  const inputLiteral = JSON.stringify(JSON.stringify(input));
  const directory = mkdtempSync(path.join(tmpdir(), 'inktally-hermes-'));
  try {
    const programPath = path.join(directory, 'program.js');
    writeFileSync(programPath, `var programInput = JSON.parse(${inputLiteral});\n${bundle}`);
    const output = execFileSync(findHermesExecutable(), ['-O', '-w', programPath], {
      encoding: 'utf8',
      // Hermes takes its collation from the locale, and the C locale sorts by code point.
      env: { ...process.env, LC_ALL: 'en_US.UTF-8' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    return JSON.parse(output) as Output;
  } finally {
    rmSync(directory, { recursive: true });
  }
}
