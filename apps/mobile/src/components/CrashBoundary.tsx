import type { ReactNode } from "react";

import { Component } from "react";

import { words } from "../words";
import { Screen } from "./Screen";
import { ErrorState } from "./States";

/** Offers a way on where a fault in drawing would leave a blank screen. */
export class CrashBoundary extends Component<
    { children: ReactNode },
    { crashed: boolean }
> {
    override state = { crashed: false };

    static getDerivedStateFromError(): { crashed: boolean } {
        return { crashed: true };
    }

    override render(): ReactNode {
        if (!this.state.crashed) return this.props.children;
        return (
            <Screen>
                <ErrorState
                    message={words.common.crashed}
                    onRetry={() => {
                        this.setState({ crashed: false });
                    }}
                />
            </Screen>
        );
    }
}
