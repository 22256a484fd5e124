const path = require("node:path");

const sharp = require("sharp");
const { require: requireSource } = require("tsx/cjs/api");

const { colors, mark } = requireSource("../src/theme/index.ts", __filename);
const { brackets, bubble, heart } = mark;

function draw(file, pixels, margin) {
    const box = [-margin, -margin, 24 + 2 * margin, 24 + 2 * margin].join(" ");
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${box}">
        <path d="${brackets}" fill="none" stroke="${colors.accent}" />
        <path d="${bubble}" fill="${colors.text}" />
        <path d="${heart}" fill="${colors.accent}" />
    </svg>`;
    return sharp(Buffer.from(svg))
        .flatten({ background: colors.page })
        .png()
        .toFile(path.join(__dirname, file));
}

void draw("icon.png", 1024, 6);
// Android crops its launcher icons to as little as the middle 61%.
void draw("icon-android.png", 1024, 16);
void draw("../public/icon-192.png", 192, 6);
void draw("../public/icon-512.png", 512, 6);
