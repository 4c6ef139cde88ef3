const CREATE_INITIAL_SCHEMA = `
  -- The server's documents, as received.
  CREATE TABLE documents (
    client_id TEXT PRIMARY KEY,
    id TEXT NOT NULL,
    version INTEGER NOT NULL,
    document TEXT NOT NULL
  );
  CREATE INDEX documents_by_id ON documents (id);

  -- The visible reports' columns for lists and the map, derived from documents and outbox.
  CREATE TABLE summaries (
    priority_rank INTEGER NOT NULL,
    status TEXT NOT NULL,
    created_time INTEGER NOT NULL,
    number INTEGER,
    due_date TEXT,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    position_key INTEGER NOT NULL,
    unit_x REAL NOT NULL,
    unit_y REAL NOT NULL,
    unit_z REAL NOT NULL,
    category TEXT NOT NULL,
    project_id TEXT,
    assignee_id TEXT,
    created_by TEXT,
    completed_time INTEGER,
    search_text TEXT NOT NULL,
    client_id TEXT PRIMARY KEY,
    id TEXT,
    title TEXT NOT NULL,
    sync_state TEXT NOT NULL,
    photo_id TEXT,
    photo_path TEXT
  );
  -- The trailing columns let a search and the map's filters run on the index alone.
  CREATE INDEX summaries_by_creation ON summaries (created_time, number, search_text);
  CREATE INDEX summaries_by_position
    ON summaries (position_key, lat, lng, priority_rank, status, project_id);

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    client_id TEXT NOT NULL UNIQUE,
    report_client_id TEXT NOT NULL,
    item TEXT NOT NULL
  );
  CREATE INDEX outbox_by_report ON outbox (report_client_id);

  CREATE TABLE sync_state (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE drafts (key TEXT PRIMARY KEY, value TEXT NOT NULL);
`;

/** Applied in order, each once. Append only: phones have already run the released ones. */
export const MIGRATIONS = [CREATE_INITIAL_SCHEMA];
