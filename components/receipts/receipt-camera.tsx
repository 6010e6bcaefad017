import { useEffect, useState, type ReactNode } from "react";
import { AppState, Platform, ScrollView, StyleSheet } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import type { LocalFile } from "@/adapters/device-types";
import { Button, EmptyState, IconButton } from "@/components/ui";
import { spacing } from "@/theme";

import { CameraCapture } from "./camera-capture";
import { FullScreenModal } from "./full-screen-modal";

type CameraAccess = "requesting" | "granted" | "denied" | "unavailable";

type ReceiptCameraProps = {
  remainingCount: number;
  onCapture: (photo: LocalFile) => void;
  onPickPhotos: () => Promise<void>;
  onClose: () => void;
};

export function ReceiptCamera({ onPickPhotos, ...props }: ReceiptCameraProps): ReactNode {
  const { camera, device } = useAdapters();
  const [access, setAccess] = useState<CameraAccess>("requesting");
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    if (isSettingsOpen) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") setIsSettingsOpen(false);
      });
      return () => subscription.remove();
    }
    camera.requestPermission().then(
      (isGranted) => setAccess(isGranted ? "granted" : "denied"),
      () => setAccess("unavailable"),
    );
  }, [camera, isSettingsOpen]);

  function openSettings(): void {
    setIsSettingsOpen(true);
    void device.openSettings();
  }

  function openGallery(): void {
    props.onClose();
    void onPickPhotos();
  }

  // iOS ignores a presentation or a dismissal during another one, so the modal closes first.
  const pickPhotos = Platform.OS === "ios" ? () => setIsVisible(false) : openGallery;
  const galleryAction = { label: "Choose from library", onPress: pickPhotos };
  const flashButton = (
    <IconButton
      icon={isFlashOn ? "zap" : "zap-off"}
      label={isFlashOn ? "Turn flash off" : "Turn flash on"}
      color={isFlashOn ? "warning" : "text"}
      onPress={() => setIsFlashOn(!isFlashOn)}
    />
  );

  return (
    <FullScreenModal
      title="Add receipt"
      action={access === "granted" && flashButton}
      isVisible={isVisible}
      onDismiss={openGallery}
      onClose={props.onClose}
    >
      {access === "granted" && (
        <CameraCapture
          {...props}
          isFlashOn={isFlashOn}
          onPickPhotos={pickPhotos}
          onError={() => setAccess("unavailable")}
        />
      )}
      {access === "denied" && (
        <ScrollView contentContainerStyle={styles.notice}>
          <EmptyState
            icon="camera-off"
            title="Camera access is off"
            message="Allow it in Settings to photograph receipts, or choose a photo you already have."
            action={galleryAction}
          />
          <Button variant="plain" label="Open Settings" onPress={openSettings} />
        </ScrollView>
      )}
      {access === "unavailable" && (
        <ScrollView contentContainerStyle={styles.notice}>
          <EmptyState
            icon="camera-off"
            title="The camera didn't start"
            message="Another app may be using it. You can choose a photo you already have."
            action={galleryAction}
          />
        </ScrollView>
      )}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: "center", gap: spacing.md, padding: spacing.lg },
});
