import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import {
  createCustomAttribute,
  deactivateCustomAttribute,
  listCustomAttributes,
  updateCustomAttribute,
} from "@/api/custom-attributes";
import type { AttributeEntity, CustomAttribute } from "@/api/generated/types.gen";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";

/** Includes inactive attributes, whose values old records still show. One request serves all. */
export function useCustomAttributesQuery(
  entity?: AttributeEntity,
): UseQueryResult<CustomAttribute[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["customAttributes"],
    queryFn: () => listCustomAttributes(api),
    select: (attributes) =>
      attributes.filter((attribute) => !entity || attribute.entity === entity),
    meta: { isNeededOffline: true },
  });
}

type AttributeChange = Omit<CustomAttribute, "id"> & { id?: string };

export function useSaveCustomAttribute(): UseMutationResult<
  CustomAttribute,
  Error,
  AttributeChange
> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: ({ id, entity, type, name, choices, active }: AttributeChange) =>
      id
        ? updateCustomAttribute(api, id, { name, choices, active })
        : createCustomAttribute(api, { entity, type, name, choices }),
    invalidates: ["customAttributes"],
  });
}

export function useDeactivateCustomAttribute(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (id: string) => deactivateCustomAttribute(api, id),
    invalidates: ["customAttributes"],
  });
}
