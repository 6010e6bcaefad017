import type { ReactNode } from "react";

import type { ImportOptions } from "@/api/generated/types.gen";
import { EmptyState, Row, RowGroup, type IconName } from "@/components/ui";
import { getErrorDetails } from "@/libs/error-messages";

export const FORMAT_OPTIONS = ["dateOrder", "decimalSeparator", "durationUnit"] as const;

type FormatOption = (typeof FORMAT_OPTIONS)[number];

type Question<Option extends FormatOption> = {
  label: string;
  icon: IconName;
  title: string;
  answers: { value: NonNullable<ImportOptions[Option]>; label: string; detail: string }[];
};

export const FORMAT_QUESTIONS: { [Option in FormatOption]: Question<Option> } = {
  dateOrder: {
    label: "Dates",
    icon: "calendar",
    title: "Day or month first?",
    answers: [
      { value: "dayFirst", label: "Day first", detail: "03/04 is the 3rd of April" },
      { value: "monthFirst", label: "Month first", detail: "03/04 is March 4th" },
    ],
  },
  decimalSeparator: {
    label: "Numbers",
    icon: "hash",
    title: "Which mark is the decimal?",
    answers: [
      { value: "point", label: "Point", detail: "As in 1,234.50" },
      { value: "comma", label: "Comma", detail: "As in 1.234,50" },
    ],
  },
  durationUnit: {
    label: "Durations",
    icon: "clock",
    title: "Hours or minutes?",
    answers: [
      { value: "hours", label: "Hours", detail: "8 is eight hours" },
      { value: "minutes", label: "Minutes", detail: "8 is eight minutes" },
    ],
  },
};

/** Returns the option that an `ambiguous_format` error asks for. */
export function findAmbiguousOption(error: unknown): FormatOption | undefined {
  const fieldError = getErrorDetails(error).fields.find(({ code }) => code === "ambiguous_format");
  return FORMAT_OPTIONS.find((option) => fieldError?.field === `options.${option}`);
}

type FormatQuestionProps = { option: FormatOption; onAnswer: (changes: ImportOptions) => void };

export function FormatQuestion({ option, onAnswer }: FormatQuestionProps): ReactNode {
  const { label, icon, title, answers } = FORMAT_QUESTIONS[option];
  return (
    <>
      <EmptyState
        icon={icon}
        title={title}
        message={`The ${label.toLowerCase()} in this file can be read in two ways. Your answer applies to every row.`}
      />
      <RowGroup>
        {answers.map((answer) => (
          <Row
            key={answer.value}
            title={answer.label}
            subtitle={answer.detail}
            chevron
            onPress={() => onAnswer({ [option]: answer.value })}
          />
        ))}
      </RowGroup>
    </>
  );
}
