CREATE TABLE conversations (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  counselor_id VARCHAR(40) NOT NULL,
  plan_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  -- NULL until renamed. The default title and the snippet are read from the messages.
  custom_title VARCHAR(60) NULL,
  status ENUM('active', 'archived') NOT NULL DEFAULT 'active',
  created_at DATETIME(3) NOT NULL,
  -- NULL while the conversation has no messages.
  last_message_at DATETIME(3) NULL,
  KEY conversations_activity (user_id, status, last_message_at, id),
  KEY conversations_last_message_at (last_message_at),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
  FOREIGN KEY (plan_id) REFERENCES plans (id) ON DELETE SET NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
