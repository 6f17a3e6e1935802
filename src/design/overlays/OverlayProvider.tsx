import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type RegisterOverlay = () => () => void;

const OverlayContext = createContext<RegisterOverlay | undefined>(undefined);

/** Hides the screens from screen readers while an overlay is open, which Paper's Portal does not. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [overlayCount, setOverlayCount] = useState(0);
  const registerOverlay = useCallback(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);
  const isCovered = overlayCount > 0;

  return (
    <OverlayContext value={registerOverlay}>
      <View
        id="screens"
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
    </OverlayContext>
  );
}

/** Marks the calling component as an open overlay for as long as it is mounted. */
export function useOverlayRegistration(): void {
  const registerOverlay = use(OverlayContext);
  useEffect(() => registerOverlay?.(), [registerOverlay]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
