import type { ReactNode } from "react";

import { ConfirmHost } from "./confirm";
import { LayerHost } from "./Layer";
import { ToastHost } from "./toast";

/** Gives sheets, overlays, dialogs and toasts their place above the screens. */
export function Layers({ children }: { children: ReactNode }): ReactNode {
    return (
        <>
            <LayerHost>{children}</LayerHost>
            <ConfirmHost />
            <ToastHost />
        </>
    );
}
