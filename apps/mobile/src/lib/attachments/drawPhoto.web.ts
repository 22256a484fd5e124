import type { PaintJob } from "./painter.web";
import type {
    DrawnPhoto,
    PhotoEdit,
    PhotoSource,
    Size,
} from "@care-chat/core/attachments";

import { Failure } from "@care-chat/core";
import {
    assertDrawable,
    isDisplayP3,
    planDrawing,
} from "@care-chat/core/attachments";
import { limits } from "@care-chat/protocol";

import { colors } from "../../theme";

// Fetched with the app, so that photos can be prepared after the Wi-Fi has gone.
let painter: null | Worker = startPainter();
let lastJob: Promise<unknown> = Promise.resolve();

export async function drawPhoto(
    { bytes, format }: PhotoSource,
    edit: PhotoEdit,
): Promise<DrawnPhoto> {
    const file = new Blob([bytes], { type: `image/${format}` });
    const { photo, size } = await measure(file).then(
        (measured) => ({ photo: file, size: measured }),
        async (error: unknown) => {
            if (format !== "heic") throw error;
            const bitmap = await decodeHeic(file);
            return { photo: bitmap, size: bitmap };
        },
    );
    assertDrawable(size);
    const drawing = planDrawing(size, edit);
    const job = lastJob.then(() =>
        paint({
            boxColor: colors.black,
            drawing,
            groundColor: colors.white,
            isUntaggedP3: photo !== file && isDisplayP3(bytes),
            photo,
            quality: limits.imageQuality,
        }),
    );
    // The worker's replies carry no name, so it gets one job at a time.
    lastJob = job.catch(() => undefined);
    return {
        bytes: new Uint8Array(await (await job).arrayBuffer()),
        height: drawing.height,
        width: drawing.width,
    };
}

/** The upright size. An image that is never shown has only its header read. */
function measure(file: Blob): Promise<Size> {
    const image = new Image();
    image.src = URL.createObjectURL(file);
    return new Promise<Size>((resolve, reject) => {
        image.onload = () => {
            resolve({ height: image.naturalHeight, width: image.naturalWidth });
        };
        image.onerror = reject;
    }).finally(() => {
        URL.revokeObjectURL(image.src);
    });
}

/** Only Safari reads HEIC by itself. The decoder is 3 MB, so it loads when first needed. */
async function decodeHeic(blob: Blob): Promise<ImageBitmap> {
    const { heicTo } = await import("heic-to/csp").catch((cause: unknown) => {
        throw new Failure("offline", { cause });
    });
    return heicTo({ blob, type: "bitmap" });
}

function paint(job: PaintJob): Promise<Blob> {
    const worker = (painter ??= startPainter());
    return new Promise((resolve, reject) => {
        worker.onmessage = ({ data }: MessageEvent<Blob | null>) => {
            if (data) resolve(data);
            else reject(new Failure("unreadable_media"));
        };
        worker.onerror = () => {
            reject(new Failure("offline"));
        };
        worker.postMessage(job, job.photo instanceof Blob ? [] : [job.photo]);
    });
}

function startPainter(): Worker {
    const worker = new Worker(new URL("./painter.web", window.location.href));
    // Its script did not arrive; the next photo tries again.
    worker.addEventListener("error", () => {
        painter = null;
    });
    return worker;
}
