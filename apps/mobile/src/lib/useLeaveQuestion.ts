import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { confirm } from "../components";
import { words } from "../words";
import { askBeforeUnload } from "./askBeforeUnload";

/** Asks before a screen with unsaved input is left. Call what it returns once the input is saved, to leave unasked. */
export function useLeaveQuestion(
    hasUnsavedInput: boolean,
    { message, title }: { message: string; title: string } = words.groups
        .unsaved,
): () => void {
    const navigation = useNavigation();
    const isSaved = useRef(false);
    useEffect(
        () => (hasUnsavedInput ? askBeforeUnload() : undefined),
        [hasUnsavedInput],
    );
    usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
        if (isSaved.current) {
            navigation.dispatch(action);
            return;
        }
        void confirm({
            cancelLabel: words.groups.unsaved.keep,
            confirmLabel: words.groups.unsaved.discard,
            destructive: true,
            message,
            title,
        }).then((discards) => {
            if (discards) navigation.dispatch(action);
        });
    });
    return () => {
        isSaved.current = true;
    };
}
