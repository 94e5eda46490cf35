import type { ReactNode } from "react";
import { type Control, Controller, type FieldPathByValue, type FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  "ref" | "value" | "error" | "onChangeText" | "onBlur"
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      )}
    />
  );
}
