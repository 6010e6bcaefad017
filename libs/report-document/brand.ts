import type { Branding } from "@/api/generated/types.gen";

export interface BrandAssets {
  logoDataUri: string | null;
  /** Base64 of the TrueType files. */
  fontFiles: { regular: string; semibold: string };
}

/** The look of a document, with everything that it shows already embedded. */
export type DocumentBrand = BrandAssets &
  Pick<Branding, "headerText" | "footerText" | "primaryColor"> & { organizationName: string };
