import { limits } from "@care-chat/protocol";

/** A quiet room; speech lies well above it. */
const silenceDecibels = -60;

/** Turns a meter reading, where 0 dB is the loudest, into a level from 0 to 100. */
export function levelOf(decibels: number): number {
    const share = 1 - decibels / silenceDecibels;
    return Math.round(100 * Math.min(1, Math.max(0, share)));
}

/** Any number of levels as the bars that a message stores, the loudest at 100. */
export function waveformOf(levels: readonly number[]): number[] {
    const levelsPerBar = levels.length / limits.waveformBars;
    const bars = Array.from({ length: limits.waveformBars }, (_, bar) => {
        const start = Math.floor(bar * levelsPerBar);
        const end = Math.max(start + 1, Math.floor((bar + 1) * levelsPerBar));
        const sum = levels.slice(start, end).reduce((a, b) => a + b, 0);
        return sum / (end - start);
    });
    const loudest = Math.max(...bars) || 1;
    return bars.map((bar) => Math.round((100 * bar) / loudest));
}
