import { limits } from "@care-chat/protocol";

import { withOwnersRights } from "../database/functions";

const sessionIdleLimit = "interval '30 days'";
const openResetLinksPerUser = 5;

/** Sign-in comes before a user has any rights, so each step is a function that does one thing. Tokens arrive hashed. */
export const authFunctions = /* sql */ `
create or replace function identify(access text) returns json stable ${withOwnersRights} as $$
begin
    return (
        select json_build_object('id', u.id, 'orgId', u.org_id, 'isAdmin', u.is_admin, 'sessionId', s.id)
        from session_tokens t join sessions s on s.id = t.session_id join users u on u.id = s.user_id
        where t.access_hash = access and t.access_expires_at > now() and u.status = 'active');
end $$;

create or replace function password_of(address text) returns json stable ${withOwnersRights} as $$
begin
    return (
        select json_build_object('userId', u.id, 'hash', p.hash)
        from users u join passwords p on p.user_id = u.id where u.email = address);
end $$;

-- Counts a checked attempt, and returns the seconds for which the address is locked. The row lock makes
-- attempts take turns, so guesses made in parallel learn nothing beyond the limit either.
create or replace function count_sign_in(address_hash text, correct boolean) returns int ${withOwnersRights} as $$
declare
    tally sign_in_failures;
begin
    if not correct then
        insert into sign_in_failures (email_hash) values (address_hash) on conflict do nothing;
    end if;
    select * into tally from sign_in_failures where email_hash = address_hash for update;
    if tally.locked_until > clock_timestamp() then
        return greatest(1, ceil(extract(epoch from tally.locked_until - clock_timestamp())));
    elsif correct then
        delete from sign_in_failures where email_hash = address_hash;
    elsif tally.failures + 1 < ${limits.lockoutFailures} then
        update sign_in_failures set failures = failures + 1, updated_at = now() where email_hash = address_hash;
    else
        update sign_in_failures
        set failures = 0, locked_until = now() + interval '${limits.lockoutSeconds} seconds', updated_at = now()
        where email_hash = address_hash;
        return ${limits.lockoutSeconds};
    end if;
    return 0;
end $$;

-- Returns a refusal, or null. The lock keeps a reset or deactivation from slipping between the check and the session.
create or replace function open_session(person uuid, checked_hash text, access text, refresh text, access_seconds float)
returns text ${withOwnersRights} as $$
declare
    account users;
    opened uuid;
begin
    select * into account from users where id = person for share;
    if not exists (select from passwords where user_id = person and hash = checked_hash) then
        return 'wrong_credentials';
    elsif account.status <> 'active' then
        return 'deactivated';
    end if;
    insert into sessions (org_id, user_id) values (account.org_id, person) returning id into opened;
    insert into session_tokens (refresh_hash, access_hash, org_id, session_id, access_expires_at)
    values (refresh, access, account.org_id, opened, now() + make_interval(secs => access_seconds));
    return null;
end $$;

-- A refresh token works until one made from it is used. Showing it after that ends the session.
create or replace function renew_session(shown text, access text, refresh text, access_seconds float)
returns json ${withOwnersRights} as $$
declare
    token session_tokens;
    held sessions;
begin
    select * into token from session_tokens where refresh_hash = shown;
    select * into held from sessions where id = token.session_id for update;
    if not found then
        return null;
    elsif held.refreshed_at < now() - ${sessionIdleLimit}
        or (held.last_used_hash is distinct from shown and held.last_used_hash is distinct from token.parent_hash) then
        delete from sessions where id = held.id;
        return json_build_object('endedSessionId', held.id);
    end if;
    update sessions set last_used_hash = shown, refreshed_at = now() where id = held.id;
    insert into session_tokens (refresh_hash, access_hash, parent_hash, org_id, session_id, access_expires_at)
    values (refresh, access, shown, held.org_id, held.id, now() + make_interval(secs => access_seconds));
    return json_build_object('userId', held.user_id);
end $$;

create or replace function end_session(refresh text) returns uuid ${withOwnersRights} as $$
declare
    ended uuid;
begin
    delete from sessions where id = (select session_id from session_tokens where refresh_hash = refresh)
    returning id into ended;
    return ended;
end $$;

-- Returns whom to mail, or null. The cap keeps a stranger from flooding someone's inbox.
create or replace function issue_reset_link(address text, link text, expiry timestamptz)
returns json ${withOwnersRights} as $$
declare
    account users;
begin
    select * into account from users where email = address and status <> 'deactivated' for no key update;
    if not found or (
        select count(*) from password_links where user_id = account.id and expires_at between now() and expiry
    ) >= ${openResetLinksPerUser} then
        return null;
    end if;
    insert into password_links (hash, org_id, user_id, expires_at) values (link, account.org_id, account.id, expiry);
    return describe_password_link(link);
end $$;

create or replace function describe_password_link(link text) returns json stable ${withOwnersRights} as $$
begin
    return (
        select json_build_object('displayName', u.display_name, 'email', u.email, 'orgName', o.name,
            'purpose', case u.status when 'invited' then 'invitation' else 'reset' end)
        from password_links l join users u on u.id = l.user_id join organisations o on o.id = u.org_id
        where l.hash = link and l.expires_at > now() and u.status <> 'deactivated');
end $$;

create or replace function use_password_link(link text, new_hash text, new_name text, new_search_name text)
returns json ${withOwnersRights} as $$
declare
    account users;
    ended uuid[];
begin
    select * into account from users where id = (select user_id from password_links where hash = link) for no key update;
    if describe_password_link(link) is null then
        return null;
    end if;
    delete from password_links where user_id = account.id;
    delete from sign_in_failures where email_hash = encode(sha256(convert_to(account.email, 'utf8')), 'hex');
    insert into passwords (user_id, org_id, hash) values (account.id, account.org_id, new_hash)
    on conflict (user_id) do update set hash = new_hash;
    update users
    set status = 'active', display_name = coalesce(new_name, display_name), search_name = coalesce(new_search_name, search_name)
    where id = account.id;
    with gone as (delete from sessions where user_id = account.id returning id)
    select coalesce(array_agg(id), '{}') into ended from gone;
    return json_build_object('userId', account.id, 'endedSessionIds', ended);
end $$;

-- A device alerts one person: whoever signed in on it last.
create or replace function register_device(own_session uuid, device uuid, device_platform text, enabled boolean)
returns void ${withOwnersRights} as $$
begin
    insert into device_registrations (org_id, device_id, user_id, session_id, platform, push_enabled)
    select org_id, device, user_id, id, device_platform, enabled from sessions where id = own_session for key share
    on conflict (org_id, device_id) do update
    set user_id = excluded.user_id, session_id = own_session, platform = device_platform, push_enabled = enabled,
        updated_at = now();
end $$;

create or replace function forget_expired_credentials() returns void ${withOwnersRights} as $$
begin
    delete from sessions where refreshed_at < now() - ${sessionIdleLimit};
    delete from session_tokens where access_expires_at < now() - ${sessionIdleLimit};
    delete from password_links where expires_at < now();
    delete from sign_in_failures where updated_at < now() - interval '1 day';
end $$;
`;
