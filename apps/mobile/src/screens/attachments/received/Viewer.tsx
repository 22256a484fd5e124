import type { ChatAttachment } from "@care-chat/core";
import type { Size } from "@care-chat/core/attachments";
import type { SharedAttachment } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { fitInside } from "@care-chat/core/attachments";
import {
    useAttachmentFile,
    usePerson,
    useTransferProgress,
} from "@care-chat/core/react";

import { useEffect, useEffectEvent, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button, IconButton, Notice, Overlay, Text } from "../../../components";
import { formatDayAndTime } from "../../../lib/dates";
import { colors, radius, size, space } from "../../../theme";
import { words } from "../../../words";
import { Pager } from "../Pager";
import { Picture } from "../Picture";
import { StageHeader } from "../StageHeader";
import { useKeys } from "../useKeys";
import { ProgressRing } from "./ProgressRing";
import { Zoomable } from "./Zoomable";

type ViewedPhoto = ChatAttachment &
    Pick<SharedAttachment, "caption" | "createdAt" | "senderId">;

interface Props {
    conversationId: string;
    firstId: string;
    onClose: () => void;
    /** The last photo is being shown; load more if there are any. */
    onEndReached?: () => void;
    photos: readonly ViewedPhoto[];
}

/** Closes by itself when the shown photo leaves `photos`. */
export function Viewer({
    conversationId,
    firstId,
    onClose,
    onEndReached,
    photos,
}: Props): ReactNode {
    const { position, viewer } = words.attachments;
    const [shownId, setShownId] = useState(firstId);
    const [isZoomed, setZoomed] = useState(false);
    const index = photos.findIndex(({ id }) => id === shownId);
    const photo = photos[index];
    const sender = usePerson(photo?.senderId);

    const onArrive = useEffectEvent(() => {
        if (!photo) onClose();
        else if (index === photos.length - 1) onEndReached?.();
    });
    useEffect(() => {
        onArrive();
    }, [index]);
    const zoomTo = (zoomed: boolean) => (): void => {
        setZoomed(zoomed);
    };
    useKeys({ "+": zoomTo(true), "-": zoomTo(false), "=": zoomTo(true) });
    if (!photo) return null;

    function show({ id }: ViewedPhoto): void {
        setZoomed(false);
        setShownId(id);
    }

    const stepButton = (by: -1 | 1): ReactNode => {
        const neighbour = photos[index + by];
        return (
            <IconButton
                disabled={!neighbour}
                icon={by < 0 ? "chevron-back" : "chevron-forward"}
                label={by < 0 ? viewer.previous : viewer.next}
                onPress={() => {
                    if (neighbour) show(neighbour);
                }}
            />
        );
    };

    return (
        <Overlay label={viewer.title} onClose={onClose}>
            <StageHeader
                onClose={onClose}
                subtitle={formatDayAndTime(photo.createdAt)}
                title={sender?.displayName ?? words.alerts.unknownSender}
            >
                <IconButton
                    icon={isZoomed ? "contract-outline" : "expand-outline"}
                    label={isZoomed ? viewer.zoomOut : viewer.zoomIn}
                    onPress={zoomTo(!isZoomed)}
                    style={styles.zoom}
                    variant="outlined"
                />
            </StageHeader>
            <Pager
                index={index}
                items={photos}
                locked={isZoomed}
                onShow={show}
                renderPage={(page, stage) => (
                    <Page
                        conversationId={conversationId}
                        isShown={page === photo}
                        isZoomed={page === photo && isZoomed}
                        onDismiss={onClose}
                        onZoomed={setZoomed}
                        photo={page}
                        stage={stage}
                    />
                )}
            />
            <View style={styles.footer}>
                {photo.caption ? (
                    <ScrollView style={styles.caption} tabIndex={0}>
                        <Text centered color="textSoft" selectable>
                            {photo.caption}
                        </Text>
                    </ScrollView>
                ) : null}
                {photos.length > 1 && (
                    <View style={styles.steps}>
                        {stepButton(-1)}
                        <Text aria-live="polite" variant="secondaryStrong">
                            {position(index + 1, photos.length)}
                        </Text>
                        {stepButton(1)}
                    </View>
                )}
            </View>
        </Overlay>
    );
}

/** Shows the thumbnail at once. The full photo loads only when the user has turned to it. */
function Page({
    conversationId,
    isShown,
    photo,
    stage,
    ...zoom
}: {
    conversationId: string;
    isShown: boolean;
    isZoomed: boolean;
    onDismiss: () => void;
    onZoomed: (isZoomed: boolean) => void;
    photo: ViewedPhoto;
    stage: Size;
}): ReactNode {
    const thumbnail = useAttachmentFile(conversationId, photo, {
        size: "thumbnail",
    }).data;
    const full = useAttachmentFile(conversationId, photo, {
        enabled: isShown,
        size: "full",
    });
    const fraction = useTransferProgress(photo.id);
    const shape = { height: photo.height ?? 1, width: photo.width ?? 1 };
    return (
        <>
            <Zoomable content={fitInside(shape, stage)} stage={stage} {...zoom}>
                <View
                    accessible
                    aria-label={photo.fileName}
                    role="img"
                    style={StyleSheet.absoluteFill}
                >
                    {thumbnail && <Picture fit="contain" uri={thumbnail.uri} />}
                    {full.data && <Picture fit="contain" uri={full.data.uri} />}
                </View>
            </Zoomable>
            {isShown && !full.data && (
                <View style={styles.status}>
                    {full.error && !full.isFetching ? (
                        <Notice text={full.error.message} tone="warning">
                            <Button
                                label={words.common.tryAgain}
                                onPress={() => void full.refetch()}
                                variant="quiet"
                            />
                        </Notice>
                    ) : (
                        <View style={styles.disc}>
                            <ProgressRing
                                fraction={fraction ?? 0}
                                icon="arrow-down"
                                label={words.attachments.document.downloading(
                                    photo.fileName,
                                )}
                            />
                        </View>
                    )}
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    caption: { flexGrow: 0, marginVertical: space.sm, maxHeight: 100 },
    disc: {
        backgroundColor: colors.scrim,
        borderRadius: radius.round,
        padding: space.sm,
        pointerEvents: "none",
    },
    footer: {
        alignSelf: "center",
        maxWidth: size.content,
        paddingHorizontal: space.gutter,
        paddingVertical: space.xs,
        width: "100%",
    },
    status: {
        alignItems: "center",
        inset: space.gutter,
        justifyContent: "center",
        pointerEvents: "box-none",
        position: "absolute",
    },
    steps: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.lg,
        justifyContent: "center",
    },
    zoom: { marginRight: -6 },
});
