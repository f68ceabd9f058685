CREATE TABLE catalog_state (
  -- Always 1: the table has one row.
  id TINYINT NOT NULL PRIMARY KEY,
  version INT NOT NULL,
  is_imported BOOLEAN NOT NULL,
  data_release JSON NOT NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
