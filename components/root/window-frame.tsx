/**
 * A window is a screen of the root stack or a modal. iOS presents sheets and modals above the root
 * view and Android gives a modal its own dialog, so no single overlay covers them all. Each window
 * hides its own content, and the front one draws the lock screen and the toasts.
 */

import { useIsFocused } from "expo-router";
import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { StyleSheet, View } from "react-native";

import { ModalFrameContext, type ModalFrameProps } from "@/components/ui";
import { useIsCovered, useIsLocked } from "@/hooks/use-lock";

import { LockScreen } from "./lock-screen";
import { PrivacyCover } from "./privacy-cover";
import { ToastHost } from "./toast-host";

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

type WindowFrameProps = {
  isFocused: boolean;
  isLockable: boolean;
  onClose?: () => void;
  children: ReactNode;
};

function WindowFrame({ isFocused, isLockable, onClose, children }: WindowFrameProps): ReactNode {
  const isLocked = useIsLocked() && isLockable;
  const isHidden = useIsCovered() || isLocked;
  const [modalCount, setModalCount] = useState(0);
  const isInFront = isFocused && modalCount === 0;

  // Content that mounted under the lock could take the keyboard or start the camera.
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  return (
    <View style={styles.fill}>
      {/* Flattening this view, like `display: none`, would detach its modals and dismiss them. */}
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.fill, isHidden && styles.hidden]}
      >
        <SetModalCountContext value={setModalCount}>
          <ModalFrameContext value={renderModalFrame}>
            {hasBeenUnlocked && children}
          </ModalFrameContext>
        </SetModalCountContext>
      </View>
      {isInFront && !isHidden && <ToastHost />}
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          {isInFront && isLocked ? <LockScreen onCloseModal={onClose} /> : <PrivacyCover />}
        </View>
      )}
    </View>
  );
}

function ModalFrame(props: ModalFrameProps): ReactNode {
  const setParentModalCount = use(SetModalCountContext);
  // When a link covers a modal's screen, the system may detach the modal while it stays mounted.
  const isScreenFocused = useIsFocused();
  useLayoutEffect(() => {
    if (!isScreenFocused) return;
    setParentModalCount?.((count) => count + 1);
    return () => setParentModalCount?.((count) => count - 1);
  }, [isScreenFocused, setParentModalCount]);
  return <WindowFrame isFocused isLockable {...props} />;
}

function renderModalFrame(props: ModalFrameProps): ReactNode {
  return <ModalFrame {...props} />;
}

export function RouteFrame(props: Pick<WindowFrameProps, "isLockable" | "children">): ReactNode {
  return <WindowFrame isFocused={useIsFocused()} {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { opacity: 0 } });
