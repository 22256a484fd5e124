import { atom } from "nanostores";

/** Null until the system has answered. */
export const $alertPermission = atom<"denied" | "granted" | "unasked" | null>(
    null,
);

/** Android may then close the connection of a phone that lies idle. */
export const $isSavingBattery = atom(false);

/** The chat whose alert was tapped, until the app has opened it. */
export const $tappedChatId = atom<null | string>(null);
