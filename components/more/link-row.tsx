import { router, type Href } from "expo-router";
import type { ReactNode } from "react";

import { IconTile, Row, type IconName } from "@/components/ui";
import type { Accent } from "@/theme";

type LinkRowProps = {
  title: string;
  href: Href;
  icon: IconName;
  accent: Accent;
  value?: string;
  badge?: ReactNode;
};

export function LinkRow({ href, icon, accent, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <Row
      plain
      chevron
      leading={<IconTile filled icon={icon} accent={accent} />}
      onPress={() => router.push(href)}
      {...rowProps}
    />
  );
}
