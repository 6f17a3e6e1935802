import type { FlashListRef } from '@shopify/flash-list';

import type { TextRange } from '@/text';

// A line is visible when its bottom edge is at least this far below the top of the viewport.
const MIN_VISIBLE_OFFSET = 40;
// The rest of the viewport may be under a toast.
const MAX_VISIBLE_FRACTION = 0.85;
// Where in the viewport a line that was not visible is placed.
const TARGET_VIEWPORT_FRACTION = 0.4;
const REQUIRED_STABLE_FRAME_COUNT = 8;
const MAX_FRAME_COUNT = 60;

/** `bottom` is the distance from the top of the block to the bottom edge of the line. */
export type LinePosition = { blockIndex: number; bottom: number };

/**
 * Scrolls `list` until `line` stays visible, and returns a function that cancels this. The heights
 * of blocks that were never rendered are estimates, so each scroll can move the line again.
 */
export function scrollLineIntoView(list: FlashListRef<TextRange>, line: LinePosition): () => void {
  let frameCount = 0;
  let stableFrameCount = 0;
  let frameId: number;

  function checkFrame() {
    const viewportHeight = list.getWindowSize().height;
    const blockTop = list.getFirstItemOffset() + (list.getLayout(line.blockIndex)?.y ?? 0);
    const lineOffset = blockTop + line.bottom;
    const offsetInViewport = lineOffset - list.getAbsoluteLastScrollOffset();
    const isVisible =
      offsetInViewport >= MIN_VISIBLE_OFFSET &&
      offsetInViewport <= viewportHeight * MAX_VISIBLE_FRACTION;
    if (!isVisible) {
      const offset = Math.max(0, lineOffset - viewportHeight * TARGET_VIEWPORT_FRACTION);
      list.scrollToOffset({ offset, animated: false });
    }

    frameCount += 1;
    stableFrameCount = isVisible ? stableFrameCount + 1 : 0;
    if (stableFrameCount < REQUIRED_STABLE_FRAME_COUNT && frameCount < MAX_FRAME_COUNT) {
      frameId = requestAnimationFrame(checkFrame);
    }
  }

  checkFrame();
  return () => cancelAnimationFrame(frameId);
}
