export const space = {
    gutter: 14,
    lg: 18,
    md: 12,
    sm: 8,
    xl: 24,
    xs: 4,
} as const;

/** Chat rows, fields and buttons are square. */
export const radius = {
    bubble: 8,
    card: 20,
    menu: 12,
    round: 999,
    row: 10,
} as const;

export const size = {
    avatar: 40,
    /** The widest that a column of rows grows on a tablet. */
    content: 720,
    dialog: 420,
    header: 56,
    listPane: 360,
    sheet: 560,
    /** The least width and height of anything that can be tapped. */
    target: 48,
    /** From this width the chat list stays beside the open screen. */
    wideLayout: 900,
} as const;

export const opacity = { disabled: 0.4, pressed: 0.7 } as const;

export const motion = {
    closeMs: 180,
    longPressMs: 400,
    openMs: 240,
    toastMs: 6000,
} as const;
