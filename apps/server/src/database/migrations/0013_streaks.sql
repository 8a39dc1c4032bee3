-- A summary of each member's logs, unshared ones included, that others can read.
create table member_streaks (
  user_id uuid primary key references users on delete cascade,
  -- The coach of the active membership. Maintained by the update_streak_coach trigger.
  coach_id uuid references coaches on delete set null,
  -- Reads as 0 from `expires_at` on, so a lapse needs no write.
  streak_week_count int not null default 0 check (streak_week_count >= 0),
  expires_at timestamptz(3),
  last_trained_at timestamptz(3)
);
create index on member_streaks (coach_id, streak_week_count, user_id);

create function update_streak_coach() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into member_streaks (user_id, coach_id)
  values (
    new.user_id,
    (select coach_id from memberships where user_id = new.user_id and status = 'active')
  )
  on conflict (user_id) do update set coach_id = excluded.coach_id;
  return null;
end $$;
create trigger update_streak_coach after insert or update of status on memberships
for each row execute function update_streak_coach();

alter table member_streaks enable row level security;
grant
  select,
  insert (user_id, streak_week_count, expires_at, last_trained_at),
  update (streak_week_count, expires_at, last_trained_at)
  on member_streaks to pg_database_owner;
create policy read_own_or_connected on member_streaks for select using (
  case
    when user_id = (select current_user_id()) then true
    when coach_id = (select current_coach_id()) then true
    when user_id = any ((select current_blocked_ids())::uuid[]) then false
    when coach_id = (select current_community_id()) then true
    else user_id = any ((select current_friend_ids())::uuid[])
  end
);
create policy insert_own on member_streaks for insert
  with check (user_id = (select current_user_id()));
create policy update_own on member_streaks for update using (user_id = (select current_user_id()));
