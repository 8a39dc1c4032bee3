create type goal as enum ('strength', 'fat_loss', 'fitness', 'mobility');
create type load_unit as enum ('kg', 'lb');
create type distance_unit as enum ('km', 'mi');

create table profiles (
  user_id uuid primary key references users on delete cascade,
  goal goal not null,
  days_per_week int not null check (days_per_week between 1 and 7),
  session_minutes int not null check (session_minutes between 10 and 60),
  -- The driver does not parse arrays of enums.
  setups text[] not null check (setups <> '{}' and setups <@ enum_range(null::equipment_setup)::text[]),
  level level not null,
  weekly_goal int not null check (weekly_goal between 1 and 7),
  weekly_goal_history jsonb not null check (jsonb_array_length(weekly_goal_history) > 0),
  timezone text not null,
  load_unit load_unit not null,
  distance_unit distance_unit not null,
  avoid_tags text[] not null
    check (avoid_tags <@ '{jumping,deep_knee_bend,kneeling,overhead,wrist_load}'),
  muted_notification_types text[] not null check (
    muted_notification_types
      <@ '{reminder,friend_request,friend_challenge,challenge_week,coach_message}'
  ),
  changed_at timestamptz(3) not null
);
comment on column profiles.setups is '@type trainingOptions.Setup[]';
comment on column profiles.weekly_goal_history is '@type profile.WeeklyGoalChange[]';
comment on column profiles.avoid_tags is '@type movement.AvoidTag[]';
comment on column profiles.muted_notification_types is '@type notification.NotificationType[]';
alter table profiles enable row level security;
grant select, insert, update on profiles to pg_database_owner;
create policy access_own on profiles using (user_id = (select current_user_id()));
