import type { Recorder, Recording } from "@care-chat/core/voice";
import type { ReactNode } from "react";
import type { PanGesture } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";

import { swipes } from "@care-chat/core/voice";

import { useEffect, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, State } from "react-native-gesture-handler";
import Animated, {
    useAnimatedStyle,
    useSharedValue,
} from "react-native-reanimated";

import { Icon } from "../../components";
import { feel } from "../../lib/haptics";
import { activationProps, inheritFocus } from "../../lib/voice/access";
import { colors, radius, size, space } from "../../theme";
import { words } from "../../words";

interface Drag {
    left: number;
    up: number;
}

const atRest: Drag = { left: 0, up: 0 };

export function MicrophoneButton({
    phase,
    recorder,
}: {
    phase: Recording["phase"];
    recorder: Recorder;
}): ReactNode {
    const isHolding = phase === "holding";
    const drag = useSharedValue(atRest);
    const gesture = useMemo(() => holding(recorder, drag), [drag, recorder]);
    const following = useAnimatedStyle(() => {
        const { left, up } = drag.get();
        return {
            transform: [
                { translateX: left > up ? -left : 0 },
                { translateY: left > up ? 0 : -up },
            ],
        };
    });

    const button = useRef<View>(null);
    const previousPhase = useRef(phase);
    useEffect(() => {
        if (phase === "idle" && previousPhase.current !== "idle")
            inheritFocus(button.current);
        if (phase !== "holding") drag.set(atRest);
        previousPhase.current = phase;
    }, [drag, phase]);

    return (
        <View>
            {isHolding && (
                <View style={styles.lock}>
                    <Icon name="lock-closed-outline" size={18} />
                    <Icon color="textMuted" name="chevron-up" size={16} />
                </View>
            )}
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    aria-label={words.voice.record}
                    collapsable={false}
                    ref={button}
                    role="button"
                    style={styles.target}
                    {...activationProps(() => {
                        recorder.dispatch({ type: "lock" });
                    })}
                >
                    <Animated.View
                        style={[
                            styles.circle,
                            isHolding && styles.held,
                            following,
                        ]}
                    >
                        <Icon
                            color={isHolding ? "onAccent" : "textSoft"}
                            name={isHolding ? "mic" : "mic-outline"}
                            size={isHolding ? 28 : 22}
                        />
                    </Animated.View>
                </View>
            </GestureDetector>
        </View>
    );
}

/** One gesture covers the tap, the hold and both swipes. */
function holding(recorder: Recorder, drag: SharedValue<Drag>): PanGesture {
    // Never reassigned: the worklet plugin gives each callback its own copy of a variable.
    const start = { at: 0, x: 0, y: 0 };
    return Gesture.Pan()
        .minDistance(0)
        .runOnJS(true)
        .onBegin(({ absoluteX, absoluteY }) => {
            Object.assign(start, {
                at: Date.now(),
                x: absoluteX,
                y: absoluteY,
            });
            feel("tap");
            recorder.dispatch({ type: "press" });
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
            if (recorder.$state.get().phase !== "holding") return;
            const left = Math.max(0, start.x - absoluteX);
            const up = Math.max(0, start.y - absoluteY);
            drag.set({ left, up });
            recorder.dispatch({ left, type: "drag", up });
            if (recorder.$state.get().phase === "handsFree") feel("pick");
        })
        .onFinalize(({ state }) => {
            // A finger that never moved ends as FAILED, which is a release like any other.
            recorder.dispatch(
                state === State.CANCELLED
                    ? { type: "gestureLost" }
                    : { heldMs: Date.now() - start.at, type: "release" },
            );
        });
}

const styles = StyleSheet.create({
    circle: {
        alignItems: "center",
        borderColor: colors.borderStrong,
        borderRadius: radius.round,
        borderWidth: 1,
        height: 42,
        justifyContent: "center",
        width: 42,
    },
    held: {
        backgroundColor: colors.accent,
        borderColor: colors.accent,
        height: 56,
        width: 56,
    },
    lock: {
        alignItems: "center",
        alignSelf: "center",
        backgroundColor: colors.menu,
        borderColor: colors.borderStrong,
        borderRadius: radius.round,
        borderWidth: 1,
        bottom: swipes.lockUp + space.sm,
        gap: space.xs,
        padding: 10,
        position: "absolute",
    },
    target: {
        alignItems: "center",
        borderRadius: radius.round,
        height: size.target,
        justifyContent: "center",
        width: size.target,
    },
});
