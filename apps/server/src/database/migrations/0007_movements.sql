create type movement_pattern as enum
  ('squat', 'lunge', 'hinge', 'push', 'pull', 'core', 'carry', 'cardio', 'mobility');
create type equipment as enum (
  'none', 'chair', 'backpack', 'dumbbell', 'kettlebell', 'barbell', 'bench', 'box', 'pull_up_bar',
  'medicine_ball', 'jump_rope', 'rower'
);

create table movements (
  id uuid primary key,
  is_built_in boolean not null default false,
  -- A deleted coach's movement remains while a logged workout uses it.
  coach_id uuid references coaches on delete set null,
  name text not null check (char_length(name) between 1 and 60),
  aliases text[] not null,
  cues text[] not null check (cardinality(cues) between 2 and 5),
  demo_slug text not null,
  demo_url text not null,
  focus_tags text[] not null check (focus_tags <> '{}' and focus_tags <@ enum_range(null::training_focus)::text[]),
  setups text[] not null check (setups <> '{}' and setups <@ enum_range(null::equipment_setup)::text[]),
  level level not null,
  pattern movement_pattern not null,
  equipment equipment not null,
  sections text[] not null check (sections <@ '{warm_up,main,cool_down}'),
  variant_group_id text not null,
  avoid_tags text[] not null
    check (avoid_tags <@ '{jumping,deep_knee_bend,kneeling,overhead,wrist_load}'),
  is_per_side boolean not null,
  is_timed boolean not null,
  seconds_per_rep float8 check (seconds_per_rep > 0),
  seconds_per_meter float8 check (seconds_per_meter > 0),
  seconds_per_calorie float8 check (seconds_per_calorie > 0),
  check (not is_built_in or coach_id is null)
);
comment on column movements.focus_tags is '@type trainingOptions.Focus[]';
comment on column movements.setups is '@type trainingOptions.Setup[]';
comment on column movements.sections is '@type movement.WorkoutSection[]';
comment on column movements.avoid_tags is '@type movement.AvoidTag[]';
create index on movements (coach_id);

-- The read policy is in the workout_access migration.
alter table movements enable row level security;
grant select, insert, update on movements to pg_database_owner;
create policy insert_own on movements for insert with check (coach_id = (select current_coach_id()));
create policy update_own on movements for update using (coach_id = (select current_coach_id()));
