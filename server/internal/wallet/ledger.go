// Package wallet keeps a store's append-only ledger.
package wallet

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
	"pickbay/server/internal/money"
)

// PostEarningAndFee credits a completed order's total and debits the store's fee on it.
// A unique index refuses a second posting for the same order.
func PostEarningAndFee(ctx context.Context, tx *database.Tx, orderID uuid.UUID, totalMinor int64) error {
	err := tx.QueueAsSystem().InsertEarningAndFee(ctx, db.InsertEarningAndFeeParams{
		EarningID:    database.NewID(),
		FeeID:        database.NewID(),
		StoreID:      tx.Store.ID,
		OrderID:      &orderID,
		EarningMinor: totalMinor,
		FeeMinor:     -money.CalculateFee(totalMinor, tx.Store.FeeBasisPoints),
		Now:          tx.Now,
	})
	if err != nil {
		return fmt.Errorf("post earning and fee of order %s: %w", orderID, err)
	}
	tx.Publish(live.Event{Type: api.StreamEventTypeWalletChanged})
	return nil
}
