create type record_metric as enum ('max_load', 'best_time', 'max_rounds');

-- Every record that a log set, including those that a later log beat.
create table personal_records (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  log_id uuid not null references workout_logs on delete cascade,
  metric record_metric not null,
  -- Copied from the log without foreign keys, because a load can name a movement that no longer exists.
  movement_id uuid,
  workout_id uuid,
  subject_id uuid not null generated always as (coalesce(movement_id, workout_id)) stored,
  value numeric(9, 3) not null check (value >= 0),
  extra_reps int not null default 0 check (extra_reps >= 0),
  set_at timestamptz(3) not null,
  check ((metric = 'max_load') = (movement_id is not null)),
  check (num_nonnulls(movement_id, workout_id) = 1)
);
create index on personal_records (user_id, subject_id);
create index on personal_records (log_id);

alter table personal_records enable row level security;
grant select, insert, delete on personal_records to pg_database_owner;
create policy access_own on personal_records
  using (user_id = (select current_user_id()))
  with check (
    user_id = (select current_user_id())
    and user_id = (select user_id from workout_logs where workout_logs.id = log_id)
  );
