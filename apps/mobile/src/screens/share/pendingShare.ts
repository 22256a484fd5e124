import { PendingShare } from "@care-chat/core/share";

import { device } from "../../lib/device";
import { sharedCopies } from "../../lib/share/incoming";

export const pendingShare = new PendingShare(device.$session, sharedCopies);
