export interface LinkMail {
    link: string;
    orgName: string;
    to: string;
}

export interface Letter extends LinkMail {
    subject: string;
    text: string;
}

// Plain text only: an organisation's name can then never turn into markup.
export function invitationLetter(mail: LinkMail): Letter {
    return {
        ...mail,
        subject: `Join ${mail.orgName} on Care Chat`,
        text: [
            `${mail.orgName} has invited you to Care Chat, its secure messenger for staff.`,
            "Open this link to choose your password:",
            mail.link,
            "The link works once. If it has expired, ask your admin for a new one.",
        ].join("\n\n"),
    };
}

export function resetLetter(mail: LinkMail): Letter {
    return {
        ...mail,
        subject: "Choose a new Care Chat password",
        text: [
            `Someone asked to reset the password of your Care Chat account at ${mail.orgName}.`,
            "Open this link to choose a new one:",
            mail.link,
            "The link works once and expires soon. If you did not ask for it, do nothing: your password stays as it is.",
        ].join("\n\n"),
    };
}
