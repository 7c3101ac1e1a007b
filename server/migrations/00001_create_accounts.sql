-- The default collations compare "josé" equal to "jose", so every table uses a binary one.

-- +goose Up
CREATE TABLE accounts (
    id         CHAR(36)     NOT NULL PRIMARY KEY,
    email      VARCHAR(254) NULL COMMENT 'Normalised; NULL for a guest',
    created_at DATETIME(3)  NOT NULL,
    UNIQUE KEY accounts_email (email)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE sessions (
    id                  CHAR(36)    NOT NULL PRIMARY KEY,
    account_id          CHAR(36)    NOT NULL,
    token_hash          BINARY(32)  NOT NULL,
    previous_token_hash BINARY(32)  NULL COMMENT 'Valid until the current token is used',
    expires_at          DATETIME(3) NOT NULL,
    KEY sessions_expires_at (expires_at),
    CONSTRAINT sessions_account FOREIGN KEY (account_id) REFERENCES accounts (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE sign_in_codes (
    email         VARCHAR(254) NOT NULL PRIMARY KEY,
    code_hash     BINARY(32)   NOT NULL,
    attempt_count INT          NOT NULL,
    expires_at    DATETIME(3)  NOT NULL,
    KEY sign_in_codes_expires_at (expires_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE sign_in_codes;
DROP TABLE sessions;
DROP TABLE accounts;
