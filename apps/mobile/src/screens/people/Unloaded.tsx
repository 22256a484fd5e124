import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { ErrorState, LoadingState } from "../../components";

interface Props {
    source: Pick<UseQueryResult, "data" | "error" | "refetch">;
}

/** Stands in for data that has not come yet. */
export function Unloaded({ source }: Props): ReactNode {
    if (!source.error) return <LoadingState />;
    return (
        <ErrorState
            message={source.error.message}
            onRetry={() => void source.refetch()}
        />
    );
}
