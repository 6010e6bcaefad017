import { ImageManipulator } from "expo-image-manipulator";

import { images } from "../images";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const OPTIONS = { maximumEdgeLength: 2000, format: "jpeg", quality: 0.7 } as const;

function arrangeImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: "file:///result.jpg" })),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { context, image };
}

test.each([
  [4000, 3000, { width: 2000 }],
  [3000, 4000, { height: 2000 }],
])("a %i by %i image is limited on its longer edge", async (width, height, expected) => {
  const { context } = arrangeImage(width, height);

  await images.resizeImage("file:///a.heic", OPTIONS);

  expect(context.resize).toHaveBeenCalledWith(expected);
});

test("a small image is not enlarged", async () => {
  const { context } = arrangeImage(800, 600);

  await images.resizeImage("file:///a.heic", OPTIONS);

  expect(context.resize).not.toHaveBeenCalled();
});

test("a HEIC image is saved as JPEG", async () => {
  const { image } = arrangeImage(800, 600);

  const file = await images.resizeImage("file:///a.heic", OPTIONS);

  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.7 });
  expect(file.mimeType).toBe("image/jpeg");
});
