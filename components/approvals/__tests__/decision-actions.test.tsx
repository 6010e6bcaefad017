import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Button } from "react-native";

import { createFakeAdapters } from "@/testing/fake-adapters";
import { createRefusal, type RouteHandler } from "@/testing/fake-api";
import { pressButton } from "@/testing/interactions";
import { advanceTime, renderScreen } from "@/testing/render";

import { DecisionActions } from "../decision-actions";

const APPROVE_ROUTE = "POST /timesheets/t1/approve";
const DENY_ROUTE = "POST /timesheets/t1/deny";

function ChangingItem() {
  const [version, setVersion] = useState(2);
  return (
    <>
      <DecisionActions item={{ kind: "timesheet", id: "t1", version }} subject="Priya" />
      <Button title="Live update" onPress={() => setVersion(4)} />
    </>
  );
}

async function renderActions(handler: RouteHandler = () => ({})) {
  const adapters = createFakeAdapters();
  const handlers = { [APPROVE_ROUTE]: handler, [DENY_ROUTE]: handler };
  const { api } = await renderScreen(<ChangingItem />, { adapters, handlers });
  const listBodies = (route: string) =>
    api.requests.filter((request) => request.route === route).map(({ body }) => body);
  return { adapters, listBodies };
}

async function denyWithReason(reason: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText("Reason"), reason);
  // The last match is in the sheet. The first is the button that opened it.
  fireEvent.press(screen.getAllByRole("button", { name: "Deny" }).at(-1)!);
  await advanceTime(0);
}

function refuseAsStale(): never {
  throw createRefusal(409, "stale_version");
}

describe("DecisionActions", () => {
  it("approves the version on screen", async () => {
    const { listBodies } = await renderActions();

    await pressButton("Approve Priya");

    expect(listBodies(APPROVE_ROUTE)).toEqual([{ version: 2 }]);
  });

  it("says that the item changed when its version is stale", async () => {
    await renderActions(refuseAsStale);

    await pressButton("Approve Priya");

    expect(await screen.findByText(/This item changed after you opened it/)).toBeOnTheScreen();
  });

  it.each(["", "  no  "])("blocks a denial with the reason %p", async (reason) => {
    const { listBodies } = await renderActions();
    await pressButton("Deny Priya");

    await denyWithReason(reason);

    expect(screen.getByText("Give a reason of at least 3 characters.")).toBeOnTheScreen();
    expect(listBodies(DENY_ROUTE)).toEqual([]);
  });

  it("denies the version that was on screen when the sheet opened", async () => {
    const { listBodies } = await renderActions();
    await pressButton("Deny Priya");
    fireEvent.press(screen.getByText(/Live update/i, { includeHiddenElements: true }));

    await denyWithReason("Wrong project");

    expect(listBodies(DENY_ROUTE)).toEqual([{ version: 2, reason: "Wrong project" }]);
  });

  it("closes the deny sheet when the version is stale", async () => {
    await renderActions(refuseAsStale);
    await pressButton("Deny Priya");

    await denyWithReason("Wrong project");

    expect(screen.queryByLabelText("Reason")).toBeNull();
  });

  it("keeps the typed reason when the connection is lost", async () => {
    const { adapters } = await renderActions();
    await pressButton("Deny Priya");
    await act(async () => adapters.network.setConnected(false));

    await denyWithReason("Wrong project");

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Wrong project");
  });
});
