import type { MouseEvent } from "react";

export function linkTo(url: string): object {
    return {
        href: url,
        // Leaving this tab would end the session.
        hrefAttrs: { rel: "noopener noreferrer", target: "_blank" },
        // The browser's own menu can copy the address.
        onContextMenu: (event: MouseEvent) => {
            event.stopPropagation();
        },
    };
}
