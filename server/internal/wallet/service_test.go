package wallet_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

func listTransactions(store *apitest.Store, query string) api.WalletTransactionPage {
	return apitest.Decode[api.WalletTransactionPage](store.AsRetailer.Get("/wallet/transactions?" + query))
}

func getAmounts(page api.WalletTransactionPage) (amounts []int64) {
	for _, transaction := range page.Items {
		amounts = append(amounts, transaction.AmountMinor)
	}
	return amounts
}

func TestWalletHasTheLastPayout(t *testing.T) {
	_, store, _ := startWithCompletedOrder(t)
	store.CreatePayout(100).RequireSuccess()
	store.CreatePayout(200).RequireSuccess()

	lastPayout := store.GetWallet().LastPayout

	require.NotNil(t, lastPayout)
	assert.EqualValues(t, -200, lastPayout.AmountMinor)
}

func TestWalletHasTheStoresDate(t *testing.T) {
	t.Parallel()
	store := apitest.StartServer(t).CreateStore(fixture.Options{Timezone: "Pacific/Kiritimati"})

	assert.Equal(t, "2027-01-12", store.GetWallet().Today.String())
}

func TestWalletExcludesOtherStores(t *testing.T) {
	server, _, _ := startWithCompletedOrder(t)

	otherStore := server.CreateStore(fixture.Options{})

	assert.Zero(t, otherStore.GetWallet().BalanceMinor)
	assert.Empty(t, listTransactions(otherStore, "").Items)
}

func TestMarketplaceReadsTheBalance(t *testing.T) {
	_, store, _ := startWithCompletedOrder(t)

	wallet := apitest.Decode[api.Wallet](store.AsMarketplace.Get(store.GetMarketplacePath("/wallet")))

	assert.EqualValues(t, 756, wallet.BalanceMinor)
}

func TestPagesAreStableWhileTransactionsArrive(t *testing.T) {
	_, store, order := startWithCompletedOrder(t)
	store.RefundOrder(order, 10).RequireSuccess()
	firstPage := listTransactions(store, "limit=2")
	store.AdvanceClock(time.Second)
	store.CreatePayout(20).RequireSuccess()

	secondPage := listTransactions(store, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []int64{-10, -84}, getAmounts(firstPage))
	assert.Equal(t, []int64{840}, getAmounts(secondPage))
	assert.Nil(t, secondPage.NextCursor)
}

func TestTransactionsAreFilteredByType(t *testing.T) {
	_, store, _ := startWithCompletedOrder(t)

	assert.Equal(t, []int64{-84}, getAmounts(listTransactions(store, "type=fee")))
}

func TestTransactionNamesItsOrder(t *testing.T) {
	_, store, order := startWithCompletedOrder(t)

	transaction := listTransactions(store, "").Items[0]

	assert.Equal(t, &order.ID, transaction.OrderID)
	assert.Equal(t, new("1001"), transaction.OrderNumber)
}

func TestLedgerIsAppendOnlyEvenForItsOwner(t *testing.T) {
	server, _, _ := startWithCompletedOrder(t)

	for _, statement := range []string{
		"UPDATE wallet_transactions SET amount_minor = 0", "DELETE FROM wallet_transactions", "TRUNCATE wallet_transactions",
	} {
		_, err := server.Owner.Exec(t.Context(), statement)
		assert.ErrorContains(t, err, "append-only", statement)
	}
}

func TestAPIRefusesAPicker(t *testing.T) {
	_, store, _ := startWithCompletedOrder(t)

	for _, path := range []string{"/wallet", "/wallet/transactions", "/wallet/statement", "/reports", "/reports/products"} {
		store.AsPicker.Get(path+"?from=2027-01-11&to=2027-01-11").RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestDatabaseRefusesThePickerRole(t *testing.T) {
	server, _, _ := startWithCompletedOrder(t)
	serverConnection := connectAsServer(t, server)

	for _, relation := range []string{
		"wallet_transactions", "ledger_entries", "daily_ledger_totals", "daily_order_totals", "product_totals",
		"order_contributions", "product_contributions", "order_feed", "order_feed_queue",
	} {
		_, err := serverConnection.Exec(t.Context(), "SET ROLE pickbay_picker; SELECT FROM "+relation)
		assert.ErrorContains(t, err, "permission denied for", relation)
	}
}

func connectAsServer(t *testing.T, server *apitest.Server) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), server.Config.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, connection.Close(context.Background())) })
	return connection
}
