import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import { createCustomer, deleteCustomer, listCustomers, updateCustomer } from "@/api/customers";
import type { Customer, CustomerCreate, CustomerInput } from "@/api/generated/types.gen";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";

export function useCustomersQuery(): UseQueryResult<Customer[]> {
  const api = useApiClient();
  return useQuery({ queryKey: ["customers"], queryFn: () => listCustomers(api) });
}

export function useCreateCustomer(): UseMutationResult<Customer, Error, CustomerCreate> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (values: CustomerCreate) => createCustomer(api, values),
    invalidates: ["customers"],
  });
}

export function useUpdateCustomer(id: string): UseMutationResult<Customer, Error, CustomerInput> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (values: CustomerInput) => updateCustomer(api, id, values),
    invalidates: ["customers"],
  });
}

export function useDeleteCustomer(id: string): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: () => deleteCustomer(api, id),
    invalidates: ["customers"],
  });
}
