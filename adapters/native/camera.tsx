import { Camera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";

import type { CameraPreviewProps } from "../control-types";
import type { CameraAdapter } from "../device-types";

export const camera: CameraAdapter = {
  async requestPermission() {
    return (await Camera.requestCameraPermissionsAsync()).granted;
  },
};

export function CameraPreview({ ref, isFlashOn, onReady, onError, style }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await cameraRef.current?.takePictureAsync({ quality: 0.9 });
      if (!photo) throw new Error("takePhoto requires a mounted camera.");
      return { uri: photo.uri, name: "photo.jpg", mimeType: "image/jpeg" };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      flash={isFlashOn ? "on" : "off"}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}
