-- Staff find orders by any part of a name, a phone or a number.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
