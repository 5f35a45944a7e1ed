package report_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

const (
	startDate = "2027-01-11"
	oneDay    = 24 * time.Hour
)

// The indexes of the fixture's products.
const (
	milkIndex    = 0 // 1.90
	avocadoIndex = 2 // 2.00
	bananaIndex  = 3 // 0.35
	mangoIndex   = 4 // 2.50
)

func startStore(t *testing.T) *apitest.Store {
	t.Helper()
	t.Parallel()
	return apitest.StartServer(t).CreateStore(fixture.Options{})
}

func newItem(store *apitest.Store, productIndex int, qty int32) api.NewOrderItem {
	return api.NewOrderItem{ProductID: store.Products[productIndex].ID, Qty: qty}
}

func getReport(store *apitest.Store, from, to string) api.Report {
	return apitest.Decode[api.Report](store.AsRetailer.Get("/reports?from=" + from + "&to=" + to))
}

func getDailyNet(report api.Report) (amounts []int64) {
	for _, day := range report.Days {
		amounts = append(amounts, day.NetMinor)
	}
	return amounts
}

func TestNetIsEarningsLessFeesAndRefunds(t *testing.T) {
	store := startStore(t)
	store.RefundOrder(store.CompleteOrder(newItem(store, mangoIndex, 20)), 1000).RequireSuccess()

	totals := getReport(store, startDate, startDate).Current

	assert.Equal(t, []int64{5000, 500, 1000, 3500}, []int64{totals.GrossMinor, totals.FeesMinor, totals.RefundsMinor, totals.NetMinor})
	assert.EqualValues(t, 3500, store.GetWallet().BalanceMinor)
}

func TestPayoutDoesNotLowerNetEarnings(t *testing.T) {
	store := startStore(t)
	store.CompleteOrder()
	store.CreatePayout(700).RequireSuccess()

	assert.EqualValues(t, 756, getReport(store, startDate, startDate).Current.NetMinor)
}

func TestEarningCountsOnTheStoresDay(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.Clock.Advance(time.Date(2027, time.January, 1, 1, 50, 0, 0, time.UTC).Sub(apitest.StartTime))
	store := server.CreateStore(fixture.Options{Timezone: "America/Chicago"})

	store.CompleteOrder()

	assert.Equal(t, []int64{756, 0}, getDailyNet(getReport(store, "2026-12-31", "2027-01-01")))
}

func TestDaysIncludeZeroAndNegativeOnes(t *testing.T) {
	store := startStore(t)
	order := store.CompleteOrder()
	store.AdvanceClock(2 * oneDay)
	store.RefundOrder(order, 300).RequireSuccess()

	assert.Equal(t, []int64{756, 0, -300}, getDailyNet(getReport(store, startDate, "2027-01-13")))
}

func TestPreviousPeriodEndsOnTheDayBefore(t *testing.T) {
	store := startStore(t)
	store.CompleteOrder()

	report := getReport(store, "2027-01-12", "2027-01-18")

	assert.Equal(t, "2027-01-05", report.Previous.From.String())
	assert.EqualValues(t, 756, report.Previous.NetMinor)
	assert.Zero(t, report.Current.NetMinor)
}

func TestCancellationRateCountsOpenOrders(t *testing.T) {
	store := startStore(t)
	for _, status := range []api.OrderStatus{
		api.OrderStatusPending, api.OrderStatusPacked, api.OrderStatusDispatched, api.OrderStatusCompleted, api.OrderStatusCancelled,
	} {
		store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), status)
	}

	assert.InDelta(t, 0.2, getReport(store, startDate, startDate).Current.CancellationRate, 1e-9)
}

func TestCancellationCountsOnTheDayOfPlacement(t *testing.T) {
	store := startStore(t)
	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusAccepted)
	store.AdvanceClock(oneDay)

	store.AdvanceOrder(order, api.OrderStatusCancelled)

	assert.EqualValues(t, 1, getReport(store, startDate, startDate).Current.CancelledCount)
}

func TestMissedOrdersAreApartFromOtherCancellations(t *testing.T) {
	store := startStore(t)
	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusCancelled)
	store.PlaceOrder(api.FulfilmentPickup)
	store.PlaceOrder(api.FulfilmentPickup)
	store.AdvanceClock(5 * time.Minute)

	report := getReport(store, startDate, startDate)

	assert.EqualValues(t, 2, report.Current.MissedCount)
	assert.Equal(t, []api.CancellationCount{{ReasonCode: api.CancelReasonCodeOther, OrderCount: 1}}, report.Cancellations)
}

func TestAveragesCoverTheOrdersThatReachedEachStep(t *testing.T) {
	store := startStore(t)
	first, second := store.PlaceOrder(api.FulfilmentPickup), store.PlaceOrder(api.FulfilmentPickup)
	store.AdvanceClock(30 * time.Second)
	first = store.AdvanceOrder(first, api.OrderStatusAccepted)
	store.AdvanceClock(60 * time.Second)
	store.AdvanceOrder(second, api.OrderStatusAccepted)
	store.AdvanceClock(9 * time.Minute)
	store.AdvanceOrder(first, api.OrderStatusCompleted)

	totals := getReport(store, startDate, startDate).Current

	assert.Equal(t, new(int64(60)), totals.AverageAcceptSeconds)
	assert.Equal(t, new(int64(600)), totals.AveragePackSeconds)
}

func TestRangeSpansAtMostTwoYears(t *testing.T) {
	store := startStore(t)

	assert.Len(t, getReport(store, "2027-01-01", "2028-12-31").Days, 731)
	store.AsRetailer.Get("/reports?from=2027-01-01&to=2029-01-01").RequireFieldError("to", "range_too_long")
}

func TestReversedRangeIsRefused(t *testing.T) {
	store := startStore(t)

	store.AsRetailer.Get("/reports?from=2027-01-02&to=2027-01-01").RequireFieldError("to", "range_reversed")
}

func TestNonexistentDateIsRefused(t *testing.T) {
	store := startStore(t)

	store.AsRetailer.Get("/reports?from=2027-02-30&to=2027-03-01").RequireError(http.StatusUnprocessableEntity, "invalid_input")
}

func TestTimezoneThatPostgreSQLReadsAsAFixedOffsetIsRefused(t *testing.T) {
	t.Parallel()
	request := api.NewStore{Name: "Corner Shop", Timezone: "CET", Currency: "EUR", RetailerName: "Ada", RetailerEmail: "ada@example.test"}

	response := apitest.StartServer(t).NewMarketplaceClient().Post("/marketplace/stores", request)

	response.RequireFieldError("timezone", "invalid")
}
