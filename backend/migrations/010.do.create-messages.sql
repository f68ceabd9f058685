CREATE TABLE messages (
  sequence BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  conversation_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  reply_to_message_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  role ENUM('user', 'assistant') NOT NULL,
  text MEDIUMTEXT NOT NULL,
  status ENUM('streaming', 'complete', 'failed') NOT NULL,
  is_crisis BOOLEAN NOT NULL,
  -- The message was unanswered when the model or its content filter rejected a prompt, so it may
  -- be the cause. It is left out of later context, titles and snippets.
  is_flagged BOOLEAN NOT NULL DEFAULT FALSE,
  details JSON NOT NULL,
  attempt INT NOT NULL DEFAULT 1,
  heartbeat_at DATETIME(3) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  streaming_flag TINYINT AS (IF(status = 'streaming', 1, NULL)) STORED,
  UNIQUE KEY messages_id (id),
  UNIQUE KEY messages_reply_to (reply_to_message_id),
  UNIQUE KEY messages_one_streaming_reply (streaming_flag, conversation_id),
  KEY messages_history (conversation_id, sequence),
  FOREIGN KEY (conversation_id) REFERENCES conversations (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
