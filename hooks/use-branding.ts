import {
  keepPreviousData,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import type { Branding, BrandingInput, ReportFont } from "@/api/generated/types.gen";
import { loadBrandAssets } from "@/api/report-assets";
import { getBranding, updateBranding } from "@/api/reports";
import type { BrandAssets } from "@/libs/report-document/brand";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";

export function useBrandingQuery(): UseQueryResult<Branding> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["branding"],
    queryFn: () => getBranding(api),
    // The form keeps the first values that it gets, so they must not come from the cache.
    gcTime: 0,
    meta: { isTransient: true },
  });
}

export function useUpdateBranding(): UseMutationResult<Branding, Error, BrandingInput> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (branding: BrandingInput) => updateBranding(api, branding),
    invalidates: ["branding"],
  });
}

export function useBrandAssetsQuery(
  font: ReportFont,
  logoKey: string | null,
): UseQueryResult<BrandAssets> {
  const api = useApiClient();
  const { files } = useAdapters();
  return useQuery({
    queryKey: ["files", logoKey, "brandAssets", font],
    queryFn: () => loadBrandAssets(api, files, font, logoKey),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    meta: { isTransient: true },
  });
}
