import { limits } from "./limits";

/** The sentences that the server or the client core shows. The app's words module includes them. */
export const sharedWords = {
    alerts: {
        newMessage: (sender: string): string => `${sender} – New message`,
        notSent: "Not sent – a message needs your attention",
        reminder: (sender: string): string =>
            `${sender} – Please confirm a message`,
        unknownSender: "A colleague",
    },
    deviceErrors: {
        cancelled: "Cancelled.",
        device_storage:
            "This device could not save that. Free some space and try again.",
        offline: "No connection to the server. Check the Wi-Fi and try again.",
        unexpected: "Something went wrong. Try again.",
        upload_failed: "A file could not be uploaded.",
    },
    errors: {
        already_active: "This colleague has already set a password.",
        already_confirmed:
            "Someone has confirmed this message, so it can only be withdrawn.",
        attachment_missing: "An attachment is no longer on the server.",
        deactivated: "Your account has been deactivated",
        edit_refused: `Your own text can be edited for ${limits.editWindowMs / 60_000} minutes, unless it asks for confirmation.`,
        email_taken: "This e-mail address already has an account.",
        file_empty: "This file is empty.",
        file_too_large: `Files can be at most ${limits.fileBytes / 2 ** 20} MB.`,
        forbidden: "You are not allowed to do this.",
        group_full: `A group holds at most ${limits.groupMembers} people.`,
        id_taken: "This id is already in use.",
        image_too_large: `Photos can be at most ${limits.imagePixels / 1e6} megapixels.`,
        internal: "Something went wrong on the server. Try again.",
        invalid_input: "The request is not valid.",
        last_admin: "The last admin cannot be deactivated.",
        link_invalid:
            "This link has expired or was already used. Ask for a new one.",
        locked: "Too many failed attempts. Sign-in is locked for a minute.",
        not_found: "This is no longer available to you.",
        rate_limited: "Too many requests. Try again in a moment.",
        read_only:
            "This colleague's account has been deactivated, so the chat is read-only.",
        reply_target_missing: "The message you replied to is not in this chat.",
        session_expired:
            "Your session has ended. Enter your password to go on.",
        storage_full:
            "The server has no room for more files. Tell your IT team.",
        unavailable:
            "The server is not available just now. Try again in a moment.",
        unknown_member:
            "Someone you picked is not a current member of your organisation.",
        unreadable_media:
            "This file is damaged, or in a format that cannot be read.",
        wrong_credentials: "E-mail or password incorrect",
    },
    invalid: {
        attachments:
            "A text has no attachments, a voice message has one, and a set has at least one.",
        blankName: "Enter a name",
        blankText: "Enter a message",
        characters: "This contains a character that cannot be stored",
        directMembers: "Pick one colleague",
        duplicates: "The same id is listed twice",
        email: "Enter a valid e-mail address",
        groupFounders: `Pick at least ${limits.groupFounders} colleagues`,
        password: `The password must have at least ${limits.passwordMinLength} characters`,
        tooLong: (maxLength: number): string =>
            `Use at most ${maxLength} characters`,
    },
    previews: {
        deleted: "Message deleted",
        file: (fileName: string): string => `📎 ${fileName}`,
        files: (count: number): string => `📎 ${count} files`,
        photos: (count: number): string =>
            count === 1 ? "📷 Photo" : `📷 ${count} photos`,
        system: "Group updated",
        voice: (duration: string): string => `🎤 Voice message ${duration}`,
        withCaption: (label: string, caption: string): string =>
            `${label} · ${caption}`,
        withdrawn: "Message withdrawn",
    },
} as const;
