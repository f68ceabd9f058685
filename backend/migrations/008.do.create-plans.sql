CREATE TABLE plans (
  sequence BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  counselor_id VARCHAR(40) NOT NULL,
  -- No foreign key: a saved plan outlives the reply that proposed it.
  source_message_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  title VARCHAR(80) NOT NULL,
  steps JSON NOT NULL,
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY plans_id (id),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
