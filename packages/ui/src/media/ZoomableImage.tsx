import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const timing = { duration: 220 };

/** Keeps the scaled image over its container along one axis. */
function clampOffset(offset: number, extent: number, scale: number): number {
  "worklet";
  const limit = (extent * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

/** The offset that keeps the point at `focus` still while the scale is multiplied by `factor`. */
function zoomOffset(offset: number, focus: number, extent: number, factor: number): number {
  "worklet";
  const focusFromCentre = focus - extent / 2;
  return focusFromCentre + (offset - focusFromCentre) * factor;
}

/** Fills its parent with a photo that can be pinched, dragged and double-tapped. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const factor = nextScale / scale.get();
      offsetX.set(clampOffset(zoomOffset(offsetX.get(), focalX, width, factor), width, nextScale));
      offsetY.set(clampOffset(zoomOffset(offsetY.get(), focalY, height, factor), height, nextScale));
      scale.set(nextScale);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      offsetX.set(withTiming(zoomOffset(0, x, width, nextScale), timing));
      offsetY.set(withTiming(zoomOffset(0, y, height, nextScale), timing));
      scale.set(withTiming(nextScale, timing));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const transform = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.container} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <Animated.View style={[StyleSheet.absoluteFill, transform]}>
          <Image
            source={{ uri }}
            style={StyleSheet.absoluteFill}
            contentFit="contain"
            cachePolicy="none"
            // Decoding at the view's size would blur the small print when zoomed.
            allowDownscaling={false}
            accessibilityLabel={label}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: "hidden" } });
