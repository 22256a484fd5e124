import notifee, { EventType } from "@notifee/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Directory, Paths } from "expo-file-system";
import * as ScreenCapture from "expo-screen-capture";
import { keychain } from "expo-secure-store";
import { Platform } from "react-native";

import { refusal, server } from "../../jest/server";
import { device } from "../lib/device";
import { files } from "../lib/platform/files";
import { navigationRef } from "../navigation/actions";
import { signOut } from "../screens/auth/signOut";
import * as previews from "../screens/chat-list/previewLine";
import {
    anna,
    arrive,
    ben,
    button,
    group,
    password,
    press,
    signIn,
    type,
} from "./whole-app";

const [[onAlertEvent]] = notifee.onForegroundEvent.mock.calls;
const rows = () =>
    screen
        .getAllByTestId("chat-row")
        .map(({ props }) => props.accessibilityLabel);

function filesIn(folder) {
    return folder
        .list()
        .flatMap((entry) =>
            entry instanceof Directory ? filesIn(entry) : [entry],
        );
}

describe("signing in", () => {
    test("checks the input, asks for a server if there is none, and then shows the list", async () => {
        await act(() => device.setServerUrl(""));
        await press("Sign in");
        await type("Server address", " Chat.Linden.example/set-password ");
        await press("Save");
        await button("Server: chat.linden.example");

        await type("E-mail", "anna");
        await type("Password", "short");
        await press("Sign in");
        await screen.findByText("Enter a valid e-mail address");
        screen.getByText("The password must have at least 8 characters");

        await type("E-mail", " Anna@Home.example ");
        await type("Password", password);
        await press("Sign in");
        await screen.findByText(
            "No conversations yet. Start a chat with a colleague.",
        );
        screen.getByRole("heading", { name: "Anna Weber" });
        expect(
            server.requests.filter(({ route }) => route === "POST /auth/login"),
        ).toEqual([
            expect.objectContaining({
                baseURL: "https://chat.linden.example",
                data: { email: anna.email, password },
            }),
        ]);
        expect(
            Platform.OS === "ios"
                ? ScreenCapture.enableAppSwitcherProtectionAsync
                : ScreenCapture.preventScreenCaptureAsync,
        ).toHaveBeenCalled();
    });

    test("is locked for as long as the server says", async () => {
        server.replies["POST /auth/login"] = () =>
            refusal("locked", { retryAfterSeconds: 2 });
        await type("E-mail", anna.email);
        await type("Password", password);
        await press("Sign in");
        expect(await button(/Try again in \d s/)).toBeDisabled();
        expect(await button("Sign in")).toBeEnabled();
        expect(screen.queryByText(/locked/)).toBeNull();
    });

    test("takes only the password for a saved profile, which a long press removes", async () => {
        await signIn(anna);
        await act(() => device.signOut());
        await press(/Anna Weber/);
        await screen.findByLabelText("Password");
        expect(screen.queryByLabelText("E-mail")).toBeNull();

        await press("Back");
        fireEvent(await button(/Anna Weber/), "longPress");
        await press("Remove from this device");
        await screen.findByLabelText("E-mail");
        expect(await AsyncStorage.getItem("profiles")).not.toContain("Anna");
    });
});

describe("the chat list", () => {
    test("tells each chat's state, and finds chats by title", async () => {
        await signIn(anna, [
            group(
                "Wärd 3",
                {
                    awaitingConfirmationIds: ["1"],
                    mentioned: true,
                    muted: true,
                    unreadCount: 120,
                },
                { text: "Bed 4\nneeds turning" },
            ),
            group(
                "Kitchen",
                {},
                {
                    kind: "system",
                    system: {
                        sharedHistory: false,
                        type: "added",
                        userIds: [anna.id],
                    },
                },
            ),
            group(null, { peerId: ben.id, type: "direct" }, { text: "Thanks" }),
        ]);
        await waitFor(() =>
            expect(rows()).toEqual(
                expect.arrayContaining([
                    expect.stringMatching(
                        /^Wärd 3, 120 unread, To confirm, You were mentioned, Muted, Ben: Bed 4 needs turning, /,
                    ),
                    expect.stringMatching(/^Kitchen, Ben added you, /),
                    expect.stringMatching(/^Ben Carter, Thanks, /),
                ]),
            ),
        );
        screen.getByText("99+");

        await type("Search chats", "ward");
        await waitFor(() =>
            expect(rows()).toEqual([expect.stringMatching(/^Wärd 3/)]),
        );
        await type("Search chats", "nobody");
        await screen.findByText("No chat has “nobody” in its title.");
    });

    test("mounts few of 1,000 chats, and redraws only the one that gets a message", async () => {
        const chats = Array.from({ length: 1000 }, (_, index) =>
            group(
                `Group ${index}`,
                { lastMessageAt: new Date(1e12 - index * 1000).toISOString() },
                { text: "Hello" },
            ),
        );
        await signIn(anna, chats);
        await button(/^Group 3, Ben: Hello/);
        const mounted = rows().map((label) => label.split(",")[0]);
        expect(mounted.length).toBeLessThan(40);

        const drawn = jest.spyOn(previews, "previewLine");
        await arrive(chats[3], "News");
        await button(/^Group 3, 1 unread, Ben: News/);
        // Rows below the screen go on mounting for a while, and that is no redraw.
        const names = drawn.mock.calls.map(([{ name }]) => name);
        expect(mounted.filter((name) => names.includes(name))).toEqual([
            "Group 3",
        ]);
    });
});

test("an alert names the sender but not the content, and a tap opens its chat", async () => {
    const ward = group("Ward 3", {}, { text: "Hello" });
    await signIn(anna, [ward]);
    await button(/Ben: Hello/);
    const services = notifee.displayNotification.mock.calls.filter(
        ([{ android }]) => android.asForegroundService,
    );
    expect(services).toHaveLength(Platform.OS === "android" ? 1 : 0);

    await arrive(ward, "Mrs Adler has fallen");
    const [notification] = await waitFor(() => {
        const call = notifee.displayNotification.mock.lastCall;
        expect(call[0].body).toBe("Ben Carter – New message");
        return call;
    });
    expect(JSON.stringify(notification)).not.toContain("Adler");

    await act(async () =>
        onAlertEvent({ detail: { notification }, type: EventType.PRESS }),
    );
    expect(navigationRef.getRootState().routes).toMatchObject([
        { name: "ChatList" },
        { name: "Chat", params: { conversationId: ward.id } },
    ]);

    await act(() => device.signOut());
    expect(notifee.stopForegroundService).toHaveBeenCalled();
    expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});

test("signing out asks about unsent messages, and leaves no text, photo or token on the phone", async () => {
    const ward = group("Ward 3", {}, { text: "MARKER received" });
    await signIn(anna, [ward]);
    const { client } = device.$session.get();
    const label = { fileName: "wound.jpg", mimeType: "image/jpeg" };
    const photo = new TextEncoder().encode("MARKER photo");
    const pickerFolder = new Directory(Paths.cache, "ImagePicker");
    pickerFolder.create();
    pickerFolder.createFile("original.jpg", null).write(photo);

    await act(async () => {
        server.socket.disconnect();
        client.drafts.save(ward.id, { text: "MARKER draft" });
        await client.outbox.send({
            conversationId: ward.id,
            files: [
                {
                    ...label,
                    kind: "image",
                    sizeBytes: photo.length,
                    uri: await files.write(photo, label),
                },
            ],
            text: "MARKER caption",
        });
    });
    await screen.findByText("Offline – messages will send when connected");
    await button(/Waiting to send, Draft: MARKER draft/);
    const durable = filesIn(Paths.document);
    expect(durable.length).toBeGreaterThan(2);
    for (const file of durable)
        expect(Buffer.from(file.bytesSync()).includes("MARKER")).toBe(false);

    let done;
    act(() => void (done = signOut(client, { forgetProfile: false })));
    await press("Stay signed in");
    await done;
    expect(device.$session.get().status).toBe("signedIn");

    act(() => void (done = signOut(client, { forgetProfile: false })));
    await press("Discard and sign out");
    await act(() => done);
    await screen.findByText("Who is on shift?");
    expect([...filesIn(Paths.document), ...filesIn(Paths.cache)]).toEqual([]);
    expect([...keychain.keys()]).toEqual([]);
    const preferences = await AsyncStorage.multiGet(
        await AsyncStorage.getAllKeys(),
    );
    expect(JSON.stringify(preferences)).not.toMatch(/MARKER|-token|horse/);
});
