import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { durationsMs, spacing } from '@/design';
import { MAX_SYNCHRONOUS_TEXT_LENGTH } from '@/store/counts/textCounter';
import { useEditorStore } from '@/store/editor/EditorStoreContext';
import { truncateGraphemes } from '@/text';

import { BlockText } from './BlockText';

const SCREENFUL_LENGTH = 3_000;

/**
 * An input lays out its whole text before it paints. For a long text, its first screenful stands in
 * for `children` until the screen transition has ended.
 */
export function DeferredInput({ children }: { children: ReactNode }) {
  const { text } = useEditorStore().getInitialState();
  const [isDeferred, setIsDeferred] = useState(text.length > MAX_SYNCHRONOUS_TEXT_LENGTH);

  useEffect(() => {
    if (!isDeferred) return;
    const timer = setTimeout(() => setIsDeferred(false), durationsMs.long);
    return () => clearTimeout(timer);
  }, [isDeferred]);

  if (!isDeferred) return children;
  return (
    <BlockText numberOfLines={60} style={styles.screenful}>
      {truncateGraphemes(text, SCREENFUL_LENGTH)}
    </BlockText>
  );
}

const styles = StyleSheet.create({ screenful: { padding: spacing.xl } });
