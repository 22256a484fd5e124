// Importing this gives each test the whole app, at its sign-in screen.
import {
    act,
    fireEvent,
    fireEventAsync,
    render,
    screen,
} from "@testing-library/react-native";
import { View } from "react-native";

import { chat, message, person, serve, server } from "../../jest/server";
import { App } from "../App";
import { device } from "../lib/device";

jest.mock("../screens/share/ShareIntake", () => ({ ShareIntake: () => null }));

export const anna = person("Anna Weber");
export const ben = person("Ben Carter");
export const password = "correct horse";

export const button = (name) => screen.findByRole("button", { name });
export const press = async (name) => fireEventAsync.press(await button(name));
export const type = async (label, text) =>
    fireEventAsync.changeText(await screen.findByLabelText(label), text);

export function group(name, fields, lastMessage) {
    const base = chat({ name, ...fields });
    return { ...base, lastMessage: message(base.id, ben, lastMessage) };
}

export async function signIn(user, chats) {
    serve([anna, ben], chats);
    await act(() => device.signIn({ email: user.email, password }));
    if (!chats) return;
    await screen.findByLabelText("Search chats");
    // The list draws nothing until it knows its size.
    fireEvent(screen.getByTestId("chat-list"), "layout", {
        nativeEvent: { layout: { height: 800, width: 390, x: 0, y: 0 } },
    });
    await screen.findAllByTestId("chat-row");
}

export function arrive({ id }, text) {
    const messages = [message(id, ben, { rev: 2, seq: 2, text })];
    return act(async () => {
        server.socket.receive("message:new", {
            conversationId: id,
            fromRev: 1,
            messages,
            toRev: 2,
        });
    });
}

// A list takes no taps until its rows are measured.
View.prototype.measure = (report) => report(0, 0, 390, 72);

beforeAll(() => device.start());
afterAll(() => device.stop());

beforeEach(async () => {
    serve([anna, ben]);
    await device.setServerUrl("https://chat.home.example");
    render(<App />);
    await button("Sign in");
});

afterEach(() =>
    act(async () => {
        await device.signOut();
        for (const { userId } of device.$profiles.get())
            await device.removeProfile(userId);
    }),
);
