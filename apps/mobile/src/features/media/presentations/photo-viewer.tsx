import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { FullScreen } from './full-screen';

const ZOOM = { doubleTap: 2.5, max: 5 };

interface PhotoViewerProps {
  uri: string;
  label: string;
  onClose: () => void;
}

/** Pinch or double-tap to zoom, drag to look around. */
export function PhotoViewer({ uri, label, onClose }: PhotoViewerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const withinView = (offset: number, side: number): number => {
    'worklet';
    const reach = (side * (zoom.value - 1)) / 2;
    return clamp(offset, -reach, reach);
  };
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    zoom.value = clamp(zoom.value * scaleChange, 1, ZOOM.max);
  });
  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
    x.value = withinView(x.value + changeX, width);
    y.value = withinView(y.value + changeY, height);
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((tap) => {
      if (zoom.value === 1) {
        x.value = (width / 2 - tap.x) * (ZOOM.doubleTap - 1);
        y.value = (height / 2 - tap.y) * (ZOOM.doubleTap - 1);
      }
      zoom.value = withTiming(zoom.value === 1 ? ZOOM.doubleTap : 1);
    });
  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: withinView(x.value, width) },
      { translateY: withinView(y.value, height) },
      { scale: zoom.value },
    ],
  }));

  return (
    <FullScreen name="photo" onClose={onClose}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <View collapsable={false} className="flex-1">
          <Animated.View style={[{ flex: 1, pointerEvents: 'none' }, placement]}>
            <Image
              accessibilityLabel={label}
              source={{ uri }}
              cachePolicy="memory"
              contentFit="contain"
              allowDownscaling={false}
              style={{ flex: 1 }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </FullScreen>
  );
}
