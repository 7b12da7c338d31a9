import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import ProgressBar from 'react-native-progress/Bar';
import { palette } from '@/constants/theme';

const Bar = memo(ProgressBar);

interface Props {
  percent: number;
  width: number;
  height: number;
  color: string;
  label: string;
  testID: string;
}

export function Meter({ percent, width, height, color, label, testID }: Props) {
  // The bar moves a frame after the feedback that goes with it, so as not to hold that up.
  const drawn = useDeferredValue(percent);
  return (
    <View
      accessible
      testID={testID}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Bar
        progress={drawn / 100}
        width={width}
        height={height}
        color={color}
        unfilledColor={palette.hollow}
        borderWidth={0}
        borderRadius={height / 2}
        // Its own animation runs in JavaScript in a browser, just as feedback needs the frames.
        animated={false}
      />
    </View>
  );
}
