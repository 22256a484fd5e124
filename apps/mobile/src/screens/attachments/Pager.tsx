import type { Size } from "@care-chat/core/attachments";
import type { ReactNode } from "react";
import type {
    CarouselPanGesture,
    CarouselRef,
} from "react-native-reanimated-carousel";

import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Carousel } from "react-native-reanimated-carousel";

import { motion } from "../../theme";
import { Measured } from "./Measured";
import { useKeys } from "./useKeys";

interface Props<Item> {
    index: number;
    items: readonly Item[];
    /** Stops swiping, while a drag means something else. */
    locked?: boolean;
    onShow: (item: Item) => void;
    renderPage: (item: Item, size: Size) => ReactNode;
}

const animation = { duration: motion.openMs, type: "timing" } as const;

/** Shows `items[index]`. Swipes and the arrow keys ask for its neighbours. */
export function Pager<Item extends { id: number | string }>(
    props: Props<Item>,
): ReactNode {
    const { index, items, onShow } = props;
    const step = (by: number) => (): void => {
        const item = items[index + by];
        if (item) onShow(item);
    };
    useKeys({ ArrowLeft: step(-1), ArrowRight: step(1) });
    const order = items.map(({ id }) => id).join();
    return (
        <Measured>
            {(size) => (
                // The carousel keeps its place as a distance, which a new order or width would upset.
                <Pages key={`${size.width} ${order}`} size={size} {...props} />
            )}
        </Measured>
    );
}

function Pages<Item extends { id: number | string }>({
    index,
    items,
    locked = false,
    onShow,
    renderPage,
    size,
}: Props<Item> & { size: Size }): ReactNode {
    const carousel = useRef<CarouselRef>(null);
    const [firstIndex] = useState(index);
    useEffect(() => {
        if (carousel.current?.getCurrentIndex() !== index)
            carousel.current?.scrollTo({ animated: false, index });
    }, [index]);
    return (
        <Carousel
            animation={animation}
            data={[...items]}
            defaultIndex={firstIndex}
            itemSize={size.width}
            keyExtractor={({ id }) => String(id)}
            loop={false}
            onConfigurePanGesture={leaveRoomForZoom}
            onSnapToItem={(snapped) => {
                const item = items[snapped];
                if (item && snapped !== index) onShow(item);
            }}
            ref={carousel}
            renderItem={(page) => (
                <View aria-hidden={page.index !== index} style={size}>
                    {renderPage(page.item, size)}
                </View>
            )}
            renderWindowSize={3}
            scrollEnabled={!locked && items.length > 1}
            style={size}
        />
    );
}

function leaveRoomForZoom(pan: CarouselPanGesture): void {
    pan.maxPointers(1).activeOffsetX([-10, 10]);
}
