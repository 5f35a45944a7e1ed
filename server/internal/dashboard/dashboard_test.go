package dashboard_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

func startStore(t *testing.T, options fixture.Options) (*apitest.Server, *apitest.Store) {
	t.Parallel()
	server := apitest.StartServer(t)
	return server, server.CreateStore(options)
}

func getDashboard(store *apitest.Store) api.Dashboard {
	store.AsRetailer.RefreshToken()
	return apitest.Decode[api.Dashboard](store.AsRetailer.Get("/dashboard"))
}

func placeOrders(store *apitest.Store, statuses ...api.OrderStatus) {
	for _, status := range statuses {
		store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), status)
	}
}

func TestCountsGroupTodaysOrders(t *testing.T) {
	_, store := startStore(t, fixture.Options{})

	placeOrders(store, api.OrderStatusPending, api.OrderStatusAccepted, api.OrderStatusPreparing, api.OrderStatusPacked,
		api.OrderStatusDispatched, api.OrderStatusCompleted, api.OrderStatusCancelled)

	assert.Equal(t, api.OrderCounts{Pending: 1, Preparing: 2, Packed: 1, Dispatched: 2, Cancelled: 1}, getDashboard(store).Counts)
}

func TestEarningsAreNetOfFees(t *testing.T) {
	_, store := startStore(t, fixture.Options{})

	placeOrders(store, api.OrderStatusCompleted)

	assert.EqualValues(t, 756, getDashboard(store).EarningsTodayMinor)
}

func TestOnlyOpenOrdersCarryOverTheStoresMidnight(t *testing.T) {
	server, store := startStore(t, fixture.Options{Timezone: "America/Chicago"})
	placeOrders(store, api.OrderStatusPreparing, api.OrderStatusCompleted, api.OrderStatusCancelled)

	server.AdvanceClock(20*time.Hour - time.Second)
	beforeMidnight := getDashboard(store)
	server.AdvanceClock(time.Second)
	afterMidnight := getDashboard(store)

	assert.Equal(t, time.Date(2027, time.January, 12, 6, 0, 0, 0, time.UTC), beforeMidnight.DayEndsAt)
	assert.Equal(t, api.OrderCounts{Preparing: 1, Dispatched: 1, Cancelled: 1}, beforeMidnight.Counts)
	assert.Equal(t, api.OrderCounts{Preparing: 1}, afterMidnight.Counts)
	assert.Zero(t, afterMidnight.EarningsTodayMinor)
}

func TestNewStoreHasNoSetupStepDone(t *testing.T) {
	_, store := startStore(t, fixture.Options{IsEmpty: true})

	assert.Equal(t, api.SetupProgress{}, getDashboard(store).Setup)
}

func TestStoreWithHoursProductsAndAPickerHasEveryStepDone(t *testing.T) {
	_, store := startStore(t, fixture.Options{})

	assert.Equal(t, api.SetupProgress{HasHours: true, HasProducts: true, HasPicker: true}, getDashboard(store).Setup)
}

func TestRetailersOwnMemberRowIsNotAPicker(t *testing.T) {
	server, store := startStore(t, fixture.Options{IsEmpty: true})

	server.Exec(`INSERT INTO team_members (id, store_id, role, name, phone, account_id)
		VALUES (gen_random_uuid(), $1, 'picker', 'Maria', '', $2)`, store.ID, store.Retailer.AccountID)

	assert.False(t, getDashboard(store).Setup.HasPicker)
}

func TestFirstOrderIsRecordedInTheSetupProgress(t *testing.T) {
	_, store := startStore(t, fixture.Options{})

	placeOrders(store, api.OrderStatusCancelled)

	assert.True(t, getDashboard(store).Setup.HasOrders)
}
