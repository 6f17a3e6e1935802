import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { repositoryRoot, runExpo } from './expoCli';
import { findBundleViolations, formatMegabytes, type PhoneBundle } from './findBundleViolations';

const PLATFORMS = ['ios', 'android'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const outputDirectory = path.join(repositoryRoot, 'dist/phone');

// The Linux build of hermesc is x64 only.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

function readExportedJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function readBundle(relativePath: string): PhoneBundle {
  return {
    modulePaths: sourceMapSchema.parse(readExportedJson(`${relativePath}.map`)).sources,
    byteCount: statSync(path.join(outputDirectory, relativePath)).size,
    isBytecode: relativePath.endsWith('.hbc'),
  };
}

runExpo(repositoryRoot, [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...(canCompileBytecode ? [] : ['--no-bytecode']),
  '--source-maps',
  '--output-dir',
  outputDirectory,
]);

const { fileMetadata } = metadataSchema.parse(readExportedJson('metadata.json'));

for (const platform of PLATFORMS) {
  const bundle = readBundle(fileMetadata[platform].bundle);
  const format = bundle.isBytecode
    ? 'bytecode'
    : `JavaScript (size not checked: hermesc does not run on ${process.arch} Linux)`;
  console.log(
    `${platform}: ${bundle.modulePaths.length} modules, ${formatMegabytes(bundle.byteCount)} of ${format}`,
  );
  for (const violation of findBundleViolations(bundle)) {
    console.error(`The ${platform} bundle ${violation}.`);
    process.exitCode = 1;
  }
}
