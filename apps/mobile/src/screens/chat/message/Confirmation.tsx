import type { ChatMessage } from "@care-chat/core";
import type { ReactNode } from "react";

import { useClient } from "@care-chat/core/react";
import { confirmationDuty } from "@care-chat/core/transcript";

import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import {
    Button,
    Icon,
    ProgressBar,
    Text,
    Touchable,
} from "../../../components";
import { announce } from "../../../lib/announce";
import { feel } from "../../../lib/haptics";
import { colors, space } from "../../../theme";
import { words } from "../../../words";
import { useChatCommands } from "../ChatContext";
import { succeeds } from "../succeeds";
import { timeBeside } from "./Stamp";

const labels = words.chat.confirmation;

export function RequestLabel({ message }: { message: ChatMessage }): ReactNode {
    const withdrawnAt = message.confirmation?.withdrawnAt;
    const ink = withdrawnAt ? "warningText" : "textSoft";
    return (
        <View style={styles.line}>
            <Icon
                color={ink}
                name={withdrawnAt ? "close-circle-outline" : "checkbox-outline"}
                size={16}
            />
            <Text color={ink} style={styles.fill} variant="label">
                {withdrawnAt
                    ? labels.withdrawn(
                          timeBeside(withdrawnAt, message.createdAt),
                      )
                    : labels.requested}
            </Text>
        </View>
    );
}

export function ConfirmationPanel({
    asked,
    confirmed,
    message,
    withdrawnAt,
}: NonNullable<ChatMessage["confirmation"]> & {
    message: ChatMessage;
}): ReactNode {
    const { openConfirmations } = useChatCommands();
    const progress = labels.progress(confirmed, asked);
    const isComplete = asked > 0 && confirmed >= asked && !withdrawnAt;
    return (
        <View style={styles.panel}>
            <Touchable
                label={progress}
                onPress={() => {
                    openConfirmations(message.id);
                }}
                style={styles.progress}
            >
                <View style={styles.line}>
                    <Text
                        color={isComplete ? "success" : "textSoft"}
                        style={styles.fill}
                        variant="secondaryStrong"
                    >
                        {progress}
                    </Text>
                    <Icon color="textMuted" name="chevron-forward" size={16} />
                </View>
                <View aria-hidden>
                    <ProgressBar
                        color={withdrawnAt ? "textMuted" : "success"}
                        fraction={asked && confirmed / asked}
                        label={progress}
                    />
                </View>
            </Touchable>
            {!withdrawnAt && <Duty message={message} />}
        </View>
    );
}

function Duty({ message }: { message: ChatMessage }): ReactNode {
    const { chats, messages, userId } = useClient();
    const [step, setStep] = useState<"confirmed" | "confirming">();
    // Only the answer is selected: the chat itself changes with every message.
    const { data: duty = "none" } = useQuery({
        ...chats.query,
        select: (all) => {
            const chat = all.find(({ id }) => id === message.conversationId);
            return chat ? confirmationDuty(message, chat, userId) : "none";
        },
    });

    async function confirm(): Promise<void> {
        setStep("confirming");
        const isConfirmed = await succeeds(messages.confirm(message.id));
        setStep(isConfirmed ? "confirmed" : undefined);
        if (!isConfirmed) return;
        feel("success");
        announce(labels.doneAloud);
    }

    if (duty === "none") return null;
    if (duty === "open" && step !== "confirmed")
        return (
            <Button
                busy={step === "confirming"}
                icon="checkmark"
                label={labels.confirm}
                onPress={() => void confirm()}
                style={styles.button}
            />
        );
    return (
        <View style={styles.line}>
            <Icon color="success" name="checkmark-circle" size={18} />
            <Text color="success" style={styles.fill} variant="secondary">
                {labels.done}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    button: { marginVertical: space.xs },
    fill: { flexGrow: 1, flexShrink: 1 },
    line: { alignItems: "center", flexDirection: "row", gap: 6 },
    panel: { borderTopColor: colors.outline, borderTopWidth: 1 },
    progress: { gap: 6, justifyContent: "center", paddingVertical: space.sm },
});
