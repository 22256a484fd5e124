export { PendingShare, shareLifetimeMinutes } from "./pending-share";
export type { Share, SharedCopies } from "./pending-share";
