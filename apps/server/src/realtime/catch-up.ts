import type { SocketServer } from "./rooms";
import type { Message, MessageChanges } from "@care-chat/protocol";

import { socketsIn, userRoom } from "./rooms";

/** What changed in a conversation after some number, read in one snapshot with its members. */
export interface Snapshot {
    /** By member: they see only messages after this `seq`. */
    horizons: Record<string, number>;
    messages: Message[];
    rev: number;
    rosterRev: number;
}

interface Run {
    changes: MessageChanges;
    event: "message:new" | "message:updated";
}

/** Brings a room up to a snapshot: first who is in it, so that nothing reaches a removed member, then what they see. */
export function emitSnapshot(
    io: SocketServer,
    {
        id: conversationId,
        rev: fromRev,
        room,
    }: { id: string; rev: number; room: string },
    snapshot: Snapshot,
): void {
    const moved = seatMembers(io, room, Object.keys(snapshot.horizons));
    for (const run of runsOf(conversationId, fromRev, snapshot))
        emitRun(io, room, run, snapshot.horizons);

    // Every change to a group writes a system line, so those tell when members must read the group again.
    const hasChanged = snapshot.messages.some(({ kind }) => kind === "system");
    const audience = hasChanged ? [room, ...moved] : moved;
    if (audience.length > 0)
        io.local.to(audience).emit("conversation:updated", { conversationId });
}

/** Makes the room hold exactly the members' sockets, and returns those that came or went. */
function seatMembers(
    io: SocketServer,
    room: string,
    memberIds: string[],
): string[] {
    const { adapter } = io.sockets;
    const seated = socketsIn(io, room);
    const entitled = new Set(
        memberIds.flatMap((id) => [...socketsIn(io, userRoom(id))]),
    );
    const coming = [...entitled].filter((id) => !seated.has(id));
    const going = [...seated].filter((id) => !entitled.has(id));
    for (const id of coming) void adapter.addAll(id, new Set([room]));
    for (const id of going) void adapter.del(id, room);
    return [...coming, ...going];
}

/** Splits the changes into contiguous runs of new and of updated messages. */
function runsOf(
    conversationId: string,
    fromRev: number,
    snapshot: Snapshot,
): Run[] {
    // A message created and changed within the span is new, and keeps its place among the new.
    const numberOf = ({ rev, seq }: Message): number =>
        seq > fromRev ? seq : rev;
    const runs: Run[] = [];
    for (const message of snapshot.messages.toSorted(
        (a, b) => numberOf(a) - numberOf(b),
    )) {
        const event = message.seq > fromRev ? "message:new" : "message:updated";
        let run = runs.at(-1);
        if (run?.event !== event) {
            const start = run?.changes.toRev ?? fromRev;
            run = {
                changes: {
                    conversationId,
                    fromRev: start,
                    messages: [],
                    toRev: start,
                },
                event,
            };
            runs.push(run);
        }
        run.changes.messages.push(message);
        run.changes.toRev = numberOf(message);
    }
    const last = runs.at(-1);
    if (last) last.changes.toRev = snapshot.rev;
    return runs;
}

/** Members who joined later get the same numbers, without the messages from before their time. */
function emitRun(
    io: SocketServer,
    room: string,
    { changes, event }: Run,
    horizons: Snapshot["horizons"],
): void {
    const oldestSeq = changes.messages.reduce(
        (oldest, { seq }) => Math.min(oldest, seq),
        Infinity,
    );
    const latecomers = Object.entries(horizons).filter(
        ([, horizon]) => horizon >= oldestSeq,
    );
    io.local
        .to(room)
        .except(latecomers.map(([userId]) => userRoom(userId)))
        .emit(event, changes);
    for (const [userId, horizon] of latecomers) {
        const messages = changes.messages.filter(({ seq }) => seq > horizon);
        io.local.to(userRoom(userId)).emit(event, { ...changes, messages });
    }
}
