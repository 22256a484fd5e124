import type { ReactNode } from "react";

import { StyleSheet } from "react-native";

import { Chip, Icon, Touchable } from "../../../components";
import { feel } from "../../../lib/haptics";
import { words } from "../../../words";

interface Props {
    onChange: (value: boolean) => void;
    value: boolean;
}

const label = words.chat.composer.askToConfirm;

/** "Ask to confirm" with its words, where there is room for them. */
export function ConfirmToggle({ onChange, value }: Props): ReactNode {
    return (
        <Chip
            icon={value ? "checkbox" : "checkbox-outline"}
            label={label}
            onPress={() => {
                feel("pick");
                onChange(!value);
            }}
            selected={value}
        />
    );
}

/** The same inside the message field. */
export function ConfirmIconToggle({ onChange, value }: Props): ReactNode {
    return (
        <Touchable
            aria-checked={value}
            label={label}
            onPress={() => {
                feel("pick");
                onChange(!value);
            }}
            role="checkbox"
            style={styles.target}
        >
            <Icon
                color={value ? "accentText" : "textMuted"}
                name={value ? "checkbox" : "checkbox-outline"}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { alignItems: "center", justifyContent: "center", margin: -1 },
});
