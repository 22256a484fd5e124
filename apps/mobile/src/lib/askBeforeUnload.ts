/** Returns what ends the asking. A phone has no tab to close or reload. */
export const askBeforeUnload: (wouldLoseWork?: () => boolean) => () => void =
    () => () =>
        undefined;
