import { findBundleViolations } from '../findBundleViolations';

const createBundle = (overrides) => ({
  modulePaths: ['/index.tsx'],
  byteCount: 6_499_999,
  isBytecode: true,
  ...overrides,
});

describe('findBundleViolations', () => {
  it('accepts bytecode just under 6.5 MB', () => {
    expect(findBundleViolations(createBundle({}))).toEqual([]);
  });

  it('rejects 6.5 MB of bytecode', () => {
    expect(findBundleViolations(createBundle({ byteCount: 6_500_000 }))).toEqual([
      expect.stringContaining('6.50 MB'),
    ]);
  });

  it('does not apply the bytecode limit to JavaScript', () => {
    expect(findBundleViolations(createBundle({ byteCount: 7_000_000, isBytecode: false }))).toEqual(
      [],
    );
  });

  it.each(['/dev/index.tsx', '/test/factories.ts'])('rejects the module %s', (modulePath) => {
    const bundle = createBundle({ modulePaths: ['/index.tsx', modulePath] });

    expect(findBundleViolations(bundle)).toEqual([expect.stringContaining(modulePath)]);
  });

  it("accepts a package's own dev directory", () => {
    const bundle = createBundle({ modulePaths: ['/index.tsx', '/node_modules/library/dev/a.js'] });

    expect(findBundleViolations(bundle)).toEqual([]);
  });

  it('rejects module paths in another format', () => {
    const bundle = createBundle({ modulePaths: ['/home/inktally/index.tsx'] });

    expect(findBundleViolations(bundle)).toEqual([expect.stringContaining('cannot be checked')]);
  });
});
