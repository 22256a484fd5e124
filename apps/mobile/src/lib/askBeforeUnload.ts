/** Returns what ends the asking. A phone has no tab to close or reload. */
export function askBeforeUnload(): () => void {
    return () => undefined;
}
