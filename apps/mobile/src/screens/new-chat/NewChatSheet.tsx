import type { ReactNode } from "react";

import { Row, Sheet } from "../../components";
import { goTo } from "../../navigation/actions";
import { words } from "../../words";

interface Props {
    onClose: () => void;
    open: boolean;
}

const say = words.groups.newChat;

export function NewChatSheet({ onClose, open }: Props): ReactNode {
    const leaveFor = (screen: "NewDirect" | "NewGroup") => () => {
        onClose();
        goTo(screen);
    };
    return (
        <Sheet onClose={onClose} open={open} title={say.title}>
            <Row
                chevron
                description={say.directHint}
                icon="person-outline"
                label={say.direct}
                onPress={leaveFor("NewDirect")}
            />
            <Row
                chevron
                description={say.groupHint}
                icon="people-outline"
                label={say.group}
                onPress={leaveFor("NewGroup")}
            />
        </Sheet>
    );
}
