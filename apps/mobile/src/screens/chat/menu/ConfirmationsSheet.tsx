import type { ChatMessage } from "@care-chat/core";
import type { Confirmation } from "@care-chat/protocol";
import type { ReactNode } from "react";

import {
    useClient,
    useConfirmations,
    useMe,
    usePerson,
} from "@care-chat/core/react";
import { ownsOpenRequest } from "@care-chat/protocol";

import { useState } from "react";
import { SectionList, StyleSheet, View } from "react-native";

import {
    Button,
    EmptyState,
    ErrorState,
    Icon,
    LoadingState,
    PersonAvatar,
    Section,
    Sheet,
    Text,
    toast,
} from "../../../components";
import { formatDayAndTime } from "../../../lib/dates";
import { size, space } from "../../../theme";
import { words } from "../../../words";
import { succeeds } from "../succeeds";

interface Props {
    message: ChatMessage;
    onClose: () => void;
}

const labels = words.chat.confirmation;

export function ConfirmationsSheet(props: Props): ReactNode {
    const { asked = 0, confirmed = 0 } = props.message.confirmation ?? {};
    return (
        <Sheet
            onClose={props.onClose}
            open
            tall
            title={labels.progress(confirmed, asked)}
        >
            <Text color="textMuted" numberOfLines={2}>
                {props.message.text}
            </Text>
            <Answers {...props} />
        </Sheet>
    );
}

function Answers({ message, onClose }: Props): ReactNode {
    const { messages } = useClient();
    const me = useMe();
    const [isReminding, setIsReminding] = useState(false);
    const { data, error, refetch } = useConfirmations(
        message.conversationId,
        message.id,
    );
    if (!data)
        return error ? (
            <ErrorState
                message={error.message}
                onRetry={() => void refetch()}
            />
        ) : (
            <LoadingState />
        );
    if (data.length === 0) return <EmptyState hint={labels.nobodyAsked} />;

    async function remind(): Promise<void> {
        setIsReminding(true);
        const isSent = await succeeds(messages.remindOutstanding(message.id));
        setIsReminding(false);
        if (!isSent) return;
        toast(labels.reminded);
        onClose();
    }

    const outstanding = data.filter(({ confirmedAt }) => !confirmedAt);
    const sections = [
        { data: outstanding, key: labels.outstanding },
        {
            data: data.filter(({ confirmedAt }) => confirmedAt),
            key: labels.confirmed,
        },
    ].filter((section) => section.data.length > 0);
    return (
        <>
            <SectionList
                initialNumToRender={20}
                keyExtractor={({ userId }) => userId}
                renderItem={({ item }) => <Answer {...item} />}
                renderSectionHeader={({ section }) => (
                    <View style={styles.heading}>
                        <Section
                            detail={String(section.data.length)}
                            title={section.key}
                        />
                    </View>
                )}
                sections={sections}
                stickySectionHeadersEnabled={false}
                tabIndex={0}
            />
            {ownsOpenRequest(me, message) && outstanding.length > 0 && (
                <Button
                    busy={isReminding}
                    icon="notifications-outline"
                    label={labels.remind}
                    onPress={() => void remind()}
                />
            )}
        </>
    );
}

function Answer({ confirmedAt, userId }: Confirmation): ReactNode {
    const person = usePerson(userId);
    return (
        <View accessible style={styles.answer}>
            <PersonAvatar userId={userId} />
            <View style={styles.words}>
                <Text numberOfLines={1} variant="strong">
                    {person?.displayName ?? words.alerts.unknownSender}
                </Text>
                <Text numberOfLines={1} variant="secondary">
                    {confirmedAt
                        ? formatDayAndTime(confirmedAt)
                        : person?.jobRole}
                </Text>
            </View>
            <Icon
                color={confirmedAt ? "success" : "textMuted"}
                label={confirmedAt ? labels.confirmed : labels.outstanding}
                name={confirmedAt ? "checkmark-circle" : "time-outline"}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    answer: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.md,
        minHeight: size.header,
    },
    heading: { paddingBottom: space.xs, paddingTop: space.md },
    words: { flex: 1 },
});
