import type { ChatMessage } from "../messages/chat-message";
import type { Message } from "@care-chat/protocol";

import { isFromColleague } from "../conversations/summary";

const runGapMs = 10 * 60_000;
const longWaitMs = 5 * 60_000;

export interface TranscriptRow {
    message: ChatMessage;
    /** A date separator stands above it. */
    startsDay: boolean;
    /** It carries the sender's name, role and avatar for those that follow. */
    startsRun: boolean;
    /** The "New messages" divider stands above it. */
    startsUnread: boolean;
}

interface Reading {
    hasOlder: boolean;
    /** What had been read when the reader came; without it there is no divider. */
    lastReadSeq?: number | undefined;
    readerId: string;
    /** The message that the reader has jumped to. */
    targetSeq?: number | undefined;
}

// An unchanged row keeps its identity, so that it does not draw again.
const built = new WeakMap<
    ChatMessage,
    { previous: ChatMessage | undefined; row: TranscriptRow }
>();

export function rowsOf(
    messages: readonly ChatMessage[],
    reading: Reading,
): TranscriptRow[] {
    const firstUnread = firstUnreadOf(messages, reading);
    const rows = messages.map((message, index) =>
        rowOf(message, messages[index - 1], message === firstUnread),
    );
    // A row's height depends on the message before it. Holding the oldest one back until
    // that is known means that loading a page changes nothing on screen.
    const isHeldBack =
        reading.hasOlder && messages[0]?.seq !== reading.targetSeq;
    return isHeldBack ? rows.slice(1) : rows;
}

/** When a message was written, if it then waited long enough for that to matter. */
export function waitedSince({
    createdAt,
    writtenAt,
}: ChatMessage): string | undefined {
    return writtenAt && msBetween(writtenAt, createdAt) > longWaitMs
        ? writtenAt
        : undefined;
}

export function countArrivals(
    messages: readonly Message[],
    afterSeq: number,
    readerId: string,
): number {
    return messages.filter(
        (message) =>
            message.seq > afterSeq && isFromColleague(message, readerId),
    ).length;
}

function firstUnreadOf(
    messages: readonly ChatMessage[],
    { hasOlder, lastReadSeq, readerId }: Reading,
): ChatMessage | undefined {
    if (lastReadSeq === undefined) return undefined;
    // It may lie above what is loaded.
    if (hasOlder && (messages[0]?.seq ?? 0) > lastReadSeq) return undefined;
    const next = messages.find(
        ({ deleted, kind, seq }) =>
            seq > lastReadSeq && kind !== "system" && !deleted,
    );
    // Whoever has written since is following the conversation.
    return next?.senderId === readerId ? undefined : next;
}

function rowOf(
    message: ChatMessage,
    previous: ChatMessage | undefined,
    startsUnread: boolean,
): TranscriptRow {
    const known = built.get(message);
    const old = known?.row.startsUnread === startsUnread ? known : undefined;
    if (old && old.previous === previous) return old.row;

    const startsDay = !previous || dayOf(previous) !== dayOf(message);
    const startsRun =
        startsDay ||
        startsUnread ||
        previous.kind === "system" ||
        previous.senderId !== message.senderId ||
        msBetween(previous.createdAt, message.createdAt) > runGapMs;
    const row =
        old?.row.startsDay === startsDay && old.row.startsRun === startsRun
            ? old.row
            : { message, startsDay, startsRun, startsUnread };
    built.set(message, { previous, row });
    return row;
}

function dayOf({ createdAt }: ChatMessage): string {
    return new Date(createdAt).toDateString();
}

function msBetween(earlier: string, later: string): number {
    return Date.parse(later) - Date.parse(earlier);
}
