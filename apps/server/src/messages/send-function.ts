import { withOwnersRights } from "../database/functions";

/**
 * Stores a batch of sends in one commit, and returns one outcome for each, in order.
 * Refusals are returned and not raised, so that one bad message never fails its neighbours.
 */
export const sendFunction = /* sql */ `
create or replace function send_messages(batch jsonb) returns json ${withOwnersRights} as $$
declare
    send record;
    known record;
    stored messages;
    roster int;
    file_names text;
    refusal text;
    outcomes json[] := '{}';
begin
    -- Lock first, in id order, and check membership after: a removal is then wholly before or after a send.
    perform from conversations
    where id = any (array(select (item ->> 'conversationId')::uuid from jsonb_array_elements(batch) item))
    order by id for no key update;

    for send in select * from jsonb_to_recordset(batch) as (
        "sessionId" uuid, id uuid, "conversationId" uuid, kind text, text text, "searchText" text,
        "attachmentIds" uuid[], "replyToId" uuid, mentions jsonb, "needsConfirmation" boolean, "writtenAt" timestamptz)
    loop
        select s.user_id, s.org_id, m.visible_after_seq, c.pair, c.member_count,
            twin.sender_id as twin_sender, twin.seq as twin_seq
        into known
        from sessions s
            left join memberships m on m.conversation_id = send."conversationId" and m.user_id = s.user_id
            left join conversations c on c.id = send."conversationId"
            left join messages twin on twin.id = send.id
        where s.id = send."sessionId";

        refusal := null;
        file_names := null;
        if not found then
            refusal := 'session_expired';
        elsif known.twin_sender = known.user_id then
            outcomes := outcomes || json_build_object('storedSeq', known.twin_seq);
            continue;
        elsif known.visible_after_seq is null then
            refusal := 'not_found';
        elsif known.pair is not null then
            select 'read_only' into refusal from users where id = any (known.pair) and status = 'deactivated';
        end if;

        if refusal is null and send."replyToId" is not null then
            select 'reply_target_missing' into refusal where not exists (
                select from messages where id = send."replyToId" and conversation_id = send."conversationId"
                    and seq > known.visible_after_seq and kind <> 'system');
        end if;

        if refusal is null and send.kind <> 'text' then
            select string_agg(search_name, ' ') filter (where kind = 'file'), case
                when count(*) < cardinality(send."attachmentIds") then 'attachment_missing'
                when bool_or(kind = 'avatar' or (kind = 'audio') <> (send.kind = 'voice')) then 'invalid_input' end
            into file_names, refusal
            from (
                select kind, search_name from attachments
                where id = any (send."attachmentIds") and uploader_id = known.user_id and message_id is null
                order by id for update) uploads;
        end if;

        if refusal is null then
            insert into messages (id, org_id, conversation_id, sender_id, seq, rev, kind, text, search_text,
                mentions, reply_to_id, written_at, asked, confirmed)
            select send.id, known.org_id, c.id, known.user_id, c.rev + 1, c.rev + 1, send.kind, send.text,
                concat_ws(' ', send."searchText", file_names),
                case when send.mentions is not null then mentions_of_members(c.id, send.mentions) end,
                send."replyToId", send."writtenAt",
                case when send."needsConfirmation" then known.member_count - 1 end,
                case when send."needsConfirmation" then 0 end
            from conversations c where c.id = send."conversationId"
            on conflict (id) do nothing returning * into stored;
            if not found then
                refusal := 'id_taken';
            end if;
        end if;

        if refusal is not null then
            outcomes := outcomes || json_build_object('refusal', refusal);
            continue;
        end if;

        update conversations set rev = stored.seq where id = stored.conversation_id returning roster_rev into roster;
        if send.kind <> 'text' then
            update attachments
            set message_id = stored.id, conversation_id = stored.conversation_id, seq = stored.seq,
                position = array_position(send."attachmentIds", id)
            where id = any (send."attachmentIds");
        end if;
        if send."needsConfirmation" then
            insert into confirmations (message_id, user_id, org_id, conversation_id)
            select stored.id, user_id, org_id, conversation_id from memberships
            where conversation_id = stored.conversation_id and user_id <> stored.sender_id;
        end if;
        outcomes := outcomes || json_build_object('message', message_json(stored), 'rosterRev', roster);
    end loop;
    return array_to_json(outcomes);
end $$;
`;
