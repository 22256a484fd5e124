import type { ConversationDetail } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { Header, Screen } from "../../components";
import { Unloaded } from "../people/Unloaded";
import { ChatGone } from "./ChatGone";
import { useChatInfo } from "./useChatInfo";

interface Props {
    children: (group: ConversationDetail) => ReactNode;
    conversationId: string;
    title: string;
}

/** Draws a screen once its group has loaded, and for as long as the user may see it. */
export function WithGroup({
    children,
    conversationId,
    title,
}: Props): ReactNode {
    const { detail, isGone } = useChatInfo(conversationId);
    if (isGone) return <ChatGone title={title} />;
    if (detail.data) return children(detail.data);
    return (
        <Screen header={<Header title={title} />}>
            <Unloaded source={detail} />
        </Screen>
    );
}
