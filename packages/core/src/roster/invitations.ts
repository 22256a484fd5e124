import type { Directory } from "../members/directory";
import type { Failure } from "../result";
import type { Invitation, InvitationRequest } from "@care-chat/protocol";

import { sharedWords } from "@care-chat/protocol";

import pLimit from "p-limit";

import { parseAddresses } from "./addresses";

export interface InvitationReport {
    invited: Invitation[];
    notTaken: { reason: string; text: string }[];
}

const atOnce = 4;

/** Invites everyone in a pasted list. Each entry ends up in one half of the report. */
export async function inviteAll(
    directory: Pick<Directory, "invite">,
    list: string,
    terms: Omit<InvitationRequest, "email">,
): Promise<InvitationReport> {
    const { addresses, unreadable } = parseAddresses(list);
    // Without a server, waiting for each address to time out would take minutes.
    let outage: Failure | undefined;
    const outcomes = await pLimit(atOnce).map(addresses, async (email) => {
        if (outage) return { reason: outage.message, text: email };
        const result = await directory.invite({ ...terms, email });
        if (result.ok) return result.value;
        if (result.failure.isPassing) outage = result.failure;
        return { reason: result.failure.message, text: email };
    });
    return {
        invited: outcomes.filter((outcome) => "link" in outcome),
        notTaken: [
            ...unreadable.map((text) => ({
                reason: sharedWords.invalid.email,
                text,
            })),
            ...outcomes.filter((outcome) => "reason" in outcome),
        ],
    };
}
