create type friendship_status as enum ('pending', 'accepted', 'declined');

create table friendships (
  requester_id uuid not null references users on delete cascade,
  addressee_id uuid not null references users on delete cascade,
  status friendship_status not null default 'pending',
  created_at timestamptz(3) not null default current_request_time(),
  primary key (requester_id, addressee_id),
  check (requester_id <> addressee_id)
);
create index on friendships (addressee_id);
create unique index friendships_one_per_pair
  on friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id));

create function current_friend_ids() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return array(
    select addressee_id from friendships where requester_id = current_user_id() and status = 'accepted'
    union all
    select requester_id from friendships where addressee_id = current_user_id() and status = 'accepted'
  );
end $$;

alter table friendships enable row level security;
grant select, insert, update (status), delete on friendships to pg_database_owner;
create policy read_own on friendships for select
  using ((select current_user_id()) in (requester_id, addressee_id));
create policy insert_request on friendships for insert with check (
  requester_id = (select current_user_id())
  and status = 'pending'
  and addressee_id <> all ((select current_blocked_ids())::uuid[])
);
create policy answer_request on friendships for update
  using (addressee_id = (select current_user_id()));
create policy delete_own on friendships for delete
  using ((select current_user_id()) in (requester_id, addressee_id));
