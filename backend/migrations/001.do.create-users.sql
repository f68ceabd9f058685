CREATE TABLE users (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
  -- NULL once the account is deleted, which frees the address before the rows are erased.
  email VARCHAR(254) NULL,
  password_hash VARCHAR(255) NOT NULL,
  display_name VARCHAR(60) NULL,
  onboarding_done BOOLEAN NOT NULL DEFAULT FALSE,
  memory_cleared_at DATETIME(3) NULL,
  created_at DATETIME(3) NOT NULL,
  deleted_at DATETIME(3) NULL,
  UNIQUE KEY users_email (email),
  KEY users_deleted_at (deleted_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
