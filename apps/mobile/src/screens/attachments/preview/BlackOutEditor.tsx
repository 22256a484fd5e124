import type { OutgoingFile } from "@care-chat/core";
import type { PhotoEdit, Point, Rect, Size } from "@care-chat/core/attachments";
import type { ReactNode } from "react";

import {
    boxFromDrag,
    fitInside,
    turnedSize,
} from "@care-chat/core/attachments";

import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, State } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import { Button, confirm, Overlay, Text } from "../../../components";
import { feel } from "../../../lib/haptics";
import { colors, size, space } from "../../../theme";
import { words } from "../../../words";
import { Measured } from "../Measured";
import { Picture } from "../Picture";
import { StageHeader } from "../StageHeader";

interface Props {
    edit: PhotoEdit;
    onClose: () => void;
    onSave: (edit: PhotoEdit) => void;
    /** Without `edit`, so that earlier boxes can still be undone. */
    photo: OutgoingFile;
}

export function BlackOutEditor({
    edit,
    onClose,
    onSave,
    photo,
}: Props): ReactNode {
    const { blackOut } = words.attachments;
    const [boxes, setBoxes] = useState(edit.boxes);

    async function leave(): Promise<void> {
        const isUnchanged =
            boxes.length === edit.boxes.length &&
            boxes.at(-1) === edit.boxes.at(-1);
        if (
            isUnchanged ||
            (await confirm({ ...blackOut.leave, destructive: true }))
        )
            onClose();
    }

    return (
        <Overlay label={blackOut.title} onClose={() => void leave()}>
            <StageHeader onClose={() => void leave()} title={blackOut.title} />
            <Measured>
                {(stage) => (
                    <Easel
                        edit={{ ...edit, boxes }}
                        onBox={(box) => {
                            feel("pick");
                            setBoxes((earlier) => [...earlier, box]);
                        }}
                        photo={photo}
                        stage={stage}
                    />
                )}
            </Measured>
            <View style={styles.footer}>
                <Text centered variant="secondary">
                    {blackOut.hint}
                </Text>
                <View style={styles.buttons}>
                    <Button
                        disabled={boxes.length === 0}
                        icon="arrow-undo-outline"
                        label={blackOut.undo}
                        onPress={() => {
                            setBoxes(boxes.slice(0, -1));
                        }}
                        style={styles.button}
                        variant="secondary"
                    />
                    <Button
                        icon="checkmark"
                        label={blackOut.done}
                        onPress={() => {
                            onSave({ ...edit, boxes });
                            onClose();
                        }}
                        style={styles.button}
                    />
                </View>
            </View>
        </Overlay>
    );
}

function Easel({
    edit: { boxes, quarterTurns },
    onBox,
    photo: { height = 1, uri, width = 1 },
    stage,
}: Pick<Props, "edit" | "photo"> & {
    onBox: (box: Rect) => void;
    stage: Size;
}): ReactNode {
    const [drag, setDrag] = useState<null | Rect>(null);
    const from = useSharedValue<Point>({ x: 0, y: 0 });
    // The margin lets a drag start outside the photo, to cover something at its very edge.
    const shown = fitInside(turnedSize({ height, width }, quarterTurns), {
        height: stage.height - 2 * space.md,
        width: stage.width - 2 * space.md,
    });
    const onPhoto = ({ x, y }: Point): Point => ({
        x: x - (stage.width - shown.width) / 2,
        y: y - (stage.height - shown.height) / 2,
    });
    const boxTo = (to: Point): null | Rect =>
        boxFromDrag(onPhoto(from.get()), onPhoto(to), shown);

    const pan = Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(({ x, y }) => {
            from.set({ x, y });
        })
        .onUpdate((to) => {
            setDrag(boxTo(to));
        })
        .onFinalize((to) => {
            setDrag(null);
            const box = to.state !== State.CANCELLED && boxTo(to);
            if (box) onBox(box);
        });

    return (
        <GestureDetector gesture={pan}>
            <View collapsable={false} style={[stage, styles.centre]}>
                <View
                    accessible
                    aria-label={words.attachments.blackOut.photo(boxes.length)}
                    role="img"
                    style={[shown, styles.centre]}
                >
                    <View
                        style={[
                            turnedSize(shown, quarterTurns),
                            {
                                position: "absolute",
                                transform: [
                                    { rotate: `${quarterTurns * 90}deg` },
                                ],
                            },
                        ]}
                    >
                        <Picture fit="contain" uri={uri} />
                    </View>
                    {[...boxes, ...(drag ? [drag] : [])].map((box, index) => (
                        <View
                            key={index}
                            style={[
                                styles.box,
                                {
                                    height: box.height * shown.height,
                                    left: box.x * shown.width,
                                    top: box.y * shown.height,
                                    width: box.width * shown.width,
                                },
                            ]}
                        />
                    ))}
                </View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    box: {
        backgroundColor: colors.black,
        // Shows the box against a dark photo. It is not part of what is sent.
        borderColor: colors.control,
        borderWidth: 1,
        position: "absolute",
    },
    button: { flex: 1 },
    buttons: { flexDirection: "row", gap: space.md },
    centre: { alignItems: "center", justifyContent: "center" },
    footer: {
        alignSelf: "center",
        gap: space.md,
        maxWidth: size.sheet,
        padding: space.gutter,
        width: "100%",
    },
});
