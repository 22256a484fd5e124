import type { PickedFile } from "@care-chat/core/attachments";

type Stop = () => void;

export interface FileListeners {
    onDragging: (isOverWindow: boolean) => void;
    onFiles: (files: PickedFile[]) => void;
}

/** What only a browser has. Each listens until its result is called. */
export interface Desktop {
    listenForFiles: (listeners: FileListeners) => Stop;
    /** By `KeyboardEvent.key`. Keys typed into a field are left to it. */
    listenForKeys: (onKey: (key: string) => void) => Stop;
}

const never = (): Stop => () => undefined;

export const desktop: Desktop = {
    listenForFiles: never,
    listenForKeys: never,
};
