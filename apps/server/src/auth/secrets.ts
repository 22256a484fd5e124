import { createHash, randomBytes } from "node:crypto";

import { hash, verify } from "@node-rs/argon2";

export function newToken(): string {
    return randomBytes(32).toString("base64url");
}

export function sha256(text: string): string {
    return createHash("sha256").update(text).digest("hex");
}

// Keyboards differ in how they compose accents, so passwords are normalised. The library's default is argon2id.
export function hashPassword(password: string): Promise<string> {
    return hash(password.normalize("NFKC"));
}

/** Takes as long without a stored hash, so that timing does not tell which addresses have an account. */
export async function isCorrectPassword(
    password: string,
    storedHash: string | undefined,
): Promise<boolean> {
    if (storedHash) return verify(storedHash, password.normalize("NFKC"));
    await hashPassword(password);
    return false;
}
