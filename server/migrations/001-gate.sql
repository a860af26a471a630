-- The society that this transaction acts for. Outside any society it is the nil UUID.
create function current_society() returns uuid language sql stable parallel safe
  return coalesce(nullif(current_setting('app.society', true), ''), '00000000-0000-0000-0000-000000000000')::uuid;

create function current_person() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.user', true), '')::uuid;

create function sweeping() returns boolean language sql stable parallel safe
  return current_setting('app.sweeper', true) = 'on';

-- Every table with a society_id goes through this. Forced, so that it binds the tables' owner too.
create procedure wall_off(name regclass) language plpgsql as $$
begin
  execute format('alter table %s enable row level security, force row level security', name);
  execute format('create policy own_society on %s using (society_id = current_society() or sweeping())', name);
end $$;

create table app_user (
  id uuid primary key,
  phone text unique,
  name text not null,
  language text not null check (language in ('hi', 'en')),
  created_at timestamptz not null,
  deleted_at timestamptz
);

create table sign_in (
  id uuid primary key,
  user_id uuid not null references app_user,
  created_at timestamptz not null,
  ended_at timestamptz
);
create index on sign_in (user_id) where ended_at is null;

create table one_time_code (
  subject bytea primary key,
  code_hash bytea not null,
  tries integer not null,
  expires_at timestamptz not null
);

create table rate_limit (
  subject bytea primary key,
  used integer not null,
  resets_at timestamptz not null
);

create table idempotency (
  key_hash bytea primary key,
  sealed_reply bytea not null,
  created_at timestamptz not null
);
create index on idempotency (created_at);

create table society (
  society_id uuid primary key,
  name text not null,
  city text not null,
  pin_code text not null,
  answer_seconds integer not null default 300 check (answer_seconds between 60 and 300),
  created_at timestamptz not null
);
call wall_off('society');

create table gate (
  society_id uuid not null references society,
  id uuid not null,
  name text,
  created_at timestamptz not null,
  primary key (society_id, id)
);
call wall_off('gate');

create table block (
  society_id uuid not null references society,
  id uuid not null,
  name text not null,
  key text not null,
  primary key (society_id, id),
  unique (society_id, key)
);
call wall_off('block');

create table flat (
  society_id uuid not null references society,
  id uuid not null,
  block_id uuid,
  number text not null,
  label text not null,
  key text not null,
  extension text,
  occupancy text not null check (occupancy in ('owner', 'tenant', 'vacant')),
  primary key (society_id, id),
  unique (society_id, key),
  foreign key (society_id, block_id) references block
);
call wall_off('flat');

-- One family's time in a flat. A flat always has exactly one open tenancy, even while it is vacant.
create table tenancy (
  society_id uuid not null,
  id uuid not null,
  flat_id uuid not null,
  started_at timestamptz not null,
  ended_at timestamptz,
  primary key (society_id, id),
  foreign key (society_id, flat_id) references flat
);
create index on tenancy (society_id, flat_id, started_at);
create unique index on tenancy (society_id, flat_id) where ended_at is null;
call wall_off('tenancy');

create table membership (
  society_id uuid not null references society,
  id uuid not null,
  user_id uuid references app_user,
  role text not null check (role in ('resident', 'guard', 'admin', 'shopkeeper')),
  status text not null check (status in ('invited', 'active', 'removed')),
  name text not null,
  phone text not null,
  flat_id uuid,
  tenancy_id uuid,
  invited_until timestamptz not null,
  removed_at timestamptz,
  primary key (society_id, id),
  foreign key (society_id, flat_id) references flat,
  foreign key (society_id, tenancy_id) references tenancy,
  check ((role = 'resident') = (tenancy_id is not null)),
  check (status <> 'active' or user_id is not null)
);
create unique index on membership (society_id, phone, role, tenancy_id) nulls not distinct where status <> 'removed';
create index on membership (user_id);
create index on membership (phone) where status = 'invited';
create index on membership (society_id, tenancy_id);
call wall_off('membership');
create policy own_person on membership for select using (
  user_id = current_person()
  or (status = 'invited' and phone = (select phone from app_user where id = current_person()))
);

-- Looked up before the society is known, so it holds nothing but a keyed hash and two identifiers.
create table invite_code (
  code_hash bytea primary key,
  for_society uuid not null,
  membership_id uuid not null unique,
  expires_at timestamptz not null
);

create table visit (
  society_id uuid not null,
  id uuid not null,
  version integer not null,
  group_id uuid not null,
  flat_id uuid,
  tenancy_id uuid,
  -- The names that the flat and gate had on the day, as a paper register would keep them.
  flat_label text,
  gate_id uuid not null,
  gate_name text,
  visitor_name text not null,
  visitor_phone text,
  purpose text not null,
  company text,
  vehicle_reg text,
  photo_ref uuid,
  source text not null,
  source_id uuid,
  state text not null,
  reachable boolean not null,
  offline boolean not null,
  flags text[] not null,
  logged_by uuid not null,
  decision text,
  decided_by uuid,
  reason text,
  created_at timestamptz not null,
  received_at timestamptz not null,
  answer_by timestamptz not null,
  alerted_at timestamptz,
  decided_at timestamptz,
  entry_at timestamptz,
  exit_at timestamptz,
  due_at timestamptz,
  primary key (society_id, id),
  foreign key (society_id, tenancy_id) references tenancy
);
create index on visit (society_id, created_at, id);
create index on visit (society_id, tenancy_id, created_at, id);
create index on visit (society_id, group_id) where group_id <> id;
create index on visit (society_id) where state in ('pending', 'approved', 'inside', 'left_at_gate');
create index on visit (due_at) where due_at is not null;
call wall_off('visit');

create table photo (
  society_id uuid not null,
  id uuid not null,
  created_at timestamptz not null,
  primary key (society_id, id)
);
call wall_off('photo');

-- One alert for one device. It is both the queue for the push sender and the device's inbox.
create table delivery (
  society_id uuid not null,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  sign_in_id uuid not null,
  membership_id uuid not null,
  category_id text not null,
  data jsonb not null,
  expires_at timestamptz not null,
  tries integer not null default 0,
  send_at timestamptz,
  primary key (society_id, id)
);
create index on delivery (sign_in_id, expires_at);
create index on delivery (send_at) where send_at is not null;
call wall_off('delivery');
create policy own_person on delivery for select using (user_id = current_person());

create table revision (
  society_id uuid not null,
  audience text not null,
  topic text not null,
  version integer not null,
  primary key (society_id, audience, topic)
);
call wall_off('revision');

create table audit_entry (
  society_id uuid not null,
  id bigint generated always as identity,
  actor_id uuid,
  action text not null,
  target_type text not null,
  target_id uuid not null,
  at timestamptz not null,
  detail jsonb not null,
  primary key (society_id, at, id)
);
call wall_off('audit_entry');

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception 'The audit log cannot be changed';
end $$;
create trigger append_only before update or delete or truncate on audit_entry
  for each statement execute function refuse_change();

-- Checks a sign-in, finds the membership that acts and scopes the transaction to it, in one round trip.
-- No row: signed out. A null membership_id: none fits, and `choices` says how many did.
create function authenticate(signed_in uuid, wanted uuid, for_society boolean)
returns table (user_id uuid, membership_id uuid, society_id uuid, role text, flat_id uuid, tenancy_id uuid, choices bigint)
language plpgsql as $$
begin
  select s.user_id into user_id from sign_in s where s.id = signed_in and s.ended_at is null;
  if not found then return; end if;
  perform set_config('app.user', user_id::text, true);
  if for_society then
    select m.id, m.society_id, m.role, m.flat_id, m.tenancy_id, count(*) over ()
      into membership_id, society_id, role, flat_id, tenancy_id, choices
      from membership m
      where m.user_id = authenticate.user_id and m.status = 'active' and (wanted is null or m.id = wanted);
    -- Inside a society, a person's rows in other societies are closed again.
    perform set_config('app.user', '', true), set_config('app.society', society_id::text, true);
  end if;
  return next;
end $$;

-- Waits for any request that holds the same key, then gives its reply. Two statements, so the second sees its commit.
create function earlier_reply(key bytea) returns bytea language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtextextended(key::text, 0));
  return (select sealed_reply from idempotency where key_hash = key);
end $$;
