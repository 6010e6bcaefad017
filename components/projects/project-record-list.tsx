import { router, type Href } from "expo-router";
import type { ComponentProps, ReactElement, ReactNode } from "react";

import { Button, EmptyState, QueryBoundary, RowGroup, type QueryState } from "@/components/ui";
import { useActiveProjectIds } from "@/hooks/use-active-project-ids";

export const PROJECT_ROW_COUNT = 5;

type Link = { label: string; href: Href };

type ProjectRecordListProps<Item> = {
  projectId: string;
  query: QueryState<unknown>;
  items: readonly Item[];
  /** The element needs a key. */
  renderItem: (item: Item) => ReactElement;
  empty: Pick<ComponentProps<typeof EmptyState>, "icon" | "title" | "message">;
  /** False when the user may not add a record. An archived project never offers it. */
  addLink: Link | false;
  listLink: Link | false;
};

/** The first of a project's tasks, time entries or expenses, for a screen that scrolls by itself. */
export function ProjectRecordList<Item>(props: ProjectRecordListProps<Item>): ReactNode {
  const { projectId, query, items, renderItem, empty, addLink, listLink } = props;
  const isActive = useActiveProjectIds()?.includes(projectId);
  const toAction = ({ label, href }: Link) => ({ label, onPress: () => router.push(href) });
  const addAction = isActive && addLink ? toAction(addLink) : undefined;

  return (
    <>
      {items.length === 0 ? (
        <QueryBoundary query={query}>
          {() => <EmptyState {...empty} action={addAction} />}
        </QueryBoundary>
      ) : (
        <>
          <RowGroup>{items.slice(0, PROJECT_ROW_COUNT).map(renderItem)}</RowGroup>
          {addAction && <Button variant="tinted" icon="plus" {...addAction} />}
        </>
      )}
      {listLink && <Button variant="plain" {...toAction(listLink)} />}
    </>
  );
}
