import type { IconName } from "../../components";
import type { Source } from "../../lib/attachments";
import type { ReactNode } from "react";

import { Row, Sheet } from "../../components";
import { words } from "../../words";

const sources: [Source, IconName][] = [
    ["camera", "camera-outline"],
    ["gallery", "images-outline"],
    ["document", "document-outline"],
];

interface Props {
    onClose: () => void;
    onPick: (source: Source) => void;
    open: boolean;
}

export function SourceMenu({ onClose, onPick, open }: Props): ReactNode {
    return (
        <Sheet onClose={onClose} open={open} title={words.attachments.attach}>
            {sources.map(([source, icon]) => (
                <Row
                    icon={icon}
                    key={source}
                    onPress={() => {
                        onClose();
                        onPick(source);
                    }}
                    {...words.attachments.menu[source]}
                />
            ))}
        </Sheet>
    );
}
