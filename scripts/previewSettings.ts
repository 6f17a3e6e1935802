import path from 'node:path';

import { repositoryRoot } from './expoCli';

export const previewProjectRoot = path.join(repositoryRoot, 'dev');

/** The build deletes this directory before it writes the static files. */
export const previewOutputDirectory = path.resolve(
  repositoryRoot,
  process.env.PREVIEW_OUTPUT_DIRECTORY ?? 'dist/preview',
);
