import type { AddressInfo } from "node:net";

import { once } from "node:events";
import { buffer } from "node:stream/consumers";

import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

export interface ReceivedMail {
    from: string | undefined;
    /** The first web address in the text. */
    link: string | undefined;
    subject: string;
    text: string;
    to: string[];
}

export interface MailServer {
    close: () => Promise<void>;
    /** While true, every mail is refused, as in an outage. */
    isRefusing: boolean;
    received: ReceivedMail[];
    /** A value for SMTP_URL. */
    url: string;
}

export async function startMailServer(): Promise<MailServer> {
    const smtp = new SMTPServer({
        closeTimeout: 100,
        disabledCommands: ["AUTH", "STARTTLS"],
        disableReverseLookup: true,
        onData(stream, session, done) {
            const to = session.envelope.rcptTo.map(({ address }) => address);
            buffer(stream)
                .then((raw) => PostalMime.parse(raw))
                .then(({ from, subject = "", text = "" }) => {
                    const link = /https?:\S+/u.exec(text)?.[0];
                    mailServer.received.push({
                        from: from?.address,
                        link,
                        subject,
                        text,
                        to,
                    });
                    done();
                }, done);
        },
        onMailFrom(_address, _session, done) {
            done(mailServer.isRefusing ? new Error("Out of service") : null);
        },
    });
    await once(smtp.listen(0, "127.0.0.1"), "listening");
    const { port } = smtp.server.address() as AddressInfo;
    const mailServer: MailServer = {
        close: () =>
            new Promise((resolve) => {
                smtp.close(resolve);
            }),
        isRefusing: false,
        received: [],
        url: `smtp://127.0.0.1:${port}`,
    };
    return mailServer;
}
