import { useMemo, type ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import type { Branding } from "@/api/generated/types.gen";
import { hexColorSchema } from "@/components/form";
import { CardSkeleton, QueryBoundary, useDebouncedValue } from "@/components/ui";
import { useBrandAssetsQuery } from "@/hooks/use-branding";
import { useCurrentUser } from "@/hooks/use-current-user";
import { renderBrandingSample, SAMPLE_ASPECT_RATIO } from "@/libs/report-document/branding-sample";
import { radius } from "@/theme";

type BrandingSampleProps = {
  control: Control<Branding>;
  /** Shown while the typed color is incomplete. */
  savedColor: string;
};

export function BrandingSample({ control, savedColor }: BrandingSampleProps): ReactNode {
  const { HtmlView } = useAdapters();
  const { organization } = useCurrentUser();
  const [font, logoKey, typedColor] = useWatch({
    control,
    name: ["font", "logoKey", "primaryColor"],
  });
  const headerText = useDebouncedValue(useWatch({ control, name: "headerText" }));
  const footerText = useDebouncedValue(useWatch({ control, name: "footerText" }));
  const primaryColor = hexColorSchema.safeParse(typedColor).data ?? savedColor;
  const assetsQuery = useBrandAssetsQuery(font, logoKey ?? organization.logoKey);

  const assets = assetsQuery.data;
  const html = useMemo(() => {
    if (!assets) return "";
    const brand = { organizationName: organization.name, headerText, footerText, primaryColor };
    return renderBrandingSample({ ...brand, ...assets }, organization.baseCurrency);
  }, [assets, organization, headerText, footerText, primaryColor]);

  return (
    <QueryBoundary query={assetsQuery} skeleton={<CardSkeleton height={250} />}>
      {() => (
        <View style={styles.sample}>
          <HtmlView label="Branding preview" html={html} />
        </View>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  sample: { aspectRatio: SAMPLE_ASPECT_RATIO, borderRadius: radius.card, overflow: "hidden" },
});
