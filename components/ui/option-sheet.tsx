import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { searchItems } from "@/libs/search";
import { spacing } from "@/theme";

import { Button } from "./button";
import { sortByUsage, type PickerOption } from "./picker-options";
import { GroupCell, RowGroup } from "./row-group";
import { SearchField } from "./search-field";
import { ModalSheet } from "./sheet";
import { EmptyState, NoResultsState } from "./states";
import type { Action } from "./text-button";

/** Fewer options than this fit on one screen and need no search field. */
const SEARCHABLE_OPTION_COUNT = 9;

type OptionSheetProps<Value extends string> = {
  title: string;
  options: readonly PickerOption<Value>[];
  /** In a list too long for one screen, this option moves to the top. */
  selectedValue?: Value | null;
  renderOption: (option: PickerOption<Value>) => ReactNode;
  /** Shown above the options while nothing is searched. */
  firstRow?: ReactNode;
  action?: Action;
  onCreate?: (name: string) => void;
  onClose: () => void;
};

export function OptionSheet<Value extends string>({
  options,
  selectedValue,
  renderOption,
  firstRow,
  onCreate,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  const [searchText, setSearchText] = useState("");
  const name = searchText.trim();
  const isLong = options.length >= SEARCHABLE_OPTION_COUNT;
  const isPinned = ({ value }: PickerOption<Value>): boolean => isLong && value === selectedValue;
  const orderedOptions = sortByUsage(options).sort(
    (first, second) => Number(isPinned(second)) - Number(isPinned(first)),
  );
  const matches = searchItems(orderedOptions, ["label", "detail"], name);
  const isSearchable = Boolean(onCreate) || isLong;
  const isNewName = name !== "" && !options.some(({ label }) => isSameName(label, name));

  return (
    <ModalSheet
      {...sheetProps}
      scrolls={false}
      pinned={
        isSearchable && (
          <SearchField
            placeholder={onCreate ? "Search or add" : "Search"}
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <FlashList
          data={matches}
          keyExtractor={(option) => option.value}
          renderItem={({ item, index }) => (
            <GroupCell isFirst={index === 0} isLast={index === matches.length - 1}>
              {renderOption(item)}
            </GroupCell>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              {onCreate && isNewName && (
                <Button
                  variant="tinted"
                  icon="plus"
                  label={`Add “${name}”`}
                  onPress={() => onCreate(name)}
                  style={styles.spaced}
                />
              )}
              {name === "" && firstRow ? (
                <View style={styles.spaced}>
                  <RowGroup>{firstRow}</RowGroup>
                </View>
              ) : null}
            </View>
          }
          ListEmptyComponent={<NoOptions isSearching={name !== ""} canCreate={Boolean(onCreate)} />}
        />
      </KeyboardAvoidingView>
    </ModalSheet>
  );
}

function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

function NoOptions(props: { isSearching: boolean; canCreate: boolean }): ReactNode {
  if (props.isSearching) return props.canCreate ? null : <NoResultsState />;
  return (
    <EmptyState
      tone="neutral"
      icon="list"
      title="Nothing to choose yet"
      message={props.canCreate ? "Type a name to add the first one." : "There are no options here."}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl * 2 },
  header: { paddingTop: spacing.xs },
  spaced: { marginBottom: spacing.md },
});
