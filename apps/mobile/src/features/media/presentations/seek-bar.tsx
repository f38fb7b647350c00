import { clamp } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import type { SeekBarProps } from './seek-bar.types';

const STEP_SEC = 5;

export function SeekBar({ value, max, words, onSeek }: SeekBarProps): ReactElement {
  const [width, setWidth] = useState(1);
  const seek = (seconds: number): void => onSeek(clamp(seconds, 0, max));
  const follow = ({ nativeEvent }: GestureResponderEvent): boolean => {
    seek((nativeEvent.locationX / width) * max);
    return true;
  };
  return (
    <View
      accessible
      role="slider"
      aria-label="Position"
      aria-valuetext={words}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        seek(value + (nativeEvent.actionName === 'increment' ? STEP_SEC : -STEP_SEC))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
      pointerEvents="box-only"
      className="h-11 justify-center"
    >
      <View className="h-1.5 rounded-full bg-hairline">
        <View
          className="h-full items-end justify-center rounded-full bg-star"
          style={{ width: max > 0 ? (value / max) * width : 0 }}
        >
          <View className="-me-2 size-4 rounded-full bg-star" />
        </View>
      </View>
    </View>
  );
}
