import { router, type Href } from "expo-router";
import type { ReactNode } from "react";

import { IconTile, Row, type IconName } from "@/components/ui";
import type { Accent } from "@/theme";

type ShortcutRowProps = {
  title: string;
  subtitle: string;
  icon: IconName;
  accent: Accent;
  href: Href;
};

export function ShortcutRow({ icon, accent, href, ...text }: ShortcutRowProps): ReactNode {
  return (
    <Row
      chevron
      leading={<IconTile icon={icon} accent={accent} />}
      onPress={() => router.navigate(href)}
      {...text}
    />
  );
}
