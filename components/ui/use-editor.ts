import { useState } from "react";

type Editor<Item> = {
  isOpen: boolean;
  /** The record being edited, or undefined while adding one. */
  record: Item | undefined;
  add: () => void;
  edit: (record: Item) => void;
  close: () => void;
};

/** The state of a list's add-or-edit form. */
export function useEditor<Item>(): Editor<Item> {
  const [state, setState] = useState<{ record?: Item } | null>(null);
  return {
    isOpen: state !== null,
    record: state?.record,
    add: () => setState({}),
    edit: (record) => setState({ record }),
    close: () => setState(null),
  };
}
