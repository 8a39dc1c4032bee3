-- Puts the rest of the transaction under row-level security as the user with `subject`, and returns
-- what the router needs for its access check. Returns no row when that user does not exist.
create function begin_request(subject text, request_time text)
returns table (
  user_id uuid,
  is_suspended boolean,
  coach_id uuid,
  timezone text,
  has_entitlement boolean,
  entitlement_expires_at timestamptz
) language plpgsql as $$
begin
  select users.id, users.suspended_at is not null, coaches.id, coalesce(profiles.timezone, 'UTC'),
    entitlements.user_id is not null, entitlements.expires_at
  into user_id, is_suspended, coach_id, timezone, has_entitlement, entitlement_expires_at
  from users
  left join coaches on coaches.user_id = users.id
  left join profiles on profiles.user_id = users.id
  left join entitlements on entitlements.user_id = users.id
  where users.auth_subject = subject;

  perform set_config('role', 'pg_database_owner', true),
    set_config('app.user_id', coalesce(user_id::text, ''), true),
    set_config('app.request_time', request_time, true);

  if user_id is not null then
    return next;
  end if;
end $$;
