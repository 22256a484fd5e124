import { limits } from "@care-chat/protocol";

export const chat = {
    actions: {
        copied: "Copied",
        copy: "Copy",
        copyFailed: "This could not be copied.",
        delete: "Delete",
        discard: "Delete",
        edit: "Edit",
        open: (sender: string, time: string): string =>
            `Message actions, ${sender}, ${time}`,
        pin: "Pin",
        reply: "Reply",
        retry: "Retry",
        title: "Message",
        unpin: "Unpin",
        withdraw: "Withdraw",
    },
    composer: {
        asking: "Everyone will be asked to confirm",
        askToConfirm: "Ask to confirm",
        cancelEdit: "Cancel editing",
        cancelReply: "Cancel reply",
        editing: "Editing your message",
        editLabel: "Edit message",
        label: "Message",
        mentionPicker: "Mention a member",
        replyingTo: (name: string): string => `Replying to ${name}`,
        saveEdit: "Save changes",
        send: "Send",
        tooLong: `Too long to send. Use at most ${limits.textLength} characters.`,
    },
    confirmation: {
        confirm: "Confirm",
        confirmed: "Confirmed",
        done: "You confirmed",
        doneAloud: "Confirmation sent",
        nobodyAsked: "Everyone who was asked has left the group.",
        outstanding: "Outstanding",
        progress: (confirmed: number, asked: number): string =>
            `${confirmed} of ${asked} confirmed`,
        remind: "Remind outstanding",
        reminded: "Reminder sent",
        requested: "Please confirm",
        toConfirm: (count: number): string =>
            count === 1
                ? "1 message awaits your confirmation"
                : `${count} messages await your confirmation`,
        withdrawn: (when: string): string => `Withdrawn · ${when}`,
    },
    deactivated: "Account deactivated",
    empty: {
        hint: "Write the first message below.",
        title: "No messages yet",
    },
    gone: {
        back: "Back to chats",
        header: "Chat",
        hint: "You are not a member of this chat. If you need it, ask its owner or an admin to add you.",
        title: "Chat not available",
    },
    header: {
        info: (title: string, subtitle: string): string =>
            `Chat info: ${[title, subtitle].filter(Boolean).join(", ")}`,
        members: (count: number): string =>
            count === 1 ? "1 member" : `${count} members`,
        typing: ([first = "", second = "", ...rest]: string[]): string => {
            if (!second) return `${first} is typing…`;
            return rest.length === 0
                ? `${first} and ${second} are typing…`
                : `${first} and ${rest.length + 1} others are typing…`;
        },
    },
    list: {
        arrived: (sender: string): string => `${sender} sent a message`,
        jumpToLatest: (arrivals: number): string =>
            arrivals ? `Jump to latest, ${arrivals} new` : "Jump to latest",
        label: "Messages",
        newMessages: "New messages",
        pageFailed: "Could not load more. Tap to try again",
    },
    message: {
        deletedBy: (name: string, when: string): string =>
            `Deleted by ${name} · ${when}`,
        edited: "edited",
        failed: "Not sent. Tap to retry",
        failedAloud: "A message could not be sent",
        linkFailed: "No app on this device can open that.",
        notSent: "Not sent",
        queued: "Queued",
        sending: "Sending",
        sent: "Sent",
        waited: (written: string, sent: string): string =>
            `Written ${written} · sent ${sent}`,
    },
    pin: {
        by: (name: string): string => `Pinned · ${name}`,
        title: "Pinned",
    },
    questions: {
        delete: {
            confirmLabel: "Delete for everyone",
            message:
                "Its text and files are removed for everyone. The chat will show who deleted it, and when.",
            title: "Delete this message?",
        },
        discard: {
            confirmLabel: "Delete",
            message: "It has not been sent, so nobody will get it.",
            title: "Delete this message?",
        },
        replacePin: {
            confirmLabel: "Pin this one",
            message: "A group has one pinned message.",
            title: "Replace the pinned message?",
        },
        unpin: {
            confirmLabel: "Unpin",
            message:
                "The bar goes for everyone. The message stays in the chat.",
            title: "Unpin this message?",
        },
        withdraw: {
            confirmLabel: "Withdraw",
            message:
                "Colleagues have confirmed it, so the text stays, struck through, and the group is told.",
            title: "Withdraw this message?",
        },
    },
    quote: {
        failed: "Could not be loaded. Tap to try again",
        hidden: "Not available to you",
        title: "Earlier message",
    },
    search: {
        field: "Search messages",
        hint: "Type a word, a name or a room number.",
        nothing: (query: string): string =>
            `No message in this chat contains “${query}”. Try fewer or shorter words.`,
        nothingTitle: "No results",
        title: "Search in this chat",
    },
} as const;
