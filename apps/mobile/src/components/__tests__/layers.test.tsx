import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, BackHandler } from "react-native";

import { Button, confirm, Field, Layers, Overlay, Sheet, toast } from "..";

function Editor() {
    const [depth, setDepth] = useState(0);
    const [name, setName] = useState("");
    return (
        <Layers>
            <Button label="Open viewer" onPress={() => setDepth(1)} />
            {depth > 0 && (
                <Overlay label="Viewer" onClose={() => setDepth(0)}>
                    <Button label="Open sheet" onPress={() => setDepth(2)} />
                    <Sheet
                        onClose={() => setDepth(1)}
                        open={depth > 1}
                        title="Rename"
                    >
                        <Field
                            label="Name"
                            limit={2}
                            onChangeText={setName}
                            value={name}
                        />
                    </Sheet>
                </Overlay>
            )}
        </Layers>
    );
}

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const buttons = () =>
    screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel);

test("layers stack, hide what is beneath, and Back closes one at a time", () => {
    const listening = jest.spyOn(BackHandler, "addEventListener");
    const back = () => act(() => void listening.mock.lastCall[1]());
    render(<Editor />);

    press("Open viewer");
    press("Open sheet");
    expect(buttons()).toEqual(["Close"]);
    fireEvent.changeText(screen.getByLabelText("Name"), "👍👍👍");
    screen.getByText("3 / 2");

    back();
    expect(buttons()).toEqual(["Open sheet"]);
    back();
    expect(buttons()).toEqual(["Open viewer"]);
});

test("a question is agreed to only by its own button", async () => {
    const { unmount } = render(<Editor />);
    const answerBy = (action) => {
        let answer;
        act(
            () =>
                void (answer = confirm({
                    confirmLabel: "Delete",
                    message: "For good.",
                    title: "Delete?",
                })),
        );
        action();
        return answer;
    };
    expect(await answerBy(() => press("Delete"))).toBe(true);
    expect(await answerBy(() => press("Cancel"))).toBe(false);
    expect(await answerBy(unmount)).toBe(false);
});

test("a toast is announced, and leaves by itself", () => {
    jest.useFakeTimers();
    render(<Editor />);
    act(() => toast("Max 10 items"));
    screen.getByText("Max 10 items");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        "Max 10 items",
    );
    act(() => jest.runOnlyPendingTimers());
    expect(screen.queryByText("Max 10 items")).toBeNull();
    jest.useRealTimers();
});
