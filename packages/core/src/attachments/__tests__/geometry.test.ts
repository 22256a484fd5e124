import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
    boxFromDrag,
    noEdit,
    planDrawing,
    sendingSize,
    turnClockwise,
} from "../geometry";
import { layOutGrid } from "../grid";

const side = fc.integer({ max: 12_000, min: 1 });
const share = fc.double({ max: 1, min: 0, noNaN: true });

const placed = ({ a, b, c, d, e, f }, x, y) => ({
    x: a * x + c * y + e,
    y: b * x + d * y + f,
});

describe("the size of a sent photo", () => {
    it.each([
        [4032, 3024, 2048, 1536],
        [3024, 4032, 1536, 2048],
        [1800, 1200, 1800, 1200],
        [80, 80, 80, 80],
        [12_000, 1, 2048, 1],
    ])("%i × %i becomes %i × %i", (width, height, sentWidth, sentHeight) => {
        expect(sendingSize({ height, width })).toEqual({
            height: sentHeight,
            width: sentWidth,
        });
    });
});

describe("turning", () => {
    it("takes the top left corner round the canvas clockwise", () => {
        const corners = [0, 1, 2, 3].map((quarterTurns) => {
            const { height, transform, width } = planDrawing(
                { height: 3072, width: 4096 },
                { boxes: [], quarterTurns },
            );
            return [width, height, transform.e, transform.f];
        });
        expect(corners).toEqual([
            [2048, 1536, 0, 0],
            [1536, 2048, 1536, 0],
            [2048, 1536, 2048, 1536],
            [1536, 2048, 0, 2048],
        ]);
    });

    it("keeps every point that a box covered under that box, in whole pixels", () => {
        fc.assert(
            fc.property(
                fc.record({ height: side, width: side }),
                fc.tuple(share, share, share, share, share, share),
                fc.nat(8),
                (photo, [x, y, across, down, pickX, pickY], turns) => {
                    const box = {
                        height: (1 - y) * down,
                        width: (1 - x) * across,
                        x,
                        y,
                    };
                    let edit = { ...noEdit, boxes: [box] };
                    for (let turn = 0; turn < turns; turn++)
                        edit = turnClockwise(edit);
                    const { boxes, transform } = planDrawing(photo, edit);
                    const [cover] = boxes;
                    const point = placed(
                        transform,
                        (x + box.width * pickX) * photo.width,
                        (y + box.height * pickY) * photo.height,
                    );
                    const outside = Math.max(
                        cover.x - point.x,
                        point.x - cover.x - cover.width,
                        cover.y - point.y,
                        point.y - cover.y - cover.height,
                    );
                    expect(outside).toBeLessThan(1e-6);
                    expect(Object.values(cover).every(Number.isInteger)).toBe(
                        true,
                    );
                },
            ),
        );
    });
});

describe("a drag over the shown photo", () => {
    const shown = { height: 200, width: 400 };

    it("covers the same box in either direction, cut to the photo", () => {
        const inside = { x: 100, y: 50 };
        const outside = { x: 450, y: -30 };
        const box = { height: 0.25, width: 0.75, x: 0.25, y: 0 };
        expect(boxFromDrag(inside, outside, shown)).toEqual(box);
        expect(boxFromDrag(outside, inside, shown)).toEqual(box);
    });

    it("covers a square around a tap", () => {
        const at = { x: 200, y: 100 };
        expect(boxFromDrag(at, at, shown)).toEqual({
            height: 50 / 200,
            width: 50 / 400,
            x: 175 / 400,
            y: 75 / 200,
        });
    });

    it("covers nothing beside the photo", () => {
        expect(
            boxFromDrag({ x: 10, y: 210 }, { x: 300, y: 260 }, shown),
        ).toBeNull();
    });
});

describe("a bubble's grid", () => {
    const photos = (count) =>
        Array.from({ length: count }, (_, id) => ({
            height: 300,
            id,
            width: 400,
        }));

    it.each([
        [0, []],
        [1, [1]],
        [2, [2]],
        [3, [1, 2]],
        [4, [2, 2]],
        [5, [2, 3]],
        [6, [3, 3]],
        [7, [2, 2, 3]],
        [8, [2, 3, 3]],
        [9, [3, 3, 3]],
        [10, [3, 3, 4]],
    ])("shows all of %i photos, in order, in rows of %j", (count, lengths) => {
        const rows = layOutGrid(photos(count));
        expect(rows.map((row) => row.photos.length)).toEqual(lengths);
        expect(rows.flatMap((row) => row.photos)).toEqual(photos(count));
    });

    it.each([
        [400, 300, 4 / 3],
        [4096, 512, 2],
        [500, 4000, 3 / 4],
        [null, null, 1],
    ])("gives a lone %s × %s photo the shape %f", (width, height, shape) => {
        expect(layOutGrid([{ height, width }])[0].aspectRatio).toBe(shape);
    });
});
