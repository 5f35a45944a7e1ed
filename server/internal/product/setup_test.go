package product_test

import (
	"testing"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

// testStore is a fixture store, with shorthands for its retailer's product requests.
type testStore struct {
	*apitest.Store
	server *apitest.Server
}

func startStore(t *testing.T) testStore {
	t.Helper()
	return startStoreIn(t, "UTC")
}

func startStoreIn(t *testing.T, timezone string) testStore {
	t.Helper()
	t.Parallel()
	server := apitest.StartServer(t)
	return testStore{Store: server.CreateStore(fixture.Options{Timezone: timezone}), server: server}
}

func newProductRequest(sku string, stockCount int32) api.NewProduct {
	return api.NewProduct{Name: "Fresh basil", Sku: sku, PriceMinor: 150, StockCount: stockCount, Category: "Herbs"}
}

func formatProductPath(productID uuid.UUID) string {
	return "/products/" + productID.String()
}

func (s testStore) createProduct(stockCount int32) uuid.UUID {
	return apitest.Decode[api.Product](s.AsRetailer.Post("/products", newProductRequest(uuid.NewString(), stockCount))).ID
}

func (s testStore) getProduct(productID uuid.UUID) api.Product {
	return apitest.Decode[api.Product](s.AsRetailer.Get(formatProductPath(productID)))
}

func (s testStore) patchProduct(productID uuid.UUID, update api.ProductUpdate) apitest.Response {
	return s.AsRetailer.Patch(formatProductPath(productID), update)
}

func (s testStore) setStockCount(productID uuid.UUID, expectedStockCount, stockCount int32) api.Product {
	return apitest.Decode[api.Product](s.patchProduct(productID, api.ProductUpdate{StockCount: &stockCount, ExpectedStockCount: &expectedStockCount}))
}

func (s testStore) setAvailability(availability api.Availability, productIDs ...uuid.UUID) api.AvailabilityResult {
	return apitest.Decode[api.AvailabilityResult](s.AsRetailer.Post("/products/availability",
		api.AvailabilityRequest{ProductIds: productIDs, Availability: availability}))
}

func (s testStore) orderProduct(productID uuid.UUID, quantity int32) api.Order {
	return s.PlaceOrder(api.FulfilmentPickup, api.NewOrderItem{ProductID: productID, Qty: quantity})
}

func (s testStore) listChanges(query string) api.ProductChangePage {
	return apitest.Decode[api.ProductChangePage](s.AsRetailer.Get("/products?" + query))
}
