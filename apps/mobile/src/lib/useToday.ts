import { useStore } from "@nanostores/react";
import { atom, onMount } from "nanostores";

const checkEveryMs = 60_000;
const startOfToday = (): number => new Date().setHours(0, 0, 0, 0);

const $today = atom(startOfToday());
onMount($today, () => {
    const check = (): void => {
        $today.set(startOfToday());
    };
    check();
    const timer = setInterval(check, checkEveryMs);
    return () => {
        clearInterval(timer);
    };
});

/** Draws again after midnight, so that a night shift's "Today" turns into "Yesterday". */
export function useToday(): number {
    return useStore($today);
}
