import type { ScreenProps } from "../../navigation/types";
import type { Conversation } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { useClient, usePersonLookup } from "@care-chat/core/react";

import { useStore } from "@nanostores/react";
import { useCallback, useEffect } from "react";

import { EmptyState, Header, Screen, toast } from "../../components";
import { openChat } from "../../navigation/actions";
import { words } from "../../words";
import { ChatPicker } from "../chat-list/ChatPicker";
import { pendingShare } from "./pendingShare";
import { ShareSummary } from "./ShareSummary";

export function ShareScreen({ navigation }: ScreenProps<"Share">): ReactNode {
    const client = useClient();
    const personOf = usePersonLookup();
    const share = useStore(pendingShare.$share);

    useEffect(
        () =>
            navigation.addListener("beforeRemove", () => {
                pendingShare.cancel();
            }),
        [navigation],
    );

    const pick = useCallback(
        ({ id, peerId }: Conversation) => {
            if (personOf(peerId ?? "")?.status === "deactivated")
                toast(words.share.readOnly, "warning");
            else if (pendingShare.deliver(client, id)) openChat(id);
        },
        [client, personOf],
    );

    const { nothing, subtitle, title } = words.share;
    return share ? (
        <Screen
            header={<Header subtitle={subtitle} title={title} />}
            layout="column"
        >
            <ShareSummary share={share} />
            <ChatPicker onPick={pick} />
        </Screen>
    ) : (
        <Screen header={<Header title={title} />}>
            <EmptyState {...nothing} />
        </Screen>
    );
}
