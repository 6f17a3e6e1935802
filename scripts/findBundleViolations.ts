const BYTECODE_LIMIT_BYTES = 6_500_000;
const ENTRY_MODULE_PATH = '/index.tsx';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test)\//;

export interface PhoneBundle {
  /**
   * As in the source map: relative to the repository root, with a leading slash. A bytecode map
   * omits JSON modules, so only ESLint checks imports of those.
   */
  modulePaths: string[];
  byteCount: number;
  isBytecode: boolean;
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

export function findBundleViolations({
  modulePaths,
  byteCount,
  isBytecode,
}: PhoneBundle): string[] {
  const violations = modulePaths
    .filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `contains the development module ${modulePath}`);
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    violations.push(
      `has no ${ENTRY_MODULE_PATH} in its source map, so its module paths cannot be checked`,
    );
  }
  if (isBytecode && byteCount >= BYTECODE_LIMIT_BYTES) {
    violations.push(`is not under the bytecode limit of ${formatMegabytes(BYTECODE_LIMIT_BYTES)}`);
  }
  return violations;
}
