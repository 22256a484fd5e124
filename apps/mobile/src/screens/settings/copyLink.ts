import { setStringAsync } from "expo-clipboard";

import { toast } from "../../components";
import { words } from "../../words";

/** Resolves to false where a browser refuses, and the link has to be shown instead. */
export async function copyLink(link: string): Promise<boolean> {
    const copied = await setStringAsync(link);
    if (copied) toast(words.settings.invite.copied);
    else toast(words.settings.invite.copyFailed, "warning");
    return copied;
}
