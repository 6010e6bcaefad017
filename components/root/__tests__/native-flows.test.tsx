/** The main flows with the adapters of index.ts. Only the native modules below them are replaced. */

import AsyncStorage from "@react-native-async-storage/async-storage";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Asset } from "expo-asset";
import { Camera, CameraView } from "expo-camera";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import * as LocalAuthentication from "expo-local-authentication";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Alert, Platform } from "react-native";
import { ScreenStackItem, Tabs } from "react-native-screens";

import { nativeAdapters } from "@/adapters/native/native-adapters";
import type { Home } from "@/api/generated/types.gen";
import { DEFAULT_REPORT_OPTIONS } from "@/libs/report-options";
import { buildCurrentUser } from "@/testing/account-factories";
import { HARBOR_PROJECT, LOOKUPS } from "@/testing/expense-factories";
import type { FakeApi, RouteHandler } from "@/testing/fake-api";
import { pressButton, submitSignIn } from "@/testing/interactions";
import { advanceTime, renderApp } from "@/testing/render";
import { buildReport, buildTimeRow } from "@/testing/report-factory";

const mockKeychain = new Map<string, string>();

jest.unmock("expo-file-system");
jest.mock("expo-local-authentication");
jest.mock("expo-network");
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({
  getRandomValues: jest.requireActual("node:crypto").randomFillSync,
}));
jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));
jest.mock("expo-image-manipulator", () => {
  const manipulate = (uri: string) => ({
    release() {},
    renderAsync: async () => ({ width: 9, height: 9, release() {}, saveAsync: () => ({ uri }) }),
  });
  return { ImageManipulator: { manipulate }, SaveFormat: {} };
});

const HOME: Home = {
  hasProjects: true,
  weekEntries: [],
  recentWork: [],
  unsubmittedWeeks: [],
  tasks: [],
  expenses: { draftCount: 0, draftAmount: "0.00", deniedCount: 0 },
  approvals: { expenseCount: 0, timesheetCount: 0, expenseAmount: "0.00" },
};

const HANDLERS: Record<string, RouteHandler> = {
  "GET /home": () => HOME,
  "GET /lookups": () => ({ items: Object.values(LOOKUPS), nextCursor: null }),
  "GET /projects/options": () => ({ items: [HARBOR_PROJECT], nextCursor: null }),
  "GET /expenses/usage": () => ({ items: [] }),
  "GET /tasks/options": () => ({ items: [] }),
  "POST /expenses": ({ body }) => body,
  "POST /time-entries": ({ body }) => body,
  "POST /receipts": ({ body }) => ({ key: body.get("key") }),
};

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove() {} });
  const sensor = jest.mocked(LocalAuthentication);
  sensor.hasHardwareAsync.mockResolvedValue(true);
  sensor.isEnrolledAsync.mockResolvedValue(true);
  sensor.supportedAuthenticationTypesAsync.mockResolvedValue([2]);
  sensor.authenticateAsync.mockResolvedValue({ success: true });
});

function launchApp(options?: Parameters<typeof renderApp>[0]) {
  return renderApp({ adapters: nativeAdapters, handlers: HANDLERS, ...options });
}

// Native tabs mount every tab at once, and other tabs have buttons of the same names. Home is first.
async function pressQuickAdd(name: string): Promise<void> {
  fireEvent.press(screen.getAllByRole("button", { name })[0]!);
  await advanceTime(0);
}

async function startExpense() {
  const app = await launchApp();
  await pressQuickAdd("Add expense");
  fireEvent.changeText(await screen.findByLabelText("Amount"), "12.50");
  return app;
}

function listSentBodies(api: FakeApi, expectedRoute: string) {
  return api.requests.filter(({ route }) => route === expectedRoute).map(({ body }) => body);
}

function createCacheFile(name: string, content: string): File {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

async function setConnected(isConnected: boolean): Promise<void> {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });
  act(() => jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected }));
  await advanceTime(0);
}

test("a sign-in opens Home again after a relaunch", async () => {
  const { relaunch } = await launchApp({ isSignedIn: false, url: "/sign-in" });
  await submitSignIn();

  await relaunch();

  expect(screen.getByRole("heading", { name: "Hi, Maya" })).toBeOnTheScreen();
});

test("an invite's link opens Join with its code", async () => {
  await launchApp({ isSignedIn: false, url: "/join?code=7KQ2-M9XD-4HTW" });

  expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("7KQ2-M9XD-4HTW");
});

test("the tab bar holds only the tabs that the role may view", async () => {
  const currentUser = buildCurrentUser({ permissions: [{ entity: "time", actions: ["view"] }] });

  await launchApp({ currentUser });

  const titles = screen.UNSAFE_getAllByType(Tabs.Screen).map((tab) => tab.props.title);
  expect(titles).toEqual(["Home", "Time", "More"]);
});

test("the system's biometric prompt unlocks the app", async () => {
  const { relaunch } = await launchApp({ url: "/profile" });
  fireEvent(screen.getByLabelText(/^Unlock with/), "valueChange", true);
  await advanceTime(0);

  await relaunch();

  expect(LocalAuthentication.authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ promptMessage: "Unlock Hourlay" }),
  );
  expect(await screen.findByRole("heading", { name: "Hi, Maya" })).toBeOnTheScreen();
});

test("an expense is saved with the date from the system's picker", async () => {
  const { api } = await startExpense();

  await pressButton("Date, Today");
  const picker =
    Platform.OS === "android"
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  act(() => picker.onValueChange({}, new Date(2023, 9, 23)));
  await pressButton("Save");

  expect(listSentBodies(api, "POST /expenses")).toMatchObject([
    { amount: "12.5", date: "2023-10-23" },
  ]);
});

test("a photo taken offline uploads after a relaunch and a reconnection", async () => {
  const photo = createCacheFile("shot.jpg", "photo");
  jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValue({ granted: true } as never);
  jest
    .spyOn(CameraView.prototype, "takePictureAsync")
    .mockResolvedValue({ uri: photo.uri } as never);
  const { api, relaunch } = await startExpense();
  await setConnected(false);
  await pressButton("Take photo");
  act(() => screen.UNSAFE_getByType(CameraView).props.onCameraReady());
  await pressButton("Capture");
  await pressButton("Save");
  photo.delete();

  await relaunch();
  await setConnected(true);

  const uploadedKeys = listSentBodies(api, "POST /receipts").map((body) => body.get("key"));
  expect(uploadedKeys).toHaveLength(1);
  // A draft never waits for its photo: an update attaches the photo once it has uploaded.
  const update = api.requests.find(({ route }) => route.startsWith("PUT /expenses/"));
  expect(update?.body.receiptKeys).toEqual(uploadedKeys);
});

test("leaving an edited form asks through the system's dialog", async () => {
  const alert = jest.spyOn(Alert, "alert").mockImplementation();
  await startExpense();

  await pressButton("Cancel");

  expect(alert.mock.lastCall?.[0]).toBe("Discard your changes?");
  expect(screen).toHavePathname("/expense-form");
});

test("a form is a swipeable sheet only on iOS, which can ask before closing it", async () => {
  await startExpense();

  const presentations = screen
    .UNSAFE_getAllByType(ScreenStackItem)
    .map(({ props }) => props.stackPresentation);

  expect(presentations.at(-1)).toBe(Platform.OS === "ios" ? "formSheet" : "modal");
});

test("typed time is saved from Home", async () => {
  const { api } = await launchApp();
  await pressQuickAdd("Add time");

  fireEvent.changeText(await screen.findByLabelText("Duration"), "1:30");
  await pressButton("Save");

  expect(listSentBodies(api, "POST /time-entries")).toMatchObject([{ minutes: 90 }]);
});

test("a report reaches the share sheet as a PDF with the report's file name", async () => {
  const font = { localUri: createCacheFile("font.ttf", "font").uri };
  jest.spyOn(Asset, "fromModule").mockReturnValue({ downloadAsync: async () => font } as never);
  const { uri } = createCacheFile("8f14e45f.pdf", "%PDF-");
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
  const branding = { font: "inter", headerText: "", footerText: "", primaryColor: "#0F766E" };
  await launchApp({
    url: `/reports/preview?options=${encodeURIComponent(JSON.stringify(DEFAULT_REPORT_OPTIONS))}`,
    handlers: {
      "GET /reports": () => ({ ...buildReport([buildTimeRow()]), fileName: "Harbor.pdf" }),
      "GET /branding": () => ({ ...branding, logoKey: null }),
    },
  });
  await screen.findByRole("button", { name: "Share" });

  await pressButton("Share");

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/Harbor\.pdf$/),
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

test("the rows of a CSV file from the system's picker are sent for a preview", async () => {
  const { uri } = createCacheFile("march.csv", "Date,Merchant\n2026-03-04,Café");
  const assets = [{ uri, name: "march.csv", lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  const { api } = await launchApp({ url: "/import?entity=expense" });

  await pressButton("Choose file");

  await waitFor(() =>
    expect(listSentBodies(api, "POST /csv/import")[0]?.rows).toContainEqual(["2026-03-04", "Café"]),
  );
});
