import { words } from "../words";

type Moment = Date | number | string;

const dayMs = 86_400_000;

function formatter(
    options: Intl.DateTimeFormatOptions,
): (moment: Moment) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (moment) => {
        format ??= new Intl.DateTimeFormat(undefined, options);
        return format.format(new Date(moment));
    };
}

export const formatTime = formatter({ hour: "numeric", minute: "2-digit" });
const weekday = formatter({ weekday: "short" });
const dayAndMonth = formatter({ day: "numeric", month: "short" });
const fullDate = formatter({ day: "numeric", month: "short", year: "numeric" });
const longDay = formatter({ day: "numeric", month: "long", weekday: "long" });

/** Counts calendar days in the device's time zone, whatever their length. */
function daysBetween(earlier: Moment, later: Moment): number {
    const midnight = (moment: Moment): number =>
        new Date(moment).setHours(0, 0, 0, 0);
    return Math.round((midnight(later) - midnight(earlier)) / dayMs);
}

function isSameYear(a: Moment, b: Moment): boolean {
    return new Date(a).getFullYear() === new Date(b).getFullYear();
}

export function isSameDay(a: Moment, b: Moment): boolean {
    return daysBetween(a, b) === 0;
}

/** For a date separator: "Today", "Yesterday", "Monday 4 January". */
export function formatDay(moment: Moment, now: Moment = Date.now()): string {
    const age = daysBetween(moment, now);
    if (age === 0) return words.common.today;
    if (age === 1) return words.common.yesterday;
    return isSameYear(moment, now) ? longDay(moment) : fullDate(moment);
}

/** For the corner of a row: "14:05", "Yesterday", "Mon", "4 Jan". */
export function formatRecent(moment: Moment, now: Moment = Date.now()): string {
    const age = daysBetween(moment, now);
    if (age <= 0) return formatTime(moment);
    if (age === 1) return words.common.yesterday;
    if (age < 7) return weekday(moment);
    return isSameYear(moment, now) ? dayAndMonth(moment) : fullDate(moment);
}

/** "Today, 14:05". */
export function formatDayAndTime(
    moment: Moment,
    now: Moment = Date.now(),
): string {
    return `${formatDay(moment, now)}, ${formatTime(moment)}`;
}
