import * as Haptics from "expo-haptics";

const { ImpactFeedbackStyle: Impact, NotificationFeedbackType: Outcome } =
    Haptics;

const feedback = {
    discard: () => Haptics.impactAsync(Impact.Medium),
    failure: () => Haptics.notificationAsync(Outcome.Error),
    pick: () => Haptics.selectionAsync(),
    send: () => Haptics.impactAsync(Impact.Light),
    success: () => Haptics.notificationAsync(Outcome.Success),
    tap: () => Haptics.impactAsync(Impact.Soft),
};

export function feel(meaning: keyof typeof feedback): void {
    // A device without a motor refuses, which is nothing to tell anyone.
    feedback[meaning]().catch(() => undefined);
}
