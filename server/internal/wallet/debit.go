package wallet

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
)

// RefundOrder debits a refund. The refunds of an order never exceed its earning.
func (s *Service) RefundOrder(ctx context.Context, caller database.Caller, orderID uuid.UUID, debit api.WalletDebit) (api.WalletTransaction, error) {
	return database.WriteStore(ctx, s.Database, caller, func(tx *database.Tx) (api.WalletTransaction, error) {
		order, err := tx.AsSystem().GetRefundableAmount(ctx, orderID)
		if database.IsNoRows(err) {
			return api.WalletTransaction{}, apperror.NewNotFound("order", orderID)
		}
		if err != nil {
			return api.WalletTransaction{}, fmt.Errorf("read refundable amount of order %s: %w", orderID, err)
		}
		if order.Status != api.OrderStatusCompleted {
			return api.WalletTransaction{}, apperror.NewConflict("order_not_completed",
				"order %s is %s, so it has no earning to refund", orderID, order.Status)
		}
		if debit.AmountMinor > order.RefundableMinor {
			return api.WalletTransaction{}, newExcessError("refund_exceeds_earning", debit, "refundableMinor", order.RefundableMinor)
		}
		return postDebit(ctx, tx, api.WalletTransactionTypeRefund, &orderID, debit)
	})
}

// CreatePayout debits a payout, which never exceeds the balance.
func (s *Service) CreatePayout(ctx context.Context, caller database.Caller, debit api.WalletDebit) (api.WalletTransaction, error) {
	return database.WriteStore(ctx, s.Database, caller, func(tx *database.Tx) (api.WalletTransaction, error) {
		balanceMinor, err := tx.AsSystem().GetBalance(ctx, tx.Store.ID)
		if err != nil {
			return api.WalletTransaction{}, fmt.Errorf("read balance: %w", err)
		}
		if debit.AmountMinor > balanceMinor {
			return api.WalletTransaction{}, newExcessError("payout_exceeds_balance", debit, "balanceMinor", balanceMinor)
		}
		return postDebit(ctx, tx, api.WalletTransactionTypePayout, nil, debit)
	})
}

func newExcessError(code string, debit api.WalletDebit, limitName string, limitMinor int64) error {
	refusal := apperror.NewConflict(code, "amountMinor %d exceeds %s %d", debit.AmountMinor, limitName, limitMinor)
	refusal.Params = api.MessageParams{limitName: limitMinor}
	return refusal
}

func postDebit(ctx context.Context, tx *database.Tx, debitType api.WalletTransactionType, orderID *uuid.UUID, debit api.WalletDebit) (api.WalletTransaction, error) {
	transactionID := database.NewID()
	err := tx.AsSystem().InsertWalletDebit(ctx, db.InsertWalletDebitParams{
		ID:          transactionID,
		StoreID:     tx.Store.ID,
		OrderID:     orderID,
		Type:        string(debitType),
		AmountMinor: -debit.AmountMinor,
		Note:        strings.TrimSpace(debit.Note),
		CreatedAt:   tx.Now,
	})
	if err != nil {
		return api.WalletTransaction{}, fmt.Errorf("post %s: %w", debitType, err)
	}
	entry, err := tx.AsSystem().GetLedgerEntry(ctx, transactionID)
	if err != nil {
		return api.WalletTransaction{}, fmt.Errorf("read transaction %s: %w", transactionID, err)
	}
	tx.Publish(live.Event{Type: api.StreamEventTypeWalletChanged})
	return presentEntry(entry), nil
}
