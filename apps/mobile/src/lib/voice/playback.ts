import type { AudioPlayer, AudioStatus } from "expo-audio";

import { createAudioPlayer } from "expo-audio";
import { atom } from "nanostores";

import { applyAudioMode } from "./audioMode";

/** The one voice message that is playing, or about to. */
export const $playing = atom<null | Playback>(null);

/** Plays one voice message, and remembers how far it got. */
export class Playback {
    readonly $positionMs = atom(0);

    private readonly onFailure: () => void;
    private player: AudioPlayer | undefined;
    private uri: string | undefined;

    constructor(onFailure: () => void) {
        this.onFailure = onFailure;
    }

    /** `load` gives the file, or nothing if it has told the user why not. */
    async play(load: () => Promise<string | undefined>): Promise<void> {
        $playing.get()?.pause();
        $playing.set(this);
        const uri = await load();
        if ($playing.get() !== this) return;
        this.uri = uri;
        await this.start();
    }

    /** Lets go of the player, since a phone would start a paused one again after a call. */
    pause(): void {
        this.release();
        if ($playing.get() === this) $playing.set(null);
    }

    seek(positionMs: number): void {
        this.$positionMs.set(positionMs);
        if (this.player) void this.start();
    }

    private async start(): Promise<void> {
        this.release();
        if (this.uri === undefined) {
            this.pause();
            return;
        }
        const startMs = this.$positionMs.get();
        // Otherwise iOS ends the audio session after a pause, under a recording that has just begun.
        const player = createAudioPlayer(this.uri, {
            keepAudioSessionActive: true,
            updateInterval: 100,
        });
        this.player = player;
        player.addListener("playbackStatusUpdate", (status) => {
            if (this.player === player) this.follow(player, status, startMs);
        });
        try {
            await applyAudioMode();
            if (startMs > 0) await player.seekTo(startMs / 1000);
            if (this.player === player) player.play();
        } catch {
            if (this.player === player) this.fail();
        }
    }

    private follow(
        player: AudioPlayer,
        status: AudioStatus,
        startMs: number,
    ): void {
        const hasBegun = this.$positionMs.get() > startMs;
        if (status.error) this.fail();
        else if (status.didJustFinish) {
            this.pause();
            this.$positionMs.set(0);
        } else if (!player.paused)
            this.$positionMs.set(Math.max(startMs, status.currentTime * 1000));
        else if (hasBegun && !status.isBuffering) this.pause();
    }

    private fail(): void {
        this.pause();
        this.onFailure();
    }

    private release(): void {
        const { player } = this;
        this.player = undefined;
        player?.pause();
        player?.remove();
        player?.release();
    }
}
