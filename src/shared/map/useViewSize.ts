import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { ViewSize } from './camera';

/** Returns the last non-empty size of the view that receives `onLayout`, or null before there is one. */
export function useViewSize(): {
  size: ViewSize | null;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const [size, setSize] = useState<ViewSize | null>(null);
  return {
    size,
    onLayout({ nativeEvent: { layout } }) {
      if (layout.width > 0 && layout.height > 0)
        setSize({ width: layout.width, height: layout.height });
    },
  };
}
