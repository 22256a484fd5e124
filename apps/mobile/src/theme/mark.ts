/** The app's mark, on a grid of 24: a heart in a square speech bubble, between corner brackets. */
export const mark = {
    brackets: "M.5 5V.5H5M19 .5h4.5V5M23.5 19v4.5H19M5 23.5H.5V19",
    bubble: "M4 4.5h16v12.5H11l-4 3.6V17H4z",
    heart: "M12 14.8l-3.6-3.6a2.35 2.35 0 0 1 3.6-3a2.35 2.35 0 0 1 3.6 3z",
};
