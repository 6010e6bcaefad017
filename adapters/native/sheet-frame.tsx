import type { PropsWithChildren } from "react";

import { ConsumedInset } from "../consumed-inset";

/** The system draws the sheet, and places it below the status bar. */
export function SheetFrame({ children }: PropsWithChildren) {
  return <ConsumedInset edge="top">{children}</ConsumedInset>;
}
