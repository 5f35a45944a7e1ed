package wallet_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

// startWithCompletedOrder returns a store with one earning of 8.40 and its fee of 0.84.
func startWithCompletedOrder(t *testing.T) (*apitest.Server, *apitest.Store, api.Order) {
	t.Helper()
	t.Parallel()
	server := apitest.StartServer(t)
	store := server.CreateStore(fixture.Options{})
	return server, store, store.CompleteOrder()
}

func sendConcurrently(requestCount int, send func() apitest.Response) {
	var group sync.WaitGroup
	for range requestCount {
		group.Go(func() { send() })
	}
	group.Wait()
}

func TestRefundIsStoredNegative(t *testing.T) {
	_, store, order := startWithCompletedOrder(t)

	refund := apitest.Decode[api.WalletTransaction](store.RefundOrder(order, 100))

	assert.EqualValues(t, -100, refund.AmountMinor)
	assert.EqualValues(t, 656, store.GetWallet().BalanceMinor)
}

func TestRefundsNeverExceedTheEarning(t *testing.T) {
	_, store, order := startWithCompletedOrder(t)
	store.RefundOrder(order, 800).RequireSuccess()

	refusal := store.RefundOrder(order, 41).RequireError(http.StatusConflict, "refund_exceeds_earning")

	assert.EqualValues(t, 40, refusal.Params["refundableMinor"])
}

func TestConcurrentRefundsStopAtTheEarning(t *testing.T) {
	_, store, order := startWithCompletedOrder(t)

	sendConcurrently(12, func() apitest.Response { return store.RefundOrder(order, 210) })

	assert.EqualValues(t, -84, store.GetWallet().BalanceMinor)
}

func TestRefundRequiresACompletedOrder(t *testing.T) {
	_, store, _ := startWithCompletedOrder(t)

	store.RefundOrder(store.PlaceOrder(api.FulfilmentPickup), 1).RequireError(http.StatusConflict, "order_not_completed")
}

func TestRefundOfAnotherStoresOrderIsNotFound(t *testing.T) {
	server, _, order := startWithCompletedOrder(t)

	server.CreateStore(fixture.Options{}).RefundOrder(order, 1).RequireError(http.StatusNotFound, "not_found")
}

func TestDebitMustBePositive(t *testing.T) {
	_, store, order := startWithCompletedOrder(t)

	store.RefundOrder(order, 0).RequireError(http.StatusUnprocessableEntity, "invalid_input")
	store.CreatePayout(-100).RequireError(http.StatusUnprocessableEntity, "invalid_input")
}

func TestRetriedRefundIsPostedOnce(t *testing.T) {
	_, store, order := startWithCompletedOrder(t)
	store.AsMarketplace = store.AsMarketplace.WithIdempotencyKey("refund-1")
	first := store.RefundOrder(order, 100)

	retry := store.RefundOrder(order, 100)

	assert.JSONEq(t, string(first.Body), string(retry.Body))
	assert.EqualValues(t, 656, store.GetWallet().BalanceMinor)
}

func TestConcurrentRetriesOfAPayoutPostItOnce(t *testing.T) {
	_, store, _ := startWithCompletedOrder(t)
	store.AsMarketplace = store.AsMarketplace.WithIdempotencyKey("payout-1")

	sendConcurrently(6, func() apitest.Response { return store.CreatePayout(100) })

	assert.EqualValues(t, 656, store.GetWallet().BalanceMinor)
}

func TestPayoutNeverExceedsTheBalance(t *testing.T) {
	_, store, _ := startWithCompletedOrder(t)

	refusal := store.CreatePayout(757).RequireError(http.StatusConflict, "payout_exceeds_balance")

	assert.EqualValues(t, 756, refusal.Params["balanceMinor"])
}

func TestConcurrentPayoutsStopAtZero(t *testing.T) {
	_, store, _ := startWithCompletedOrder(t)

	sendConcurrently(12, func() apitest.Response { return store.CreatePayout(252) })

	assert.Zero(t, store.GetWallet().BalanceMinor)
}

func TestPayoutNotifiesTheRetailersStream(t *testing.T) {
	_, store, _ := startWithCompletedOrder(t)
	stream := store.AsRetailer.OpenStream()

	store.CreatePayout(100).RequireSuccess()

	assert.Positive(t, stream.WaitFor(api.StreamEventTypeWalletChanged).Revision)
}

func TestRetailerCannotPostAPayout(t *testing.T) {
	_, store, _ := startWithCompletedOrder(t)

	response := store.AsRetailer.Post(store.GetMarketplacePath("/payouts"), api.WalletDebit{AmountMinor: 1})

	response.RequireError(http.StatusForbidden, "forbidden")
}
