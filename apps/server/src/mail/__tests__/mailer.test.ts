import { startMailServer } from "@care-chat/testing/smtp";

import { expect, onTestFinished, test } from "vitest";

import { requiringTls, smtpMailer } from "../mailer";

test.each([
    ["smtp://chat:p%40ss@mail.example:587", "?requireTLS=true"],
    ["smtp://relay.example?requireTLS=false", ""],
    ["smtp://localhost:25", ""],
])("%s gains %j", (url, addition) => {
    expect(requiringTls(url)).toBe(url + addition);
});

test("where TLS is required, a server without it gets no link", async () => {
    const plain = await startMailServer();
    onTestFinished(plain.close);
    const send = (query, to) =>
        smtpMailer(plain.url + query, "chat@care.example").sendReset({
            link: "https://chat.care.example/set-password#token=1",
            orgName: "The Elms",
            to,
        });

    await expect(send("?requireTLS=true", "a@care.example")).rejects.toThrow(
        /TLS/u,
    );
    await send("?requireTLS=false", "b@care.example");

    expect(plain.received).toMatchObject([{ to: ["b@care.example"] }]);
});
