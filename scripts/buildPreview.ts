import { runExpo } from './expoCli';
import { previewOutputDirectory, previewProjectRoot } from './previewSettings';

runExpo([
  'export',
  '--platform',
  'web',
  '--output-dir',
  previewOutputDirectory,
  previewProjectRoot,
]);
