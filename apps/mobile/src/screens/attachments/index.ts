export { AttachButton } from "./AttachButton";
export { AttachmentsHost } from "./AttachmentsHost";
export { fileIcon, formatSize } from "./describe";
export { AttachmentSet } from "./received/AttachmentSet";
export { SharedMediaSection } from "./SharedMediaSection";
