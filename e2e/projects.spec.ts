import { answerDialog, expect, openTab, signIn, test, waitForEmail } from "./support";
import { approveExpense, submitExpense } from "./support/approvals";
import { chooseMenuItem, pickOption } from "./support/controls";
import { createExpense } from "./support/expenses";

test("acceptance check 8: submitting 60 on top of 850 of 1000 shows the budget warning", async ({
  page,
  secondPage,
  organization,
}) => {
  const { administrator } = organization;
  const member = await organization.createMember();
  const { id: projectId } = await organization.createProject({ budget: "1000" });
  await approveExpense(administrator, await submitExpense(member, { projectId, amount: "850.00" }));
  const draft = await createExpense(member, { projectId, amount: "60.00" });
  await signIn(page, member, `/expenses/${draft.id}`);

  await page.getByRole("button", { name: "Submit", exact: true }).click();

  await expect(page.getByText("Harbor Office: 91% of the budget is used.")).toBeVisible();
  await page.goto(`/projects/${projectId}`);
  await expect(page.getByText("91% of the budget is used.")).toBeVisible();
  await signIn(secondPage, administrator, "/approvals");
  await expect(secondPage.getByText("Budget at 91%")).toBeVisible();
  await waitForEmail(administrator.email, "Harbor Office has used 90% of its budget");
});

test("an overspent project says by how much", async ({ page, organization }) => {
  const { id: projectId } = await organization.createProject({ budget: "100" });
  await submitExpense(organization.administrator, { projectId, amount: "120.50" });

  await signIn(page, organization.administrator, `/projects/${projectId}`);

  await expect(page.getByText("Over budget by $20.50.")).toBeVisible();
});

test("a project is created with a new customer and a budget", async ({ page, organization }) => {
  await signIn(page, organization.administrator);
  await openTab(page, "Projects");

  await page.getByRole("button", { name: "Add project" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Clinic");
  await page.getByRole("button", { name: "Customer, None" }).click();
  await page.getByRole("dialog").getByRole("searchbox").fill("Alder Health");
  await page.getByText("Add “Alder Health”").click();
  await page.getByRole("button", { name: "Customer, Alder Health" }).waitFor();
  await page.getByRole("textbox", { name: "Budget", exact: true }).fill("5000");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(
    page.getByRole("button", { name: /^Clinic Alder Health · Main office.*of \$5,000/ }),
  ).toBeVisible();
});

test("a custom attribute is set in the form and then filters the list", async ({
  page,
  organization,
}) => {
  const attribute = {
    entity: "project",
    name: "Phase",
    type: "choice",
    choices: ["Design", "Build"],
  };
  await organization.administrator.api.post("/custom-attributes", attribute);
  await organization.createProject({ name: "Clinic" });
  const project = await organization.createProject();
  await signIn(page, organization.administrator, `/projects/${project.id}`);

  await chooseMenuItem(page, "Project actions", "Edit");
  await pickOption(page, "Phase", "Build");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: "Project actions" })).toBeVisible();
  await expect(page.getByText("Build", { exact: true }).filter({ visible: true })).toBeVisible();

  await openTab(page, "Projects");
  await pickOption(page, "Phase", "Build");
  await expect(page.getByRole("button", { name: /^Harbor Office/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Clinic/ })).toHaveCount(0);
});

test("an archived project moves to the Archived list", async ({ page, organization }) => {
  await organization.createProject();
  await signIn(page, organization.administrator, "/projects");
  await page.getByRole("button", { name: /^Harbor Office/ }).click();

  await chooseMenuItem(page, "Project actions", "Archive");
  await answerDialog(page, "Archive");
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByText("No projects yet")).toBeVisible();
  await page.getByRole("radio", { name: "Archived" }).click();
  await expect(page.getByRole("button", { name: /^Harbor Office/ })).toBeVisible();
});

test("an empty project is deleted", async ({ page, organization }) => {
  await organization.createProject();
  await signIn(page, organization.administrator, "/projects");
  await page.getByRole("button", { name: /^Harbor Office/ }).click();
  await page.getByText("Tasks done").waitFor();

  await chooseMenuItem(page, "Project actions", "Delete");
  await answerDialog(page, "Delete");

  await expect(page.getByText("No projects yet")).toBeVisible();
});

test("a project rate is set for a person", async ({ page, organization }) => {
  const project = await organization.createProject();
  await signIn(page, organization.administrator, `/projects/${project.id}`);

  await chooseMenuItem(page, "Project actions", "Hourly rates");
  await page.getByRole("button", { name: /Ada Lindqvist/ }).click();
  await page.getByRole("textbox", { name: "Hourly rate on this project" }).fill("95.5");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(
    page.getByRole("button", { name: "Ada Lindqvist Project rate $95.50" }),
  ).toBeVisible();
});
