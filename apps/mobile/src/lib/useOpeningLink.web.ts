import { useLayoutEffect, useState } from "react";

export function useOpeningLink(): string {
    const [link] = useState(location.href);
    // The navigator would carry the secret after "#" on to the next screen's address.
    useLayoutEffect(
        () => () => {
            history.replaceState(history.state, "", location.pathname);
        },
        [],
    );
    return link;
}
