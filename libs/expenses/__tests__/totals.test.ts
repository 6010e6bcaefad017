import { adjustUnsubmittedTotals } from "../totals";

const TOTALS = { draftCount: 2, draftAmount: "115.00", deniedCount: 1 };
const DRAFT = { state: "draft", baseAmount: "55.00" } as const;

test("a queued new draft adds to the count and the amount", () => {
  expect(adjustUnsubmittedTotals(TOTALS, [{ previous: null, record: DRAFT }])).toMatchObject({
    draftCount: 3,
    draftAmount: "170.00",
  });
});

test("a queued edit replaces the draft's amount", () => {
  const change = { previous: DRAFT, record: { ...DRAFT, baseAmount: "50.10" } };

  expect(adjustUnsubmittedTotals(TOTALS, [change])).toMatchObject({
    draftCount: 2,
    draftAmount: "110.10",
  });
});

test("a queued deletion of a denied expense leaves the drafts", () => {
  const change = { previous: { ...DRAFT, state: "denied" } as const, record: null };

  expect(adjustUnsubmittedTotals(TOTALS, [change])).toEqual({ ...TOTALS, deniedCount: 0 });
});
