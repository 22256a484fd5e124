import type { ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import type * as z from "zod";

import { groupNamingSchema, limits } from "@care-chat/protocol";

import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { FormField } from "../../components";
import { words } from "../../words";

const schema = groupNamingSchema.transform(({ description, name }) => ({
    description: description?.trim() ? description.trim() : null,
    name,
}));

type Typed = z.input<typeof schema>;
type NamingForm = UseFormReturn<Typed, unknown, z.output<typeof schema>>;

export function useNamingForm(defaultValues: Typed): NamingForm {
    return useForm({
        defaultValues,
        mode: "onChange",
        resolver: zodResolver(schema),
    });
}

const say = words.groups.naming;

export function NamingFields({
    form: { control },
    onSubmit,
}: {
    form: NamingForm;
    onSubmit: () => void;
}): ReactNode {
    return (
        <>
            <FormField
                autoComplete="off"
                autoFocus
                control={control}
                enterKeyHint="done"
                label={say.name}
                limit={limits.groupNameLength}
                name="name"
                onSubmitEditing={onSubmit}
                placeholder={say.nameExample}
            />
            <FormField
                control={control}
                label={say.description}
                limit={limits.descriptionLength}
                multiline
                name="description"
                placeholder={say.descriptionExample}
            />
        </>
    );
}
