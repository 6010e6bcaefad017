import { randomUUID } from "node:crypto";

import type {
  BranchPage,
  Device,
  IssuedInvite,
  Permission,
  Project,
  ProjectCreate,
  Role,
  RolePage,
  Session,
  SignUp,
  SignUpSession,
} from "@/api/generated/types.gen";
import demoLogins from "@/dev/demo-logins.json";

import { createTestApi, type TestApi } from "./api";

export const TEST_PASSWORD = "correct horse battery";

type RoleName = "Administrator" | "Manager" | "Member" | "Viewer";

export interface Account {
  userId: string;
  displayName: string;
  email: string;
  password: string;
  /** The key of the account's authorized device. */
  deviceKey: string;
  api: TestApi;
}

export interface TestOrganization {
  administrator: Account;
  recoveryCode: string;
  branchId: string;
  /** A list of permissions creates a custom role that has exactly those. */
  createInvite(role: RoleName | Permission[], displayName?: string): Promise<IssuedInvite>;
  createMember(role?: RoleName | Permission[], displayName?: string): Promise<Account>;
  createProject(overrides?: Partial<ProjectCreate>): Promise<Project>;
}

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

function buildAccount(session: Session, password: string, deviceKey: string): Account {
  const { id: userId, displayName, email } = session.user;
  const api = createTestApi(session.accessToken);
  return { userId, displayName, email, password, deviceKey, api };
}

function requestDevice(account: Account): Promise<Device> {
  return account.api.post("/devices", { name: "iPhone", platform: "ios" });
}

/** `firstName` is that of a person in dev/demo-logins.json, such as "Maya". */
export async function getDemoAccount(firstName: string): Promise<Account> {
  const login = demoLogins.logins.find(({ name }) => name.startsWith(`${firstName} `));
  if (!login) throw new Error(`dev/demo-logins.json has no login for ${firstName}.`);
  const { password } = demoLogins;
  const deviceKey = `demo-device-of-${firstName}`;
  const credentials = { email: login.email, password, deviceKey };
  const session = await createTestApi().post<Session>("/auth/login", credentials);
  const account = buildAccount(session, password, deviceKey);
  await requestDevice(account);
  return account;
}

export async function createOrganization(overrides?: Partial<SignUp>): Promise<TestOrganization> {
  const signUp: SignUp = {
    name: "Fernhill Studio",
    baseCurrency: "USD",
    branchName: "Main office",
    displayName: "Ada Lindqvist",
    email: createUniqueEmail(),
    password: TEST_PASSWORD,
    deviceKey: randomUUID(),
    deviceName: "iPhone",
    platform: "ios",
    ...overrides,
  };
  const session = await createTestApi().post<SignUpSession>("/orgs", signUp);
  const administrator = buildAccount(session, signUp.password, signUp.deviceKey);
  const { api } = administrator;
  const branchId = (await api.get<BranchPage>("/branches")).items[0]!.id;

  async function resolveRole(role: RoleName | Permission[]): Promise<Role> {
    if (typeof role !== "string") {
      return api.post("/roles", { name: `Role ${randomUUID().slice(0, 4)}`, permissions: role });
    }
    return (await api.get<RolePage>("/roles")).items.find(({ name }) => name === role)!;
  }

  async function createInvite(role: RoleName | Permission[], displayName = "Ben Carter") {
    const { id: roleId } = await resolveRole(role);
    const invite = { email: createUniqueEmail(), displayName, roleId, branchIds: [branchId] };
    return api.post<IssuedInvite>("/invites", invite);
  }

  return {
    administrator,
    recoveryCode: session.recoveryCode,
    branchId,
    createInvite,
    async createMember(role = "Member", displayName) {
      const { inviteCode } = await createInvite(role, displayName);
      const acceptance = { inviteCode, password: TEST_PASSWORD, deviceKey: randomUUID() };
      const memberSession = await createTestApi().post<Session>("/auth/accept-invite", acceptance);
      const member = buildAccount(memberSession, acceptance.password, acceptance.deviceKey);
      await api.post(`/devices/${(await requestDevice(member)).id}/authorize`);
      return member;
    },
    createProject: (project) =>
      api.post("/projects", { name: "Harbor Office", branchId, type: "internal", ...project }),
  };
}
