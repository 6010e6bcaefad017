import { REPEATABLE, type ApiClient } from "./client";
import type { Person, User, UserDetail, UserUpdate } from "./generated/types.gen";
import { personPageSchema, userDetailSchema, userPageSchema } from "./generated/zod.gen";
import { getAllItems } from "./pages";

export function listPeople(api: ApiClient): Promise<Person[]> {
  return getAllItems(api, "/people", personPageSchema);
}

export function listUsers(api: ApiClient): Promise<User[]> {
  return getAllItems(api, "/users", userPageSchema);
}

export function getUser(api: ApiClient, id: string): Promise<UserDetail> {
  return api.get(`/users/${id}`, userDetailSchema);
}

export function updateUser(api: ApiClient, id: string, input: UserUpdate): Promise<UserDetail> {
  return api.put(`/users/${id}`, userDetailSchema, input);
}

export function setUserActive(api: ApiClient, id: string, active: boolean): Promise<UserDetail> {
  const url = `/users/${id}/${active ? "reactivate" : "deactivate"}`;
  return api.post(url, userDetailSchema, undefined, REPEATABLE);
}
