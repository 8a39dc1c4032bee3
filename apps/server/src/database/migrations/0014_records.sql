create type record_metric as enum ('max_load', 'best_time', 'max_rounds');

create table personal_records (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  log_id uuid not null references workout_logs on delete cascade,
  metric record_metric not null,
  movement_id uuid references movements on delete cascade,
  workout_id uuid references workouts on delete cascade,
  value numeric(9, 3) not null check (value >= 0),
  set_at timestamptz(3) not null,
  check ((metric = 'max_load') = (movement_id is not null)),
  check (num_nonnulls(movement_id, workout_id) = 1)
);
create index on personal_records (user_id);
create index on personal_records (log_id);

alter table personal_records enable row level security;
grant select, insert, delete on personal_records to pg_database_owner;
create policy access_own on personal_records
  using (user_id = (select current_user_id()))
  with check (
    user_id = (select current_user_id())
    and user_id = (select user_id from workout_logs where workout_logs.id = log_id)
  );
