import { limits } from "@care-chat/protocol";

const people = (count: number): string =>
    count === 1 ? "1 person" : `${count} people`;

export const groups = {
    add: {
        alreadyIn: "In the group",
        confirm: (count: number): string => `Add ${people(count)}`,
        discard: "The people you picked have not been added yet.",
        discardTitle: "Discard your selection?",
        done: (count: number): string => `${people(count)} added`,
        everyoneIn:
            "All your colleagues are in this group. An admin can invite more under Settings.",
        hint: "Pick who to add",
        history: "Share earlier messages",
        historyOff: "They will see messages from now on.",
        historyOn:
            "They will see the earlier messages and files that you can see.",
        historyUnavailable:
            "They will see messages from now on. Only a member can share earlier ones.",
        names: (names: string[], others: number): string =>
            others > 0
                ? `${names.join(", ")} and ${others} more`
                : names.join(", "),
        question: (group: string): string => `Add to “${group}”`,
        title: "Add members",
    },
    create: {
        confirm: "Create group",
        discard: "The people you picked and the name you typed will be lost.",
        discardTitle: "Discard this group?",
        offline:
            "You are offline. Everything here is kept, so you can create the group once you are connected.",
        picked: (count: number): string =>
            count === 1 ? "You and 1 colleague" : `You and ${count} colleagues`,
        pickMore: "Pick colleagues",
        title: "Name the group",
    },
    info: {
        allMembers: (count: number): string => `See all ${count}`,
        chat: "Chat",
        deactivated: "This account has been deactivated.",
        edit: "Edit name and description",
        editTitle: "Edit group",
        gone: "You are not in this chat, or it no longer exists.",
        goneTitle: "Chat not available",
        invited:
            "Invited, and has not signed in yet. Messages will be waiting.",
        memberCount: (count: number): string =>
            count === 1 ? "1 member" : `${count} members`,
        members: "Members",
        mute: "Mute",
        muteHint: "No alerts. Unread messages are still counted.",
        notManager: "Only the owner or an admin can change this group.",
        outsider:
            "You manage this group as an admin. You are not a member, so you cannot read its messages.",
        search: "Search in this chat",
        searchMembers: "Search members",
        title: "Chat info",
        toChats: "Back to chats",
    },
    leave: {
        action: "Leave group",
        done: (group: string): string => `You left “${group}”`,
        loses: "You will lose its messages and files, and only the owner or an admin can add you again.",
        title: (group: string): string => `Leave “${group}”?`,
    },
    member: {
        archives:
            "Nobody else is in the group, so it will be archived and its messages can no longer be opened.",
        makeOwner: "Make owner",
        makeOwnerMessage: (name: string): string =>
            `${name} will be able to rename the group, and to add and remove members.`,
        makeOwnerTitle: (name: string): string => `Make ${name} the owner?`,
        message: "Send a message",
        remove: "Remove from group",
        removeMessage:
            "They lose this chat at once. What they wrote stays in the group.",
        removeTitle: (name: string): string => `Remove ${name}?`,
        stepsDown: "You stay in the group as a member.",
        successor: (name: string): string => `${name} will become the owner.`,
    },
    naming: {
        description: "Description (optional)",
        descriptionExample: "What is this group for?",
        name: "Group name",
        nameExample: "For example, Ward 3 Night",
    },
    newChat: {
        direct: "Direct message",
        directHint: "Write to one colleague",
        group: "New group",
        groupHint: "For a ward, a team or a department",
        title: "New chat",
    },
    people: {
        count: people,
        noMatch: "Check the spelling, or search by role.",
        noMatchInRole: "Check the spelling, or turn off the role filter.",
        noMatchTitle: "Nobody found",
        none: "An admin can invite colleagues under Settings.",
        noneTitle: "No colleagues yet",
        owner: "Owner",
        pending: "Pending",
        search: "Search by name or role",
        you: (name: string): string => `${name} (you)`,
    },
    picker: {
        deselectAll: "Deselect all",
        full: `This group is full: it holds at most ${limits.groupMembers} people.`,
        next: "Next",
        role: (label: string, count: number): string => `${label} · ${count}`,
        selectAll: "Select all",
        selected: (count: number): string => `${count} selected`,
        tooMany: (wanted: number, places: number): string =>
            `A group holds at most ${limits.groupMembers} people. There is room for ${places} more, and this would add ${wanted}.`,
    },
    unsaved: {
        discard: "Discard",
        keep: "Keep editing",
        message: "What you entered here has not been saved.",
        title: "Discard your changes?",
    },
} as const;
