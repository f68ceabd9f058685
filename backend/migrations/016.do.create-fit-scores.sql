CREATE TABLE fit_scores (
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  career_id CHAR(10) NOT NULL,
  fit_score TINYINT NOT NULL,
  -- The four factor scores without their evidence, so a deleted fact leaves no text behind.
  factor_scores JSON NOT NULL,
  PRIMARY KEY (user_id, career_id),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
