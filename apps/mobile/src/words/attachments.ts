import { limits } from "@care-chat/protocol";

const counted = (count: number, one: string, many: string): string =>
    count === 1 ? `1 ${one}` : `${count} ${many}`;

export const attachments = {
    attach: "Attach",
    blackOut: {
        done: "Done",
        hint: "Drag over a face or a wristband, or tap it. What you cover never leaves this device.",
        leave: {
            cancelLabel: "Keep editing",
            confirmLabel: "Discard changes",
            message: "The photo goes back to how it was when you opened it.",
            title: "Discard these changes?",
        },
        photo: (boxes: number): string =>
            `Photo with ${counted(boxes, "box", "boxes")}`,
        title: "Black out",
        undo: "Undo",
    },
    cameraDenied: {
        message:
            "Care Chat needs the camera to take a photo for your colleagues. Allow it in the settings, then try again.",
        title: "The camera is switched off for this app",
    },
    document: {
        cancelDownload: (name: string): string => `Stop downloading ${name}`,
        downloading: (name: string): string => `Downloading ${name}`,
        handOver: {
            confirmLabel: "Open",
            message:
                "Opening a file hands a copy to another app. Care Chat cannot protect or delete that copy, so take care on a shared device.",
            title: "This leaves Care Chat",
        },
        noViewer: "No app on this device can open this kind of file.",
        open: (name: string, details: string): string =>
            `Open ${name}, ${details}`,
        unknownType: "File",
    },
    drop: (chat: string): string => `Drop to attach for ${chat}`,
    menu: {
        camera: { description: "Take a photo now", label: "Camera" },
        document: {
            description: `Any file up to ${limits.fileBytes / 2 ** 20} MB`,
            label: "Document",
        },
        gallery: {
            description: `Pick up to ${limits.attachmentsPerMessage} photos`,
            label: "Gallery",
        },
    },
    pickFailed:
        "That could not be opened. If you picked several, try them one by one.",
    position: (position: number, count: number): string =>
        `${position} of ${count}`,
    preview: {
        add: "Add more",
        caption: "Caption",
        captionTooLong: "Shorten the caption to send.",
        earlier: "Move earlier",
        flagged: (count: number): string =>
            `Remove the ${count === 1 ? "marked file" : `${count} marked files`} to send.`,
        later: "Move later",
        leave: (count: number) =>
            ({
                cancelLabel: "Keep editing",
                confirmLabel: "Discard",
                message: `${counted(count, "item", "items")} will not be sent. Photos taken with the camera here are kept nowhere else.`,
                title: "Discard without sending?",
            }) as const,
        members: (count: number): string => counted(count, "member", "members"),
        needsConnection: "Reconnect to open this photo.",
        preparing: "Preparing",
        rotate: "Rotate",
        send: "Send",
        show: (name: string, position: string, note?: string): string =>
            [name, position, note].filter(Boolean).join(", "),
        showFlagged: "Show",
        title: "Preview",
        to: (chat: string): string => `To ${chat}`,
    },
    sending: {
        cancel: "Cancel sending",
        progress: (done: number, count: number): string =>
            count === 1
                ? "Uploading"
                : `Uploading ${Math.min(done + 1, count)} of ${count}`,
        stopped: {
            cancelLabel: "Keep for later",
            confirmLabel: "Discard",
            message:
                "Discard the message, or keep it unsent on this device. Photos taken with the camera here are kept nowhere else.",
            title: "Sending stopped",
        },
        uploading: (name: string): string => `Uploading ${name}`,
        waiting: (count: number): string =>
            `${counted(count, "item", "items")} waiting`,
    },
    shared: {
        all: "All photos and files",
        empty: {
            file: "Files sent in this chat appear here.",
            image: "Photos sent in this chat appear here.",
        },
        kinds: { file: "Files", image: "Photos" },
        photoFrom: (sender: string, time: string): string =>
            `Photo from ${sender}, ${time}`,
        title: "Shared media",
    },
    sizeUnits: ["B", "KB", "MB", "GB"],
    tooMany: `Max ${limits.attachmentsPerMessage} items`,
    viewer: {
        next: "Next photo",
        photo: (position: number, count: number): string =>
            count === 1 ? "Photo" : `Photo ${position} of ${count}`,
        previous: "Previous photo",
        title: "Photo viewer",
        zoomIn: "Zoom in",
        zoomOut: "Zoom out",
    },
} as const;
