create type log_kind as enum ('workout', 'activity');
create type activity_type as enum ('run', 'ride', 'swim', 'walk', 'other');

-- Writers lock the member's row first, so one member's revisions commit in ascending order.
create sequence log_revisions;
grant usage on log_revisions to pg_database_owner;

create table workout_logs (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  client_id uuid not null,
  revision bigint not null default nextval('log_revisions'),
  -- The community in which the log was saved.
  coach_id uuid default current_community_id() references coaches on delete set null,
  kind log_kind not null,
  workout_id uuid references workouts,
  workout_format workout_format,
  activity_type activity_type,
  title text not null,
  focus_tags text[] not null check (focus_tags <@ enum_range(null::training_focus)::text[]),
  started_at timestamptz(3) not null,
  timezone text not null,
  local_date date not null,
  duration_sec int not null check (duration_sec between 1 and 36000),
  distance_km numeric(6, 3) check (distance_km > 0 and distance_km <= 300),
  rounds int check (rounds >= 0),
  extra_reps int check (extra_reps >= 0),
  time_sec int check (time_sec > 0),
  is_as_prescribed boolean not null default true,
  is_shared boolean not null default true,
  -- True after a report has removed the post from the feed. The log still counts for its owner.
  is_post_removed boolean not null default false,
  is_adapted boolean not null default false,
  -- True while the log has a row in personal_records, which other members cannot read.
  has_record boolean not null default false,
  created_at timestamptz(3) not null default current_request_time(),
  unique (user_id, client_id),
  check ((kind = 'workout') = (workout_id is not null)),
  check ((kind = 'activity') = (activity_type is not null))
);
comment on column workout_logs.focus_tags is '@type trainingOptions.Focus[]';
create index on workout_logs (coach_id, created_at, id);
create index on workout_logs (user_id, created_at, id);
-- Streaks and challenge totals read only this index, so it also has the columns of the read policy.
create index on workout_logs (user_id, local_date)
  include (started_at, duration_sec, coach_id, is_shared, is_post_removed);
create index on workout_logs (user_id, revision);
create index on workout_logs (workout_id, user_id) where workout_id is not null;

alter table workout_logs enable row level security;
grant select, insert, update, delete on workout_logs to pg_database_owner;
-- With OR instead of CASE, the planner misjudges deep feed pages.
create policy read_own_or_shared on workout_logs for select using (
  case
    when user_id = (select current_user_id()) then true
    when is_post_removed or not is_shared then false
    when user_id = any ((select current_blocked_ids())::uuid[]) then false
    when coach_id = (select current_community_id()) then true
    else user_id = any ((select current_friend_ids())::uuid[])
  end
);
create policy insert_own on workout_logs for insert with check (
  user_id = (select current_user_id())
  and coach_id is not distinct from (select current_community_id())
  and (workout_id is null or (select true from workouts where workouts.id = workout_id))
);
create policy update_own on workout_logs for update using (user_id = (select current_user_id()));
create policy delete_own on workout_logs for delete using (user_id = (select current_user_id()));

-- The fields of a log that only its owner can read.
create table private_log_fields (
  user_id uuid not null,
  client_id uuid not null,
  rpe int check (rpe between 1 and 10),
  loads jsonb not null check (jsonb_typeof(loads) = 'array'),
  note text,
  -- Substitutions reveal what the member avoids, so a post shows only `is_adapted`.
  adaptation jsonb,
  primary key (user_id, client_id),
  foreign key (user_id, client_id) references workout_logs (user_id, client_id) on delete cascade
);
comment on column private_log_fields.loads is '@type workoutLog.Load[]';
comment on column private_log_fields.adaptation is '@type workoutLog.Adaptation';
alter table private_log_fields enable row level security;
grant select, insert, update on private_log_fields to pg_database_owner;
create policy access_own on private_log_fields using (user_id = (select current_user_id()));

-- Tells the member's other devices about a deletion, and stops a late retry from undoing it.
create table deleted_logs (
  user_id uuid not null references users on delete cascade,
  client_id uuid not null,
  revision bigint not null default nextval('log_revisions'),
  primary key (user_id, client_id)
);
alter table deleted_logs enable row level security;
grant select, insert on deleted_logs to pg_database_owner;
create policy access_own on deleted_logs using (user_id = (select current_user_id()));
