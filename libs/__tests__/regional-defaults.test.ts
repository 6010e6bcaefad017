import { getCalendars, getLocales } from "expo-localization";

import { getRegionalDefaults } from "../regional-defaults";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test.each([
  [
    { currencyCode: "USD", measurementSystem: "us" },
    { timeZone: "America/Chicago", firstWeekday: 1 },
    { baseCurrency: "USD", distanceUnit: "mi", timeZone: "America/Chicago", weekStartDay: 0 },
  ],
  [
    { currencyCode: "EUR", measurementSystem: "metric" },
    { timeZone: "Europe/Berlin", firstWeekday: 2 },
    { baseCurrency: "EUR", distanceUnit: "km", timeZone: "Europe/Berlin", weekStartDay: 1 },
  ],
  [
    { currencyCode: null, measurementSystem: null },
    { timeZone: null, firstWeekday: null },
    { baseCurrency: "USD", distanceUnit: "km", timeZone: "UTC", weekStartDay: 1 },
  ],
])("a phone with the locale %j and the calendar %j gives %j", (locale, calendar, expected) => {
  jest.mocked(getLocales).mockReturnValue([locale] as never);
  jest.mocked(getCalendars).mockReturnValue([calendar] as never);

  expect(getRegionalDefaults()).toEqual(expected);
});
