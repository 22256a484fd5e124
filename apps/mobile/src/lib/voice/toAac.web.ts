import { registerAacEncoder } from "@mediabunny/aac-encoder";
import {
    BlobSource,
    BufferTarget,
    Conversion,
    Input,
    MP4,
    Mp4OutputFormat,
    OGG,
    Output,
    Quality,
    WEBM,
} from "mediabunny";

import { voiceQuality } from "./quality";

registerAacEncoder();

/** Whatever a browser recorded, as an MP4 that phones can play and seek in. Large, so load it on demand. */
export async function toAac(recording: Blob): Promise<Blob> {
    const output = new Output({
        format: new Mp4OutputFormat({ fastStart: "in-memory" }),
        target: new BufferTarget(),
    });
    const conversion = await Conversion.init({
        audio: async (track) =>
            (await track.getCodec()) === "aac"
                ? {}
                : {
                      codec: "aac",
                      numberOfChannels: voiceQuality.numberOfChannels,
                      quality: new Quality({ bitrate: voiceQuality.bitRate }),
                  },
        input: new Input({
            formats: [MP4, OGG, WEBM],
            source: new BlobSource(recording),
        }),
        output,
    });
    await conversion.execute();
    return new Blob([output.target.buffer ?? ""], { type: "audio/mp4" });
}
