package wallet

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/money"
	"pickbay/server/internal/paging"
	"pickbay/server/internal/service"
	"pickbay/server/internal/store"
	"pickbay/server/internal/storetime"
)

// Service reads the ledger and posts the marketplace's refunds and payouts.
type Service struct {
	service.Dependencies
}

// NewService returns the wallet service.
func NewService(dependencies service.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// entryKey is the sort key of the ledger.
type entryKey struct {
	CreatedAt time.Time `json:"t"`
	ID        uuid.UUID `json:"id"`
}

// maxEntryKey sorts after every entry.
var maxEntryKey = entryKey{CreatedAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

func getEntryKey(entry db.LedgerEntry) entryKey {
	return entryKey{CreatedAt: entry.CreatedAt, ID: entry.ID}
}

// GetWallet returns the balance and the last payout of the caller's store.
func (s *Service) GetWallet(ctx context.Context, caller database.Caller) (api.Wallet, error) {
	queries := s.Database.As(caller)
	storeRow, location, err := loadStoreAndLocation(ctx, queries, caller.StoreID)
	if err != nil {
		return api.Wallet{}, err
	}
	balanceMinor, err := queries.GetBalance(ctx, caller.StoreID)
	if err != nil {
		return api.Wallet{}, fmt.Errorf("read balance: %w", err)
	}
	payouts, err := s.listEntries(ctx, caller, new(api.WalletTransactionTypePayout), maxEntryKey, 1)
	if err != nil {
		return api.Wallet{}, fmt.Errorf("read last payout: %w", err)
	}

	now := s.Clock.Now()
	_, dayEnd := storetime.GetDayBounds(now, location)
	wallet := api.Wallet{
		BalanceMinor: balanceMinor,
		Currency:     money.GetCurrency(storeRow.Currency),
		Today:        types.Date{Time: storetime.GetDate(now, location)},
		DayEndsAt:    dayEnd,
	}
	if len(payouts) > 0 {
		wallet.LastPayout = new(presentEntry(payouts[0]))
	}
	return wallet, nil
}

// ListTransactions returns one page of the ledger, newest first.
func (s *Service) ListTransactions(ctx context.Context, caller database.Caller, params api.ListWalletTransactionsParams) (api.WalletTransactionPage, error) {
	before, err := paging.DecodeCursor(params.Cursor, maxEntryKey)
	if err != nil {
		return api.WalletTransactionPage{}, err
	}
	limit := paging.GetLimit(params.Limit, paging.DefaultLimit)
	entries, err := s.listEntries(ctx, caller, params.Type, before, limit+1)
	if err != nil {
		return api.WalletTransactionPage{}, fmt.Errorf("list transactions: %w", err)
	}
	entries, nextCursor, err := paging.SplitPage(entries, limit, getEntryKey)
	page := api.WalletTransactionPage{Items: make([]api.WalletTransaction, len(entries)), NextCursor: nextCursor}
	for index, entry := range entries {
		page.Items[index] = presentEntry(entry)
	}
	return page, err
}

// listEntries lists every type when entryType is nil. Each case has its own statement, so that each has its index.
func (s *Service) listEntries(ctx context.Context, caller database.Caller, entryType *api.WalletTransactionType, before entryKey, limit int32) ([]db.LedgerEntry, error) {
	queries := s.Database.As(caller)
	if entryType == nil {
		return queries.ListLedgerEntries(ctx, db.ListLedgerEntriesParams{
			StoreID: caller.StoreID, BeforeTime: before.CreatedAt, BeforeID: before.ID, RowLimit: limit,
		})
	}
	return queries.ListLedgerEntriesOfType(ctx, db.ListLedgerEntriesOfTypeParams{
		StoreID: caller.StoreID, Type: string(*entryType), BeforeTime: before.CreatedAt, BeforeID: before.ID, RowLimit: limit,
	})
}

func loadStoreAndLocation(ctx context.Context, queries *db.Queries, storeID uuid.UUID) (db.Store, *time.Location, error) {
	storeRow, err := store.LoadStore(ctx, queries, storeID)
	if err != nil {
		return db.Store{}, nil, err
	}
	location, err := storetime.LoadLocation(storeRow.Timezone)
	return storeRow, location, err
}

func presentEntry(entry db.LedgerEntry) api.WalletTransaction {
	transaction := api.WalletTransaction{
		ID:          entry.ID,
		StoreID:     entry.StoreID,
		OrderID:     entry.OrderID,
		Type:        api.WalletTransactionType(entry.Type),
		AmountMinor: entry.AmountMinor,
		Note:        entry.Note,
		CreatedAt:   entry.CreatedAt,
		Date:        types.Date{Time: entry.Date},
	}
	if entry.OrderID != nil {
		transaction.OrderNumber = &entry.OrderNumber
	}
	return transaction
}
