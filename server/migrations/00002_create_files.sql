-- +goose Up
CREATE TABLE files (
    id               CHAR(36)     NOT NULL PRIMARY KEY,
    account_id       CHAR(36)     NOT NULL,
    idempotency_key  VARCHAR(64)  NOT NULL,
    title            VARCHAR(200) NOT NULL,
    source_type      VARCHAR(16)  NOT NULL,
    part_count       INT          NOT NULL,
    size_bytes       BIGINT       NOT NULL,
    status           VARCHAR(16)  NOT NULL,
    progress         DOUBLE       NOT NULL,
    confidence       DOUBLE       NULL,
    error_code       VARCHAR(32)  NULL,
    attempt_count    INT          NOT NULL,
    lease_id         CHAR(36)     NULL COMMENT 'Identifies the attempt that may write the result',
    lease_expires_at DATETIME(3)  NULL,
    created_at       DATETIME(3)  NOT NULL,
    UNIQUE KEY files_idempotency_key (account_id, idempotency_key),
    KEY files_status (status, created_at),
    CONSTRAINT files_account FOREIGN KEY (account_id) REFERENCES accounts (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE documents (
    file_id   CHAR(36)    NOT NULL,
    kind      VARCHAR(16) NOT NULL,
    gzip_json MEDIUMBLOB  NOT NULL COMMENT 'A response body of a ready file',
    PRIMARY KEY (file_id, kind),
    CONSTRAINT documents_file FOREIGN KEY (file_id) REFERENCES files (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE documents;
DROP TABLE files;
