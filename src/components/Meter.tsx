import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { palette } from '@/constants/theme';

interface Props {
  percent: number;
  width: number;
  height: number;
  color: string;
  label: string;
  testID: string;
}

export function Meter({ percent, width, height, color, label, testID }: Props) {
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
        progress={percent / 100}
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
