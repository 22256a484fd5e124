import type { Queries } from "./database";
import type { RawBuilder } from "kysely";

import { sql } from "kysely";

/** Heads a PL/pgSQL function that runs with the owner's rights, and so must make its own checks. */
export const withOwnersRights =
    "language plpgsql security definer set search_path = public, pg_temp";

/** Calls an SQL function that returns one value. */
export async function callFunction<T>(
    db: Queries,
    name: string,
    ...args: unknown[]
): Promise<T> {
    const { result } = await db
        .selectNoFrom(sql<T>`${sql.id(name)}(${sql.join(args)})`.as("result"))
        .$castTo<{ result: T }>()
        .executeTakeFirstOrThrow();
    return result;
}

/** For `id = any(…)`, which unlike `in (…)` takes an empty list. */
export function anyOf(ids: readonly string[]): RawBuilder<string> {
    return sql`any(${ids}::uuid[])`;
}
