import { createContext, use } from "react";

/** What a message may ask of its screen. It never changes, so it draws no row again. */
export interface ChatCommands {
    jumpTo: (seq: number) => void;
    openConfirmations: (messageId: string) => void;
    openMenu: (messageId: string) => void;
}

export const ChatContext = createContext<ChatCommands | null>(null);

export function useChatCommands(): ChatCommands {
    const commands = use(ChatContext);
    if (!commands) throw new Error("This belongs inside a chat.");
    return commands;
}
