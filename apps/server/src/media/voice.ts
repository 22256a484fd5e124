import { FilePathSource, Input, MP4 } from "mediabunny";

import { Refusal } from "../http/refusal";

/** Refuses anything but AAC in MP4, the one format that iPhones, Android phones and browsers all play. */
export async function measureVoiceNote(file: string): Promise<number> {
    const durationMs = await aacDuration(file).catch(() => null);
    if (durationMs === null)
        throw new Refusal("unreadable_media", {
            message: "A voice message must be AAC audio in an MP4 file.",
        });
    return durationMs;
}

async function aacDuration(file: string): Promise<null | number> {
    const input = new Input({
        formats: [MP4],
        source: new FilePathSource(file),
    });
    try {
        const [track, ...others] = await input.getTracks();
        if (others.length > 0 || (await track?.getCodec()) !== "aac")
            return null;
        return Math.round((await input.computeDuration()) * 1000);
    } finally {
        input.dispose();
    }
}
