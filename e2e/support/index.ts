export { expectAccessible } from "./accessibility";
export type { Colleague } from "./colleague";
export { cutConnection, goOffline, goOnline } from "./devices";
export { openChat, signIn, test } from "./fixtures";
export { expect } from "@playwright/test";
