// Columns named search_* hold text folded by protocol's foldForSearch: Postgres's own folding depends on its locale.
export const tables = /* sql */ `
create table organisations (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    directory_rev int not null default 0,
    created_at timestamptz not null default now()
);

create table users (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organisations,
    email text not null unique check (email = lower(email)),
    display_name text not null,
    job_role text not null,
    search_name text not null,
    search_role text not null,
    avatar_key text,
    is_admin boolean not null default false,
    status text not null default 'invited' check (status in ('invited', 'active', 'deactivated')),
    alerts_for_direct boolean not null default true,
    alerts_for_groups boolean not null default true,
    rev int not null,
    created_at timestamptz not null default now(),
    unique (id, org_id)
);
create index on users (org_id, rev);

create table passwords (
    user_id uuid primary key references users on delete cascade,
    org_id uuid not null,
    hash text not null
);

create table password_links (
    hash text primary key,
    org_id uuid not null,
    user_id uuid not null,
    expires_at timestamptz not null,
    foreign key (user_id, org_id) references users (id, org_id) on delete cascade
);
create index on password_links (user_id);

create table sign_in_failures (
    email_hash text primary key,
    failures int not null default 0,
    locked_until timestamptz,
    updated_at timestamptz not null default now()
);

create table sessions (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null,
    user_id uuid not null references users on delete cascade,
    last_used_hash text,
    refreshed_at timestamptz not null default now()
);
create index on sessions (user_id);

create table session_tokens (
    refresh_hash text primary key,
    access_hash text not null unique,
    parent_hash text,
    org_id uuid not null,
    session_id uuid not null references sessions on delete cascade,
    access_expires_at timestamptz not null
);
create index on session_tokens (session_id);

create table device_registrations (
    org_id uuid not null,
    device_id uuid not null,
    user_id uuid not null references users on delete cascade,
    session_id uuid not null references sessions on delete cascade,
    platform text not null,
    push_enabled boolean not null,
    updated_at timestamptz not null default now(),
    primary key (org_id, device_id)
);
create index on device_registrations (session_id);

create table conversations (
    id uuid primary key,
    org_id uuid not null references organisations,
    type text not null check (type in ('direct', 'group')),
    name text,
    description text,
    owner_id uuid references users,
    pair uuid[] unique check ((pair is not null) = (type = 'direct')),
    pinned_message_id uuid,
    member_count int not null,
    rev int not null default 0,
    roster_rev int not null default 1,
    created_by uuid not null references users,
    created_at timestamptz not null default now(),
    unique (id, org_id)
) with (fillfactor = 50);
create index on conversations (org_id) where type = 'group';

create table memberships (
    conversation_id uuid not null,
    user_id uuid not null,
    org_id uuid not null,
    id uuid not null default gen_random_uuid(),
    joining_order bigint generated always as identity,
    joined_at timestamptz not null default now(),
    joined_seq int not null default 0,
    visible_after_seq int not null default 0,
    last_read_seq int not null default 0,
    last_read_at timestamptz not null default now(),
    muted boolean not null default false,
    primary key (conversation_id, user_id),
    foreign key (conversation_id, org_id) references conversations (id, org_id) on delete cascade,
    foreign key (user_id, org_id) references users (id, org_id)
) with (fillfactor = 80);
create index on memberships (user_id);

create table messages (
    id uuid primary key,
    org_id uuid not null,
    conversation_id uuid not null references conversations on delete cascade,
    sender_id uuid not null references users,
    seq int not null,
    rev int not null,
    kind text not null check (kind in ('text', 'voice', 'media', 'system')),
    text text,
    search_text text,
    system jsonb,
    mentions jsonb,
    reply_to_id uuid,
    asked int,
    confirmed int,
    withdrawn_at timestamptz,
    created_at timestamptz not null default clock_timestamp(),
    written_at timestamptz,
    edited_at timestamptz,
    deleted_at timestamptz,
    deleted_by uuid,
    unique (conversation_id, seq)
);
create index on messages (conversation_id, rev);

create table confirmations (
    message_id uuid not null references messages on delete cascade,
    user_id uuid not null,
    org_id uuid not null,
    conversation_id uuid not null,
    confirmed_at timestamptz,
    primary key (message_id, user_id)
);
create index on confirmations (user_id, conversation_id, confirmed_at);

-- An upload becomes an attachment when a send fills in its last four columns.
create table attachments (
    id uuid primary key,
    org_id uuid not null,
    uploader_id uuid not null references users,
    kind text not null check (kind in ('image', 'file', 'audio', 'avatar')),
    storage_key text not null unique,
    thumb_key text unique,
    file_name text not null,
    search_name text not null,
    mime_type text not null,
    size_bytes int not null,
    width int,
    height int,
    duration_ms int,
    waveform smallint[],
    created_at timestamptz not null default now(),
    message_id uuid references messages on delete cascade,
    conversation_id uuid,
    seq int,
    position int
);
create index on attachments (message_id, position);
create index on attachments (conversation_id, kind, seq);
`;
