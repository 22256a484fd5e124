const counted = (count: number, one: string, many: string): string =>
    `${count} ${count === 1 ? one : many}`;

export const settings = {
    admin: "Organisation",
    alerts: {
        allow: "Allow alerts on this device",
        battery: "Alerts may come late",
        batteryHint: "Turn off battery optimisation for Care Chat",
        blocked:
            "Alerts are turned off for Care Chat in this device's or browser's settings.",
        direct: "Direct messages",
        footnote:
            "An alert names the sender and never shows the message. To silence one chat, mute it in its info.",
        groups: "Group messages",
        title: "Notifications",
    },
    device: "This device",
    forget: "Sign out and forget this device",
    forgetHint: "Also removes your saved profile",
    groups: {
        hint: "Manage any group's name and members",
        noMatch: "No group has that name.",
        none: "Groups appear here once someone creates one.",
        search: "Search groups",
        summary: (size: string, owner: string | undefined): string =>
            owner === undefined ? size : `${size} · Owner: ${owner}`,
        title: "Groups",
    },
    invite: {
        addresses: "E-mail addresses",
        addressesHint:
            "Type one, or paste a list from an e-mail or a spreadsheet.",
        admin: "Make admin",
        adminHint: "Can invite and deactivate people, and manage every group",
        copied: "Link copied",
        copyFailed: "Could not copy. Select the link and copy it by hand.",
        copyFor: (email: string): string => `Copy link for ${email}`,
        correct: "Back to the list",
        done: "Done",
        found: (count: number): string =>
            `${counted(count, "address", "addresses")} to invite`,
        invited: (count: number): string =>
            count === 0
                ? "Nobody was invited"
                : `${counted(count, "colleague", "colleagues")} invited`,
        linkOnly: "Give this link to them alone: it sets their password.",
        mailed: "Invitation sent",
        mailOutage: (count: number): string =>
            `${counted(count, "e-mail", "e-mails")} could not be sent. No invitation is lost: copy the link and pass it on, or resend later.`,
        noAddress: "Enter at least one e-mail address",
        notMailed: "E-mail not sent",
        notTaken: (count: number): string =>
            `${counted(count, "entry", "entries")} could not be invited and ${count === 1 ? "stays" : "stay"} in the field.`,
        role: "Role",
        roleExample: "For example, Night nurse",
        send: (count: number): string =>
            count > 1 ? `Send ${count} invitations` : "Send invitation",
        title: "Invite colleagues",
        unreadable: (count: number): string =>
            `${counted(count, "entry", "entries")} without a valid address`,
    },
    members: {
        admin: "Admin",
        copyLink: "Copy invitation link",
        deactivate: "Deactivate",
        deactivated: "Deactivated",
        deactivateMessage:
            "They are signed out everywhere at once and leave their groups. Their messages stay. This cannot be undone.",
        deactivateSelf:
            "This is your own account. You are signed out everywhere at once and cannot sign in again.",
        deactivateTitle: (name: string): string => `Deactivate ${name}?`,
        done: (name: string): string => `${name} has been deactivated`,
        hint: "Invite and deactivate colleagues",
        resend: "Resend invitation",
        search: "Search by name, role or e-mail",
        title: "Members",
    },
    onlyAdmins: "Only an admin of your organisation can open this.",
    profile: {
        addPhoto: "Add photo",
        changePhoto: "Change photo",
        edit: "Edit profile",
        hint: "Name, role and photo",
        name: "Name",
        removePhoto: "Remove photo",
        role: "Role",
        roleHint: "Colleagues can find you by it.",
    },
    signOut: "Sign out",
    signOutHint: "Next time, only your password is needed",
    title: "Settings",
} as const;
