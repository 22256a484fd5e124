import type { PasswordLink } from "@care-chat/protocol";

/** Until they join, an invited person is known by the start of their address: "nina.okoye" suggests "Nina Okoye". */
export function suggestName({
    displayName,
    email,
}: Pick<PasswordLink, "displayName" | "email">): string {
    if (!email.startsWith(`${displayName}@`)) return displayName;
    return displayName
        .replace(/\+.*|[\d._]+/gu, " ")
        .trim()
        .replace(/\b\w/gu, (initial) => initial.toUpperCase());
}
