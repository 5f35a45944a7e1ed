package wallet_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

// getStatementRows returns the rows below the header.
func getStatementRows(store *apitest.Store, from, to string) []string {
	response := store.AsRetailer.Get("/wallet/statement?from=" + from + "&to=" + to)
	response.RequireSuccess()
	return strings.Split(strings.TrimSpace(string(response.Body)), "\n")[1:]
}

func TestStatementRunsFromOpeningToClosingBalance(t *testing.T) {
	t.Parallel()
	store := apitest.StartServer(t).CreateStore(fixture.Options{Timezone: "America/Chicago"})
	store.CompleteOrder()
	store.AdvanceClock(40 * time.Hour)
	store.RefundOrder(store.CompleteOrder(), 190).RequireSuccess()
	store.CreatePayout(1000).RequireSuccess()
	store.AdvanceClock(4 * time.Hour)
	store.CompleteOrder()

	assert.Equal(t, []string{
		"2027-01-12,,Opening balance,,,,7.56,USD",
		"2027-01-12,20:00:00,Earning,1002,,8.40,15.96,USD",
		"2027-01-12,20:00:00,Fee,1002,,-0.84,15.12,USD",
		"2027-01-12,20:00:00,Refund,1002,,-1.90,13.22,USD",
		"2027-01-12,20:00:00,Payout,,,-10.00,3.22,USD",
		"2027-01-12,,Closing balance,,,,3.22,USD",
	}, getStatementRows(store, "2027-01-12", "2027-01-12"))
}

func TestStatementEscapesAFormulaInANote(t *testing.T) {
	_, store, _ := startWithCompletedOrder(t)
	store.AsMarketplace.Post(store.GetMarketplacePath("/payouts"), api.WalletDebit{AmountMinor: 100, Note: "=1+1"}).RequireSuccess()

	assert.Contains(t, getStatementRows(store, "2027-01-11", "2027-01-11"), "2027-01-11,10:00:00,Payout,,'=1+1,-1.00,6.56,USD")
}

func TestStatementUsesTheDecimalsOfTheCurrency(t *testing.T) {
	t.Parallel()
	store := apitest.StartServer(t).CreateStore(fixture.Options{Currency: "JOD"})
	store.CompleteOrder()

	assert.Contains(t, getStatementRows(store, "2027-01-11", "2027-01-11"), "2027-01-11,,Closing balance,,,,0.756,JOD")
}

func TestStatementLongerThanOneBatchHasEveryRowOnce(t *testing.T) {
	server, store, _ := startWithCompletedOrder(t)
	server.Exec(`INSERT INTO wallet_transactions (id, store_id, type, amount_minor, created_at)
		SELECT gen_random_uuid(), $1, 'payout', -1, $2 FROM generate_series(1, 6000)`, store.ID, apitest.StartTime)

	rows := getStatementRows(store, "2027-01-11", "2027-01-11")

	assert.Len(t, rows, 6004)
	assert.Equal(t, "2027-01-11,,Closing balance,,,,-52.44,USD", rows[len(rows)-1])
}
