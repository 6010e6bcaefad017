import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, type ComponentProps, type ReactNode } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";

import { Banner, Button, goBack, ModalSheet, Sheet, useConfirm } from "@/components/ui";

import { useFormSubmit } from "./use-form-submit";

type FormSheetProps<Input extends FieldValues, Output, Result> = {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** Throw to show the error, or resolve to false to keep the sheet open without one. */
  onSave: (values: Output) => Promise<Result | false>;
  saveLabel?: string;
  /** A second way to save, as a button below the fields. */
  footerAction?: {
    label: string;
    variant?: "primary" | "tinted";
    onSave: (values: Output) => Promise<unknown>;
  };
  /** Runs after `onSave`, in place of closing the sheet. */
  onSaved?: (result: Result) => void;
  children: ReactNode;
};

type FormSheetState = {
  sheetProps: ComponentProps<typeof Sheet>;
  hasChanges: boolean;
  /** Resolves to whether the sheet may close, after asking about unsaved changes. */
  confirmClose: () => Promise<boolean>;
};

function useFormSheet<Input extends FieldValues, Output, Result>(
  props: FormSheetProps<Input, Output, Result>,
  closeSheet: () => void,
): FormSheetState {
  const { title, form, onSave, saveLabel = "Save", footerAction, onSaved = closeSheet } = props;
  const confirm = useConfirm();
  const { isDirty: hasChanges, errors } = useFormState({ control: form.control });
  // The sheet still takes taps while it slides away after a save.
  const isSavedRef = useRef(false);

  async function saveOnce<Saved>(
    save: () => Promise<Saved | false>,
    finish: (result: Saved) => void,
  ): Promise<void> {
    if (isSavedRef.current) return;
    const result = await save();
    if (result === false) return;
    isSavedRef.current = true;
    finish(result);
  }

  const { submit, submitWith, isSubmitting } = useFormSubmit(form, (values) =>
    saveOnce(() => onSave(values), onSaved),
  );

  const confirmClose = async (): Promise<boolean> =>
    isSavedRef.current ||
    !hasChanges ||
    confirm({
      title: "Discard your changes?",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      destructive: true,
    });

  // Among several fields, the one in error may be scrolled out of view, so the header points to it.
  const hasFieldError = Object.keys(errors).some((name) => name !== "root");
  const hasSeveralFields = Object.keys(form.getValues()).length > 1;
  const errorMessage =
    errors.root?.server?.message ??
    (hasFieldError && hasSeveralFields ? "Check the marked fields." : null);

  const sheetProps = {
    title,
    action: { label: saveLabel, onPress: submit, loading: isSubmitting },
    pinned: errorMessage && <Banner tone="danger" message={errorMessage} />,
    children: props.children,
    footer: footerAction && (
      <Button
        label={footerAction.label}
        variant={footerAction.variant}
        disabled={isSubmitting}
        onPress={() =>
          submitWith((values) =>
            saveOnce(
              () => footerAction.onSave(values),
              () => closeSheet(),
            ),
          )
        }
      />
    ),
  };
  return { sheetProps, hasChanges, confirmClose };
}

/** A form as a sheet route. Cancel, a swipe and Android's back button all ask before discarding. */
export function FormSheet<Input extends FieldValues, Output, Result>(
  props: FormSheetProps<Input, Output, Result>,
): ReactNode {
  const navigation = useNavigation();
  const { sheetProps, hasChanges, confirmClose } = useFormSheet(props, goBack);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (await confirmClose()) navigation.dispatch(data.action);
  });

  return <Sheet {...sheetProps} />;
}

/** A form as a sheet without a route: render it while it is open. */
export function FormModal<Input extends FieldValues, Output, Result>({
  onClose,
  ...props
}: FormSheetProps<Input, Output, Result> & { onClose: () => void }): ReactNode {
  const { sheetProps, confirmClose } = useFormSheet(props, () => onClose());

  const requestClose = async (): Promise<void> => {
    if (await confirmClose()) onClose();
  };

  return <ModalSheet {...sheetProps} onClose={requestClose} />;
}
