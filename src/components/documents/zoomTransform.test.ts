import { clampOffset, scaleTransform } from "./zoomTransform";

const VIEWPORT = { width: 400, height: 600 };

it("keeps the top left corner in place when zooming in on it", () => {
  expect(scaleTransform({ scale: 1, x: 0, y: 0 }, 2, { x: 0, y: 0 }, VIEWPORT)).toEqual({
    scale: 2,
    x: 200,
    y: 300,
  });
});

it("returns to the centered page when zooming far out", () => {
  expect(scaleTransform({ scale: 2, x: 200, y: 300 }, 0.1, { x: 400, y: 600 }, VIEWPORT)).toEqual({
    scale: 1,
    x: 0,
    y: 0,
  });
});

it("stops panning at the edge of the content", () => {
  expect(clampOffset({ scale: 2, x: 900, y: -900 }, VIEWPORT)).toEqual({
    scale: 2,
    x: 200,
    y: -300,
  });
});
