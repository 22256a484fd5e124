import type { Attaching } from "../useAttaching";
import type { PendingItem } from "@care-chat/core/attachments";
import type { ReactNode } from "react";

import { turnClockwise } from "@care-chat/core/attachments";

import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Overlay, Text } from "../../../components";
import { words } from "../../../words";
import { typeAndSize } from "../describe";
import { Pager } from "../Pager";
import { StageHeader } from "../StageHeader";
import { BlackOutEditor } from "./BlackOutEditor";
import { CaptionBar } from "./CaptionBar";
import { PreviewPage } from "./PreviewPage";
import { Strip } from "./Strip";
import { Tools } from "./Tools";

interface Props {
    attaching: Attaching;
    conversationId: string;
    onAdd: () => void;
}

export function Preview({
    attaching,
    conversationId,
    onAdd,
}: Props): ReactNode {
    const { isSending, items, set } = attaching;
    const [index, show] = useShownItem(items);
    const [covering, setCovering] = useState<null | PendingItem>(null);
    const isTyping = useKeyboardState(({ isVisible }) => isVisible);
    const item = items[index];
    if (!item) return null;
    const leave = (): void => void attaching.leave();
    const file = item.file ?? item.picked;

    return (
        <>
            <Overlay label={words.attachments.preview.title} onClose={leave}>
                <StageHeader
                    onClose={leave}
                    subtitle={
                        item.isPreparing
                            ? words.attachments.preview.preparing
                            : typeAndSize(file)
                    }
                    title={file.fileName}
                >
                    <Text color="textSoft" variant="secondaryStrong">
                        {words.attachments.position(index + 1, items.length)}
                    </Text>
                </StageHeader>
                <Pager
                    index={index}
                    items={items}
                    onShow={show}
                    renderPage={(page) => <PreviewPage item={page} />}
                />
                <View
                    style={[
                        styles.tools,
                        isTyping && styles.hidden,
                        isSending && styles.inert,
                    ]}
                >
                    <Tools
                        canEdit={item.unedited?.kind === "image"}
                        count={items.length}
                        index={index}
                        onBlackOut={() => {
                            setCovering(item);
                        }}
                        onMove={(toIndex) => {
                            set.move(item.id, toIndex);
                        }}
                        onRotate={() => {
                            set.edit(item.id, turnClockwise(item.edit));
                        }}
                    />
                    <Strip
                        index={index}
                        items={items}
                        onAdd={onAdd}
                        onRemove={attaching.remove}
                        onShow={show}
                    />
                </View>
                <CaptionBar
                    attaching={attaching}
                    conversationId={conversationId}
                    onShow={show}
                />
            </Overlay>
            {covering?.unedited && (
                <BlackOutEditor
                    edit={covering.edit}
                    onClose={() => {
                        setCovering(null);
                    }}
                    onSave={(edit) => {
                        set.edit(covering.id, edit);
                    }}
                    photo={covering.unedited}
                />
            )}
        </>
    );
}

/** Follows an item as it moves, stays in place when it is removed, and goes to the first of any new ones. */
function useShownItem(
    items: readonly PendingItem[],
): [number, (item: PendingItem) => void] {
    const [before, setBefore] = useState(items);
    const [shownId, setShownId] = useState(items[0]?.id);
    const indexIn = (list: readonly PendingItem[]): number =>
        list.findIndex(({ id }) => id === shownId);
    if (before !== items) {
        setBefore(items);
        const next =
            items[before.length] ??
            items[indexIn(items)] ??
            items[indexIn(before)] ??
            items.at(-1);
        setShownId(next?.id);
    }
    return [
        Math.max(0, indexIn(items)),
        ({ id }) => {
            setShownId(id);
        },
    ];
}

const styles = StyleSheet.create({
    hidden: { display: "none" },
    inert: { pointerEvents: "none" },
    tools: { flexShrink: 1, overflow: "hidden" },
});
