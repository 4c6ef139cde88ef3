import { ImageManipulator, type ImageManipulatorContext } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { photos } from "@/device/native/photos";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const picker = jest.mocked(ImagePicker);
const IMAGE = { uri: "file:///cache/a.jpg", width: 4000, height: 3000 };

function mockDecodedImage(width: number, height: number) {
  const bitmap = { width, height, release: jest.fn(), saveAsync: jest.fn(async () => IMAGE) };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => bitmap,
    release: jest.fn(),
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return { bitmap, context };
}

test("reports a denied camera permission", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
  } as ImagePicker.CameraPermissionResponse);

  expect(await photos.pick("camera", 10)).toEqual({ status: "permission_denied" });
});

test("returns no images when the user cancels", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pick("gallery", 10)).toEqual({ status: "picked", images: [] });
});

test("keeps to the limit when the system's picker ignores it", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [IMAGE, IMAGE, IMAGE],
  });

  expect(await photos.pick("gallery", 2)).toEqual({ status: "picked", images: [IMAGE, IMAGE] });
});

test("recovers the photo of an interrupted pick", async () => {
  picker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [IMAGE] });

  expect(await photos.recoverInterruptedPick()).toEqual([IMAGE]);
});

test("recovers nothing from a pick that failed", async () => {
  picker.getPendingResultAsync.mockResolvedValue({ code: "ERR_FAILED", message: "Failed" });

  expect(await photos.recoverInterruptedPick()).toEqual([]);
});

test("resizes by the upright dimensions, not the picker's", async () => {
  const { context } = mockDecodedImage(3000, 4000);

  await photos.resize(IMAGE);

  expect(context.resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
});

test("does not upscale a small photo", async () => {
  const { context } = mockDecodedImage(800, 600);

  await photos.resize(IMAGE);

  expect(context.resize).toHaveBeenCalledWith({ width: 800, height: 600 });
});

test("saves a JPEG at quality 0.8", async () => {
  const { bitmap } = mockDecodedImage(4000, 3000);

  await photos.resize(IMAGE);

  expect(bitmap.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
});
