import type { TextProps } from "react-native";

import { Linking } from "react-native";

import { toast } from "../../../components";
import { words } from "../../../words";

/** Makes a piece of text a link. */
export function linkTo(url: string, onLongPress: () => void): TextProps {
    return {
        onLongPress,
        onPress: () => {
            Linking.openURL(url).catch(() => {
                toast(words.chat.message.linkFailed, "warning");
            });
        },
        role: "link",
    };
}
