import { useState } from "react";
import { View } from "react-native";

import type { HtmlViewProps } from "@/adapters/control-types";

// An iframe ignores the viewport tag, which makes a WebView scale a wider document to fit.
function parseViewportWidth(html: string): number | undefined {
  const width = /<meta name="viewport" content="width=(\d+)/.exec(html)?.[1];
  return width ? Number(width) : undefined;
}

export function HtmlView({ label, html, style }: HtmlViewProps) {
  const [viewWidth, setViewWidth] = useState(1);
  const scale = viewWidth / (parseViewportWidth(html) ?? viewWidth) || 1;
  return (
    <View
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
      style={[{ flex: 1, overflow: "hidden" }, style]}
    >
      <iframe
        title={label}
        srcDoc={html}
        sandbox="allow-same-origin"
        style={{
          position: "absolute",
          width: `${100 / scale}%`,
          height: `${100 / scale}%`,
          border: "none",
          transform: `scale(${scale})`,
          transformOrigin: "0 0",
        }}
      />
    </View>
  );
}
