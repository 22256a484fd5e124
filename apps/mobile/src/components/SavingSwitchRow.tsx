import type { Result } from "@care-chat/core";
import type { ComponentProps, ReactNode } from "react";

import { useRef, useState } from "react";

import { toast } from "./layers/toast";
import { SwitchRow } from "./Row";

interface Props extends Omit<ComponentProps<typeof SwitchRow>, "onChange"> {
    save: (value: boolean) => Promise<Result>;
}

/** A setting that the server keeps. It moves at once, and moves back with the reason if saving fails. */
export function SavingSwitchRow({ save, value, ...row }: Props): ReactNode {
    const [wish, setWish] = useState<{ value: boolean }>();
    const saving = useRef(Promise.resolve());
    return (
        <SwitchRow
            {...row}
            onChange={(wanted) => {
                const thisWish = { value: wanted };
                setWish(thisWish);
                // One after the other, so that the last tap is the one that holds.
                saving.current = saving.current.then(async () => {
                    const result = await save(wanted);
                    if (!result.ok) toast(result.failure.message, "warning");
                    setWish((last) => (last === thisWish ? undefined : last));
                });
            }}
            value={wish?.value ?? value}
        />
    );
}
