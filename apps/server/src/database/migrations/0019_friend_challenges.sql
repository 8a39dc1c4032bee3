create type friend_challenge_status as enum ('sent', 'accepted', 'completed', 'declined', 'expired');

create table friend_challenges (
  id uuid primary key,
  from_id uuid not null references users on delete cascade,
  to_id uuid not null references users on delete cascade,
  workout_id uuid not null references workouts on delete cascade,
  -- 'sent' and 'accepted' read as 'expired' from `expires_at` on, so expiry needs no write.
  status friend_challenge_status not null default 'sent',
  -- Decides the status that returns when the completing log is deleted or moved.
  was_accepted boolean not null default false,
  expires_at timestamptz(3) not null,
  check (from_id <> to_id)
);
create index on friend_challenges (from_id, expires_at);
create index on friend_challenges (to_id, expires_at);
create index on friend_challenges (workout_id, to_id);

alter table friend_challenges enable row level security;
grant select, insert, update (status, was_accepted) on friend_challenges to pg_database_owner;
create policy read_own on friend_challenges for select
  using ((select current_user_id()) in (from_id, to_id));
create policy insert_to_friend on friend_challenges for insert with check (
  from_id = (select current_user_id())
  and to_id = any ((select current_friend_ids())::uuid[])
  and (select true from workouts where workouts.id = workout_id)
);
create policy update_received on friend_challenges for update
  using (to_id = (select current_user_id()));
