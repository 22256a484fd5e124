// Roles belong to the whole Postgres cluster, so each owner gets one of its own.
export const requestRole = "left(session_user, 50) || '_request'";

/** Run on every new connection, before anything else can use it. */
export const connectionSetup = /* sql */ `
set search_path = public;
set jit = off;
set statement_timeout = '30s';
set idle_in_transaction_session_timeout = '30s';
do $$
declare request_role text := ${requestRole};
begin
    if not exists (
        select from pg_auth_members
        where roleid = to_regrole(quote_ident(request_role)) and member = quote_ident(session_user)::regrole
            and not admin_option
    ) then
        -- Another node may be doing the same just now.
        begin
            execute format('create role %I nologin', request_role);
        exception when duplicate_object or unique_violation then null;
        end;
        begin
            execute format('grant %I to %I', request_role, session_user);
        exception when unique_violation then null;
        end;
    end if;
    perform set_config('role', request_role, false);
end $$;
`;

/** Applied at every start, so that a database restored without its privileges works too. */
export const grantToRequestRole = /* sql */ `
do $$
begin
    execute format($grants$
        revoke all on all functions in schema public from public;
        grant usage on schema public to %1$I;
        grant execute on all functions in schema public to %1$I;
        grant select on organisations, users, device_registrations, conversations, memberships, messages,
            confirmations, attachments to %1$I;
        grant insert on users, password_links, attachments to %1$I;
        grant delete on device_registrations, confirmations, attachments to %1$I;
        grant update (display_name, job_role, search_name, search_role, avatar_key, alerts_for_direct,
            alerts_for_groups) on users to %1$I;
        grant update (name, description, owner_id, pinned_message_id, rev) on conversations to %1$I;
        grant update (muted) on memberships to %1$I;
        grant update (rev, text, search_text, mentions, reply_to_id, asked, confirmed, withdrawn_at, edited_at,
            deleted_at, deleted_by) on messages to %1$I;
        grant update (confirmed_at) on confirmations to %1$I;
    $grants$, ${requestRole});
end $$;
`;
