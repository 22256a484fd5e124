import type { Failure, Result } from "@care-chat/core";

import { useEffect, useRef, useState } from "react";

import { toast } from "../components";
import { feel } from "./haptics";

interface Command {
    busy: boolean;
    /** Why the last run failed. */
    failure: Failure | undefined;
    /** Ignored while an earlier run is under way. */
    run: <T>(
        command: () => Promise<Result<T>>,
        onDone?: (value: T) => void,
    ) => void;
}

/** Runs one of core's commands for a form or a sheet. A user who has left by the time it ends is not moved. */
export function useCommand(): Command {
    const [busy, setBusy] = useState(false);
    const [failure, setFailure] = useState<Failure>();
    const isRunning = useRef(false);
    const isMounted = useRef(false);
    useEffect(() => {
        isMounted.current = true;
        return () => {
            isMounted.current = false;
        };
    }, []);
    return {
        busy,
        failure,
        run(command, onDone) {
            if (isRunning.current) return;
            isRunning.current = true;
            setBusy(true);
            setFailure(undefined);
            void command().then((result) => {
                isRunning.current = false;
                setBusy(false);
                if (result.ok) {
                    if (isMounted.current) onDone?.(result.value);
                    return;
                }
                if (result.failure.code === "cancelled") return;
                feel("failure");
                if (isMounted.current) setFailure(result.failure);
                else toast(result.failure.message, "warning");
            });
        },
    };
}
