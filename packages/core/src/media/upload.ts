import type { Context } from "../context";
import type { Bytes, FileLabel } from "../platform";
import type { Transfer } from "../transport/api";
import type { Upload, UploadFields } from "@care-chat/protocol";

type Described = FileLabel &
    Pick<UploadFields, "kind"> & {
        durationMs?: null | number;
        id: string;
        waveform?: null | number[];
    };

export async function uploadFile(
    { api, platform }: Context,
    bytes: Bytes,
    file: Described,
    transfer: Transfer,
): Promise<Upload> {
    const form = new FormData();
    form.append("id", file.id);
    form.append("kind", file.kind);
    // React Native percent-encodes a part's own file name, so the real one travels apart.
    form.append("fileName", file.fileName);
    if (file.durationMs)
        form.append("durationMs", String(Math.round(file.durationMs)));
    if (file.waveform) form.append("waveform", file.waveform.join(","));
    const { part, release } = await platform.files.toFormPart(bytes, file);
    form.append("file", part);
    return api.upload(form, transfer).finally(release);
}
