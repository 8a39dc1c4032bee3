-- A workout belongs to the library, to a coach or to the member who generated it. When its author
-- is deleted, it remains without one for as long as another member's data refers to it.
create table workouts (
  id uuid primary key,
  library_position int,
  coach_id uuid references coaches on delete set null,
  owner_id uuid references users on delete set null,
  generated boolean not null default false,
  title text not null check (char_length(title) between 1 and 80),
  description text not null default '',
  -- Movement names and labels, by which a search finds the workout.
  keywords text not null default '',
  search_text text not null
    generated always as (normalize_search_text(title || ' ' || keywords)) stored,
  focus training_focus not null,
  level level not null,
  format workout_format not null,
  setup equipment_setup not null,
  est_minutes int not null check (est_minutes > 0),
  format_params jsonb not null check (jsonb_typeof(format_params) = 'object'),
  warm_up_blocks jsonb not null check (jsonb_typeof(warm_up_blocks) = 'array'),
  blocks jsonb not null check (jsonb_array_length(blocks) > 0),
  cool_down_blocks jsonb not null check (jsonb_typeof(cool_down_blocks) = 'array'),
  -- Set when a published pick or an unlocked challenge week stops referring to the workout. It then
  -- stays readable by id, so that a session which a member ran offline can still be saved.
  was_published boolean not null default false,
  archived_at timestamptz(3),
  -- The current version of a logged workout whose blocks or format its coach has changed.
  replacement_id uuid references workouts on delete set null,
  created_at timestamptz(3) not null default current_request_time(),
  check (num_nonnulls(library_position, coach_id, owner_id) <= 1)
);
comment on column workouts.format_params is '@type workoutTiming.FormatParams';
comment on column workouts.warm_up_blocks is '@type workout.TimedBlock[]';
comment on column workouts.blocks is '@type workout.Block[]';
comment on column workouts.cool_down_blocks is '@type workout.TimedBlock[]';
create index on workouts (library_position) where library_position is not null;
create index on workouts (coach_id, created_at, id) where coach_id is not null;
create index on workouts (owner_id) where owner_id is not null;
create index on workouts (replacement_id) where replacement_id is not null;
create index workouts_without_author on workouts (id)
  where library_position is null and coach_id is null and owner_id is null;

-- The read policy is in the workout_access migration.
alter table workouts enable row level security;
grant select, insert, update on workouts to pg_database_owner;
create policy insert_own on workouts for insert with check (
  case
    when generated then owner_id = (select current_user_id())
    else coach_id = (select current_coach_id())
  end
);
create policy update_own on workouts for update using (coach_id = (select current_coach_id()));

-- The coach's own movements in each workout. Whoever can read the workout can read them.
create table workout_movements (
  workout_id uuid not null references workouts on delete cascade,
  movement_id uuid not null references movements,
  primary key (movement_id, workout_id)
);
create index on workout_movements (workout_id);
alter table workout_movements enable row level security;
grant select on workout_movements to pg_database_owner;
create policy read_with_workout on workout_movements for select
  using ((select true from workouts where workouts.id = workout_id));

create function update_workout_movements() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from workout_movements where workout_id = new.id;
  insert into workout_movements (workout_id, movement_id)
  select distinct new.id, movements.id
  from jsonb_array_elements(new.warm_up_blocks || new.blocks || new.cool_down_blocks) as block
  join movements on movements.id = (block ->> 'movementId')::uuid
  where movements.coach_id = new.coach_id;
  return null;
end $$;
create trigger update_workout_movements
after insert or update of warm_up_blocks, blocks, cool_down_blocks on workouts
for each row when (new.coach_id is not null) execute function update_workout_movements();

create function mark_workout_published() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  -- The join skips the update while the coach's deletion cascades.
  update workouts set was_published = true
  from coaches
  where workouts.id = old.workout_id and coaches.id = workouts.coach_id;
  return null;
end $$;

-- Includes the logs that the caller cannot read, and answers only for the caller's own workouts.
create function has_workout_logs(checked_workout_id uuid) returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return exists (select from workouts where id = checked_workout_id and coach_id = current_coach_id())
    and exists (select from workout_logs where workout_id = checked_workout_id);
end $$;
