import { fireEvent, screen } from "@testing-library/react-native";

import { createRefusal, type RouteHandler } from "@/testing/fake-api";
import { pressButton } from "@/testing/interactions";
import { renderScreen } from "@/testing/render";

import { CustomerList } from "../customer-list";

async function addCustomer(email: string, handler: RouteHandler): Promise<void> {
  await renderScreen(<CustomerList />, {
    handlers: {
      "GET /customers": () => ({ items: [], nextCursor: null }),
      "POST /customers": handler,
    },
  });
  await pressButton("Add customer");
  fireEvent.changeText(screen.getByLabelText("Name"), "Alder Health");
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  await pressButton("Save");
}

describe("CustomerList", () => {
  it("saves a blank email as null", async () => {
    const createCustomer = jest.fn(({ body }) => body);

    await addCustomer(" ", createCustomer);

    expect(createCustomer.mock.calls[0]?.[0].body).toMatchObject({
      name: "Alder Health",
      email: null,
    });
  });

  it("explains a malformed email", async () => {
    await addCustomer("alder", ({ body }) => body);

    expect(screen.getByText("Enter an email address like name@example.com.")).toBeOnTheScreen();
  });

  it("keeps the input when the name is taken", async () => {
    await addCustomer("", () => {
      throw createRefusal(422, "name_taken", "name");
    });

    expect(screen.getByText("Check the marked fields.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Alder Health");
  });
});
