import type { ReactNode } from "react";

import type { ExpensePreset } from "@/api/generated/types.gen";
import { ReasonBanner } from "@/components/approvals/reason-banner";
import { FormSource } from "@/components/form";
import { NoProjectSheet } from "@/components/projects/no-project-sheet";
import { Banner, EmptyState, NoPermissionSheet, QueryBoundary, Sheet } from "@/components/ui";
import { useCopyAttributeValues } from "@/hooks/use-copy-attribute-values";
import { useCan } from "@/hooks/use-current-user";
import { useExpense } from "@/hooks/use-expenses";
import { useFavoritesQuery } from "@/hooks/use-favorites";
import { isEditable } from "@/libs/entry-rules";
import { getMessageForCode } from "@/libs/error-messages";
import { buildExpensePreset } from "@/libs/expenses/preset";

import { ExpenseForm } from "./expense-form";
import { listOpenProjects, type ExpenseFormContext } from "./form-context";
import { buildEditValues, buildNewValues, buildPresetValues } from "./initial-values";
import { useExpenseFormContext } from "./use-form-context";

export type ExpenseFormParameters = {
  id?: string;
  duplicateId?: string;
  favoriteId?: string;
  mode?: string;
  projectId?: string;
};

type ContextProp = { context: ExpenseFormContext };

function ReadOnlySheet(): ReactNode {
  return (
    <Sheet title="Edit expense" cancelLabel="Close">
      <EmptyState
        tone="neutral"
        icon="lock"
        title="This expense can't be edited"
        message="Only its owner can change it, while it's a draft or after it was denied."
      />
    </Sheet>
  );
}

function EditForm({ id, context }: ContextProp & { id: string }): ReactNode {
  const { query, expense: currentExpense, draft } = useExpense(id);
  const can = useCan();
  // A refused write can be corrected with the permission to add alone.
  const canEdit = draft !== undefined || can("expense", "update");

  return (
    <FormSource title="Edit expense" query={{ ...query, data: currentExpense }}>
      {(expense) =>
        canEdit && expense.userId === context.currentUser.user.id && isEditable(expense) ? (
          <ExpenseForm
            context={context}
            expense={expense}
            initialValues={buildEditValues(context, expense)}
            notice={
              draft?.rejectionCode ? (
                <Banner tone="danger" message={getMessageForCode(draft.rejectionCode)} />
              ) : (
                <ReasonBanner item={expense} />
              )
            }
          />
        ) : (
          <ReadOnlySheet />
        )
      }
    </FormSource>
  );
}

function PresetForm({ preset, context }: ContextProp & { preset: ExpensePreset }): ReactNode {
  const attributes = useCopyAttributeValues()(preset.attributes);
  const values = buildPresetValues(context, { ...preset, attributes });
  return <ExpenseForm context={context} initialValues={values} />;
}

function DuplicateForm({ id, context }: ContextProp & { id: string }): ReactNode {
  const { query, expense: currentExpense } = useExpense(id);
  return (
    <FormSource title="New expense" query={{ ...query, data: currentExpense }}>
      {(expense) => {
        const preset = buildExpensePreset(expense, context.currentUser.organization);
        return <PresetForm context={context} preset={preset} />;
      }}
    </FormSource>
  );
}

function FavoriteForm({ id, context }: ContextProp & { id: string }): ReactNode {
  return (
    <FormSource title="New expense" query={useFavoritesQuery()}>
      {(favorites) => {
        const preset = favorites.find((favorite) => favorite.id === id)?.expense;
        if (preset) return <PresetForm context={context} preset={preset} />;
        return <ExpenseForm context={context} initialValues={buildNewValues(context, "expense")} />;
      }}
    </FormSource>
  );
}

export function ExpenseFormScreen(parameters: ExpenseFormParameters): ReactNode {
  const { id, duplicateId, favoriteId, mode, projectId } = parameters;
  const contextQuery = useExpenseFormContext();
  const canAdd = useCan()("expense", "add");
  const context = contextQuery.data;
  const kind = mode === "mileage" ? "mileage" : "expense";
  const title = id ? "Edit expense" : `New ${kind}`;

  if (!context) {
    return (
      <Sheet title={title}>
        <QueryBoundary query={contextQuery}>{() => null}</QueryBoundary>
      </Sheet>
    );
  }
  if (id) return <EditForm id={id} context={context} />;
  if (!canAdd) return <NoPermissionSheet title={title} />;
  if (listOpenProjects(context).length === 0) return <NoProjectSheet title={title} />;
  if (duplicateId) return <DuplicateForm id={duplicateId} context={context} />;
  if (favoriteId) return <FavoriteForm id={favoriteId} context={context} />;
  return <ExpenseForm context={context} initialValues={buildNewValues(context, kind, projectId)} />;
}
