import { useRef } from 'react';
import { Platform, type ViewProps } from 'react-native';

const MIN_DRAG_DISTANCE = 10;

/**
 * TextInput treats any drag that ends inside it as a press and takes the focus, which scrolls back
 * to the caret. These handlers let its parent claim a drag first. They are for iOS only: on
 * Android, a parent that claims a touch also stops the input's native scrolling.
 */
export function useDragInterceptor(isEnabled: boolean): ViewProps {
  const startYRef = useRef(0);
  if (Platform.OS !== 'ios') return {};
  return {
    onTouchStart(event) {
      startYRef.current = event.nativeEvent.pageY;
    },
    onMoveShouldSetResponder: (event) =>
      isEnabled && Math.abs(event.nativeEvent.pageY - startYRef.current) >= MIN_DRAG_DISTANCE,
  };
}
