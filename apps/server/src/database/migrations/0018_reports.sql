create table reports (
  id uuid primary key,
  reporter_id uuid not null references users on delete cascade,
  target_id uuid not null,
  reason text not null,
  created_at timestamptz(3) not null default current_request_time(),
  unique (reporter_id, target_id)
);
alter table reports enable row level security;
grant select, insert on reports to pg_database_owner;
create policy access_own on reports using (reporter_id = (select current_user_id()));
