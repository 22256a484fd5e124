export * from "./chats";
export * from "./client";
export * from "./media";
export * from "./members";
export * from "./messages";
