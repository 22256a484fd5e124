import { readdir } from "node:fs/promises";
import path from "node:path";

import {
    BufferTarget,
    EncodedAudioPacketSource,
    EncodedPacket,
    Mp4OutputFormat,
    Output,
} from "mediabunny";

import { uploadFile } from "../../testing/upload";

export * from "../../testing/photos";

/** Silent packets in an MP4 container. */
export async function recording(codec, seconds) {
    const output = new Output({
        format: new Mp4OutputFormat(),
        target: new BufferTarget(),
    });
    const source = new EncodedAudioPacketSource(codec);
    output.addAudioTrack(source);
    await output.start();
    const [name, description, packet, length] =
        codec === "aac"
            ? ["mp4a.40.2", "1188", "0118200700", 1024 / 48_000]
            : [
                  "opus",
                  "4f707573486561640101000080bb0000000000",
                  "f8fffe",
                  0.02,
              ];
    const decoderConfig = {
        codec: name,
        description: Buffer.from(description, "hex"),
        numberOfChannels: 1,
        sampleRate: 48_000,
    };
    for (let time = 0; time < seconds; time += length)
        await source.add(
            new EncodedPacket(Buffer.from(packet, "hex"), "key", time, length),
            { decoderConfig },
        );
    await output.finalize();
    return Buffer.from(output.target.buffer);
}

export function upload(server, person, content, fields?) {
    return uploadFile({ ...person, url: server.url }, content, fields);
}

export async function download(server, person, key, headers = {}) {
    const response = await fetch(`${server.url}/media/${key}`, {
        headers: { authorization: `Bearer ${person.accessToken}`, ...headers },
    });
    return {
        body: Buffer.from(await response.arrayBuffer()),
        headers: Object.fromEntries(response.headers),
        status: response.status,
    };
}

export async function rowOf(server, { id }) {
    return (
        await server.sql("select * from attachments where id = $1", [id])
    )[0];
}

export async function storedKeys({ dataDir }) {
    const names = await readdir(dataDir, { recursive: true });
    return names
        .map((name) => path.basename(name))
        .filter((name) => name.length === 32)
        .sort();
}

export const formStart =
    '--cut\r\nContent-Disposition: form-data; name="file"; filename="scan.bin"\r\n\r\n';
export const formEnd =
    '\r\n--cut\r\nContent-Disposition: form-data; name="kind"\r\n\r\nfile\r\n--cut--\r\n';

/** Posts a form of unannounced length, as fast as the server takes it. */
export function postForm(server, person, chunks, signal?) {
    return fetch(`${server.url}/media`, {
        body: (async function* () {
            for await (const chunk of chunks) yield Buffer.from(chunk);
        })(),
        duplex: "half",
        headers: {
            authorization: `Bearer ${person.accessToken}`,
            "content-type": "multipart/form-data; boundary=cut",
        },
        method: "POST",
        signal,
    });
}
