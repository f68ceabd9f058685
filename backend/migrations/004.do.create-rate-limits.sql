-- The column names are those of rate-limiter-flexible. `expire` is in epoch milliseconds.
CREATE TABLE rate_limits (
  `key` VARCHAR(255) NOT NULL PRIMARY KEY,
  points INT NOT NULL DEFAULT 0,
  expire BIGINT UNSIGNED NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
