import { render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { createRef } from "react";

import type { CameraHandle } from "../../control-types";
import { camera, CameraPreview } from "../camera";

function renderCamera({ isFlashOn = false }) {
  const ref = createRef<CameraHandle>();
  render(<CameraPreview ref={ref} isFlashOn={isFlashOn} onReady={jest.fn()} onError={jest.fn()} />);
  return ref;
}

test("a refused permission is reported as false", async () => {
  jest
    .spyOn(Camera, "requestCameraPermissionsAsync")
    .mockResolvedValue({ granted: false } as never);

  expect(await camera.requestPermission()).toBe(false);
});

test("the flash follows isFlashOn", () => {
  renderCamera({ isFlashOn: true });

  expect(screen.UNSAFE_getByType(CameraView).props.flash).toBe("on");
});

test("a photo is returned as a JPEG file", async () => {
  jest
    .spyOn(CameraView.prototype, "takePictureAsync")
    .mockResolvedValue({ uri: "file:///shot.jpg" } as never);

  const photo = await renderCamera({}).current?.takePhoto();

  expect(photo).toEqual({ uri: "file:///shot.jpg", name: "photo.jpg", mimeType: "image/jpeg" });
});
