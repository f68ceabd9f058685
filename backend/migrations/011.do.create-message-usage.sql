CREATE TABLE message_usage (
  sequence BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  kind ENUM('message', 'crisis') NOT NULL,
  sent_at DATETIME(3) NOT NULL,
  KEY message_usage_window (user_id, kind, sent_at),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
