import { useCallback, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import type { CameraHandle } from "@/adapters/control-types";
import type { LocalFile } from "@/adapters/device-types";
import { Banner, IconButton, SegmentedControl, Text, TextButton, Touchable } from "@/components/ui";
import { formatCount } from "@/libs/number-format";
import { radius, spacing, useTheme } from "@/theme";

type CaptureMode = "single" | "multiple";

const CAPTURE_MODES: { value: CaptureMode; label: string }[] = [
  { value: "single", label: "One photo" },
  { value: "multiple", label: "Several" },
];

type CameraCaptureProps = {
  remainingCount: number;
  isFlashOn: boolean;
  onCapture: (photo: LocalFile) => void;
  onPickPhotos: () => void;
  onError: () => void;
  onClose: () => void;
};

export function CameraCapture(props: CameraCaptureProps): ReactNode {
  const { remainingCount, isFlashOn, onCapture, onPickPhotos, onError, onClose } = props;
  const { CameraPreview, haptics } = useAdapters();
  const { colors } = useTheme();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<"starting" | "ready" | "capturing" | "failed">("starting");
  const [mode, setMode] = useState<CaptureMode>("single");
  const [photoCount, setPhotoCount] = useState(0);
  const handleReady = useCallback(() => setStatus("ready"), []);

  async function takePhoto(): Promise<void> {
    setStatus("capturing");
    const photo = await cameraRef.current?.takePhoto().catch(() => undefined);
    if (photo === undefined) return setStatus("failed");
    haptics.playHaptic("selection");
    onCapture(photo);
    setPhotoCount(photoCount + 1);
    setStatus("ready");
    if (mode === "single" || remainingCount <= 1) onClose();
  }

  return (
    <View style={styles.capture}>
      <View style={[styles.viewfinder, { backgroundColor: colors.card }]}>
        <CameraPreview
          ref={cameraRef}
          isFlashOn={isFlashOn}
          onReady={handleReady}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {status === "failed" ? (
        <Banner tone="danger" message="The photo wasn't taken. Try again." />
      ) : (
        <Text aria-live="polite" variant="notice" color="secondaryText" align="center">
          {photoCount > 0
            ? `${formatCount(photoCount, "photo")} added`
            : "Fit the whole receipt in the frame"}
        </Text>
      )}
      <SegmentedControl options={CAPTURE_MODES} value={mode} onChange={setMode} />
      <View style={styles.controls}>
        <View style={styles.side}>
          <IconButton
            icon="image"
            label="Choose from library"
            color="text"
            onPress={onPickPhotos}
          />
        </View>
        <Touchable
          aria-label="Capture"
          disabled={status === "starting" || status === "capturing"}
          onPress={takePhoto}
          style={[styles.shutterRing, { borderColor: colors.text }]}
        >
          <View style={[styles.shutter, { backgroundColor: colors.text }]} />
        </Touchable>
        <View style={styles.side}>
          {photoCount > 0 && <TextButton strong label="Done" onPress={onClose} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  capture: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  viewfinder: { flex: 1, borderRadius: radius.headline, overflow: "hidden" },
  controls: { flexDirection: "row", alignItems: "center" },
  side: { flex: 1, alignItems: "center" },
  shutterRing: { padding: spacing.xs, borderWidth: 3, borderRadius: radius.pill },
  shutter: { width: 60, height: 60, borderRadius: radius.pill },
});
