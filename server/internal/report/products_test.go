package report_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/internal/apitest"
)

func getProductReport(store *apitest.Store, from, to string) api.ProductReport {
	return apitest.Decode[api.ProductReport](store.AsRetailer.Get("/reports/products?from=" + from + "&to=" + to))
}

func formatSales(report api.ProductReport) (lines []string) {
	for _, product := range report.TopProducts {
		lines = append(lines, fmt.Sprintf("%d × %s = %d", product.SoldQty, product.Name, product.SalesMinor))
	}
	return lines
}

// placeAdjustedOrder accepts an order for 3 avocados and 1 milk, and applies update to the avocados.
func placeAdjustedOrder(store *apitest.Store, update api.OrderItemUpdate) api.Order {
	order := store.PlaceOrder(api.FulfilmentPickup, newItem(store, avocadoIndex, 3), newItem(store, milkIndex, 1))
	order = store.AdvanceOrder(order, api.OrderStatusAccepted)
	return apitest.Decode[api.Order](store.AsRetailer.UpdateItem(order, order.Items[0], update))
}

func TestTopProductsCountFoundUnitsAndSubstitutes(t *testing.T) {
	store := startStore(t)
	order := placeAdjustedOrder(store, api.OrderItemUpdate{
		FoundQty: new(int32(2)), Substitute: &api.SubstituteRequest{ProductID: store.Products[bananaIndex].ID},
	})
	store.AdvanceOrder(order, api.OrderStatusCompleted)

	assert.Equal(t, []string{"2 × Ripe avocado = 400", "1 × Whole milk 1 L = 190", "1 × Banana = 35"},
		formatSales(getProductReport(store, startDate, startDate)))
}

func TestOnlyCompletedOrdersAreSales(t *testing.T) {
	store := startStore(t)
	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusCancelled)
	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusPacked)

	assert.Empty(t, getProductReport(store, startDate, startDate).TopProducts)
}

func TestUnavailableProductsCountOpenCancelledAndShortLines(t *testing.T) {
	store := startStore(t)
	placeAdjustedOrder(store, api.OrderItemUpdate{Unavailable: new(true)})
	store.AdvanceOrder(placeAdjustedOrder(store, api.OrderItemUpdate{Unavailable: new(true)}), api.OrderStatusCancelled)
	store.AdvanceOrder(placeAdjustedOrder(store, api.OrderItemUpdate{FoundQty: new(int32(1))}), api.OrderStatusCompleted)

	products := getProductReport(store, startDate, startDate).UnavailableProducts

	require.Len(t, products, 1)
	assert.Equal(t, "Ripe avocado", products[0].Name)
	assert.EqualValues(t, 3, products[0].UnavailableCount)
}

func TestRangeCombinesWholeMonthsWithSingleDays(t *testing.T) {
	store := startStore(t)
	for _, qty := range []int32{1, 2, 4, 8, 16} { // On 11 and 31 January, 20 February, 12 March and 1 April.
		store.CompleteOrder(newItem(store, avocadoIndex, qty))
		store.AdvanceClock(20 * oneDay)
	}

	assert.Equal(t, []string{"14 × Ripe avocado = 2800"}, formatSales(getProductReport(store, "2027-01-31", "2027-03-12")))
	assert.Equal(t, []string{"12 × Ripe avocado = 2400"}, formatSales(getProductReport(store, "2027-02-01", "2027-03-31")))
}
