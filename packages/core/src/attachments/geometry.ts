import { limits } from "@care-chat/protocol";

export interface Point {
    x: number;
    y: number;
}

export interface Size {
    height: number;
    width: number;
}

export interface Rect extends Point, Size {}

export interface PhotoEdit {
    /** As shares, from 0 to 1, of the photo after it has been turned. */
    boxes: readonly Rect[];
    /** Clockwise, from 0 to 3. */
    quarterTurns: number;
}

/** All that a canvas needs to know, in its own pixels. */
export interface Drawing extends Size {
    boxes: Rect[];
    /** Takes the photo's pixels to the canvas: x′ = ax + cy + e, y′ = bx + dy + f. */
    transform: Record<"a" | "b" | "c" | "d" | "e" | "f", number>;
}

export const noEdit: PhotoEdit = { boxes: [], quarterTurns: 0 };

const tapSlop = 6;
/** The side of the box that a tap leaves, as a share of the photo's shorter side. */
const tappedBoxShare = 0.25;

export function isEdited({ boxes, quarterTurns }: PhotoEdit): boolean {
    return boxes.length > 0 || quarterTurns !== 0;
}

/** Each box goes on covering the same part of the photo. */
export function turnClockwise({ boxes, quarterTurns }: PhotoEdit): PhotoEdit {
    return {
        boxes: boxes.map(({ height, width, x, y }) => ({
            height: width,
            width: height,
            x: 1 - y - height,
            y: x,
        })),
        quarterTurns: (quarterTurns + 1) % 4,
    };
}

export function turnedSize({ height, width }: Size, turns: number): Size {
    return turns % 2 === 0
        ? { height, width }
        : { height: width, width: height };
}

/** The largest size of the same shape that fits the frame. */
export function fitInside({ height, width }: Size, frame: Size): Size {
    const scale = Math.min(frame.width / width, frame.height / height);
    return { height: height * scale, width: width * scale };
}

/** The size at which a photo is sent: within the limit, and never enlarged. */
export function sendingSize({ height, width }: Size): Size {
    const scale = Math.min(1, limits.imageEdge / Math.max(width, height));
    const scaled = (side: number): number =>
        Math.max(1, Math.round(side * scale));
    return { height: scaled(height), width: scaled(width) };
}

/** The box that a drag across the shown photo covers, or null if it missed. A tap covers a square. */
export function boxFromDrag(from: Point, to: Point, shown: Size): null | Rect {
    const isTap = Math.hypot(to.x - from.x, to.y - from.y) < tapSlop;
    const margin = isTap
        ? (Math.min(shown.width, shown.height) * tappedBoxShare) / 2
        : 0;
    const span = (a: number, b: number, side: number): [number, number] => {
        const start = Math.max(0, Math.min(a, b) - margin);
        const end = Math.min(side, Math.max(a, b) + margin);
        return [start / side, (end - start) / side];
    };
    const [x, width] = span(from.x, to.x, shown.width);
    const [y, height] = span(from.y, to.y, shown.height);
    return width > 0 && height > 0 ? { height, width, x, y } : null;
}

export function planDrawing(photo: Size, edit: PhotoEdit): Drawing {
    const sent = sendingSize(photo);
    const canvas = turnedSize(sent, edit.quarterTurns);
    const angle = (edit.quarterTurns * Math.PI) / 2;
    const cos = Math.round(Math.cos(angle));
    const sin = Math.round(Math.sin(angle));
    const scaleX = sent.width / photo.width;
    const scaleY = sent.height / photo.height;
    return {
        ...canvas,
        boxes: edit.boxes.map((box) => inWholePixels(box, canvas)),
        transform: {
            a: cos * scaleX,
            b: sin * scaleX,
            c: -sin * scaleY,
            d: cos * scaleY,
            e: (canvas.width - cos * sent.width + sin * sent.height) / 2,
            f: (canvas.height - sin * sent.width - cos * sent.height) / 2,
        },
    };
}

// Outwards, since a half-covered pixel would keep half of what it showed.
function inWholePixels(box: Rect, canvas: Size): Rect {
    const x = Math.floor(box.x * canvas.width);
    const y = Math.floor(box.y * canvas.height);
    return {
        height: Math.ceil((box.y + box.height) * canvas.height) - y,
        width: Math.ceil((box.x + box.width) * canvas.width) - x,
        x,
        y,
    };
}
