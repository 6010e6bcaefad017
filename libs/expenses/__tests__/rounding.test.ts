import { distanceUnitSchema } from "@/api/generated/zod.gen";
import { multiplyMoney } from "@/libs/money";
import cases from "@/server/tests/rounding-cases.json";

import { getDefaultMileageRate } from "../mileage";

test.each(cases.conversions)("$amount at rate $rate is $expected", ({ amount, rate, expected }) => {
  expect(multiplyMoney(amount, rate)).toBe(expected);
});

test.each(cases.trips)(
  "a trip of $distance at $rate is $expected",
  ({ distance, rate, expected }) => {
    expect(multiplyMoney(distance, rate)).toBe(expected);
  },
);

test.each(cases.mileageRates)(
  "$rate per $fromUnit is $expected per $toUnit",
  ({ rate, fromUnit, toUnit, expected }) => {
    const settings = { mileageRate: rate, distanceUnit: distanceUnitSchema.parse(fromUnit) };

    expect(getDefaultMileageRate(settings, distanceUnitSchema.parse(toUnit))).toBe(expected);
  },
);
