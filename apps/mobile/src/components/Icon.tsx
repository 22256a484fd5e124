import type { ColorName } from "../theme";
import type { ComponentProps, ReactNode } from "react";

import Ionicons from "@expo/vector-icons/Ionicons";

import { colors } from "../theme";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface Props {
    color?: ColorName;
    /** Only for an icon that says something which no nearby text does. */
    label?: string;
    name: IconName;
    size?: number;
}

export function Icon({
    color = "textSoft",
    label,
    name,
    size = 22,
}: Props): ReactNode {
    return (
        <Ionicons
            color={colors[color]}
            name={name}
            size={size}
            {...(label
                ? { "aria-label": label, role: "img" }
                : { "aria-hidden": true })}
        />
    );
}
