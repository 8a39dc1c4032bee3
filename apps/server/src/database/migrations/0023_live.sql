-- These triggers publish the events of features/live/liveEvents.ts for rare changes, whichever code
-- makes them. Frequent events are published after the commit instead, because NOTIFY serializes
-- the transactions that use it.

-- The trigger's arguments name the columns that hold the ids of the affected users.
create function notify_access_changed() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  changed_row jsonb := to_jsonb(coalesce(new, old));
  column_name text;
begin
  foreach column_name in array tg_argv loop
    perform pg_notify(
      'live_events', json_build_object('type', 'access_changed', 'authSubject', auth_subject)::text
    )
    from users where id = (changed_row ->> column_name)::uuid;
  end loop;
  return old;
end $$;

create trigger notify_deletion before delete on users
for each row execute function notify_access_changed('id');
create trigger notify_suspension after update of suspended_at on users
for each row execute function notify_access_changed('id');
create trigger notify_access_changed after delete on auth_sessions
for each row execute function notify_access_changed('user_id');
create trigger notify_access_changed after insert on coaches
for each row execute function notify_access_changed('user_id');
create trigger notify_access_changed after insert or delete or update of status on memberships
for each row execute function notify_access_changed('user_id');
create trigger notify_access_changed after insert or delete or update of status on friendships
for each row execute function notify_access_changed('requester_id', 'addressee_id');
create trigger notify_access_changed after insert or delete on user_blocks
for each row execute function notify_access_changed('blocker_id', 'blocked_id');

create function notify_challenge_changed() returns trigger language plpgsql as $$
begin
  perform pg_notify(
    'live_events', json_build_object('type', 'challenge_changed', 'challengeId', old.challenge_id)::text
  );
  return null;
end $$;
create trigger notify_challenge_changed after delete on challenge_entries
for each row execute function notify_challenge_changed();
