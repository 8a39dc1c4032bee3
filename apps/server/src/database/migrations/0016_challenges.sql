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
create index on challenges (coach_id, start_date);
alter table challenges enable row level security;
grant select, insert, update, delete on challenges to pg_database_owner;
create policy read_published on challenges for select using (status <> 'draft');
create policy access_own on challenges using (coach_id = (select current_coach_id()));

-- True from the moment at which the week unlocks in the earliest time zone. Handlers apply the
-- member's own time zone. `week_index` starts at 0.
create function is_week_unlocked(challenge_id uuid, week_index int) returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return exists (
    select from challenges
    where id = challenge_id
      and status <> 'draft'
      and start_date + 7 * week_index
        <= (current_request_time() at time zone 'UTC' + interval '14 hours')::date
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
for each row when (is_week_unlocked(old.challenge_id, old.week_index))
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
  primary key (user_id, challenge_id)
);
create index on challenge_entries (challenge_id, user_id);
alter table challenge_entries enable row level security;
grant select, insert on challenge_entries to pg_database_owner;
create policy read_own on challenge_entries for select using (user_id = (select current_user_id()));
create policy insert_own on challenge_entries for insert with check (
  user_id = (select current_user_id())
  and (select current_community_id()) = (select coach_id from challenges where id = challenge_id)
);
