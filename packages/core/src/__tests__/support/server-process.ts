import { runCommand } from "@care-chat/testing/command";

/** `care-chat serve` in a process of its own, so that it can be killed outright. */
export async function startServerProcess(settings) {
    const { exited, printed, stop } = runCommand(["serve"], settings);
    let isRunning = true;
    void exited.then(() => (isRunning = false));
    await printed(/listening on/u);
    return { isRunning: () => isRunning, kill: () => stop("SIGKILL") };
}
