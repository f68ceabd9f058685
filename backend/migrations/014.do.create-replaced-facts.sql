-- Facts that an extraction replaced, kept briefly so that Undo can restore them.
CREATE TABLE replaced_facts (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  replacing_fact_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  source_message_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  fact JSON NOT NULL,
  replaced_at DATETIME(3) NOT NULL,
  FOREIGN KEY (replacing_fact_id) REFERENCES memory_facts (id) ON DELETE CASCADE,
  FOREIGN KEY (source_message_id) REFERENCES messages (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
