-- One row for each store purchase. `users.premium_until` is derived from a user's rows.
CREATE TABLE subscriptions (
  store text NOT NULL CHECK (store IN ('app_store', 'google_play')),
  -- Apple's original transaction id, or Google's purchase token.
  purchase_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('active', 'canceled', 'expired')),
  period_end timestamptz NOT NULL,
  is_test boolean NOT NULL,
  replaced_purchase_id text,
  next_refresh_at timestamptz NOT NULL,
  PRIMARY KEY (store, purchase_id)
);
CREATE INDEX ON subscriptions (user_id);
CREATE INDEX ON subscriptions (store, replaced_purchase_id);
CREATE INDEX ON subscriptions (next_refresh_at);
