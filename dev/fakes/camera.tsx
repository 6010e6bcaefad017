import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { View } from "react-native";

import type { CameraPreviewProps } from "@/adapters/control-types";
import type { CameraAdapter } from "@/adapters/device-types";

import { readPreviewSetting } from "../preview-bridge";
import { createLocalFile, readBlob } from "./files";

const RECEIPT_LINES = [
  "  BRASSERIE NORD",
  "",
  "Soup x2      14.00",
  "Quiche x2    27.00",
  "Coffee x2     9.00",
  "------------------",
  "TOTAL EUR    50.00",
  "",
  "      Merci !",
];

function drawReceipt(context: CanvasRenderingContext2D): void {
  context.fillStyle = "#b8ad9a";
  context.fillRect(0, 0, 900, 1200);
  context.fillStyle = "#ffffff";
  context.fillRect(200, 160, 500, 880);
  context.fillStyle = "#333333";
  context.font = "38px monospace";
  RECEIPT_LINES.forEach((line, index) => context.fillText(line, 245, 280 + index * 80));
}

export const camera: CameraAdapter = {
  requestPermission: async () => readPreviewSetting("camera") !== "denied",
};

export function CameraPreview({ ref, onReady, onError, style }: CameraPreviewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  const startCamera = useEffectEvent(() => {
    const context = canvasRef.current?.getContext("2d");
    if (!context || readPreviewSetting("camera") === "broken") return onError();
    drawReceipt(context);
    onReady();
  });
  useEffect(() => startCamera(), []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!canvasRef.current) throw new Error("takePhoto requires a mounted camera.");
      return createLocalFile(
        await readBlob(canvasRef.current.toDataURL("image/jpeg")),
        "photo.jpg",
      );
    },
  }));

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        width={900}
        height={1200}
        style={{ position: "absolute", width: "100%", height: "100%", objectFit: "cover" }}
      />
    </View>
  );
}
