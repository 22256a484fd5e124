import type { Desktop } from "./desktop";
import type { PickedFile } from "@care-chat/core/attachments";

import { asPickedFile } from "./sources";

type Listeners = {
    [Name in keyof WindowEventMap]?: (event: WindowEventMap[Name]) => void;
};

export const desktop: Desktop = {
    listenForFiles: ({ onDragging, onFiles }) =>
        listen({
            dragleave(event) {
                if (!event.relatedTarget) onDragging(false);
            },
            dragover(event) {
                if (!holdsFiles(event.dataTransfer)) return;
                event.preventDefault();
                onDragging(true);
            },
            drop(event) {
                onDragging(false);
                if (!holdsFiles(event.dataTransfer)) return;
                event.preventDefault();
                onFiles(filesOf(event.dataTransfer));
            },
            paste(event) {
                const pasted = event.clipboardData;
                if (!holdsFiles(pasted) || isCopiedText(pasted)) return;
                event.preventDefault();
                onFiles(filesOf(pasted));
            },
        }),
    listenForKeys: (onKey) =>
        listen({
            keydown({ altKey, ctrlKey, key, metaKey, target }) {
                const isTyping =
                    target instanceof HTMLTextAreaElement ||
                    target instanceof HTMLInputElement;
                if (!isTyping && !altKey && !ctrlKey && !metaKey) onKey(key);
            },
        }),
};

function listen(listeners: Listeners): () => void {
    const controller = new AbortController();
    for (const [name, listener] of Object.entries(listeners))
        window.addEventListener(name, listener as EventListener, {
            capture: true,
            signal: controller.signal,
        });
    return () => {
        controller.abort();
    };
}

function holdsFiles(transfer: DataTransfer | null): transfer is DataTransfer {
    return transfer?.types.includes("Files") ?? false;
}

/** Word and Excel put a picture of the selection beside its text. */
function isCopiedText({ types }: DataTransfer): boolean {
    return types.includes("text/plain") && types.includes("text/html");
}

function filesOf({ files }: DataTransfer): PickedFile[] {
    return Array.from(files, (file) =>
        asPickedFile({
            mimeType: file.type,
            name: file.name,
            size: file.size,
            uri: URL.createObjectURL(file),
        }),
    );
}
