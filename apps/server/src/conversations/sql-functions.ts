import { withOwnersRights } from "../database/functions";

/** Memberships decide who sees what, so only these functions write them. */
export const conversationFunctions = /* sql */ `
-- Returns false when the id, or a direct chat's pair, is taken.
create or replace function start_conversation(
    conversation uuid, chat_type text, chat_name text, chat_description text, colleagues uuid[])
returns boolean ${withOwnersRights} as $$
declare
    founders uuid[] := acting_user() || colleagues;
    org uuid := acting_org();
begin
    insert into conversations (id, org_id, type, name, description, owner_id, pair, member_count, created_by)
    values (conversation, org, chat_type, chat_name, chat_description,
        case when chat_type = 'group' then acting_user() end,
        case when chat_type = 'direct' then array(select unnest(founders) order by 1) end,
        cardinality(founders), acting_user())
    on conflict do nothing;
    if not found then
        return false;
    end if;
    insert into memberships (conversation_id, user_id, org_id)
    select conversation, person, org from unnest(founders) with ordinality as picked (person, place) order by place;
    return true;
end $$;

-- Shared history reaches back as far as the adder's own; someone outside the group has none to share.
create or replace function add_members(conversation uuid, people uuid[], share_history boolean)
returns void ${withOwnersRights} as $$
declare
    chat conversations;
    horizon int := (
        select visible_after_seq from memberships
        where share_history and conversation_id = conversation and user_id = acting_user());
begin
    update conversations set member_count = member_count + cardinality(people), roster_rev = roster_rev + 1
    where id = conversation and type = 'group' and org_id = acting_org() and can_reach(conversation)
    returning * into chat;
    if not found then
        raise insufficient_privilege;
    end if;
    insert into memberships (conversation_id, user_id, org_id, joined_seq, last_read_seq, visible_after_seq)
    select conversation, person, chat.org_id, chat.rev, chat.rev, coalesce(horizon, chat.rev)
    from unnest(people) with ordinality as picked (person, place) order by place;
end $$;

-- The leaver drops out of every request to confirm, and each such message takes a new number.
create or replace function drop_member(conversation uuid, person uuid) returns void ${withOwnersRights} as $$
declare
    last_rev int;
    recounted int;
begin
    select rev into last_rev from conversations
    where id = conversation and type = 'group' and org_id = acting_org() and can_reach(conversation) for no key update;
    delete from memberships where conversation_id = conversation and user_id = person and last_rev is not null;
    if not found then
        raise insufficient_privilege;
    end if;
    with gone as (
        delete from confirmations where user_id = person and conversation_id = conversation
        returning message_id, confirmed_at),
    numbered as (select *, row_number() over () as place from gone)
    update messages
    set rev = last_rev + place, asked = asked - 1, confirmed = confirmed - (confirmed_at is not null)::int
    from numbered where messages.id = message_id;
    get diagnostics recounted = row_count;
    update conversations set rev = rev + recounted, member_count = member_count - 1, roster_rev = roster_rev + 1
    where id = conversation;
end $$;
`;
