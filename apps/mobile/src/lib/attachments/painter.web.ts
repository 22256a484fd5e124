// A worker, so that decoding and encoding never hold up the screen. It imports only types, to stay small.
import type { Drawing } from "@care-chat/core/attachments";

export interface PaintJob {
    boxColor: string;
    drawing: Drawing;
    groundColor: string;
    /** The photo's values are Display P3, though nothing in it says so. */
    isUntaggedP3: boolean;
    photo: Blob | ImageBitmap;
    quality: number;
}

addEventListener("message", ({ data }: MessageEvent<PaintJob>) => {
    void paint(data)
        .catch(() => null)
        .then((jpeg) => {
            postMessage(jpeg);
        });
});

async function paint(job: PaintJob): Promise<Blob> {
    const { boxes, height, transform, width } = job.drawing;
    const canvas = new OffscreenCanvas(width, height);
    // Reading often keeps the canvas off the graphics card, where a lost context would leave it blank.
    const context = canvas.getContext("2d", { willReadFrequently: true });
    if (!context) throw new Error("No canvas.");
    const photo =
        job.photo instanceof Blob
            ? await createImageBitmap(job.photo)
            : job.photo;

    context.fillStyle = job.groundColor;
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = "high";
    context.setTransform(transform);
    context.drawImage(photo, 0, 0);
    context.resetTransform();
    photo.close();
    if (job.isUntaggedP3) {
        const { data } = context.getImageData(0, 0, width, height);
        const tagged = new ImageData(data, width, height, {
            colorSpace: "display-p3",
        });
        context.putImageData(tagged, 0, 0);
    }
    context.fillStyle = job.boxColor;
    for (const box of boxes)
        context.fillRect(box.x, box.y, box.width, box.height);
    return canvas.convertToBlob({ quality: job.quality, type: "image/jpeg" });
}
