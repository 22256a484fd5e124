import { act, fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { requestCameraPermissionsAsync } from "expo-image-picker";

import { server } from "../../jest/server";
import { device } from "../lib/device";
import { files } from "../lib/platform/files";
import * as messageText from "../screens/chat/message/MessageText";
import { anna, arrive, button, group, press, signIn, type } from "./whole-app";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
    getPendingResultAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
}));

const drawn = jest.spyOn(messageText, "MessageText");
const textsDrawn = () => [
    ...new Set(drawn.mock.calls.map(([{ text }]) => text)),
];
const unsent = () => device.$session.get().client.outbox.$entries.get();
let ward;

beforeEach(async () => {
    ward = group("Ward 3", { lastReadSeq: 1 }, { text: "Bed 4 needs turning" });
    await signIn(anna, [ward]);
    server.replies[`GET /conversations/${ward.id}`] = () => ({
        ...ward,
        members: [],
    });
    await press(/^Ward 3/);
    fireEvent(await screen.findByTestId("message-list"), "layout", {
        nativeEvent: { layout: { height: 700, width: 390, x: 0, y: 0 } },
    });
    await screen.findByText("Bed 4 needs turning");
});

test("typing draws no message again, and a new message draws only itself", async () => {
    expect(textsDrawn()).toEqual(["Bed 4 needs turning"]);
    drawn.mockClear();

    await type("Message", "On");
    await type("Message", "On my way");
    await button("Send");
    expect(textsDrawn()).toEqual([]);

    await arrive(ward, "And bed 9");
    await screen.findByText("And bed 9");
    expect(textsDrawn()).toEqual(["And bed 9"]);
});

test("a long press leads to a reply, which waits as queued while offline", async () => {
    await act(async () => server.socket.disconnect());
    fireEvent(screen.getByText("Bed 4 needs turning"), "longPress");
    await press("Reply");
    await type("Message", "On my way");
    await press("Send");

    await screen.findByLabelText("Queued");
    await button("Record a voice message");
    expect(unsent()).toMatchObject([
        { replyToId: ward.lastMessage.id, text: "On my way" },
    ]);
});

test("of eleven documents ten stay, and go as one message with the composer's text", async () => {
    const assets = await Promise.all(
        Array.from({ length: 11 }, async (_, index) => {
            const label = {
                fileName: `${index}.pdf`,
                mimeType: "application/pdf",
            };
            const uri = await files.write(
                new TextEncoder().encode("%PDF-1.4"),
                label,
            );
            return {
                mimeType: label.mimeType,
                name: label.fileName,
                size: 8,
                uri,
            };
        }),
    );
    getDocumentAsync.mockResolvedValue({ assets });
    await type("Message", "Care plans");
    await press("Attach");
    await press(/^Document/);

    await screen.findByText("Max 10 items", { includeHiddenElements: true });
    expect(screen.getByLabelText("Caption")).toHaveDisplayValue("Care plans");
    await press("Send");
    await button("Cancel sending");
    expect(unsent()).toMatchObject([
        {
            attachments: assets
                .slice(0, 10)
                .map(({ name }) => ({ fileName: name })),
            text: "Care plans",
        },
    ]);
});

test("a denied camera is explained, with the way to the settings", async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await press("Attach");
    await press(/^Camera/);

    await screen.findByText("The camera is switched off for this app");
    expect(await button("Open settings")).toBeEnabled();
});
