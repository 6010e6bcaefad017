import { WebView } from "react-native-webview";

import type { HtmlViewProps } from "../control-types";

export function HtmlView({ label, html, style }: HtmlViewProps) {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      javaScriptEnabled={false}
      // A URL outside this list would open in the browser without reaching the callback below.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith("about:blank")}
      dataDetectorTypes={["none"]}
      textZoom={100}
      // On Android a surrounding scroll view otherwise takes every swipe.
      nestedScrollEnabled
      containerStyle={style}
    />
  );
}
