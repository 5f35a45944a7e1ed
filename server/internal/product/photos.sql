-- name: InsertUnusedPhoto :exec
INSERT INTO unused_photos (id, delete_after) VALUES ($1, $2);

-- name: DeleteUnusedPhoto :exec
DELETE FROM unused_photos WHERE id = $1;

-- name: ListDueUnusedPhotos :many
SELECT id, (EXISTS (SELECT FROM order_items WHERE photo_id = unused_photos.id)
    OR EXISTS (SELECT FROM order_items WHERE substitute_photo_id = unused_photos.id))::boolean AS is_on_order
FROM unused_photos WHERE delete_after <= @now::timestamptz
ORDER BY delete_after LIMIT 500;
