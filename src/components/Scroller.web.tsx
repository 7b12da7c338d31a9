import { useState } from 'react';
import { ScrollView } from 'react-native';
import type { ScrollerProps } from './Scroller';

/**
 * A browser takes a sliding finger for a pan, and cancels its tap, even where there is nothing to
 * scroll. So scrolling is off while the content fits.
 */
export function Scroller({ onLayout, onContentSizeChange, ...scrollView }: ScrollerProps) {
  const [viewHeight, setViewHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(Infinity);

  // Both measure zero while another screen is in front, which changes nothing.
  return (
    <ScrollView
      {...scrollView}
      scrollEnabled={contentHeight > viewHeight}
      onLayout={(event) => {
        setViewHeight(event.nativeEvent.layout.height || viewHeight);
        onLayout?.(event);
      }}
      onContentSizeChange={(width, height) => {
        setContentHeight(height || contentHeight);
        onContentSizeChange?.(width, height);
      }}
    />
  );
}
