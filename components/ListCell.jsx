import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A FlashList cell that drops a layout event queued before its row was removed or moved. FlashList
 * throws on such an event once the list has shrunk, outside any error boundary.
 */
export function ListCell({ index, onLayout, ...viewProps }) {
  const mountedIndexRef = useRef(null);

  useLayoutEffect(() => {
    mountedIndexRef.current = index;
    return () => {
      mountedIndexRef.current = null;
    };
  }, [index]);

  function handleLayout(event) {
    if (mountedIndexRef.current === index) onLayout(event);
  }

  return <View {...viewProps} testID="list-cell" onLayout={handleLayout} />;
}
