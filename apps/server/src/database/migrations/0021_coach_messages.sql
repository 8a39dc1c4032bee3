create table coach_messages (
  id uuid primary key,
  coach_id uuid not null references coaches on delete cascade,
  user_id uuid not null references users on delete cascade,
  text text not null check (char_length(text) between 1 and 280),
  workout_id uuid references workouts on delete set null,
  is_dismissed boolean not null default false,
  sent_at timestamptz(3) not null default current_request_time()
);
create index on coach_messages (user_id, sent_at);
create index on coach_messages (coach_id);
create index on coach_messages (workout_id, user_id) where workout_id is not null;

alter table coach_messages enable row level security;
grant select, insert (id, coach_id, user_id, text, workout_id), update (is_dismissed)
  on coach_messages to pg_database_owner;
create policy read_received_or_sent on coach_messages for select using (
  case
    when user_id = (select current_user_id())
      then coach_id <> all ((select suspended_coach_ids())::uuid[])
    else coach_id = (select current_coach_id())
  end
);
create policy insert_to_member on coach_messages for insert with check (
  coach_id = (select current_coach_id())
  and exists (
    select from memberships
    where memberships.user_id = coach_messages.user_id
      and memberships.coach_id = coach_messages.coach_id
      and status = 'active'
  )
  and (workout_id is null or (select true from workouts where workouts.id = workout_id))
);
create policy dismiss_received on coach_messages for update
  using (user_id = (select current_user_id()));

-- A coach can read neither a member's profile nor the messages of the member's previous coach.
-- Returns no row unless `recipient_id` is an active member of the caller's community.
create function find_message_recipient(recipient_id uuid)
returns table (is_muted boolean, last_message_at timestamptz)
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query
  select
    coalesce('coach_message' = any (muted_notification_types), false)
      or recipient_id = any (current_blocked_ids()),
    (select max(sent_at) from coach_messages where coach_messages.user_id = recipient_id)
  from memberships left join profiles using (user_id)
  where user_id = recipient_id and coach_id = current_coach_id() and status = 'active';
end $$;

create table announcements (
  coach_id uuid primary key references coaches on delete cascade,
  text text not null check (char_length(text) between 1 and 280),
  pinned_at timestamptz(3) not null default current_request_time()
);
alter table announcements enable row level security;
grant select, insert, update, delete on announcements to pg_database_owner;
create policy read_in_community on announcements for select using (
  coach_id = (select current_community_id())
  and coach_id <> all ((select suspended_coach_ids())::uuid[])
);
create policy access_own on announcements using (coach_id = (select current_coach_id()));
