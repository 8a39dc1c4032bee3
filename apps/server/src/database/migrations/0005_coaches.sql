create type membership_status as enum ('active', 'left');

create table coaches (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null unique references users on delete cascade,
  name text not null check (char_length(name) between 1 and 40),
  search_text text not null generated always as (normalize_search_text(name)) stored,
  bio text not null default '',
  default_load_unit load_unit,
  invite_code text not null unique check (invite_code ~ '^[A-Z0-9]{8}$'),
  -- Maintained by the update_member_count trigger.
  member_count int not null default 0
);

create table memberships (
  user_id uuid not null references users on delete cascade,
  coach_id uuid not null references coaches on delete cascade,
  status membership_status not null default 'active',
  -- A member whom the coach removed cannot rejoin.
  is_removed boolean not null default false,
  joined_at timestamptz(3) not null default current_request_time(),
  primary key (user_id, coach_id),
  check (not is_removed or status = 'left')
);
create unique index memberships_one_active on memberships (user_id) where status = 'active';
create index on memberships (coach_id, joined_at, user_id);

-- The caller's own coach id, or null for a member.
create function current_coach_id() returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select id from coaches where user_id = current_user_id());
end $$;

-- The coach id of the community that the caller coaches or belongs to.
create function current_community_id() returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return coalesce(
    (select id from coaches where user_id = current_user_id()),
    (select coach_id from memberships where user_id = current_user_id() and status = 'active')
  );
end $$;

-- The coaches whose page, picks, challenges and messages only they can read.
create function suspended_coach_ids() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return array(
    select coaches.id from coaches join users on users.id = user_id where suspended_at is not null
  );
end $$;

create function update_member_count() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if old.status = 'active' then
    update coaches set member_count = member_count - 1 where id = old.coach_id;
  end if;
  if new.status = 'active' then
    update coaches set member_count = member_count + 1 where id = new.coach_id;
  end if;
  return null;
end $$;
create trigger update_member_count after insert or delete or update of status on memberships
for each row execute function update_member_count();

alter table coaches enable row level security;
grant select, update (name, bio, default_load_unit, invite_code) on coaches to pg_database_owner;
create policy read_own_or_unsuspended on coaches for select using (
  case
    when user_id = (select current_user_id()) then true
    else id <> all ((select suspended_coach_ids())::uuid[])
  end
);
create policy update_own on coaches for update using (user_id = (select current_user_id()));

alter table memberships enable row level security;
grant select, insert, update (status, is_removed, joined_at) on memberships to pg_database_owner;
create policy read_own_or_coached on memberships for select using (
  case
    when user_id = (select current_user_id()) then true
    else coach_id = (select current_coach_id())
  end
);
create policy insert_own on memberships for insert with check (user_id = (select current_user_id()));
create policy update_own on memberships for update
  using (user_id = (select current_user_id()) and not is_removed);
create policy remove_coached on memberships for update
  using (coach_id = (select current_coach_id()))
  with check (coach_id = (select current_coach_id()) and is_removed);
