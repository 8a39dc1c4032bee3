-- The status of an entry (planned, done or missed) is derived from the member's logs and the date.
create table scheduled_workouts (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  workout_id uuid not null references workouts,
  starts_at timestamptz(3) not null,
  reminder_min int not null check (reminder_min in (0, 15, 30, 60))
);
create index on scheduled_workouts (user_id, starts_at);
create index on scheduled_workouts (workout_id, user_id);

alter table scheduled_workouts enable row level security;
grant select, insert, update, delete on scheduled_workouts to pg_database_owner;
create policy access_own on scheduled_workouts
  using (user_id = (select current_user_id()))
  with check (
    user_id = (select current_user_id())
    and (select true from workouts where workouts.id = workout_id)
  );
