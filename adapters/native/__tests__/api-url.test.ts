import Constants from "expo-constants";

import { resolveApiUrl } from "../api-url";

jest.mock("expo-constants", () => ({ expoConfig: {} }));

function arrangeHostUri(hostUri: string | undefined): void {
  Object.assign(Constants, { expoConfig: { hostUri } });
}

test("the configured address wins over the bundler's", () => {
  arrangeHostUri("192.168.1.20:8081");

  expect(resolveApiUrl("https://api.example.com/")).toBe("https://api.example.com");
});

test("without a setting, the API is on the bundler's computer", () => {
  arrangeHostUri("192.168.1.20:8081");

  expect(resolveApiUrl(undefined)).toBe("http://192.168.1.20:8000");
});

test("a release build without the setting names it in the error", () => {
  arrangeHostUri(undefined);

  expect(() => resolveApiUrl(undefined)).toThrow("EXPO_PUBLIC_API_URL");
});
