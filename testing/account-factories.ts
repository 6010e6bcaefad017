import type { CurrentUser, Organization, User } from "@/api/generated/types.gen";
import { actionSchema, entitySchema } from "@/api/generated/zod.gen";

const BRANCH_ID = "01900000-0000-7000-8000-000000000001";

export function buildUser(overrides?: Partial<User>): User {
  return {
    id: "01900000-0000-7000-8000-000000000002",
    displayName: "Maya Okafor",
    email: "maya@example.com",
    photoKey: null,
    branchIds: [BRANCH_ID],
    active: true,
    isAdministrator: true,
    roleId: "01900000-0000-7000-8000-000000000003",
    roleName: "Administrator",
    ...overrides,
  };
}

export function buildOrganization(overrides?: Partial<Organization>): Organization {
  return {
    id: "01900000-0000-7000-8000-000000000004",
    name: "Northwind Interiors",
    baseCurrency: "USD",
    themeColor: "#2F4FD8",
    logoKey: null,
    signInImage: "logo",
    mileageRate: "0.50",
    distanceUnit: "km",
    timeZone: "UTC",
    weekStartDay: 1,
    receiptThreshold: null,
    lockDate: null,
    ...overrides,
  };
}

/** An Administrator with every permission, unless `overrides` says otherwise. */
export function buildCurrentUser(overrides?: Partial<CurrentUser>): CurrentUser {
  return {
    user: buildUser(),
    organization: buildOrganization(),
    permissions: entitySchema.options.map((entity) => ({ entity, actions: actionSchema.options })),
    isAdministrator: true,
    branches: [{ id: BRANCH_ID, name: "Downtown studio", kind: "location" }],
    dailyDigestEnabled: true,
    weeklyReminderEnabled: true,
    hasRecoveryCode: true,
    ...overrides,
  };
}
