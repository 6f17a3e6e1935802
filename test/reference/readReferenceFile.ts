import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Third-party data stays outside the repository, in a directory beside it. */
const REFERENCE_DIRECTORY = path.resolve(__dirname, '../../../shared');

export function readReferenceFile(relativePath: string): string {
  return readFileSync(path.join(REFERENCE_DIRECTORY, relativePath), 'utf8');
}
