import { shareLifetimeMinutes } from "@care-chat/core/share";

export const share = {
    cancel: "Cancel sharing",
    files: (count: number): string => `${count} files`,
    nothing: {
        hint: `A share waits here for ${shareLifetimeMinutes} minutes. Share it again from the other app.`,
        title: "Nothing to share",
    },
    readOnly: "This chat is closed to new messages. Pick another.",
    signInFirst: "Sign in to choose a chat for what you shared.",
    subtitle: "Nothing is sent yet",
    text: "Text",
    title: "Share to a chat",
    unnamedFile: "Shared file",
    unreadable:
        "Nothing readable came from the other app. Save it there, then attach it in a chat.",
} as const;
