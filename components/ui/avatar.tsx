import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getAccent, radius, useTheme } from "@/theme";

import { Text } from "./text";

type AvatarProps = {
  name: string;
  /** Chooses the color, which then survives a change of name. */
  id?: string;
  size?: number;
  /** A photo, drawn over the initials. */
  children?: ReactNode;
};

function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? "");
  return [letters[0], letters.length > 1 ? letters.at(-1) : ""].join("").toUpperCase();
}

export function Avatar({ name, id, size = 38, children }: AvatarProps): ReactNode {
  const { tint, text } = useTheme().accents[getAccent(id ?? name)];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <Text
        variant="control"
        allowFontScaling={false}
        style={{ color: text, fontSize: size * 0.37, lineHeight: size * 0.48 }}
      >
        {getInitials(name)}
      </Text>
      {children ? <View style={StyleSheet.absoluteFill}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    overflow: "hidden",
  },
});
