package wallet

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"pickbay/server/api"
	"pickbay/server/internal/csvexport"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/money"
	"pickbay/server/internal/storetime"
)

const statementBatchSize = 5000

var statementLabels = map[api.WalletTransactionType]string{
	api.WalletTransactionTypeEarning: "Earning",
	api.WalletTransactionTypeFee:     "Fee",
	api.WalletTransactionTypeRefund:  "Refund",
	api.WalletTransactionTypePayout:  "Payout",
}

// Statement is a CSV file.
type Statement struct {
	FileName string
	Content  *bytes.Buffer
}

// CreateStatement lists the transactions of a range with a running balance.
// It builds the whole file first, so that a failure is an error response and never a truncated statement.
func (s *Service) CreateStatement(ctx context.Context, caller database.Caller, from, to time.Time) (Statement, error) {
	dates, err := storetime.NewDateRange(from, to)
	if err != nil {
		return Statement{}, err
	}
	queries := s.Database.As(caller)
	storeRow, location, err := loadStoreAndLocation(ctx, queries, caller.StoreID)
	if err != nil {
		return Statement{}, err
	}
	openingMinor, err := queries.GetOpeningBalance(ctx, db.GetOpeningBalanceParams{StoreID: caller.StoreID, Date: from})
	if err != nil {
		return Statement{}, fmt.Errorf("read opening balance: %w", err)
	}

	content := &bytes.Buffer{}
	rows, err := csvexport.NewWriter(content, "Date", "Time", "Type", "Order", "Note", "Amount", "Balance", "Currency")
	if err != nil {
		return Statement{}, err
	}
	writer := statementWriter{rows: rows, store: storeRow, location: location, balanceMinor: openingMinor}
	if err := writer.writeRange(ctx, queries, dates); err != nil {
		return Statement{}, fmt.Errorf("write statement: %w", err)
	}
	fileName := fmt.Sprintf("statement-%s-to-%s.csv", from.Format(time.DateOnly), to.Format(time.DateOnly))
	return Statement{FileName: fileName, Content: content}, rows.Flush()
}

type statementWriter struct {
	rows         *csvexport.Writer
	store        db.Store
	location     *time.Location
	balanceMinor int64
}

func (w *statementWriter) writeRange(ctx context.Context, queries *db.Queries, dates storetime.DateRange) error {
	if err := w.writeBalance(dates.From, "Opening balance"); err != nil {
		return err
	}
	// A store's day starts less than one day before or after the same date in UTC.
	params := db.ListStatementEntriesParams{
		StoreID:   w.store.ID,
		AfterTime: dates.From.AddDate(0, 0, -1),
		EndTime:   dates.To.AddDate(0, 0, 2),
		FromDate:  dates.From,
		ToDate:    dates.To,
		RowLimit:  statementBatchSize,
	}
	for {
		entries, err := queries.ListStatementEntries(ctx, params)
		if err != nil {
			return err
		}
		for _, entry := range entries {
			if err := w.writeEntry(entry); err != nil {
				return err
			}
			params.AfterTime, params.AfterID = entry.CreatedAt, entry.ID
		}
		if len(entries) < statementBatchSize {
			return w.writeBalance(dates.To, "Closing balance")
		}
	}
}

func (w *statementWriter) writeBalance(date time.Time, label string) error {
	const empty = csvexport.Text("")
	return w.rows.WriteRow(csvexport.Text(date.Format(time.DateOnly)), empty, csvexport.Text(label), empty, empty, empty,
		w.formatAmount(w.balanceMinor), csvexport.Text(w.store.Currency))
}

func (w *statementWriter) writeEntry(entry db.LedgerEntry) error {
	w.balanceMinor += entry.AmountMinor
	return w.rows.WriteRow(
		csvexport.Text(entry.Date.Format(time.DateOnly)),
		csvexport.Text(entry.CreatedAt.In(w.location).Format(time.TimeOnly)),
		csvexport.Text(statementLabels[api.WalletTransactionType(entry.Type)]),
		csvexport.Text(entry.OrderNumber),
		csvexport.Text(entry.Note),
		w.formatAmount(entry.AmountMinor),
		w.formatAmount(w.balanceMinor),
		csvexport.Text(w.store.Currency),
	)
}

func (w *statementWriter) formatAmount(amountMinor int64) csvexport.Number {
	return csvexport.Number(money.FormatDecimal(amountMinor, w.store.Currency))
}
