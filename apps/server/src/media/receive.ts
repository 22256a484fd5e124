import type { FileStore } from "./file-store";
import type { UploadFields } from "@care-chat/protocol";
import type { MultipartFile } from "@fastify/multipart";
import type { FastifyRequest } from "fastify";

import { limits, uploadFieldsSchema } from "@care-chat/protocol";

import { invalidInput, Refusal } from "../http/refusal";

export interface Received {
    fields: UploadFields;
    /** The file, exactly as it arrived. */
    key: string;
}

const partLimits = {
    fields: 10,
    fieldSize: 4096,
    files: 1,
    fileSize: limits.fileBytes,
};
const longestBody = limits.fileBytes + 64 * 1024;
const idleLimitMs = 5 * 60_000;

/** Streams an upload's file to disk and reads its fields, in whichever order they come. */
export async function receive(
    request: FastifyRequest,
    files: FileStore,
): Promise<Received> {
    if (Number(request.headers["content-length"]) > longestBody)
        throw new Refusal("file_too_large");
    request.raw.setTimeout(idleLimitMs);

    const texts: Record<string, unknown> = {};
    let key: null | string = null;
    try {
        for await (const part of request.parts({ limits: partLimits })) {
            if (part.type === "field") {
                texts[part.fieldname] = part.value;
            } else {
                texts["fileName"] ??= part.filename;
                key = await save(part, files);
            }
        }
        if (key === null) throw invalidInput(["file"], "Attach one file");
        return { fields: parseFields(texts), key };
    } catch (error) {
        // Browsers read no reply until they have sent everything, so the rest is let through and dropped.
        request.raw.unpipe().resume();
        await files.remove([key]);
        throw error instanceof Refusal || isDiskFault(error)
            ? error
            : invalidInput([], "Send a multipart form with one file.");
    }
}

function save({ file }: MultipartFile, files: FileStore): Promise<string> {
    file.once("limit", () => file.destroy(new Refusal("file_too_large")));
    return files.save(file);
}

function parseFields(texts: Record<string, unknown>): UploadFields {
    const parsed = uploadFieldsSchema.safeParse(texts);
    if (parsed.success) return parsed.data;
    const [issue] = parsed.error.issues;
    throw invalidInput(issue?.path ?? [], issue?.message ?? "");
}

function isDiskFault(error: unknown): boolean {
    return error instanceof Error && "syscall" in error;
}
