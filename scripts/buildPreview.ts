import { runExpo } from './expoCli';
import { previewOutputDirectory, previewProjectRoot } from './previewSettings';

runExpo(previewProjectRoot, [
  'export',
  '--platform',
  'web',
  '--output-dir',
  previewOutputDirectory,
]);
