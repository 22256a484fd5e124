import { NavigationContext } from "@react-navigation/native";
import { use, useEffect } from "react";

/** Runs when another screen covers this one, and when the component goes. Keep `onLeave` stable. */
export function useOnLeave(onLeave: () => void): void {
    const navigation = use(NavigationContext);
    useEffect(() => {
        const stopListening = navigation?.addListener("blur", onLeave);
        return () => {
            stopListening?.();
            onLeave();
        };
    }, [navigation, onLeave]);
}
