export { desktop } from "./desktop";
export { openDocument } from "./openDocument";
export { pickAvatarPhoto } from "./pickAvatarPhoto";
export { pickers } from "./pickers";
export { recoverPhotos, withRecovery } from "./recovery";
export type { Destination, Source } from "./sources";
export { tools } from "./tools";
