import { useEffect, useState } from "react";

/** The seconds left, and a function to start counting. It follows the clock, so a sleeping device loses no time. */
export function useCountdown(): [number, (seconds: number) => void] {
    const [endsAt, setEndsAt] = useState(0);
    const [secondsLeft, setSecondsLeft] = useState(0);
    const isRunning = secondsLeft > 0;

    useEffect(() => {
        if (!isRunning) return;
        const timer = setInterval(() => {
            setSecondsLeft(
                Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)),
            );
        }, 250);
        return () => {
            clearInterval(timer);
        };
    }, [endsAt, isRunning]);

    return [
        secondsLeft,
        (seconds) => {
            setEndsAt(Date.now() + seconds * 1000);
            setSecondsLeft(seconds);
        },
    ];
}
