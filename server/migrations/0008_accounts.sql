-- The column order is that of rate-limiter-flexible. `expire` is in epoch milliseconds.
CREATE TABLE attempt_counters (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- A rider's credentials. `user_id` is null until the first session creates the profile.
CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid UNIQUE REFERENCES users ON DELETE CASCADE,
  user_name text COLLATE "C" NOT NULL CHECK (user_name <> ''),
  password_hash text NOT NULL,
  recovery_code_hash text NOT NULL,
  -- Increases with each change of a hash, which invalidates the codes and tokens below.
  credential_version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX ON accounts (lower(user_name));

CREATE TABLE authorization_codes (
  code_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  credential_version integer NOT NULL,
  redirect_uri text NOT NULL,
  code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON authorization_codes (account_id);

-- Lets a rider continue from the recovery code page, which can stay open for longer than an
-- authorization code lives.
CREATE TABLE continuation_tokens (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  credential_version integer NOT NULL,
  code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON continuation_tokens (account_id);
