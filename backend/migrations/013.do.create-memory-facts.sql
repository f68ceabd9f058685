CREATE TABLE memory_facts (
  sequence BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  category VARCHAR(20) NOT NULL,
  text VARCHAR(200) NOT NULL,
  is_dislike BOOLEAN NOT NULL,
  attribute VARCHAR(20) NULL,
  value JSON NOT NULL,
  career_id CHAR(10) NULL,
  source ENUM('onboarding', 'chat', 'manual') NOT NULL,
  source_message_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  created_at DATETIME(3) NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  UNIQUE KEY memory_facts_id (id),
  UNIQUE KEY memory_facts_attribute (user_id, attribute),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
  FOREIGN KEY (source_message_id) REFERENCES messages (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
