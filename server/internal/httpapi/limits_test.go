package httpapi_test

import (
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

func startWellStockedStore(t *testing.T) *apitest.Store {
	t.Helper()
	t.Parallel()
	return apitest.StartServer(t).CreateStore(fixture.Options{Products: []fixture.Product{
		{Name: "Saffron", Sku: "S", Category: "Spices", PriceMinor: 1_000_000_000, StockCount: 1_000_000},
	}})
}

func postOrderOfSize(store *apitest.Store, lineCount int, quantity int32) apitest.Response {
	items := slices.Repeat([]api.NewOrderItem{{ProductID: store.Products[0].ID, Qty: quantity}}, lineCount)
	return store.AsMarketplace.Post(store.GetMarketplacePath("/orders"), store.NewOrder(api.FulfilmentPickup, items...))
}

func assertNamesLimit(t *testing.T, response apitest.Response, field string, expectedLimit int) {
	t.Helper()
	assertNamesField(t, response, field, string(response.Body))
	assert.Contains(t, string(response.Body), fmt.Sprintf(`"params":{"limit":%d}`, expectedLimit))
}

func TestOrderAtEveryLimitIsPlaced(t *testing.T) {
	order := apitest.Decode[api.Order](postOrderOfSize(startWellStockedStore(t), 500, 999))

	assert.Equal(t, int64(500*999*1_000_000_000), *order.TotalMinor)
}

func TestOrderIsLimitedTo500Lines(t *testing.T) {
	assertNamesLimit(t, postOrderOfSize(startWellStockedStore(t), 501, 1), "items", 500)
}

func TestLineIsLimitedTo999Units(t *testing.T) {
	assertNamesLimit(t, postOrderOfSize(startWellStockedStore(t), 1, 1000), "items.0.qty", 999)
}

func TestOversizedJSONBodyNamesTheLimit(t *testing.T) {
	response := startWellStockedStore(t).AsRetailer.Post("/products", strings.Repeat("x", 1<<20))

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "body_too_large").Message, "1 MiB")
}

func TestEveryPageSizeIsLimited(t *testing.T) {
	forEachOperation(t, func(store sampleStore, operation contractOperation, client *apitest.Client) {
		if operation.Parameters.GetByInAndName("query", "limit") == nil {
			return
		}
		expectedLimit := 100
		if strings.HasSuffix(operation.path, "/products") {
			expectedLimit = 5000
		}
		request := store.newRequest(operation, false)

		request.parameters["limit"] = strconv.Itoa(expectedLimit)
		assert.Equal(t, http.StatusOK, request.send(t, client).Status, operation.OperationID)
		request.parameters["limit"] = strconv.Itoa(expectedLimit + 1)
		assertNamesLimit(t, request.send(t, client), "limit", expectedLimit)
	})
}

func TestEveryDateRangeIsLimitedToTwoYears(t *testing.T) {
	store := startWellStockedStore(t)

	for _, path := range []string{"/reports", "/reports/products", "/wallet/statement"} {
		response := store.AsRetailer.Get(path + "?from=2027-01-01&to=2029-01-01")

		response.RequireFieldError("to", "range_too_long")
		assert.Contains(t, string(response.Body), "2 years", path)
	}
}
