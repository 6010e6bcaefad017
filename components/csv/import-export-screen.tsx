import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import {
  IconTile,
  NoPermissionState,
  Row,
  RowGroup,
  Screen,
  SegmentedControl,
} from "@/components/ui";

import { CSV_ENTITIES } from "./csv-entities";
import { useAllowedEntities, type CsvDirection } from "./use-allowed-entities";

const DIRECTIONS: { value: CsvDirection; label: string }[] = [
  { value: "import", label: "Import" },
  { value: "export", label: "Export" },
];

const FOOTERS: Record<CsvDirection, string> = {
  import:
    "Files from Harvest, Clockify, Toggl, Expensify and your own spreadsheets work as they are. You see a preview before anything is saved.",
  export: "Exports open in Excel, Numbers and Google Sheets. You can edit one and import it again.",
};

export function ImportExportScreen(): ReactNode {
  const canImport = useAllowedEntities("import").length > 0;
  const [chosenDirection, setChosenDirection] = useState<CsvDirection>("import");
  const direction = canImport ? chosenDirection : "export";
  const entities = useAllowedEntities(direction);

  return (
    <Screen title="Import and export" backLabel="Back">
      {canImport && (
        <SegmentedControl options={DIRECTIONS} value={direction} onChange={setChosenDirection} />
      )}
      {entities.length === 0 && <NoPermissionState />}
      <RowGroup footer={FOOTERS[direction]}>
        {entities.map((entity) => {
          const { title, icon, accent, importHint, exportHint } = CSV_ENTITIES[entity];
          return (
            <Row
              key={entity}
              title={title}
              subtitle={direction === "import" ? importHint : exportHint}
              leading={<IconTile icon={icon} accent={accent} />}
              chevron
              onPress={() => router.push({ pathname: `/${direction}`, params: { entity } })}
            />
          );
        })}
      </RowGroup>
    </Screen>
  );
}
