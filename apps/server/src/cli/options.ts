import { emailSchema, nameSchema } from "@care-chat/protocol";

import * as z from "zod";

import { CommandFailure } from "./failure";

const given = z.string("This is required");

export const emailOption = given.pipe(emailSchema);
export const nameOption = given.pipe(nameSchema(120));

/** Names every option that is missing or wrong. */
export function readOptions<Shape extends z.ZodRawShape>(
    shape: Shape,
    values: unknown,
): z.output<z.ZodObject<Shape>> {
    const { data, error } = z.object(shape).safeParse(values);
    if (!error) return data;
    throw new CommandFailure(
        error.issues
            .map((issue) => `--${String(issue.path[0])}: ${issue.message}.`)
            .join("\n"),
    );
}
