create table coach_picks (
  coach_id uuid not null references coaches on delete cascade,
  workout_id uuid not null references workouts on delete cascade,
  position int not null check (position >= 0),
  -- A future time schedules the pick.
  published_at timestamptz(3) not null,
  primary key (coach_id, workout_id)
);
create index on coach_picks (workout_id);

create trigger mark_workout_published after delete or update of workout_id, published_at on coach_picks
for each row when (old.published_at <= current_request_time())
execute function mark_workout_published();

alter table coach_picks enable row level security;
grant select, insert, update, delete on coach_picks to pg_database_owner;
create policy read_published on coach_picks for select using (
  published_at <= (select current_request_time())
  and coach_id <> all ((select suspended_coach_ids())::uuid[])
);
create policy access_own on coach_picks
  using (coach_id = (select current_coach_id()))
  with check (
    coach_id = (select current_coach_id())
    and exists (
      select from workouts
      where workouts.id = workout_id
        and (workouts.library_position is not null or workouts.coach_id = coach_picks.coach_id)
    )
  );
