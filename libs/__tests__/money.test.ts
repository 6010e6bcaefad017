import { getFraction, multiplyMoney, sumMoney } from "../money";

test("a product is rounded half-up", () => {
  expect(multiplyMoney("1.00", "1.005")).toBe("1.01");
});

test("a sum of large amounts is exact", () => {
  expect(sumMoney(["999999999999.99", "999999999999.99", "0.10", "0.20"])).toBe("2000000000000.28");
});

test("the sum of no amounts is zero", () => {
  expect(sumMoney([])).toBe("0.00");
});

test("the fraction of a zero total is zero", () => {
  expect(getFraction("5.00", "0.00")).toBe(0);
});
