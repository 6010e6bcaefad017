import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { IconButton } from "@/components/ui";
import { spacing } from "@/theme";

const MAX_SCALE = 6;
const TOGGLED_SCALE = 2;

type ZoomableImageProps = { uri: string; label: string };

/** Keeps the edges of a zoomed image from being dragged into the frame. */
function limitOffset(offset: number, frameLength: number, scale: number): number {
  "worklet";
  const maxOffset = (frameLength * (scale - 1)) / 2;
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Zooms with a pinch, a double tap or a button, and pans while zoomed. */
export function ZoomableImage({ uri, label }: ZoomableImageProps): ReactNode {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useAnimatedReaction(
    () => scale.get() > 1,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsZoomed, current);
    },
  );

  const toggleZoom = (): void => {
    "worklet";
    scale.set(withTiming(scale.get() > 1 ? 1 : TOGGLED_SCALE));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  };
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(Math.min(MAX_SCALE, Math.max(1, scale.get() * scaleChange)));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    offsetX.set(limitOffset(offsetX.get() + changeX, frame.width, scale.get()));
    offsetY.set(limitOffset(offsetY.get() + changeY, frame.height, scale.get()));
  });
  const doubleTap = Gesture.Tap().numberOfTaps(2).onEnd(toggleZoom);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offsetX.get(), frame.width, scale.get()) },
      { translateY: limitOffset(offsetY.get(), frame.height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} style={styles.frame}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={uri}
              contentFit="contain"
              cachePolicy="memory"
              allowDownscaling={false}
              draggable={false}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <IconButton
          variant="tinted"
          icon={isZoomed ? "zoom-out" : "zoom-in"}
          label={isZoomed ? "Zoom out" : "Zoom in"}
          onPress={toggleZoom}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  zoomButton: { position: "absolute", right: spacing.sm, bottom: spacing.sm },
});
