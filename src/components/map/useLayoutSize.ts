import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../lib/geo/map/camera';

/** `size` is null until the view has been laid out with a visible size. */
export function useLayoutSize(): { size: Size | null; onLayout(event: LayoutChangeEvent): void } {
  const [size, setSize] = useState<Size | null>(null);
  return {
    size,
    onLayout({ nativeEvent: { layout } }) {
      if (layout.width > 0 && layout.height > 0) {
        setSize({ width: layout.width, height: layout.height });
      }
    },
  };
}
