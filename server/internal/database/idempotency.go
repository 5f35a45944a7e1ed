package database

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/binary"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/internal/apperror"
	"pickbay/server/internal/db"
)

// Idempotency identifies one request across its retries.
type Idempotency struct {
	keyHash     [sha256.Size]byte
	requestHash [sha256.Size]byte
}

// NewIdempotency scopes key to its caller and route. accountID is uuid.Nil for the marketplace.
func NewIdempotency(accountID uuid.UUID, route, key string, body []byte) *Idempotency {
	return &Idempotency{
		keyHash:     sha256.Sum256([]byte(accountID.String() + "\n" + route + "\n" + key)),
		requestHash: sha256.Sum256(body),
	}
}

func (i *Idempotency) getLockID() int64 {
	return int64(binary.BigEndian.Uint32(i.keyHash[:]))
}

// runOnce stores the result of write in the same transaction as its effects, and replays it on a retry.
// A refused request stores nothing, because it has no effects to protect.
func runOnce[T any](ctx context.Context, tx *Tx, write func(tx *Tx) (T, error)) (result T, err error) {
	idempotency := tx.Caller.Idempotency
	if idempotency == nil {
		return write(tx)
	}

	stored, err := tx.AsSystem().GetIdempotencyKey(ctx, idempotency.keyHash[:])
	if err == nil {
		if !bytes.Equal(stored.RequestHash, idempotency.requestHash[:]) {
			return result, apperror.NewInvalidField("Idempotency-Key", "idempotency_key_reused",
				"Idempotency-Key was already used with a different body")
		}
		err = json.Unmarshal(stored.Response, &result)
		return result, err
	}
	if !IsNoRows(err) {
		return result, fmt.Errorf("read idempotency key: %w", err)
	}

	if result, err = write(tx); err != nil {
		return result, err
	}
	response, err := json.Marshal(result)
	if err != nil {
		return result, fmt.Errorf("encode idempotent response: %w", err)
	}
	return result, tx.AsSystem().InsertIdempotencyKey(ctx, db.InsertIdempotencyKeyParams{
		KeyHash:     idempotency.keyHash[:],
		RequestHash: idempotency.requestHash[:],
		Response:    response,
		CreatedAt:   tx.Now,
	})
}
