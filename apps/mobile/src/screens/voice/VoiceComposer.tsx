import type { DraftContent } from "@care-chat/core";
import type { ReactNode } from "react";

import { useClient } from "@care-chat/core/react";
import { isRunning } from "@care-chat/core/voice";

import { useStore } from "@nanostores/react";
import { StyleSheet, View } from "react-native";

import { toast } from "../../components";
import { feel } from "../../lib/haptics";
import { words } from "../../words";
import { MicrophoneButton } from "./MicrophoneButton";
import { HandsFreeBar, HoldingBar } from "./RecordingBars";
import { ReviewBar } from "./ReviewBar";
import { useRecorder } from "./useRecorder";
import { useStayAwake } from "./useStayAwake";

interface Props {
    /** The row for writing, which gets all the width beside the microphone. */
    children: ReactNode;
    conversationId: string;
    /** The quote and the request to confirm go with the voice message; the text does not. */
    getDraft: () => DraftContent;
    onSent: () => void;
    showMicrophone: boolean;
}

export function VoiceComposer({
    children,
    conversationId,
    getDraft,
    onSent,
    showMicrophone,
}: Props): ReactNode {
    const { outbox } = useClient();
    const recorder = useRecorder(conversationId);
    const state = useStore(recorder.$state);
    const isHolding = state.phase === "holding";
    const isReplaced = !isHolding && state.phase !== "idle";
    useStayAwake(isRunning(state));

    async function send(): Promise<void> {
        const { needsConfirmation, replyToId } = getDraft();
        const result = await recorder.send((file) =>
            outbox.send({
                conversationId,
                files: [file],
                needsConfirmation,
                replyToId,
            }),
        );
        if (!result) return;
        feel(result.ok ? "send" : "failure");
        if (result.ok) onSent();
        else {
            const { code, message } = result.failure;
            toast(
                code === "unexpected" ? words.voice.notPrepared : message,
                "warning",
            );
        }
    }

    return (
        <View>
            <View style={[styles.row, isReplaced && styles.gone]}>
                <View style={styles.writing}>
                    {/* It keeps its place and its keyboard, so that nothing moves under the finger. */}
                    <View style={isHolding && styles.unseen}>{children}</View>
                    {isHolding && <HoldingBar heard={state} />}
                </View>
                {(showMicrophone || isHolding) && (
                    <MicrophoneButton phase={state.phase} recorder={recorder} />
                )}
            </View>
            {isReplaced &&
                ("note" in state ? (
                    <ReviewBar
                        isSending={state.phase === "sending"}
                        note={state.note}
                        onDiscard={() => {
                            recorder.dispatch({ type: "discard" });
                        }}
                        onSend={() => void send()}
                    />
                ) : (
                    <HandsFreeBar
                        heard={state}
                        isPaused={state.phase === "paused"}
                        recorder={recorder}
                    />
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    gone: { display: "none" },
    row: { alignItems: "flex-end", flexDirection: "row" },
    unseen: { opacity: 0, pointerEvents: "none" },
    writing: { flex: 1 },
});
