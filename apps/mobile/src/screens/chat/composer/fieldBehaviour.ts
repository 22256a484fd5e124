import type { TextInputProps, TextStyle } from "react-native";

export type KeyActions = Partial<Record<string, () => void>>;

/** A phone's keyboard would cover the messages. */
export const focusesOnOpening = false as boolean;

/** A phone's field grows with its text unasked. */
export const growing: TextStyle = {};

/** On a phone's keyboard, Return breaks the line. */
export const keyHandlers: (actions: KeyActions) => TextInputProps = () => ({});
