import type { ReactNode } from "react";

import { Row, Sheet } from "../../components";
import { goTo } from "../../navigation/actions";

interface Props {
    onClose: () => void;
    open: boolean;
}

export function NewChatSheet({ onClose, open }: Props): ReactNode {
    const leaveFor = (screen: "NewDirect" | "NewGroup") => () => {
        onClose();
        goTo(screen);
    };
    return (
        <Sheet onClose={onClose} open={open} title="New chat">
            <Row
                icon="person-outline"
                label="Direct message"
                onPress={leaveFor("NewDirect")}
            />
            <Row
                icon="people-outline"
                label="New group"
                onPress={leaveFor("NewGroup")}
            />
        </Sheet>
    );
}
