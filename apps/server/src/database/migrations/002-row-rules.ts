// Policies wrap per-statement facts in (select …), so that Postgres works them out once and not for each row.
export const rowRules = /* sql */ `
create function acting_user() returns uuid language sql stable
    return nullif(current_setting('care_chat.user_id', true), '')::uuid;

create function acting_org() returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
    return (select org_id from users where id = acting_user() and status = 'active');
end $$;

create function acting_as_admin() returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
    return exists (select from users where id = acting_user() and status = 'active' and is_admin);
end $$;

-- Opens the organisation's groups and their member lists, never their messages, to an admin until the transaction ends.
create function oversee_groups() returns void language plpgsql as $$
begin
    perform set_config('care_chat.overseeing', 'on', true);
end $$;

create function can_reach(conversation uuid) returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
    if exists (select from memberships where conversation_id = conversation and user_id = acting_user()) then
        return true;
    end if;
    return coalesce(current_setting('care_chat.overseeing', true), '') = 'on' and acting_as_admin()
        and exists (select from conversations where id = conversation and org_id = acting_org() and type = 'group');
end $$;

alter table organisations enable row level security;
create policy own on organisations using (id = (select acting_org()));

alter table users enable row level security;
create policy colleagues on users for select using (org_id = (select acting_org()));
create policy own_profile on users for update using (org_id = (select acting_org()) and id = (select acting_user()));
create policy invite on users for insert
    with check (org_id = (select acting_org()) and status = 'invited' and (select acting_as_admin()));

alter table password_links enable row level security;
create policy invite on password_links for insert with check (
    org_id = (select acting_org()) and (select acting_as_admin())
    and exists (select from users where users.id = user_id and users.status = 'invited'));

-- With no policy, these are reached through the sign-in functions alone.
alter table passwords enable row level security;
alter table sign_in_failures enable row level security;
alter table sessions enable row level security;
alter table session_tokens enable row level security;

alter table device_registrations enable row level security;
create policy own on device_registrations using (org_id = (select acting_org()) and user_id = (select acting_user()));

alter table conversations enable row level security;
create policy reachable on conversations using (org_id = (select acting_org()) and can_reach(id));

alter table memberships enable row level security;
create policy reachable on memberships for select
    using (org_id = (select acting_org()) and (user_id = (select acting_user()) or can_reach(conversation_id)));
create policy own on memberships for update using (org_id = (select acting_org()) and user_id = (select acting_user()));

alter table messages enable row level security;
create policy visible on messages using (
    org_id = (select acting_org())
    and seq > (select visible_after_seq from memberships
        where memberships.conversation_id = messages.conversation_id and user_id = (select acting_user())));

alter table confirmations enable row level security;
create policy visible on confirmations
    using (org_id = (select acting_org()) and (select true from messages where messages.id = message_id))
    with check (user_id = (select acting_user()));

alter table attachments enable row level security;
create policy visible on attachments using (
    org_id = (select acting_org())
    and case when message_id is null then uploader_id = (select acting_user())
        else (select true from messages where messages.id = message_id) end)
    with check (org_id = (select acting_org()) and uploader_id = (select acting_user()) and message_id is null);
create policy avatars on attachments for select using (org_id = (select acting_org()) and kind = 'avatar');

-- Numbers each visible change to a person. The organisation's row lock makes the numbers commit in order.
create function number_directory_change() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
    update organisations set directory_rev = directory_rev + 1 where id = new.org_id returning directory_rev into new.rev;
    return new;
end $$;
create trigger number_arrival before insert on users
    for each row when (new.rev is null) execute function number_directory_change();
create trigger number_change before update of display_name, job_role, avatar_key, is_admin, status on users
    for each row execute function number_directory_change();
`;
