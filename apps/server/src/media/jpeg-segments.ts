const marker = {
    adobe: 0xee,
    comment: 0xfe,
    endOfImage: 0xd9,
    jfif: 0xe0,
    startOfScan: 0xda,
};
// The lengths that these two have when they only say how the colours are coded.
const plainLength = { [marker.adobe]: 14, [marker.jfif]: 16 };

/**
 * The same picture without its metadata, and without whatever follows its end, such as a motion photo's video.
 * Nothing is recompressed. Returns null for a file that is not laid out in the usual way.
 */
export function stripJpeg(jpeg: Buffer): Buffer | null {
    const kept = [jpeg.subarray(0, 2)];
    let start = 2;
    while (jpeg[start] === 0xff) {
        const type = jpeg[start + 1] ?? 0;
        if (type === marker.endOfImage)
            return Buffer.concat([...kept, jpeg.subarray(start, start + 2)]);
        if (type === 0xff || start + 4 > jpeg.length) break;

        const length = jpeg.readUInt16BE(start + 2);
        let end = start + 2 + length;
        if (type === marker.startOfScan) end = endOfScan(jpeg, end);
        const isMetadata = type >> 4 === 0xe || type === marker.comment;
        if (!isMetadata || length === plainLength[type])
            kept.push(jpeg.subarray(start, end));
        start = end;
    }
    return null;
}

/** Within a scan, 0xff is followed only by a zero or a restart marker. */
function endOfScan(jpeg: Buffer, start: number): number {
    let at = jpeg.indexOf(0xff, start);
    while (at !== -1) {
        const next = jpeg[at + 1] ?? 0;
        if (next !== 0 && (next < 0xd0 || next > 0xd7)) return at;
        at = jpeg.indexOf(0xff, at + 2);
    }
    return jpeg.length;
}
