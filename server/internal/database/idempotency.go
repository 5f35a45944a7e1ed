package database

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/internal/apperror"
	"pickbay/server/internal/db"
)

// Idempotency identifies one request across its retries.
//
// A write stores its result under the key, in the transaction of its effects. A retry therefore always fails:
// either its own rules refuse it, or the key's uniqueness does. Only then is the stored result looked up,
// so a first attempt pays for no lookup.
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

func (i *Idempotency) storeResult(ctx context.Context, tx *Tx, result any) error {
	response, err := json.Marshal(result)
	if err != nil {
		return fmt.Errorf("encode idempotent response: %w", err)
	}
	// Every role may insert a key, which saves a change of role.
	return tx.queueAs(tx.activeRole).InsertIdempotencyKey(ctx, db.InsertIdempotencyKeyParams{
		KeyHash:     i.keyHash[:],
		RequestHash: i.requestHash[:],
		Response:    response,
		CreatedAt:   tx.Now,
	})
}

// replayResult decodes an earlier attempt's result into result. Without such an attempt it returns writeErr.
func (i *Idempotency) replayResult(ctx context.Context, queries *db.Queries, writeErr error, result any) error {
	stored, err := queries.GetIdempotencyKey(ctx, i.keyHash[:])
	switch {
	case IsNoRows(err):
		return writeErr
	case err != nil:
		return fmt.Errorf("read idempotency key: %w", err)
	case !bytes.Equal(stored.RequestHash, i.requestHash[:]):
		return apperror.NewInvalidField("Idempotency-Key", "idempotency_key_reused", "Idempotency-Key was already used with a different body")
	default:
		return json.Unmarshal(stored.Response, result)
	}
}
