import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState, Screen } from "@/components/ui";

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Hourlay">
      <EmptyState
        icon="compass"
        title="This link leads nowhere"
        message="It may be incomplete, or made for a newer version of the app."
        action={{ label: "Go to Home", onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
