create type goal_unit as enum ('workouts', 'minutes');
create type challenge_status as enum ('draft', 'active', 'ended');

create table challenges (
  id uuid primary key,
  coach_id uuid not null references coaches on delete cascade,
  title text not null check (char_length(title) between 1 and 80),
  start_date date not null,
  weeks int not null check (weeks between 2 and 12),
  goal_unit goal_unit not null,
  goal_target int not null check (goal_target > 0),
  status challenge_status not null default 'draft',
  final_total int,
  check ((status = 'ended') = (final_total is not null))
);
create index on challenges (coach_id, start_date, id);
alter table challenges enable row level security;
grant select, insert, update, delete on challenges to pg_database_owner;
create policy read_published on challenges for select using (status <> 'draft');
create policy access_own on challenges using (coach_id = (select current_coach_id()));

-- The date in UTC+14, the first time zone in which a day begins.
create function easternmost_date() returns date language sql stable
return (current_request_time() at time zone 'UTC' + interval '14 hours')::date;

-- The date in the caller's time zone, which is UTC before onboarding.
create function current_local_date() returns date
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  caller_timezone text := (select timezone from profiles where user_id = current_user_id());
begin
  return (current_request_time() at time zone coalesce(caller_timezone, 'UTC'))::date;
exception
  -- The database can lack a zone name that the server accepts.
  when invalid_parameter_value then return easternmost_date();
end $$;

-- `week_index` starts at 0.
create function is_week_unlocked(challenge_id uuid, week_index int, today date default current_local_date())
returns boolean language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return exists (
    select from challenges
    where id = challenge_id and status <> 'draft' and start_date + 7 * week_index <= today
  );
end $$;

create table challenge_week_workouts (
  challenge_id uuid not null references challenges on delete cascade,
  week_index int not null check (week_index between 0 and 11),
  workout_id uuid not null references workouts on delete cascade,
  position int not null check (position >= 0),
  primary key (challenge_id, week_index, workout_id)
);
create index on challenge_week_workouts (workout_id);

create trigger mark_workout_published after delete or update of workout_id on challenge_week_workouts
for each row when (is_week_unlocked(old.challenge_id, old.week_index, easternmost_date()))
execute function mark_workout_published();

alter table challenge_week_workouts enable row level security;
grant select, insert, update, delete on challenge_week_workouts to pg_database_owner;
create policy read_unlocked on challenge_week_workouts for select
  using (is_week_unlocked(challenge_id, week_index));
create policy access_own on challenge_week_workouts
  using ((select current_coach_id()) = (select coach_id from challenges where id = challenge_id))
  with check (
    (select current_coach_id()) = (select coach_id from challenges where id = challenge_id)
    and (
      select library_position is not null or coach_id = (select current_coach_id())
      from workouts where workouts.id = workout_id
    )
  );

create table challenge_entries (
  challenge_id uuid not null references challenges on delete cascade,
  user_id uuid not null references users on delete cascade,
  joined_at timestamptz(3) not null default current_request_time(),
  -- The member's contribution, recomputed from their logs until the challenge ends.
  log_count int not null default 0 check (log_count >= 0),
  duration_sec bigint not null default 0 check (duration_sec >= 0),
  announced_week_count int not null default 0,
  primary key (user_id, challenge_id)
);
create index on challenge_entries (challenge_id, user_id);
alter table challenge_entries enable row level security;
grant select, insert, update (log_count, duration_sec) on challenge_entries to pg_database_owner;
create policy read_own on challenge_entries for select using (user_id = (select current_user_id()));
create policy insert_own on challenge_entries for insert with check (
  user_id = (select current_user_id())
  and (select current_community_id()) = (select coach_id from challenges where id = challenge_id)
);
create policy update_own on challenge_entries for update using (user_id = (select current_user_id()));

-- The sums over the entries of a challenge, split into 16 rows so that concurrent saves rarely
-- wait for the same row.
create table challenge_counters (
  challenge_id uuid not null references challenges on delete cascade,
  shard_index int not null,
  participant_count int not null default 0,
  log_count int not null default 0,
  duration_sec bigint not null default 0,
  revision bigint not null default 0,
  primary key (challenge_id, shard_index)
);
alter table challenge_counters enable row level security;
grant select on challenge_counters to pg_database_owner;
create policy read_all on challenge_counters for select using (true);

create function get_shard_index(user_id uuid) returns int language sql immutable
return get_byte(uuid_send(user_id), 15) % 16;

create function insert_challenge_counters() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into challenge_counters (challenge_id, shard_index) select new.id, generate_series(0, 15);
  return null;
end $$;
create trigger insert_challenge_counters after insert on challenges
for each row execute function insert_challenge_counters();

create function update_challenge_counter() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update challenge_counters set
    participant_count = participant_count + case tg_op when 'INSERT' then 1 when 'DELETE' then -1 else 0 end,
    log_count = log_count + coalesce(new.log_count, 0) - coalesce(old.log_count, 0),
    duration_sec = duration_sec + coalesce(new.duration_sec, 0) - coalesce(old.duration_sec, 0),
    revision = revision + 1
  where challenge_id = coalesce(new.challenge_id, old.challenge_id)
    and shard_index = get_shard_index(coalesce(new.user_id, old.user_id));
  return null;
end $$;
create trigger update_challenge_counter
after insert or delete or update of log_count, duration_sec on challenge_entries
for each row execute function update_challenge_counter();

-- Requests lock shared counts in this order: the coach's member count, the counts that follow
-- member_streaks, and the challenge counters by challenge_id. A cascade has no order, so a user's
-- deletion could deadlock with a teammate's request unless it takes these locks first.
create function lock_shared_counts() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from memberships where user_id = old.id;
  delete from member_streaks where user_id = old.id;
  perform from challenge_counters
  where challenge_id in (select challenge_id from challenge_entries where user_id = old.id)
    and shard_index = get_shard_index(old.id)
  order by challenge_id
  for no key update;
  return old;
end $$;
create trigger lock_shared_counts before delete on users
for each row execute function lock_shared_counts();
