import { useEffect } from "react";

import { askBeforeUnload } from "../../lib/askBeforeUnload";
import { device } from "../../lib/device";

/** An ended session's unsent messages wait in this tab alone, so closing it asks first. */
export function useWaitingOutboxGuard(userId: string | undefined): void {
    useEffect(() => {
        if (userId === undefined) return;
        let unsent = 0;
        void device.countUnsent(userId).then((count) => (unsent = count));
        return askBeforeUnload(() => unsent > 0);
    }, [userId]);
}
