export * from "./colors";
export * from "./mark";
export * from "./metrics";
export * from "./typography";
