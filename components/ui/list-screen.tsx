import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { spacing, useTheme } from "@/theme";

import { Banner } from "./banner";
import { buildListEntries, type ListEntry, type ListSection } from "./list-entries";
import { isAccessLost, QueryBoundary, type QueryState } from "./query-boundary";
import { GroupCell } from "./row-group";
import {
  ScreenFrame,
  ScreenHeading,
  useContentPadding,
  type ScreenLayoutProps,
} from "./screen-frame";
import { SectionHeader } from "./section-header";
import { Stack } from "./stack";
import { useRefreshControl } from "./use-refresh-control";

type ListQueryState = QueryState<unknown> & {
  isFetching: boolean;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => Promise<unknown>;
};

type ListScreenProps<Item> = ScreenLayoutProps & {
  query: ListQueryState;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  getSection?: (item: Item) => ListSection;
  /** The items draw their own cards, in place of sharing one per section. */
  cards?: boolean;
  empty: ReactNode;
  skeleton?: ReactNode;
  listFooter?: ReactNode;
  /** Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
  /** Shown between the title and the list. */
  children?: ReactNode;
};

function loadNextPage(query: ListQueryState): void {
  if (query.hasNextPage) void query.fetchNextPage?.({ cancelRefetch: false });
}

function NextPageStatus({ query }: { query: ListQueryState }): ReactNode {
  const { colors } = useTheme();
  if (!query.hasNextPage) return null;
  if (query.isFetching) return <ActivityIndicator aria-label="Loading more" color={colors.muted} />;
  if (query.isPaused) return <Banner icon="cloud-off" message="Connect to see more." />;

  const message = query.isFetchNextPageError ? "Couldn't load more." : "There are more.";
  const action = { label: "Load more", onPress: () => loadNextPage(query) };
  return <Banner message={message} action={action} />;
}

export function ListScreen<Item>({
  query,
  items,
  getKey,
  renderItem,
  getSection,
  cards = false,
  empty,
  skeleton,
  listFooter,
  onRefresh = query.refetch,
  children,
  ...layout
}: ListScreenProps<Item>): ReactNode {
  const contentPadding = useContentPadding(layout);
  const refreshControl = useRefreshControl(onRefresh);
  const entries = isAccessLost(query) ? [] : buildListEntries(items, getKey, getSection);

  const renderEntry = ({ item: entry }: { item: ListEntry<Item> }): ReactElement => {
    if (entry.type === "section") {
      return (
        <View style={styles.spaced}>
          <SectionHeader {...entry.section} />
        </View>
      );
    }
    if (cards) return <View style={styles.spaced}>{renderItem(entry.item)}</View>;
    return (
      <View style={entry.isLast && styles.spaced}>
        <GroupCell isFirst={entry.isFirst} isLast={entry.isLast}>
          {renderItem(entry.item)}
        </GroupCell>
      </View>
    );
  };

  return (
    <ScreenFrame layout={layout}>
      <FlashList
        data={entries}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        // With the default, a row added at the top would appear above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <Stack style={styles.spaced}>
            <ScreenHeading layout={layout} />
            {children}
          </Stack>
        }
        ListEmptyComponent={
          <Stack style={styles.spaced}>
            <QueryBoundary query={query} skeleton={skeleton}>
              {() => empty}
            </QueryBoundary>
          </Stack>
        }
        ListFooterComponent={
          <Stack>
            <NextPageStatus query={query} />
            {listFooter}
          </Stack>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: spacing.md } });
