import { useMemo } from 'react';

import { MAX_SYNCHRONOUS_TEXT_LENGTH } from '@/store/counts/textCounter';
import { useDeferredResult } from '@/utilities/useDeferredResult';

const ANALYSIS_DELAY_MS = 50;

/**
 * The result of `analyze(text)`, which must be a stable function. For a long text the result is
 * undefined at first, so that the screen paints before the analysis runs.
 */
export function useTextAnalysis<Result>(
  text: string,
  analyze: ((text: string) => Result) | undefined,
): Result | undefined {
  const isDeferred = text.length > MAX_SYNCHRONOUS_TEXT_LENGTH;
  const compute = useMemo(() => analyze && (() => analyze(text)), [analyze, text]);
  return useDeferredResult(compute, ANALYSIS_DELAY_MS, isDeferred);
}
