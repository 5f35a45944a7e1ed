package order_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

func requestCustomerCancellation(store *apitest.Store, order api.Order) apitest.Response {
	return store.AsMarketplace.Post(store.GetMarketplacePath("/orders/"+order.ID.String()+"/cancellation"),
		api.CustomerCancellation{Reason: "Ordered twice"})
}

func requestDeliveryConfirmation(store *apitest.Store, order api.Order) apitest.Response {
	return store.AsMarketplace.Post(store.GetMarketplacePath("/orders/"+order.ID.String()+"/delivery"), nil)
}

func newStoreRequest() api.NewStore {
	return api.NewStore{
		Name: "Harbour Grocer", Timezone: "Asia/Amman", Currency: "jod", FeeBasisPoints: 800,
		RetailerName: "Omar", RetailerEmail: "omar@example.test",
	}
}

func TestCreatedStoreIsClosedUntilItHasHours(t *testing.T) {
	_, store := startStore(t)

	created := apitest.Decode[api.Store](store.AsMarketplace.Post("/marketplace/stores", newStoreRequest()))

	actual := apitest.Decode[api.Store](store.AsMarketplace.Get("/marketplace/stores/" + created.ID.String()))
	assert.Equal(t, api.StoreStatusClosed, actual.Status)
	assert.Equal(t, api.Currency{Code: "JOD", Digits: 3}, actual.Currency)
}

func TestRetriedStoreCreationReturnsTheFirstStore(t *testing.T) {
	_, store := startStore(t)
	client := store.AsMarketplace.WithIdempotencyKey("onboarding-1")

	first := apitest.Decode[api.Store](client.Post("/marketplace/stores", newStoreRequest()))

	assert.Equal(t, first.ID, apitest.Decode[api.Store](client.Post("/marketplace/stores", newStoreRequest())).ID)
}

func TestStoreCreationNamesTheInvalidField(t *testing.T) {
	server, store := startStore(t)

	for _, testCase := range []struct {
		field, code string
		edit        func(request *api.NewStore)
	}{
		{"timezone", "invalid", func(request *api.NewStore) { request.Timezone = "Mars/Olympus" }},
		{"currency", "invalid", func(request *api.NewStore) { request.Currency = "ZZZ" }},
		{"retailerEmail", "invalid_email", func(request *api.NewStore) { request.RetailerEmail = "omar" }},
		{"retailerEmail", "email_taken", func(request *api.NewStore) { request.RetailerEmail = store.Retailer.Email }},
	} {
		request := newStoreRequest()
		testCase.edit(&request)
		store.AsMarketplace.Post("/marketplace/stores", request).RequireFieldError(testCase.field, testCase.code)
	}
	assert.Equal(t, 1, apitest.QueryValue[int](server, "SELECT count(*) FROM stores"))
}

func TestCatalogPagesCoverOneStoresProducts(t *testing.T) {
	server, store := startStore(t)
	server.CreateStore(fixture.Options{})

	first := apitest.Decode[api.ProductPage](store.AsMarketplace.Get(store.GetMarketplacePath("/products?limit=4")))
	require.NotNil(t, first.NextCursor)
	second := apitest.Decode[api.ProductPage](store.AsMarketplace.Get(store.GetMarketplacePath("/products?limit=4&cursor=" + *first.NextCursor)))

	var skus []string
	for _, product := range slices.Concat(first.Items, second.Items) {
		skus = append(skus, product.Sku)
	}
	assert.ElementsMatch(t, []string{"1180", "2201", "4046", "4011", "4051", "3310"}, skus)
	assert.Nil(t, second.NextCursor)
}

func TestRetailerCannotCallTheMarketplaceAPI(t *testing.T) {
	_, store := startStore(t)

	response := store.AsRetailer.Post(store.GetMarketplacePath("/orders"), store.NewOrder(api.FulfilmentPickup))

	response.RequireError(http.StatusForbidden, "forbidden")
}

func TestOrderNumbersAreSequentialPerStore(t *testing.T) {
	server, store := startStore(t)
	otherStore := server.CreateStore(fixture.Options{})

	numbers := []string{store.PlaceOrder("pickup").Number, otherStore.PlaceOrder("pickup").Number, store.PlaceOrder("pickup").Number}

	assert.Equal(t, []string{"1001", "1001", "1002"}, numbers)
}

func TestPausedStoreRefusesOrders(t *testing.T) {
	server, store := startStore(t)
	server.Exec("UPDATE stores SET paused = true")

	requestPickup(store).RequireError(http.StatusConflict, "store_not_accepting_orders")
}

func TestAnotherStoresProductCannotBeOrdered(t *testing.T) {
	server, store := startStore(t)
	otherStore := server.CreateStore(fixture.Options{})

	requestPickup(store, newOrderLine(otherStore, 0, 1)).RequireError(http.StatusConflict, "items_not_available")
}

func TestCustomerCanCancelUntilDispatch(t *testing.T) {
	_, store := startStore(t)

	for status, expectedStatus := range map[api.OrderStatus]int{
		"pending": 200, "accepted": 200, "preparing": 200, "packed": 200, "dispatched": 409, "completed": 409, "cancelled": 409,
	} {
		order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), status)
		assert.Equal(t, expectedStatus, requestCustomerCancellation(store, order).Status, status)
	}
}

func TestCustomerCancellationIsRecordedAsTheSystemWithItsReason(t *testing.T) {
	_, store := startStore(t)

	order := apitest.Decode[api.Order](requestCustomerCancellation(store, store.PlaceOrder(api.FulfilmentPickup)))

	assert.Equal(t, "system", order.Events[1].By)
	assert.Equal(t, new("Ordered twice"), order.CancelReason)
}

func TestOnlyADispatchedOrderCanBeConfirmedAsDelivered(t *testing.T) {
	_, store := startStore(t)

	for status, expectedStatus := range map[api.OrderStatus]int{
		"pending": 409, "accepted": 409, "preparing": 409, "packed": 409, "dispatched": 200, "completed": 409, "cancelled": 409,
	} {
		order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), status)
		assert.Equal(t, expectedStatus, requestDeliveryConfirmation(store, order).Status, status)
	}
}

func TestDeliveryConfirmationPostsTheEarning(t *testing.T) {
	server, store := startStore(t)
	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), api.OrderStatusDispatched)

	requestDeliveryConfirmation(store, order).RequireSuccess()

	assert.Equal(t, 840, apitest.QueryValue[int](server, "SELECT amount_minor FROM wallet_transactions WHERE type = 'earning'"))
}
