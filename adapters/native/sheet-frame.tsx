import type { PropsWithChildren } from "react";

import { ConsumedInset } from "../consumed-inset";

/** A sheet's container draws it and keeps it below the status bar. */
export function SheetFrame({ children }: PropsWithChildren) {
  return <ConsumedInset edge="top">{children}</ConsumedInset>;
}
