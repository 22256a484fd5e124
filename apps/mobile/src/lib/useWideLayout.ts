import { useWindowDimensions } from "react-native";

import { size } from "../theme";

export function useWideLayout(): boolean {
    return useWindowDimensions().width >= size.wideLayout;
}
