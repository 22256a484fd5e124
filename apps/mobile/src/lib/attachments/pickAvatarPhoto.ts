import { attempt, Failure } from "@care-chat/core";
import { prepareFile, refusalOf } from "@care-chat/core/attachments";

import { toast } from "../../components";
import { pickers } from "./pickers";
import { tools } from "./tools";

/** The URI of a prepared JPEG. Null if the user cancelled, or has been told why the photo will not do. */
export async function pickAvatarPhoto(): Promise<null | string> {
    const result = await attempt(async () => {
        const [picked] = await pickers.gallery({ single: true });
        if (!picked) return null;
        try {
            const refusal = refusalOf(picked);
            if (refusal) throw refusal;
            const { kind, uri } = await prepareFile(tools, picked);
            if (kind === "image") return uri;
            await tools.files.discard(uri);
            throw new Failure("unreadable_media");
        } finally {
            await tools.files.discard(picked.uri);
        }
    });
    if (result.ok) return result.value;
    toast(result.failure.message, "warning");
    return null;
}
