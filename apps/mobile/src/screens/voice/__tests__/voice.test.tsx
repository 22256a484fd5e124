import { ClientProvider } from "@care-chat/core/react";

import { QueryClient } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { impactAsync } from "expo-haptics";
import { startActivityAsync } from "expo-intent-launcher";
import { Linking, Platform, Text } from "react-native";
import {
    GestureDetector,
    GestureHandlerRootView,
    State,
} from "react-native-gesture-handler";

import { countUnsentRecordings, VoiceComposer, VoicePlayer } from "..";
import { Layers } from "../../../components";
import { phone } from "./phoneAudio";

jest.mock("expo-audio", () => require("./phoneAudio"));
jest.mock("expo-haptics", () => ({
    ...jest.requireActual("expo-haptics"),
    impactAsync: jest.fn(async () => undefined),
}));

const attachment = {
    durationMs: 20_000,
    id: "a1",
    waveform: Array(64).fill(50),
};
let client;
let handlers;

function Chat({ isOpen = true }) {
    return (
        <GestureHandlerRootView>
            <ClientProvider client={client}>
                <Layers>
                    <VoicePlayer
                        attachment={attachment}
                        conversationId="ward"
                    />
                    {isOpen && (
                        <VoiceComposer
                            conversationId="ward"
                            getDraft={() => ({
                                needsConfirmation: true,
                                replyToId: "m1",
                                text: "",
                            })}
                            onSent={() => undefined}
                            showMicrophone
                        >
                            <Text>Text field</Text>
                        </VoiceComposer>
                    )}
                </Layers>
            </ClientProvider>
        </GestureHandlerRootView>
    );
}

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const button = (name) => screen.queryByRole("button", { name });
const isListening = () =>
    [...phone.recorders].some(({ isRecording }) => isRecording);
const recordedFiles = () => Paths.cache.list().map(({ uri }) => uri);

async function tap(name, thenMs = 10) {
    fireEvent.press(button(name));
    await wait(thenMs);
}

async function startHandsFree(ms) {
    fireEvent(button("Record a voice message"), "accessibilityAction");
    await wait(ms);
}

async function finger(step, event, thenMs = 10) {
    if (step === "onBegin")
        ({ handlers } = screen
            .UNSAFE_getAllByType(GestureDetector)
            .at(-1).props.gesture);
    act(() => handlers[step]({ absoluteX: 300, absoluteY: 600, ...event }));
    await wait(thenMs);
}

beforeEach(() => {
    jest.useFakeTimers();
    Object.assign(phone, { failsToStop: false, permission: "granted" });
    for (const file of Paths.cache.list()) file.delete();
    client = {
        chats: { events: { on: jest.fn() } },
        media: {
            attachmentQuery: () => ({
                queryFn: async () => ({ uri: "file:///received.m4a" }),
                queryKey: ["file"],
            }),
        },
        outbox: { send: jest.fn(async () => ({ ok: true })) },
        queryClient: new QueryClient(),
    };
    render(<Chat />);
});

// By now the testing library has closed the screen.
afterEach(async () => {
    await jest.advanceTimersByTimeAsync(10);
    expect([phone.recorders.size, phone.players.size]).toEqual([0, 0]);
});

test("each held recording is sent as mono AAC in a file of its own", async () => {
    for (const heldMs of [2000, 3000]) {
        await finger("onBegin", {}, heldMs);
        expect([...phone.recorders][0].options).toMatchObject({
            bitRate: 64_000,
            numberOfChannels: 1,
            ...(Platform.OS === "ios"
                ? { outputFormat: "aac " }
                : { audioEncoder: "aac", outputFormat: "mpeg4" }),
        });
        await finger("onFinalize", { state: State.FAILED });
        await tap("Send voice message");
    }
    const messages = client.outbox.send.mock.calls.flat();
    expect(messages).toMatchObject(
        [2000, 3000].map((durationMs) => ({
            files: [{ durationMs, kind: "audio", sizeBytes: 5 }],
            needsConfirmation: true,
            replyToId: "m1",
        })),
    );
    expect(messages.map(({ files }) => files[0].uri)).toEqual(recordedFiles());
    expect(phone.mode.allowsRecording).toBe(false);
});

test.each([
    ["a swipe left", () => finger("onUpdate", { absoluteX: 219 })],
    [
        "the system taking the touch",
        () => finger("onFinalize", { state: State.CANCELLED }),
    ],
    ["the background", async () => act(() => phone.switchApp("background"))],
])(
    "%s cancels a held recording, with a haptic and no file left",
    async (_, cancel) => {
        await finger("onBegin", {}, 3000);
        await cancel();
        await finger("onFinalize", { state: State.END });
        expect(button("Send voice message")).toBeNull();
        expect(impactAsync).toHaveBeenLastCalledWith("medium");
        expect(recordedFiles()).toEqual([]);
    },
);

test("a recorder that the phone restarts is paused again, until the user resumes", async () => {
    await startHandsFree(2000);
    act(() => phone.switchApp("background"));
    await wait(30_000);
    act(() => phone.switchApp("active"));
    expect(isListening()).toBe(false);

    await tap("Resume recording", 1000);
    phone.setInterrupted(true);
    await wait(30_000);
    expect(screen.getByText("Paused")).toBeVisible();
    phone.setInterrupted(false);
    await wait(100);
    expect(isListening()).toBe(false);
    expect(screen.getByRole("timer")).toHaveTextContent("0:03");
});

test("the limit stops the microphone and leads to review", async () => {
    await startHandsFree(1000);
    jest.setSystemTime(Date.now() + 15 * 60_000);
    await wait(200);
    expect(isListening()).toBe(false);
    expect(screen.getByText("15:00")).toBeVisible();
    expect(screen.getByText(/limit of 15 minutes/)).toBeVisible();
});

test("leaving stops the microphone, and the recording waits until the chat is lost", async () => {
    await startHandsFree(2000);
    screen.rerender(<Chat isOpen={false} />);
    await wait(10);
    expect([phone.recorders.size, countUnsentRecordings(client)]).toEqual([
        0, 1,
    ]);
    screen.rerender(<Chat />);
    expect(button("Send voice message")).toBeVisible();

    const [[, drop]] = client.chats.events.on.mock.calls;
    act(() => drop("ward"));
    expect([recordedFiles(), countUnsentRecordings(client)]).toEqual([[], 0]);
});

test("permission is asked before any recording, and a refusal leads to the settings", async () => {
    phone.permission = "denied";
    await startHandsFree(10);
    await tap("Open settings");
    expect(
        Platform.OS === "ios" ? Linking.openSettings : startActivityAsync,
    ).toHaveBeenCalled();

    phone.permission = "unasked";
    await startHandsFree(10);
    expect(screen.getByText(/microphone is ready/)).toBeVisible();
    expect(phone.recorders.size).toBe(0);
});

if (Platform.OS === "android")
    test("a stop that fails quietly is reported, and its broken file is not offered", async () => {
        phone.failsToStop = true;
        await startHandsFree(2000);
        await tap("Stop recording");
        expect(screen.getByText(/could not be saved/)).toBeVisible();
        expect(recordedFiles()).toEqual([]);
    });

test("playing and recording take turns, and a call ends playback where it was", async () => {
    await startHandsFree(2000);
    await tap("Play");
    expect(isListening()).toBe(false);
    let [player] = phone.players;
    expect(player).toMatchObject({
        paused: false,
        uri: "file:///received.m4a",
    });

    act(() => player.report({ currentTime: 4 }));
    player.pause();
    act(() => player.report({ currentTime: 4 }));
    expect(phone.players.size).toBe(0);

    fireEvent(screen.getByRole("slider"), "accessibilityAction", {
        nativeEvent: { actionName: "increment" },
    });
    await tap("Play");
    [player] = phone.players;
    expect(player).toMatchObject({ paused: false, seconds: 6 });

    await tap("Resume recording");
    expect([phone.players.size, isListening()]).toEqual([0, true]);
    await tap("Stop recording");
    expect(new File(recordedFiles()[0]).textSync()).toBe("sound");
});
