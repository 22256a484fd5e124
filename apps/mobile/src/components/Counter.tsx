import type { ReactNode } from "react";

import { codePointCount } from "@care-chat/protocol";

import { words } from "../words";
import { Text } from "./Text";

const shownFrom = 0.8;

/** Appears as a text nears its limit, and turns amber past it. */
export function Counter({
    limit,
    text,
}: {
    limit: number;
    text: string;
}): ReactNode {
    const used = codePointCount(text);
    if (used < limit * shownFrom) return null;
    return (
        <Text
            color={used > limit ? "warningText" : "textMuted"}
            variant="caption"
        >
            {words.common.counter(used, limit)}
        </Text>
    );
}
