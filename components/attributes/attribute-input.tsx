import { useState, type ReactNode } from "react";
import { Platform } from "react-native";

import type { CustomAttribute } from "@/api/generated/types.gen";
import { DateRow, InlineTextRow, PickerRow } from "@/components/form";
import { completeNumber, isNumberPrefix } from "@/libs/attribute-values";

const MAXIMUM_VALUE_LENGTH = 500;

type AttributeInputProps = {
  attribute: CustomAttribute;
  value: string | undefined;
  onChange: (value: string | null) => void;
  error?: string;
};

/** Accepts only numbers, so that a draft saved offline cannot be refused later for this value. */
function NumberInput({ attribute, value = "", onChange, error }: AttributeInputProps): ReactNode {
  const [typedText, setTypedText] = useState(value);
  return (
    <InlineTextRow
      decimal
      label={attribute.name}
      placeholder="None"
      // The decimal keypads have no minus sign.
      inputMode={undefined}
      keyboardType={Platform.select({ ios: "numbers-and-punctuation", default: "numeric" })}
      value={completeNumber(typedText) === value ? typedText : value}
      error={error}
      onChangeText={(text) => {
        if (!isNumberPrefix(text)) return;
        setTypedText(text);
        onChange(completeNumber(text));
      }}
    />
  );
}

export function AttributeInput(props: AttributeInputProps): ReactNode {
  const { attribute, value, onChange, error } = props;
  const rowProps = { label: attribute.name, value, error };
  switch (attribute.type) {
    case "text":
      return (
        <InlineTextRow
          {...rowProps}
          placeholder="None"
          maxLength={MAXIMUM_VALUE_LENGTH}
          onChangeText={onChange}
        />
      );
    case "number":
      return <NumberInput {...props} />;
    case "date":
      return <DateRow {...rowProps} clearable onChange={onChange} />;
    case "choice":
      return (
        <PickerRow
          {...rowProps}
          options={attribute.choices.map((choice) => ({ value: choice, label: choice }))}
          fallbackLabel={value}
          clearLabel="None"
          onChange={onChange}
        />
      );
  }
}
