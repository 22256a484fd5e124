import type { PickedFile } from "../attachments";
import type { Client } from "../client";
import type { SessionState } from "../device";
import type { ReadableAtom } from "nanostores";

import { atom } from "nanostores";

import { offerFiles } from "../attachments";
import { attempt } from "../result";

export const shareLifetimeMinutes = 5;

/** What another app handed over. */
export interface Share {
    files: readonly PickedFile[];
    sharedAt: number;
    text: string;
}

/** Shared files lie apart from core's temporary ones, as they must wait through sign-in. */
export interface SharedCopies {
    discard: (uri: string) => Promise<void>;
    /** Removes every copy but these, including those that a preview has not deleted yet. */
    sweep: (keep: readonly string[]) => Promise<void>;
}

/** Holds the latest share, in memory only, until it is used, cancelled or too old. */
export class PendingShare {
    readonly $share = atom<null | Share>(null);

    private readonly $session: ReadableAtom<SessionState>;
    private readonly copies: SharedCopies;
    private expiry: ReturnType<typeof setTimeout> | undefined;
    /** Whoever was signed in when the share came, or signed in next. */
    private ownerId: string | undefined;

    constructor($session: ReadableAtom<SessionState>, copies: SharedCopies) {
        this.$session = $session;
        this.copies = copies;
        // A share does not outlast the app, but its files would.
        void attempt(() => copies.sweep([]));
        $session.listen((session, before) => {
            this.follow(session, before);
        });
    }

    /** False if there is nothing in it. */
    receive(share: Share): boolean {
        if (share.files.length === 0 && share.text.trim() === "") return false;
        this.cancel();
        const session = this.$session.get();
        this.ownerId =
            session.status === "signedIn" ? session.client.userId : undefined;
        this.expiry = setTimeout(() => {
            this.cancel();
        }, remainingMs(share));
        if (remainingMs(share) > 0) this.$share.set(share);
        else this.discard(share);
        return true;
    }

    /** Files go to the chat's preview, with any text as their caption; text alone joins its draft. */
    deliver(client: Client, conversationId: string): boolean {
        this.cancelIfExpired();
        const share = this.take();
        if (!share) return false;
        const { files, text } = share;
        if (files.length > 0) offerFiles(client, conversationId, files, text);
        else {
            const draft = client.drafts.get(conversationId);
            client.drafts.save(conversationId, {
                ...draft,
                text: draft?.text ? `${draft.text}\n${text}` : text,
            });
        }
        return true;
    }

    cancel(): void {
        const share = this.take();
        if (share) this.discard(share);
    }

    /** Timers stand still while a phone has the app in the background. */
    cancelIfExpired(): void {
        const share = this.$share.get();
        if (share && remainingMs(share) <= 0) this.cancel();
    }

    private follow(session: SessionState, before?: SessionState): void {
        this.cancelIfExpired();
        if (session.status === "signedIn") {
            const { userId } = session.client;
            if ((this.ownerId ??= userId) !== userId) this.cancel();
        } else if (
            session.status === "signedOut" &&
            before?.status === "signedIn"
        ) {
            // After an expired session the share waits for the same person's password.
            if (!session.expired) this.cancel();
            const keep = this.$share.get()?.files.map(({ uri }) => uri);
            void attempt(() => this.copies.sweep(keep ?? []));
        }
    }

    private take(): null | Share {
        const share = this.$share.get();
        clearTimeout(this.expiry);
        this.$share.set(null);
        return share;
    }

    private discard({ files }: Share): void {
        for (const { uri } of files)
            void attempt(() => this.copies.discard(uri));
    }
}

function remainingMs({ sharedAt }: Share): number {
    return sharedAt + shareLifetimeMinutes * 60_000 - Date.now();
}
