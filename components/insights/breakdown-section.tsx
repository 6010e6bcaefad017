import { useState, type ReactNode } from "react";

import type { TrendInterval } from "@/api/generated/types.gen";
import { ChoiceChips, SectionHeader, type Choice } from "@/components/ui";

import type { Breakdown, Dimension } from "./breakdown-model";
import type { OpenEntries } from "./entry-links";
import { ShareList } from "./share-list";
import { TrendChart } from "./trend-chart";

const DIMENSIONS: Choice<Dimension>[] = [
  { value: "project", label: "Project" },
  { value: "type", label: "Type" },
  { value: "person", label: "Person" },
  { value: "branch", label: "Branch" },
];

type BreakdownSectionProps = {
  breakdown: Breakdown;
  interval: TrendInterval;
  openEntries: OpenEntries;
};

export function BreakdownSection({
  breakdown,
  interval,
  openEntries,
}: BreakdownSectionProps): ReactNode {
  const [dimension, setDimension] = useState<Dimension>("project");
  const dimensions = DIMENSIONS.filter(
    ({ value }) => value !== "person" || breakdown.scope === "team",
  );
  return (
    <>
      <TrendChart bars={breakdown.bars} interval={interval} onOpen={openEntries} />
      <SectionHeader title="Breakdown" />
      <ChoiceChips options={dimensions} value={dimension} onChange={setDimension} />
      <ShareList
        key={dimension}
        shares={breakdown.shares[dimension]}
        onOpen={({ name, filter }) => openEntries({ ...filter, title: name })}
      />
    </>
  );
}
