import { shareLifetimeMinutes } from "@care-chat/core/share";

export const share = {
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
} as const;
