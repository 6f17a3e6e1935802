import { useEffect, useMemo, useState } from 'react';

/**
 * The result of the memoized function `compute`. While `isDeferred`, it runs after `delayMs`, so
 * that the current render paints first, and the result is undefined until then.
 */
export function useDeferredResult<Result>(
  compute: (() => Result) | undefined,
  delayMs: number,
  isDeferred = true,
): Result | undefined {
  const immediateResult = useMemo(
    () => (isDeferred ? undefined : compute?.()),
    [compute, isDeferred],
  );
  const [entry, setEntry] = useState<{ compute: () => Result; result: Result }>();

  useEffect(() => {
    if (!compute || !isDeferred) return;
    const timer = setTimeout(() => setEntry({ compute, result: compute() }), delayMs);
    return () => clearTimeout(timer);
  }, [compute, delayMs, isDeferred]);

  if (!isDeferred) return immediateResult;
  return entry?.compute === compute ? entry?.result : undefined;
}
