-- name: CountWearers :one
SELECT count(*) FROM wearers;
