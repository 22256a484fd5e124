import { processColor } from "react-native";

import { avatarColor, colors } from "..";

function channels(color) {
    const argb = processColor(color) >>> 0;
    return [24, 16, 8, 0].map((shift) => ((argb >>> shift) & 255) / 255);
}

/** Paints the colours over each other, first one lowest. */
function luminance(layers) {
    const [red, green, blue] = layers
        .map(channels)
        .reduce(
            (below, [alpha, ...rgb]) =>
                rgb.map((value, i) => value * alpha + below[i] * (1 - alpha)),
            [0, 0, 0],
        )
        .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink, ground) {
    const [dark, light] = [luminance(ground), luminance([...ground, ink])].sort(
        (a, b) => a - b,
    );
    return (light + 0.05) / (dark + 0.05);
}

const grounds = ["page", "bar", "field", "menu", "black"];
const tints = [
    "transparent",
    "fillStrong",
    "unreadFill",
    "selectedFill",
    "disc",
];
const inks = [
    "text",
    "textSoft",
    "textMuted",
    "accentText",
    "destructive",
    "link",
    "owner",
    "success",
    "warningText",
];

test.each(inks)("%s is readable on every ground", (ink) => {
    for (const ground of grounds)
        for (const tint of tints)
            expect(
                contrast(colors[ink], [colors[ground], colors[tint]]),
            ).toBeGreaterThanOrEqual(4.5);
});

test.each([
    ["onAccent", ["accent"]],
    ["onAccent", ["borderStrong"]],
    ["onAccentText", ["accentText"]],
    ["infoText", ["info"]],
    ["warningText", ["warning"]],
    ["textSoft", ["white", "scrim"]],
])("%s is readable on %j", (ink, ground) => {
    expect(
        contrast(
            colors[ink],
            ground.map((name) => colors[name]),
        ),
    ).toBeGreaterThanOrEqual(4.5);
});

test.each(grounds)("a control's outline stands out on %s", (ground) => {
    expect(contrast(colors.control, [colors[ground]])).toBeGreaterThanOrEqual(
        3,
    );
});

test("an initial is readable on every avatar hue", () => {
    for (let hue = 0; hue < 360; hue++)
        expect(
            contrast(colors.white, [avatarColor(hue.toString(16))]),
        ).toBeGreaterThanOrEqual(4.5);
});
