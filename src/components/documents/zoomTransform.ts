import { clamp } from "react-native-reanimated";
import type { Size } from "./DocumentPage";

export const MAX_SCALE = 6;

/** `x` and `y` are the offset of the content's center from the viewport's center. */
export type Transform = Record<"scale" | "x" | "y", number>;

/** Limits the offset so that the content always covers the viewport. */
export function clampOffset({ scale, x, y }: Transform, viewport: Size): Transform {
  "worklet";
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` where it is. */
export function scaleTransform(
  transform: Transform,
  factor: number,
  focalPoint: { x: number; y: number },
  viewport: Size,
): Transform {
  "worklet";
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return clampOffset(
    {
      scale,
      x: focalX + (transform.x - focalX) * ratio,
      y: focalY + (transform.y - focalY) * ratio,
    },
    viewport,
  );
}
