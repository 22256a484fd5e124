import type { ReactNode } from "react";

import { useClient, useMe } from "@care-chat/core/react";

import { Header, PersonAvatar, Row, Screen, Section } from "../../components";
import { goTo } from "../../navigation/actions";
import { words } from "../../words";
import { signOut } from "../auth/signOut";
import { Portrait, portraitSize } from "../people/Portrait";
import { AlertSettings } from "./AlertSettings";

const say = words.settings;

export function SettingsScreen(): ReactNode {
    const client = useClient();
    const me = useMe();
    return (
        <Screen header={<Header subtitle={me.orgName} title={say.title} />}>
            <Portrait
                avatar={<PersonAvatar size={portraitSize} userId={me.id} />}
                details={[me.jobRole, me.email]}
                name={me.displayName}
            />
            <Row
                chevron
                description={say.profile.hint}
                icon="create-outline"
                label={say.profile.edit}
                onPress={() => {
                    goTo("EditProfile");
                }}
            />
            <Section title={say.device}>
                <Row
                    description={say.signOutHint}
                    icon="log-out-outline"
                    label={say.signOut}
                    onPress={() =>
                        void signOut(client, { forgetProfile: false })
                    }
                />
                <Row
                    description={say.forgetHint}
                    destructive
                    icon="trash-outline"
                    label={say.forget}
                    onPress={() =>
                        void signOut(client, { forgetProfile: true })
                    }
                />
            </Section>
            <AlertSettings />
            {me.isAdmin && (
                <Section title={say.admin}>
                    <Row
                        chevron
                        description={say.members.hint}
                        icon="person-add-outline"
                        label={say.members.title}
                        onPress={() => {
                            goTo("Members");
                        }}
                    />
                    <Row
                        chevron
                        description={say.groups.hint}
                        icon="people-outline"
                        label={say.groups.title}
                        onPress={() => {
                            goTo("Groups");
                        }}
                    />
                </Section>
            )}
        </Screen>
    );
}
