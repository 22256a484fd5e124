import { formatDay, formatRecent, formatTime } from "../dates";
import { serverAddressSchema } from "../serverAddress";
import { systemLine } from "../systemLine";

const added = (...userIds) => ({
    sharedHistory: false,
    type: "added",
    userIds,
});

test.each([
    ["Anna", added("Ben", "Chiara"), "Anna added Ben and Chiara"],
    [
        "Anna",
        added("A", "B", "C", "D", "E", "me"),
        "Anna added you, A, B, C and 2 others",
    ],
    [
        "me",
        { ...added("Ben"), sharedHistory: true },
        "You added Ben and shared earlier messages",
    ],
    ["Anna", added("Anna"), "Anna joined as an admin"],
    [
        "Anna",
        { name: "Ward 3", type: "renamed" },
        "Anna renamed the group to “Ward 3”",
    ],
    ["Anna", { type: "removed", userId: "Ben" }, "Anna removed Ben"],
    ["Anna", { type: "madeOwner", userId: "me" }, "Anna made you the owner"],
    ["Anna", { type: "madeOwner", userId: "Anna" }, "Anna took over as owner"],
    ["Anna", { type: "succeeded", userId: "Ben" }, "Ownership passed to Ben"],
    ["Anna", { type: "left" }, "Anna left the group"],
])("%s causing %j reads “%s”", (actorId, event, sentence) => {
    expect(
        systemLine(event, { actorId, nameOf: (id) => id, readerId: "me" }),
    ).toBe(sentence);
});

test("days turn at the device's midnight, not after 24 hours", () => {
    const now = new Date(2030, 2, 10, 0, 5);
    const justBefore = new Date(2030, 2, 9, 23, 55);
    expect(formatDay(now, now)).toBe("Today");
    expect(formatRecent(now, now)).toBe(formatTime(now));
    expect(formatDay(justBefore, now)).toBe("Yesterday");
    expect(formatRecent(justBefore, now)).toBe("Yesterday");
    expect(formatRecent(new Date(2030, 0, 2), now)).not.toContain("2030");
    expect(formatRecent(new Date(2029, 11, 2), now)).toContain("2029");
});

test("a server address needs HTTPS outside development", () => {
    const parse = (address, allowHttp = false) => {
        const { data, error } =
            serverAddressSchema(allowHttp).safeParse(address);
        return data ?? error.issues[0].message;
    };
    expect(parse("HTTPS://Chat.Home.example:8443/")).toBe(
        "https://chat.home.example:8443",
    );
    expect(parse("http://chat.home.example")).toMatch(/must start with https/);
    expect(parse("http://10.0.2.2:3000", true)).toBe("http://10.0.2.2:3000");
    for (const nonsense of ["", "our server", "ftp://chat.home.example"])
        expect(parse(nonsense)).toMatch(/^Enter an address/);
});
