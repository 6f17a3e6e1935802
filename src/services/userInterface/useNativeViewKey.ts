import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * iOS ignores a style-only update of a text that has an emoji or another substituted font. The
 * returned key therefore changes there when highlights are removed or the colour scheme changes.
 */
export function useNativeViewKey(hasHighlights: boolean, colorScheme: string | undefined): string {
  const [state, setState] = useState({ hasHighlights, removalCount: 0 });
  if (state.hasHighlights !== hasHighlights) {
    setState({ hasHighlights, removalCount: state.removalCount + (hasHighlights ? 0 : 1) });
  }
  return Platform.OS === 'ios' ? `${colorScheme}-${state.removalCount}` : 'input';
}
