const honorific = /^(dr|mr|mrs|ms|prof|sr|\p{L}+\.)$/iu;

export const chatList = {
    copied: "Copied",
    copy: "Copy",
    damaged:
        "An unsent message was damaged on this device. Check your last chats, and write it again.",
    discard: "Discard",
    discardMessage: "It was never sent, and this is the only copy.",
    discardTitle: "Discard this message?",
    draft: "Draft: ",
    empty: "No conversations yet. Start a chat with a colleague.",
    failed: "Not sent",
    from: (sender: string, preview: string): string => `${sender}: ${preview}`,
    mentioned: "You were mentioned",
    muted: "Muted",
    newChat: "New chat",
    noMatch: (query: string): string => `No chat has “${query}” in its title.`,
    noMessages: "No messages yet",
    offline: "Offline – messages will send when connected",
    pickChat: "Pick a chat from the list, or start one with the + button.",
    pickChatTitle: "No chat open",
    search: "Search chats",
    settings: "Settings",
    /** "Ben" for "Ben Carter", but all of "Dr Amara Okafor". */
    shortName: (name: string): string => {
        const [first = name] = name.split(" ");
        return honorific.test(first) ? name : first;
    },
    someone: "Someone",
    stranded: (preview: string): string =>
        `Not sent, because you are no longer in that chat: “${preview}”`,
    title: "Chats",
    toConfirm: "To confirm",
    unread: (count: number): string => `${count} unread`,
    unreadChats: (count: number): string => `${count} with new messages`,
    waiting: "Waiting to send",
} as const;
