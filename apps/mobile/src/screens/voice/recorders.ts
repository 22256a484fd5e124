import type { Client } from "@care-chat/core";

import { Recorder } from "@care-chat/core/voice";

import { device } from "../../lib/device";
import { microphone } from "../../lib/voice/microphone";
import { tell } from "./tell";

// A recording waits in its chat, like a draft, for as long as its user is signed in.
const recorders = new WeakMap<Client, Map<string, Recorder>>();

export function recorderFor(client: Client, conversationId: string): Recorder {
    const byChat = recorders.get(client) ?? track(client);
    const recorder =
        byChat.get(conversationId) ?? new Recorder(microphone, tell);
    byChat.set(conversationId, recorder);
    return recorder;
}

/** Signing out or closing the tab would lose these, so ask first. */
export function countUnsentRecordings(client: Client): number {
    return [...(recorders.get(client)?.values() ?? [])].filter(
        ({ $state }) => $state.get().phase !== "idle",
    ).length;
}

function track(client: Client): Map<string, Recorder> {
    const byChat = new Map<string, Recorder>();
    recorders.set(client, byChat);
    microphone.prepare?.();
    client.chats.events.on("dropped", (conversationId) => {
        byChat.get(conversationId)?.dispatch({ type: "discard" });
    });
    const stopWaiting = device.$session.listen(() => {
        stopWaiting();
        for (const recorder of byChat.values())
            recorder.dispatch({ type: "discard" });
    });
    return byChat;
}
