import { fullCropArea, moveCorner, toPixelRectangle } from "./cropArea";

const topLeft = { horizontal: "left", vertical: "top" } as const;
const bottomRight = { horizontal: "right", vertical: "bottom" } as const;

test("moves only the two edges of the dragged corner", () => {
  expect(moveCorner(fullCropArea, topLeft, 0.25, 0.5)).toEqual({ left: 0.25, top: 0.5, right: 1, bottom: 1 });
});

test("keeps a corner inside the image", () => {
  expect(moveCorner(fullCropArea, bottomRight, 0.3, 0.3)).toEqual(fullCropArea);
});

test("stops a corner before it reaches the opposite one", () => {
  expect(moveCorner(fullCropArea, bottomRight, -2, -2)).toEqual({ left: 0, top: 0, right: 0.15, bottom: 0.15 });
});

test("rounds to a pixel rectangle that ends within the image", () => {
  const rectangle = toPixelRectangle({ left: 0.5, top: 0.5, right: 1, bottom: 1 }, { width: 101, height: 201 });

  expect(rectangle).toEqual({ left: 51, top: 101, width: 50, height: 100 });
});
