import type { Point, Size } from "@care-chat/core/attachments";
import type { ReactNode } from "react";

import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
    clamp,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { motion } from "../../../theme";

interface Props {
    children: ReactNode;
    /** The size of what `children` shows, before zooming. */
    content: Size;
    isZoomed: boolean;
    /** The photo was pushed up or down, out of the way. */
    onDismiss: () => void;
    onZoomed: (isZoomed: boolean) => void;
    stage: Size;
}

/** The offset is from the stage's centre. */
type Zoom = Record<"scale" | "x" | "y", number>;

const whole: Zoom = { scale: 1, x: 0, y: 0 };
const stepScale = 2.5;
const largestScale = 8;
const dismissDistance = 100;
const timing = { duration: motion.openMs };

/** Pinch, double-tap and drag. `isZoomed` also follows a button or a key. */
export function Zoomable({
    children,
    content,
    isZoomed,
    onDismiss,
    onZoomed,
    stage,
}: Props): ReactNode {
    const zoom = useSharedValue(whole);
    // Where a running animation will end.
    const isHeadingIn = useSharedValue(false);

    useEffect(() => {
        if (isZoomed === isHeadingIn.get()) return;
        isHeadingIn.set(isZoomed);
        zoom.set(
            withTiming({ ...whole, scale: isZoomed ? stepScale : 1 }, timing),
        );
    }, [isHeadingIn, isZoomed, zoom]);

    const keptInView = ({ scale, x, y }: Zoom): Zoom => {
        "worklet";
        const slackX = Math.max(0, content.width * scale - stage.width) / 2;
        const slackY = Math.max(0, content.height * scale - stage.height) / 2;
        return {
            scale,
            x: clamp(x, -slackX, slackX),
            y: clamp(y, -slackY, slackY),
        };
    };
    /** What lies under `at` stays there. */
    const scaledAbout = (at: Point, wanted: number): Zoom => {
        "worklet";
        const { scale: before, x, y } = zoom.get();
        const scale = clamp(wanted, 1, largestScale);
        const fromCentreX = at.x - stage.width / 2;
        const fromCentreY = at.y - stage.height / 2;
        return keptInView({
            scale,
            x: fromCentreX - ((fromCentreX - x) * scale) / before,
            y: fromCentreY - ((fromCentreY - y) * scale) / before,
        });
    };
    const report = (zoomed: boolean): void => {
        "worklet";
        isHeadingIn.set(zoomed);
        scheduleOnRN(onZoomed, zoomed);
    };

    const gesture = Gesture.Simultaneous(
        Gesture.Pinch()
            .onChange(({ focalX: x, focalY: y, scaleChange }) => {
                zoom.set(scaledAbout({ x, y }, zoom.get().scale * scaleChange));
            })
            .onEnd(() => {
                report(zoom.get().scale > 1);
            }),
        Gesture.Pan()
            .enabled(isZoomed)
            .averageTouches(true)
            .onChange(({ changeX, changeY }) => {
                const { scale, x, y } = zoom.get();
                zoom.set(keptInView({ scale, x: x + changeX, y: y + changeY }));
            }),
        Gesture.Pan()
            .enabled(!isZoomed)
            .maxPointers(1)
            .activeOffsetY([-16, 16])
            .failOffsetX([-10, 10])
            .onChange(({ translationY }) => {
                zoom.set({ ...whole, y: translationY });
            })
            .onEnd(({ translationY }, isReleased) => {
                if (isReleased && Math.abs(translationY) > dismissDistance)
                    scheduleOnRN(onDismiss);
                else zoom.set(withTiming(whole, timing));
            }),
        Gesture.Tap()
            .numberOfTaps(2)
            .maxDistance(24)
            .onStart((at) => {
                const zoomsIn = !isHeadingIn.get();
                const target = scaledAbout(at, zoomsIn ? stepScale : 1);
                zoom.set(withTiming(target, timing));
                report(zoomsIn);
            }),
    );
    const moved = useAnimatedStyle(() => {
        const { scale, x, y } = zoom.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    });

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.window}>
                <Animated.View style={[stage, moved]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: "hidden" } });
