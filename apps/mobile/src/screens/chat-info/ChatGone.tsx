import type { ReactNode } from "react";

import { Button, EmptyState, Header, Screen } from "../../components";
import { showChatList } from "../../navigation/actions";
import { words } from "../../words";

const say = words.groups.info;

export function ChatGone({ title }: { title: string }): ReactNode {
    return (
        <Screen header={<Header title={title} />}>
            <EmptyState hint={say.gone} title={say.goneTitle}>
                <Button
                    label={say.toChats}
                    onPress={showChatList}
                    variant="secondary"
                />
            </EmptyState>
        </Screen>
    );
}
