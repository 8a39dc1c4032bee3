-- A summary of each member's logs, unshared ones included, that others can read.
create table member_streaks (
  user_id uuid primary key references users on delete cascade,
  -- The update_streak_coach trigger copies these two columns from the active membership.
  coach_id uuid references coaches on delete set null,
  joined_at timestamptz(3),
  -- Reads as 0 from `expires_at` on, so a lapse needs no write.
  streak_week_count int not null default 0 check (streak_week_count >= 0),
  expires_at timestamptz(3),
  last_trained_at timestamptz(3),
  has_trained_since_joining boolean not null
    generated always as (coalesce(last_trained_at >= joined_at, false)) stored
);
create index on member_streaks (coach_id, streak_week_count, expires_at, user_id);

create function current_streak(streak_week_count int, expires_at timestamptz) returns int
language sql stable
return case when expires_at > current_request_time() then streak_week_count else 0 end;

create function update_streak_coach() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into member_streaks (user_id) values (new.user_id) on conflict do nothing;
  update member_streaks set (coach_id, joined_at) = (
    select coach_id, joined_at from memberships where user_id = new.user_id and status = 'active'
  )
  where user_id = new.user_id;
  return null;
end $$;
create trigger update_streak_coach after insert or update of status, joined_at on memberships
for each row execute function update_streak_coach();

alter table member_streaks enable row level security;
grant
  select,
  insert (user_id, streak_week_count, expires_at, last_trained_at),
  update (streak_week_count, expires_at, last_trained_at)
  on member_streaks to pg_database_owner;
create policy read_own_or_connected on member_streaks for select using (
  case
    when user_id = (select current_user_id()) then true
    when coach_id = (select current_coach_id()) then true
    when user_id = any ((select current_blocked_ids())::uuid[]) then false
    when coach_id = (select current_community_id()) then true
    else user_id = any ((select current_friend_ids())::uuid[])
  end
);
create policy insert_own on member_streaks for insert
  with check (user_id = (select current_user_id()));
create policy update_own on member_streaks for update using (user_id = (select current_user_id()));

-- How many members of a community share each streak and expiry. The leaderboard reads the unexpired
-- rows, whose number depends on streak lengths and time zones and not on the size of the community.
create table streak_counts (
  coach_id uuid not null references coaches on delete cascade,
  expires_at timestamptz(3) not null,
  streak_week_count int not null,
  member_count int not null,
  primary key (coach_id, expires_at, streak_week_count)
);
alter table streak_counts enable row level security;

create function update_streak_counts() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into streak_counts (coach_id, expires_at, streak_week_count, member_count)
  select changes.*
  from (
    values
      (old.coach_id, old.expires_at, old.streak_week_count, -1),
      (new.coach_id, new.expires_at, new.streak_week_count, 1)
  ) as changes (coach_id, expires_at, streak_week_count, member_count)
  -- The join skips the change while the coach's deletion cascades.
  join coaches on coaches.id = changes.coach_id
  where changes.expires_at is not null
  -- One lock order prevents a deadlock between two members who move in opposite directions.
  order by changes.coach_id, changes.expires_at, changes.streak_week_count
  on conflict (coach_id, expires_at, streak_week_count)
  do update set member_count = streak_counts.member_count + excluded.member_count;
  return null;
end $$;
create trigger count_added_or_removed_streak after insert or delete on member_streaks
for each row execute function update_streak_counts();
create trigger count_changed_streak after update on member_streaks
for each row when (
  (old.coach_id, old.expires_at, old.streak_week_count)
    is distinct from (new.coach_id, new.expires_at, new.streak_week_count)
) execute function update_streak_counts();

-- The members of the caller's community with the longest current streaks, without blocked members.
create function list_top_teammate_ids(max_count int) returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  community_id uuid := current_community_id();
  blocked_ids uuid[] := current_blocked_ids();
  request_time timestamptz := current_request_time();
  ids_with_streak uuid[];
begin
  -- Starting from streak_counts skips the lapsed streaks, however long they were.
  ids_with_streak := array(
    select teammates.user_id
    from (
      select streak_week_count, expires_at from streak_counts
      where coach_id = community_id and expires_at > request_time
        and streak_week_count > 0 and member_count > 0
      order by streak_week_count desc, expires_at desc
    ) as counts
    cross join lateral (
      select user_id from member_streaks
      where coach_id = community_id
        and streak_week_count = counts.streak_week_count
        and expires_at = counts.expires_at
        and user_id <> all (blocked_ids)
      order by user_id
      limit max_count
    ) as teammates
    order by counts.streak_week_count desc, counts.expires_at desc
    limit max_count
  );
  return ids_with_streak || array(
    select user_id from member_streaks
    where coach_id = community_id
      and current_streak(streak_week_count, expires_at) = 0
      and user_id <> all (blocked_ids)
    order by streak_week_count, expires_at, user_id
    limit max_count - cardinality(ids_with_streak)
  );
end $$;

-- How many of the caller's teammates have a current streak above `week_count`, without blocked members.
create function count_teammates_ahead(week_count int) returns int
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  community_id uuid := current_community_id();
  request_time timestamptz := current_request_time();
begin
  return (
    select coalesce(sum(member_count), 0) from streak_counts
    where coach_id = community_id and expires_at > request_time and streak_week_count > week_count
  ) - (
    select count(*) from member_streaks
    where user_id = any ((select current_blocked_ids())::uuid[])
      and coach_id = community_id
      and current_streak(streak_week_count, expires_at) > week_count
  );
end $$;
