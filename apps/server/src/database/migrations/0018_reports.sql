create type report_target_type as enum ('post', 'comment');
create type report_status as enum ('open', 'removed', 'dismissed');

-- The posts and comments that the caller can read. A comment belongs to the community of its post.
create view report_targets with (security_invoker) as
select 'post'::report_target_type as target_type, id as target_id, user_id as author_id, coach_id,
  title as content
from workout_logs
union all
select 'comment', reactions.id, reactions.user_id, coach_id, text
from reactions
join workout_logs on workout_logs.id = log_id
where type = 'comment';
grant select on report_targets to pg_database_owner;

-- A report copies its row of report_targets, so an author cannot evade it by deleting the content
-- or by blocking the coach.
create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references users on delete cascade,
  target_type report_target_type not null,
  target_id uuid not null,
  author_id uuid not null references users on delete cascade,
  coach_id uuid references coaches on delete set null,
  content text not null,
  reason text not null,
  status report_status not null default 'open',
  is_emailed boolean not null default false,
  created_at timestamptz(3) not null default current_request_time(),
  unique (reporter_id, target_id, target_type),
  check (reporter_id <> author_id)
);
create index on reports (coach_id, created_at, id);
create index on reports (target_id);
create index on reports (author_id);

create function remove_reported_content() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.target_type = 'post' then
    update workout_logs set is_post_removed = true where id = new.target_id;
  else
    delete from reactions where id = new.target_id;
  end if;
  return null;
end $$;
create trigger remove_reported_content after update of status on reports
for each row when (new.status = 'removed') execute function remove_reported_content();

alter table reports enable row level security;
grant
  select,
  insert (reporter_id, target_type, target_id, author_id, coach_id, content, reason),
  update (status)
  on reports to pg_database_owner;
create policy read_own_or_coached on reports for select using (
  case
    when reporter_id = (select current_user_id()) then true
    else coach_id = (select current_coach_id())
  end
);
create policy insert_own on reports for insert with check (
  reporter_id = (select current_user_id())
  and exists (
    select from report_targets as targets
    where targets.target_id = reports.target_id
      and (targets.target_type, targets.author_id, targets.coach_id, targets.content)
        is not distinct from (reports.target_type, reports.author_id, reports.coach_id, reports.content)
  )
);
create policy resolve_coached on reports for update using (coach_id = (select current_coach_id()));
