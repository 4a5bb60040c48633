"""Index the n-grams of the search text of each table that grows with the company."""

from alembic import op

from liwan.core.migration_steps import index_search_text

revision = "0018"
down_revision = "0017"

TABLE_NAMES = (
    "buildings",
    "cases",
    "cheques",
    "contracts",
    "journal_entries",
    "memberships",
    "parties",
    "requests",
    "units",
)

# Hashes the substrings of up to 3 characters of each word. A row is indexed under all of them
# (`min_length` 1), and a search looks up only the longest (`min_length` 3, or the whole word).
# The company seeds the hash, so that a search reads no index entry of another company.
# pg_trgm cannot replace it: it ignores Arabic under LC_CTYPE=C, and words of 1 or 2 characters.
# The high COST keeps the planner from evaluating it as a filter.
CREATE_HASH_NGRAMS = """
CREATE FUNCTION hash_ngrams(company_id uuid, value text, min_length integer) RETURNS bigint[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 10000 AS $$
DECLARE
    seed bigint := uuid_hash_extended(company_id, 0);
    hashes bigint[] := '{}';
    word text;
    letter text;
    min_ngram_length integer;
    last_letters text;
BEGIN
    FOREACH word IN ARRAY string_to_array(value, ' ') LOOP
        min_ngram_length := least(min_length, length(word));
        last_letters := '';
        -- substr() reads a UTF-8 word from its start, which would take quadratic time.
        FOREACH letter IN ARRAY string_to_array(word, NULL) LOOP
            last_letters := right(last_letters || letter, 3);
            FOR ngram_length IN min_ngram_length..length(last_letters) LOOP
                hashes := hashes || hashtextextended(right(last_letters, ngram_length), seed);
            END LOOP;
        END LOOP;
    END LOOP;
    RETURN hashes;
END $$
"""


def upgrade() -> None:
    op.execute(CREATE_HASH_NGRAMS)
    for table_name in TABLE_NAMES:
        index_search_text(table_name)
