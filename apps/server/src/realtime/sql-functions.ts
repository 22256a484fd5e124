import { withOwnersRights } from "../database/functions";

/** Fan-out serves many readers at once, so it reads with nobody's rights and filters by what these return. */
export const realtimeFunctions = /* sql */ `
-- Null once the session has ended.
create or replace function rooms_of_session(own_session uuid) returns json stable ${withOwnersRights} as $$
begin
    return (
        select (
            select coalesce(json_agg(json_build_object('id', c.id, 'rev', c.rev, 'rosterRev', c.roster_rev)), '[]')
            from memberships m join conversations c on c.id = m.conversation_id where m.user_id = s.user_id)
        from sessions s where s.id = own_session);
end $$;

-- The changes and the members who may see them, from one snapshot.
create or replace function changes_since(conversation uuid, since int) returns json stable ${withOwnersRights} as $$
begin
    return (
        select json_build_object('rev', c.rev, 'rosterRev', c.roster_rev,
            'horizons', (
                select coalesce(json_object_agg(user_id, visible_after_seq), '{}')
                from memberships where conversation_id = conversation),
            'messages', (
                select coalesce(json_agg(message_json(m)), '[]')
                from messages m where m.conversation_id = conversation and m.rev > since))
        from conversations c where c.id = conversation);
end $$;

-- Takes the session of each open socket, and tells what their rooms should be.
create or replace function review_sessions(held uuid[]) returns json stable ${withOwnersRights} as $$
begin
    return json_build_object(
        'endedSessionIds', array(select unnest(held) except select id from sessions where id = any (held)),
        'conversations', (
            select coalesce(json_agg(json_build_object(
                'id', id, 'orgId', org_id, 'rev', rev, 'rosterRev', roster_rev, 'sockets', sockets)), '[]')
            from conversations join (
                select conversation_id as id, count(*) as sockets
                from unnest(held) as socket (id) join sessions using (id) join memberships using (user_id)
                group by conversation_id) rooms using (id)));
end $$;

create or replace function directory_entry(person uuid) returns json stable ${withOwnersRights} as $$
begin
    return (
        select json_build_object('id', id, 'orgId', org_id, 'email', email, 'displayName', display_name,
            'jobRole', job_role, 'avatarKey', avatar_key, 'isAdmin', is_admin, 'status', status, 'rev', rev,
            'createdAt', iso_time(created_at))
        from users where id = person);
end $$;
`;
