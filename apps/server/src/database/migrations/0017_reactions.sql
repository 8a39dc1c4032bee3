create type reaction_type as enum ('kudos', 'emoji', 'comment');

create table reactions (
  id uuid primary key,
  log_id uuid not null references workout_logs on delete cascade,
  user_id uuid not null references users on delete cascade,
  type reaction_type not null,
  emoji text,
  text text check (char_length(text) between 1 and 280),
  created_at timestamptz(3) not null default current_request_time(),
  check ((type = 'emoji') = (emoji is not null)),
  check ((type = 'comment') = (text is not null))
);
create index on reactions (log_id);
create index on reactions (user_id, log_id);
create index on reactions (log_id, created_at, id) where type = 'comment';
create unique index reactions_once_per_member on reactions (log_id, user_id, emoji)
  nulls not distinct where type <> 'comment';

alter table reactions enable row level security;
grant select, insert, delete on reactions to pg_database_owner;
create policy read_with_post on reactions for select using (
  case
    when user_id = (select current_user_id()) then true
    when user_id = any ((select current_blocked_ids())::uuid[]) then false
    else (select true from workout_logs where workout_logs.id = log_id)
  end
);
create policy insert_own on reactions for insert with check (
  user_id = (select current_user_id())
  and (select true from workout_logs where workout_logs.id = log_id)
);
create policy delete_own on reactions for delete using (user_id = (select current_user_id()));
