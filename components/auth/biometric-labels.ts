import type { BiometricKind } from "@/adapters/device-types";
import type { IconName } from "@/components/ui";

export const BIOMETRIC_LABELS: Record<BiometricKind, { action: string; icon: IconName }> = {
  faceId: { action: "Unlock with Face ID", icon: "smile" },
  touchId: { action: "Unlock with Touch ID", icon: "unlock" },
  // Android lists the sensors that a phone has, not the ones in which the user is enrolled.
  face: { action: "Unlock with face or fingerprint", icon: "smile" },
  fingerprint: { action: "Unlock with fingerprint", icon: "unlock" },
};
