import fc from "fast-check";

import {
  FULL_CROP_AREA,
  MIN_CROP_FRACTION,
  moveCropArea,
  moveCropCorner,
  toPixelRectangle,
} from "@/domain/crop";

test("a corner moves only its own two edges", () => {
  const area = moveCropCorner(FULL_CROP_AREA, "topRight", { x: -0.25, y: 0.5 });

  expect(area).toEqual({ left: 0, top: 0.5, right: 0.75, bottom: 1 });
});

test("a corner stops short of the opposite edge", () => {
  const area = moveCropCorner(FULL_CROP_AREA, "bottomRight", { x: -2, y: 0 });

  expect(area.right).toBe(MIN_CROP_FRACTION);
});

test("a moved area stops at the image's edge and keeps its size", () => {
  const area = moveCropArea({ left: 0.25, top: 0, right: 0.75, bottom: 1 }, { x: 1, y: 1 });

  expect(area).toEqual({ left: 0.5, top: 0, right: 1, bottom: 1 });
});

test("the pixel rectangle is never empty and never exceeds the image", () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const width = fc.integer({ min: 1, max: 2048 });

  fc.assert(
    fc.property(fraction, width, (x, imageWidth) => {
      const area = moveCropCorner(FULL_CROP_AREA, "topLeft", { x, y: 0 });
      const rectangle = toPixelRectangle(area, { width: imageWidth, height: 1 });
      expect(rectangle.width).toBeGreaterThan(0);
      expect(rectangle.originX + rectangle.width).toBeLessThanOrEqual(imageWidth);
    }),
  );
});
