create table user_blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default current_request_time(),
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on user_blocks (blocked_id);
alter table user_blocks enable row level security;
grant select, insert, delete on user_blocks to pg_database_owner;
create policy access_own on user_blocks using (blocker_id = (select current_user_id()));

-- The users whom the caller has blocked, and those who have blocked the caller. A suspended user
-- counts as blocked by everyone, which hides their content until the suspension ends.
create function current_blocked_ids() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return array(
    select blocked_id from user_blocks where blocker_id = current_user_id()
    union all
    select blocker_id from user_blocks where blocked_id = current_user_id()
    union all
    select id from users where suspended_at is not null
  );
end $$;

-- No request can delete from friend_challenges, which a later migration creates.
create function delete_open_friend_challenges() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from friend_challenges
  where (from_id, to_id) in ((new.blocker_id, new.blocked_id), (new.blocked_id, new.blocker_id))
    and status in ('sent', 'accepted');
  return null;
end $$;
create trigger delete_open_friend_challenges after insert on user_blocks
for each row execute function delete_open_friend_challenges();
