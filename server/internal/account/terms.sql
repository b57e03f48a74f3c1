-- name: GetCurrentTerms :one
SELECT body, published_at, version FROM current_terms;

-- name: InsertTerms :exec
INSERT INTO terms (version, body, published_at) VALUES (@version, @body, @published_at);

-- name: AcceptCurrentTerms :execrows
-- A repeated acceptance keeps the first time.
UPDATE users
SET terms_accepted_at = CASE WHEN terms_version = @version::text THEN terms_accepted_at ELSE @now::timestamptz END,
    terms_version = @version::text
WHERE id = @id AND @version::text = (SELECT version FROM current_terms);
