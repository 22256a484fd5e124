import type { SessionState } from "@care-chat/core";
import type { ReactNode } from "react";

import { ClientProvider } from "@care-chat/core/react";

import { useStore } from "@nanostores/react";
import { useState } from "react";

import { LoadingState } from "../components";
import { device } from "../lib/device";
import { useWaitingOutboxGuard } from "../screens/auth/useWaitingOutboxGuard";
import { Navigator } from "./Navigator";
import { signedOutRoutes } from "./routes";
import { SignedIn } from "./SignedIn";

type Started = Exclude<SessionState, { status: "starting" }>;

export function Root(): ReactNode {
    const session = useStore(device.$session);
    return session.status === "starting" ? (
        <LoadingState />
    ) : (
        <Sessions session={session} />
    );
}

/** Builds every screen anew for each session, so nothing of one user is left for the next. */
function Sessions({ session }: { session: Started }): ReactNode {
    const [shown, setShown] = useState({ number: 0, session });
    if (shown.session !== session)
        setShown({ number: shown.number + 1, session });
    // Only the first session goes to the address that the app was opened at.
    const atLaunch = shown.number === 0;
    useWaitingOutboxGuard(
        session.status === "signedOut" ? session.expired?.userId : undefined,
    );

    if (session.status === "signedIn")
        return (
            <ClientProvider client={session.client} key={shown.number}>
                <SignedIn atLaunch={atLaunch} />
            </ClientProvider>
        );
    const routes = [
        { name: "Welcome" },
        ...(session.expired
            ? [{ name: "Password", params: { userId: session.expired.userId } }]
            : []),
    ];
    return (
        <Navigator
            home="Welcome"
            initialState={atLaunch && !session.expired ? undefined : { routes }}
            key={shown.number}
            routes={signedOutRoutes}
        />
    );
}
