import type { FieldProps } from "./Field";
import type { ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";

import { Controller } from "react-hook-form";

import { Field } from "./Field";

export interface FormFieldProps<
    Values extends FieldValues,
    Parsed,
> extends Omit<FieldProps, "error" | "onChangeText" | "ref" | "value"> {
    control: Control<Values, unknown, Parsed>;
    name: FieldPath<Values>;
}

/** A `Field` whose text and error live in a react-hook-form form. */
export function FormField<Values extends FieldValues, Parsed>({
    control,
    name,
    ...props
}: FormFieldProps<Values, Parsed>): ReactNode {
    return (
        <Controller
            control={control}
            name={name}
            render={({ field, fieldState }) => (
                <Field
                    error={fieldState.error?.message}
                    onBlur={field.onBlur}
                    onChangeText={field.onChange}
                    ref={field.ref}
                    value={field.value ?? ""}
                    {...props}
                />
            )}
        />
    );
}
