import { useEffect, useState } from 'react';

/**
 * Calls the memoized function `compute` after `delayMs`, so that the current render paints first.
 * Returns undefined until the result of the current `compute` is available.
 */
export function useDeferredResult<Result>(
  compute: (() => Result) | undefined,
  delayMs: number,
): Result | undefined {
  const [entry, setEntry] = useState<{ compute: () => Result; result: Result }>();

  useEffect(() => {
    if (!compute) return;
    const timer = setTimeout(() => setEntry({ compute, result: compute() }), delayMs);
    return () => clearTimeout(timer);
  }, [compute, delayMs]);

  return entry?.compute === compute ? entry?.result : undefined;
}
