interface Measured {
    height: null | number;
    width: null | number;
}

export interface GridRow<Photo> {
    /** Width over height, for the whole row. Its photos share the width equally. */
    aspectRatio: number;
    photos: Photo[];
}

const tallest = 3 / 4;
const widest = 2;
const photosPerRow = 3;
const mostRows = 3;

/** Needs no picture to have loaded, so a bubble has its final height from the start. */
export function layOutGrid<Photo extends Measured>(
    photos: readonly Photo[],
): GridRow<Photo>[] {
    const [first] = photos;
    if (!first) return [];
    if (photos.length === 1)
        return [{ aspectRatio: ownShape(first), photos: [first] }];
    if (photos.length === 2) return [{ aspectRatio: 2, photos: [...photos] }];

    const rest = [...photos];
    const rowCount = Math.min(
        mostRows,
        Math.max(2, Math.ceil(photos.length / photosPerRow)),
    );
    // The shorter rows come first, so the first photos are the largest.
    return Array.from({ length: rowCount }, (_, row) => {
        const count = Math.floor(rest.length / (rowCount - row));
        return {
            aspectRatio: Math.max(count, 1.25 + count * 0.55),
            photos: rest.splice(0, count),
        };
    });
}

function ownShape({ height, width }: Measured): number {
    if (!width || !height) return 1;
    return Math.min(widest, Math.max(tallest, width / height));
}
