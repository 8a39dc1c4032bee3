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

-- The users whom the caller has blocked, and those who have blocked the caller.
create function current_blocked_ids() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return array(
    select blocked_id from user_blocks where blocker_id = current_user_id()
    union all
    select blocker_id from user_blocks where blocked_id = current_user_id()
  );
end $$;
