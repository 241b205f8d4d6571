import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A `CellRendererComponent` for a FlashList whose data can shrink. A browser delivers a layout event to the handler of
 * an earlier render, and FlashList throws if that handler's index no longer exists, so this calls the current one.
 */
export default function ListCell({ index, onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
