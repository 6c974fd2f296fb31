import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { fitAspectRatio, scalePixelSize } from 'src/domain/geometry';
import { DURATIONS_MS } from 'src/theme';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;
/** A phone decodes an image at its layout size, so it is laid out larger and scaled down to stay sharp when zoomed. */
const LAYOUT_SCALE = 3;

/** `x` and `y` are the offset of the image's centre from the screen's centre. */
type Zoom = { scale: number; x: number; y: number };

interface ZoomableImageProps {
  uri: string;
  aspectRatio: number;
}

export default function ZoomableImage({
  uri,
  aspectRatio,
}: ZoomableImageProps): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const imageSize = fitAspectRatio(aspectRatio, { width, height });
  const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 });

  function clampOffset({ scale, x, y }: Zoom): Zoom {
    'worklet';
    const maxX = Math.max(0, (imageSize.width * scale - width) / 2);
    const maxY = Math.max(0, (imageSize.height * scale - height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Keeps the image point under the screen point (`focalX`, `focalY`) where it is. */
  function zoomAroundPoint(
    targetScale: number,
    focalX: number,
    focalY: number,
  ): Zoom {
    'worklet';
    const current = zoom.get();
    const scale = clamp(targetScale, 1, MAX_SCALE);
    const relativeScaleChange = scale / current.scale - 1;
    return clampOffset({
      scale,
      x: current.x - (focalX - width / 2 - current.x) * relativeScaleChange,
      y: current.y - (focalY - height / 2 - current.y) * relativeScaleChange,
    });
  }

  const pinch = usePinchGesture({
    onUpdate: event => {
      zoom.set(
        zoomAroundPoint(
          zoom.get().scale * event.scaleChange,
          event.focalX,
          event.focalY,
        ),
      );
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: event => {
      const { scale, x, y } = zoom.get();
      zoom.set(
        clampOffset({ scale, x: x + event.changeX, y: y + event.changeY }),
      );
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: event => {
      const targetScale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(
        withTiming(zoomAroundPoint(targetScale, event.x, event.y), {
          duration: DURATIONS_MS.long,
        }),
      );
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { scale: scale / LAYOUT_SCALE },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.container}>
        <Animated.Image
          accessible
          aria-label="Stamped photo. Pinch or double-tap to zoom."
          source={{ uri }}
          // Android otherwise limits a decoded image to 2048 px.
          resizeMethod="none"
          fadeDuration={0}
          style={[scalePixelSize(imageSize, LAYOUT_SCALE), zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
