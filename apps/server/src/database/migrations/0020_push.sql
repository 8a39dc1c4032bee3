create type push_service as enum ('apns', 'fcm');

-- A device belongs to a session, so sign-out, expiry and account deletion all unregister it.
-- The request role has no grant on this table.
create table push_devices (
  token text primary key,
  service push_service not null,
  user_id uuid not null references users on delete cascade,
  session_id uuid not null unique references auth_sessions on delete cascade
);
create index on push_devices (user_id);
alter table push_devices enable row level security;

-- Makes `device_token` the only token of the caller's session, taking it from any other user who
-- registered it earlier. Returns false, and changes nothing, when that session has been revoked.
create function register_push_device(
  caller_session_id uuid, device_service push_service, device_token text
) returns boolean language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform from auth_sessions
  where id = caller_session_id and user_id = current_user_id()
  for key share;
  if not found then
    return false;
  end if;

  delete from push_devices where session_id = caller_session_id and token <> device_token;
  insert into push_devices (token, service, user_id, session_id)
  values (device_token, device_service, current_user_id(), caller_session_id)
  on conflict (token) do update
  set service = excluded.service, user_id = excluded.user_id, session_id = excluded.session_id;
  return true;
end $$;
