function unsentMessages(count: number): string {
    return count === 1 ? "1 message has" : `${count} messages have`;
}

export const auth = {
    backToSignIn: "Back to sign-in",
    changeServer: (address: string): string =>
        address
            ? `Server: ${address.replace("https://", "")}`
            : "Set the server address",
    discardAndSignOut: "Discard and sign out",
    email: "E-mail",
    forgetMessage:
        "Your profile will be removed from this device. Your account and your chats stay as they are.",
    forgetTitle: "Sign out and forget this device?",
    forgot: "Forgot password",
    forgotHint: "We will e-mail you a link to choose a new password.",
    forgotSent: (email: string): string =>
        `If ${email} has an account, a link is on its way. If none arrives, ask your admin.`,
    hidePassword: "Hide what I typed",
    invitationHeadline: "Welcome.",
    invitationHint: (email: string): string =>
        `Tell your colleagues who you are, and choose a password for ${email}.`,
    linkHeadline: "Set your password.",
    lockedFor: (seconds: number): string => `Try again in ${seconds} s`,
    name: "Your name",
    newPassword: "New password",
    newPasswordHint: (length: number): string =>
        `At least ${length} characters`,
    otherAccount: "Other account",
    password: "Password",
    pickerHeadline: "Who is on shift?",
    pickerHint:
        "Tap your profile. To remove one from this device, press and hold it.",
    removeProfile: "Remove from this device",
    removeProfileMessage: "The account and its chats stay as they are.",
    removeProfileUnsent: (count: number): string =>
        `${unsentMessages(count)} not been sent from this profile and will be lost.`,
    resetHeadline: "Choose a new password.",
    resetHint: (email: string): string =>
        `This signs ${email} out on every other device.`,
    sendLink: "Send link",
    server: "Server address",
    serverHint: "Your admin or IT team knows it.",
    serverInsecure: "The address must start with https://",
    serverInvalid: "Enter an address such as chat.your-home.example",
    serverTitle: "Your organisation's server",
    setPassword: "Set password",
    showPassword: "Show what I typed",
    signIn: "Sign in",
    signInHeadline: "Your team, in reach.",
    signInHint: "Sign in with the account that your organisation gave you.",
    signOut: "Sign out",
    stay: "Stay signed in",
    unsentMessage: (count: number): string =>
        `${unsentMessages(count)} not been sent and will be lost if you sign out now.`,
    unsentTitle: "Unsent messages",
} as const;
