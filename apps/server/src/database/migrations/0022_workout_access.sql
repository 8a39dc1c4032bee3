-- True when another feature gives the caller access to a workout that they did not write.
create function is_workout_shared(checked_workout_id uuid) returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return exists (
    select from coach_picks
    where workout_id = checked_workout_id and published_at <= current_request_time()
  ) or exists (
    select from challenge_week_workouts
    where workout_id = checked_workout_id and is_week_unlocked(challenge_id, week_index)
  ) or exists (
    select from workout_logs where workout_id = checked_workout_id and user_id = current_user_id()
  ) or exists (
    select from scheduled_workouts
    where workout_id = checked_workout_id and user_id = current_user_id()
  ) or exists (
    select from friend_challenges
    where workout_id = checked_workout_id and current_user_id() in (from_id, to_id)
  ) or exists (
    select from coach_messages where workout_id = checked_workout_id and user_id = current_user_id()
  );
end $$;

create policy read_own_or_shared on workouts for select using (
  case
    when library_position is not null or was_published then true
    when owner_id = (select current_user_id()) then true
    when coach_id = (select current_coach_id()) then true
    else is_workout_shared(id)
  end
);

create policy read_own_or_shared on movements for select using (
  case
    when is_built_in then true
    when coach_id = (select current_coach_id()) then true
    else (select true from workout_movements where movement_id = movements.id limit 1)
  end
);
