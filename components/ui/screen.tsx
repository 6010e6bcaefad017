import type { ReactNode } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { spacing } from "@/theme";

import {
  ScreenFrame,
  ScreenHeading,
  useContentPadding,
  type ScreenLayoutProps,
} from "./screen-frame";
import { Stack } from "./stack";
import { useRefreshControl } from "./use-refresh-control";

type ScreenProps = ScreenLayoutProps & { onRefresh?: () => Promise<unknown>; children?: ReactNode };

export function Screen({ onRefresh, children, ...layout }: ScreenProps): ReactNode {
  const contentPadding = useContentPadding(layout);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame layout={layout}>
      <KeyboardAwareScrollView
        bottomOffset={spacing.xl * 2}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={contentPadding}
      >
        <Stack>
          <ScreenHeading layout={layout} />
          {children}
        </Stack>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
