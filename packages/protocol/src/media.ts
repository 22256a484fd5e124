import * as z from "zod";

import { limits } from "./limits";
import { idSchema, textSchema } from "./text";

const waveformSchema = z
    .array(z.int().min(0).max(100))
    .length(limits.waveformBars);

export const attachmentSchema = z.object({
    durationMs: z.int().nullable(),
    fileName: z.string(),
    height: z.int().nullable(),
    id: idSchema,
    kind: z.enum(["image", "file", "audio"]),
    messageId: idSchema,
    mimeType: z.string(),
    sizeBytes: z.int(),
    storageKey: z.string(),
    thumbKey: z.string().nullable(),
    waveform: waveformSchema.nullable(),
    width: z.int().nullable(),
});
export type Attachment = z.infer<typeof attachmentSchema>;
export type AttachmentKind = Attachment["kind"];

/** The text parts of `POST /media`, before or after its `file` part. */
export const uploadFieldsSchema = z.object({
    durationMs: z.coerce
        .number()
        .int()
        .min(limits.voiceMinMs)
        .max(limits.voiceMaxMs)
        .optional(),
    fileName: textSchema(limits.fileNameLength).optional(),
    id: idSchema.optional(),
    kind: z.enum([...attachmentSchema.shape.kind.options, "avatar"]),
    /** Comma-separated. */
    waveform: z
        .string()
        .transform((list) => list.split(",").map(Number))
        .pipe(waveformSchema)
        .optional(),
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const uploadSchema = z.object({
    id: idSchema,
    storageKey: z.string(),
    thumbKey: z.string().nullable(),
});
export type Upload = z.infer<typeof uploadSchema>;
