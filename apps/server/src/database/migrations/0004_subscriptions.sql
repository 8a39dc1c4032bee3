create type store as enum ('app_store', 'google_play');
create type plan as enum ('monthly', 'annual');

-- One row per verified store subscription, or per complimentary grant when `store` is null.
create table subscriptions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  store store,
  -- Null once the purchase has been replaced, or bought again by another user.
  purchase_id text,
  replaced_purchase_id text,
  plan plan,
  is_trial boolean not null default false,
  expires_at timestamptz(3),
  renews_at timestamptz(3),
  -- When the store was asked for this state, and when to ask it again.
  verified_at timestamptz(3),
  refresh_at timestamptz(3),
  unique (store, purchase_id),
  check (store is null or (plan, expires_at) is not null)
);
create index on subscriptions (user_id);
create index on subscriptions (store, replaced_purchase_id) where replaced_purchase_id is not null;
create index on subscriptions (refresh_at) where refresh_at is not null;
alter table subscriptions enable row level security;
grant select (user_id, store, plan, is_trial, expires_at) on subscriptions to pg_database_owner;
create policy read_own on subscriptions for select using (user_id = (select current_user_id()));

-- The user's longest-lasting subscription. It is active until `expires_at`, so expiry needs no write.
create table entitlements (
  user_id uuid primary key references users on delete cascade,
  store store,
  plan plan,
  trial boolean not null,
  expires_at timestamptz(3),
  renews_at timestamptz(3)
);
alter table entitlements enable row level security;
grant select on entitlements to pg_database_owner;
create policy read_own on entitlements for select using (user_id = (select current_user_id()));
