import { act, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import type { ProjectOption } from "@/api/generated/types.gen";
import { createFakeAdapters } from "@/testing/fake-adapters";
import { pressButton } from "@/testing/interactions";
import { buildProject } from "@/testing/project-factories";
import { advanceTime, renderScreen } from "@/testing/render";

import { ProjectField } from "../project-field";

const ARCHIVED_ID = "01900000-0000-7000-8000-000000000203";
const CACHE_WRITE_DELAY_MS = 10_000;

const OPTIONS: ProjectOption[] = [
  { ...buildProject({ id: "01900000-0000-7000-8000-000000000201", name: "Alder" }), usageCount: 1 },
  {
    ...buildProject({ id: "01900000-0000-7000-8000-000000000202", name: "Harbor" }),
    usageCount: 9,
  },
  { ...buildProject({ id: ARCHIVED_ID, name: "Bakery", status: "archived" }), usageCount: 20 },
];
const handlers = { "GET /projects/options": () => ({ items: OPTIONS, nextCursor: null }) };

function ProjectForm({ projectId = null }: { projectId?: string | null }) {
  const { control } = useForm({ defaultValues: { projectId } });
  return <ProjectField control={control} name="projectId" />;
}

async function listOptionNames(): Promise<string[]> {
  await advanceTime(10);
  await pressButton("Project, Choose");
  return screen.getAllByText(/^(Alder|Harbor|Bakery)$/).map((text) => text.props.children);
}

describe("ProjectField", () => {
  it("offers the active projects, the most used first", async () => {
    await renderScreen(<ProjectForm />, { handlers });

    expect(await listOptionNames()).toEqual(["Harbor", "Alder"]);
  });

  it("offers the projects after a launch without a connection", async () => {
    const adapters = createFakeAdapters();
    const app = await renderScreen(<ProjectForm />, { handlers, adapters });
    await advanceTime(CACHE_WRITE_DELAY_MS);
    app.api.handlers["GET /projects/options"] = () => new Promise(() => undefined);
    await act(async () => adapters.network.setConnected(false));

    await app.relaunch();

    expect(await listOptionNames()).toEqual(["Harbor", "Alder"]);
  });

  it("still names a project that was archived", async () => {
    await renderScreen(<ProjectForm projectId={ARCHIVED_ID} />, { handlers });

    expect(await screen.findByRole("button", { name: "Project, Bakery" })).toBeOnTheScreen();
  });
});
