import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { runHermesProgram } from '../../scripts/hermes/runHermesProgram';
import type { CaseResult } from './hermesProgram';

async function runCasesOnHermes(): Promise<void> {
  const programPath = path.join(__dirname, 'hermesProgram.ts');
  const results = await runHermesProgram<CaseResult[]>(programPath, null);
  const failures = results.filter(({ actual, expected }) => !isDeepStrictEqual(actual, expected));
  for (const { name, actual, expected } of failures) {
    console.error(`${name}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`);
  }
  console.log(`${results.length - failures.length} of ${results.length} cases passed on Hermes.`);
  if (failures.length > 0) process.exitCode = 1;
}

void runCasesOnHermes();
