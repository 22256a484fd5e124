import type { Upload } from "@care-chat/protocol";

import { routes, uploadSchema } from "@care-chat/protocol";

/** Rejects like the client's `call`, with the error body and its `status`. */
export async function uploadFile(
    { accessToken, url }: { accessToken: string; url: string },
    content: Blob | Buffer | string,
    fields: Record<string, string> = {},
): Promise<Upload> {
    const body = new FormData();
    for (const [name, value] of Object.entries({ kind: "file", ...fields }))
        body.append(name, value);
    body.append(
        "file",
        content instanceof Blob ? content : new Blob([Buffer.from(content)]),
    );
    const response = await fetch(url + routes.uploadMedia.path, {
        body,
        headers: { authorization: `Bearer ${accessToken}` },
        method: routes.uploadMedia.method,
    });
    const reply = await response.json();
    if (response.ok) return uploadSchema.parse(reply);
    throw Object.assign(new Error(), reply, { status: response.status });
}
