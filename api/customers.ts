import { REPEATABLE, type ApiClient } from "./client";
import type { Customer, CustomerCreate, CustomerInput } from "./generated/types.gen";
import { customerPageSchema, customerSchema } from "./generated/zod.gen";
import { getAllItems } from "./pages";

export function listCustomers(api: ApiClient): Promise<Customer[]> {
  return getAllItems(api, "/customers", customerPageSchema);
}

export function createCustomer(api: ApiClient, values: CustomerCreate): Promise<Customer> {
  return api.post("/customers", customerSchema, values, REPEATABLE);
}

export function updateCustomer(
  api: ApiClient,
  id: string,
  values: CustomerInput,
): Promise<Customer> {
  return api.put(`/customers/${id}`, customerSchema, values);
}

export function deleteCustomer(api: ApiClient, id: string): Promise<void> {
  return api.delete(`/customers/${id}`);
}
