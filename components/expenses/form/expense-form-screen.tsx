import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { ReasonBanner } from "@/components/approvals/reason-banner";
import {
  Banner,
  EmptyState,
  NoPermissionState,
  QueryBoundary,
  Sheet,
  type QueryState,
} from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";
import { useExpense } from "@/hooks/use-expenses";
import { useFavorites } from "@/hooks/use-favorites";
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

/** Keeps the first loaded value, so that a background refresh never closes an open form. */
function useFirstLoadedValue<Value>(value: Value | undefined): Value | undefined {
  const [firstValue, setFirstValue] = useState(value);
  if (firstValue === undefined && value !== undefined) setFirstValue(value);
  return firstValue ?? value;
}

function PendingSheet({ title, query }: { title: string; query: QueryState<unknown> }): ReactNode {
  return (
    <Sheet title={title}>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </Sheet>
  );
}

function EditForm({ id, context }: ContextProp & { id: string }): ReactNode {
  const { query, expense: currentExpense, draft } = useExpense(id);
  const expense = useFirstLoadedValue(currentExpense);
  const can = useCan();
  if (!expense) return <PendingSheet title="Edit expense" query={query} />;

  // A refused write can be corrected with the permission to add alone.
  const mayEdit = draft !== undefined || can("expense", "update");
  if (!mayEdit || expense.userId !== context.currentUser.user.id || !isEditable(expense)) {
    return (
      <Sheet title="Edit expense">
        <EmptyState
          tone="neutral"
          icon="lock"
          title="This expense can't be edited"
          message="Only its owner can change it, while it's a draft or after it was denied."
        />
      </Sheet>
    );
  }
  return (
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
  );
}

function DuplicateForm({ id, context }: ContextProp & { id: string }): ReactNode {
  const { query, expense: currentExpense } = useExpense(id);
  const expense = useFirstLoadedValue(currentExpense);
  if (!expense) return <PendingSheet title="New expense" query={query} />;

  const preset = buildExpensePreset(expense, context.currentUser.organization);
  return <ExpenseForm context={context} initialValues={buildPresetValues(context, preset)} />;
}

function FavoriteForm({ id, context }: ContextProp & { id: string }): ReactNode {
  const query = useFavorites();
  if (!query.data) return <PendingSheet title="New expense" query={query} />;

  const preset = query.data.find((favorite) => favorite.id === id)?.expense;
  const values = preset ? buildPresetValues(context, preset) : buildNewValues(context, "expense");
  return <ExpenseForm context={context} initialValues={values} />;
}

function NoProjectState(): ReactNode {
  const canAddProject = useCan()("project", "add");
  return (
    <EmptyState
      icon="briefcase"
      title="No project yet"
      message={`Every expense belongs to a project. ${canAddProject ? "Create one first." : "Ask a manager to add one to your branch."}`}
      action={
        canAddProject
          ? { label: "New project", onPress: () => router.push("/project-form") }
          : undefined
      }
    />
  );
}

export function ExpenseFormScreen(parameters: ExpenseFormParameters): ReactNode {
  const { id, duplicateId, favoriteId, mode, projectId } = parameters;
  const contextQuery = useExpenseFormContext();
  const canAdd = useCan()("expense", "add");
  const context = contextQuery.data;
  const kind = mode === "mileage" ? "mileage" : "expense";
  const title = id ? "Edit expense" : `New ${kind}`;

  if (!context) return <PendingSheet title={title} query={contextQuery} />;
  if (id) return <EditForm id={id} context={context} />;
  if (!canAdd || listOpenProjects(context).length === 0) {
    return <Sheet title={title}>{canAdd ? <NoProjectState /> : <NoPermissionState />}</Sheet>;
  }
  if (duplicateId) return <DuplicateForm id={duplicateId} context={context} />;
  if (favoriteId) return <FavoriteForm id={favoriteId} context={context} />;
  return <ExpenseForm context={context} initialValues={buildNewValues(context, kind, projectId)} />;
}
