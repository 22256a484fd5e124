export const colors = {
    /** Main buttons, send, badges, brackets and discs. Never text, never a failure. */
    accent: "#e70000",
    accentDeep: "#8b0000",
    /** The accent for text and icons. */
    accentText: "#ff6b6b",
    backdrop: "rgba(0, 0, 0, 0.66)",
    bar: "#111113",
    black: "#000000",
    border: "#27272a",
    borderStrong: "#3f3f46",
    /** The outline of a field or a check, which must stand out by itself. */
    control: "#71717a",
    destructive: "#f9b4b2",
    disc: "rgba(231, 0, 0, 0.09)",
    field: "#18181b",
    fill: "rgba(255, 255, 255, 0.025)",
    fillStrong: "rgba(255, 255, 255, 0.07)",
    info: "#242832",
    infoText: "#e7eaf1",
    link: "#8ab4ff",
    menu: "#11141c",
    onAccent: "#ffffff",
    onAccentText: "#180f0f",
    outline: "rgba(255, 255, 255, 0.11)",
    owner: "#ffd76a",
    page: "#09090b",
    /** Behind words that lie on a photo. */
    scrim: "rgba(0, 0, 0, 0.8)",
    selectedFill: "rgba(255, 107, 107, 0.12)",
    selectedOutline: "rgba(255, 107, 107, 0.52)",
    success: "#8df5b0",
    text: "#f5f5f5",
    textMuted: "#a1a1aa",
    textSoft: "#e4e4e7",
    transparent: "transparent",
    unreadFill: "rgba(231, 0, 0, 0.08)",
    warning: "#493714",
    warningText: "#ffe7ae",
    white: "#ffffff",
} as const;

export type ColorName = keyof typeof colors;

/** A person keeps one colour on every device. */
export function avatarColor(userId: string): string {
    const hue = Number.parseInt(userId.slice(-6), 16) % 360 || 0;
    return `hsl(${hue}, 45%, 32%)`;
}
