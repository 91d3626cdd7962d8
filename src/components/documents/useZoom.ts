import type { ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import type { Size } from "./DocumentPage";
import { clampOffset, MAX_SCALE, scaleTransform, type Transform } from "./zoomTransform";

const DOUBLE_TAP_SCALE = 2.5;

interface Zoom {
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
  multiplyScale: (factor: number) => void;
  resetZoom: () => void;
}

/** Pinch, pan and double-tap zoom for content that fills `viewport`. */
export function useZoom(viewport: Size): Zoom {
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(scaleTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, viewport));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, viewport));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((point) => {
      const factor = transform.get().scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE;
      transform.set(withTiming(scaleTransform(transform.get(), factor, point, viewport)));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function multiplyScale(factor: number): void {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    transform.set(withTiming(scaleTransform(transform.get(), factor, center, viewport)));
  }

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    animatedStyle,
    multiplyScale,
    resetZoom: () => multiplyScale(1 / MAX_SCALE),
  };
}
