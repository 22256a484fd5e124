import type { Refusal } from "./microphone";

import { limits } from "@care-chat/protocol";

import { waveformOf } from "./waveform";

export const swipes = { cancelLeft: 80, lockUp: 60 } as const;
const tapMs = 300;

export interface Heard {
    durationMs: number;
    /** From 0 to 100, oldest first. */
    levels: readonly number[];
}

export interface VoiceNote {
    durationMs: number;
    uri: string;
    waveform: number[];
}

type Live = Heard & { phase: "handsFree" | "holding" | "paused" };
type Stopping = Heard & { phase: "stopping" };
type Finished = { note: VoiceNote; phase: "review" | "sending" };
export type Recording = Finished | Live | Stopping | { phase: "idle" };

export type RecordingEvent =
    | { durationMs: number; level: number; type: "heard" }
    | { heldMs: number; type: "release" }
    | { left: number; type: "drag"; up: number }
    | { reason: "lost" | Refusal; type: "failed" }
    | { type: "saved"; uri: string }
    | {
          type:
              | "background"
              | "discard"
              | "gestureLost"
              | "interrupted"
              | "lock"
              | "notSent"
              | "pause"
              | "press"
              | "resume"
              | "send"
              | "sent"
              | "stop";
      };

/** What the user should hear of or feel. */
export type RecordingNotice =
    | "discarded"
    | "interrupted"
    | "limitReached"
    | "lost"
    | "tooShort"
    | Refusal;

interface Step {
    notice?: RecordingNotice;
    state: Recording;
}

export const idle: Recording = { phase: "idle" };
const discarded: Step = { notice: "discarded", state: idle };

/** Only "press", "lock" and "resume", each an act of the user's, set the microphone running. */
export function advance(state: Recording, event: RecordingEvent): Step {
    return stepOf(state, event) ?? { state };
}

/** The microphone is open, running or not. */
export function isLive(state: Recording): state is Live {
    return isRunning(state) || state.phase === "paused";
}

export function isRunning({ phase }: Recording): boolean {
    return phase === "holding" || phase === "handsFree";
}

function stepOf(state: Recording, event: RecordingEvent): Step | undefined {
    switch (state.phase) {
        case "handsFree":
        case "paused":
            return whileHandsFree(state, event) ?? whileLive(state, event);
        case "holding":
            return whileHolding(state, event) ?? whileLive(state, event);
        case "idle":
            return whileIdle(event);
        case "review":
            if (event.type === "discard") return discarded;
            return event.type === "send"
                ? { state: { ...state, phase: "sending" } }
                : undefined;
        case "sending":
            if (event.type === "sent") return { state: idle };
            return event.type === "notSent"
                ? { state: { ...state, phase: "review" } }
                : undefined;
        case "stopping":
            return whileStopping(state, event);
    }
}

function whileIdle(event: RecordingEvent): Step | undefined {
    const nothing = { durationMs: 0, levels: [] };
    switch (event.type) {
        // The answer to the system's question can come after the finger has left.
        case "failed":
            return { notice: event.reason, state: idle };
        case "lock":
            return { state: { ...nothing, phase: "handsFree" } };
        case "press":
            return { state: { ...nothing, phase: "holding" } };
        default:
            return undefined;
    }
}

function whileHolding(state: Live, event: RecordingEvent): Step | undefined {
    const locked: Step = { state: { ...state, phase: "handsFree" } };
    switch (event.type) {
        case "background":
        case "gestureLost":
            return discarded;
        case "drag":
            if (event.left > swipes.cancelLeft) return discarded;
            return event.up > swipes.lockUp ? locked : undefined;
        case "lock":
            return locked;
        case "release":
            return event.heldMs < tapMs ? locked : stop(state);
        default:
            return undefined;
    }
}

function whileHandsFree(state: Live, event: RecordingEvent): Step | undefined {
    switch (event.type) {
        case "background":
            return interrupt(state);
        case "pause":
            return { state: { ...state, phase: "paused" } };
        case "resume":
            return { state: { ...state, phase: "handsFree" } };
        default:
            return undefined;
    }
}

function whileLive(state: Live, event: RecordingEvent): Step | undefined {
    switch (event.type) {
        case "discard":
            return discarded;
        case "failed":
            return { notice: event.reason, state: idle };
        case "heard":
            return isRunning(state) ? hear(state, event) : undefined;
        case "interrupted":
            return interrupt(state);
        case "stop":
            return stop(state);
        default:
            return undefined;
    }
}

function whileStopping(
    { durationMs, levels }: Stopping,
    event: RecordingEvent,
): Step | undefined {
    if (event.type === "discard") return discarded;
    if (event.type === "failed") return { notice: event.reason, state: idle };
    if (event.type !== "saved") return undefined;
    const note = { durationMs, uri: event.uri, waveform: waveformOf(levels) };
    return { state: { note, phase: "review" } };
}

function hear(
    state: Live,
    { durationMs, level }: { durationMs: number; level: number },
): Step {
    const heard = {
        durationMs: Math.min(Math.round(durationMs), limits.voiceMaxMs),
        levels: [...state.levels, level],
    };
    return heard.durationMs === limits.voiceMaxMs
        ? { notice: "limitReached", state: { ...heard, phase: "stopping" } }
        : { state: { ...state, ...heard } };
}

function interrupt(state: Live): Step | undefined {
    return isRunning(state)
        ? { notice: "interrupted", state: { ...state, phase: "paused" } }
        : undefined;
}

function stop(state: Live): Step {
    return state.durationMs < limits.voiceMinMs
        ? { notice: "tooShort", state: idle }
        : { state: { ...state, phase: "stopping" } };
}
