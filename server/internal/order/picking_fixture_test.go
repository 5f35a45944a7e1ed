package order_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

// pickingStore is a store with named products, each with 10 in stock, and a retailer who receives push messages.
type pickingStore struct {
	*apitest.Store
	server *apitest.Server
	// The prices are 2.00, 2.50, 1.50 and 4.60.
	avocado, mango, pear, bread uuid.UUID
}

func startPickingStore(t *testing.T) *pickingStore {
	t.Helper()
	t.Parallel()
	return createPickingStore(apitest.StartServer(t), "UTC")
}

func createPickingStore(server *apitest.Server, timezone string) *pickingStore {
	store := server.CreateStore(fixture.Options{Timezone: timezone, Products: []fixture.Product{
		{Name: "Avocado", Sku: "A", Category: "Fruit", PriceMinor: 200, StockCount: 10},
		{Name: "Mango", Sku: "M", Category: "Fruit", PriceMinor: 250, StockCount: 10},
		{Name: "Pear", Sku: "P", Category: "Fruit", PriceMinor: 150, StockCount: 10},
		{Name: "Bread", Sku: "B", Category: "Bakery", PriceMinor: 460, StockCount: 10},
	}})
	store.AsRetailer.Patch("/me", map[string]string{"pushToken": uuid.NewString()}).RequireSuccess()
	products := store.Products
	return &pickingStore{store, server, products[0].ID, products[1].ID, products[2].ID, products[3].ID}
}

// createOrder returns a pickup order in status, of 3 avocados and 1 bread (10.60).
func (s *pickingStore) createOrder(status api.OrderStatus) api.Order {
	return s.AdvanceOrder(s.PlaceOrder(api.FulfilmentPickup,
		api.NewOrderItem{ProductID: s.avocado, Qty: 3}, api.NewOrderItem{ProductID: s.bread, Qty: 1}), status)
}

// sendAdjustment adjusts the first line as the retailer. substituteID is uuid.Nil for no substitute.
func (s *pickingStore) sendAdjustment(order api.Order, foundQty int32, substituteID uuid.UUID) apitest.Response {
	update := api.OrderItemUpdate{FoundQty: &foundQty}
	if substituteID != uuid.Nil {
		update.Substitute = &api.SubstituteRequest{ProductID: substituteID}
	}
	return s.AsRetailer.UpdateItem(order, order.Items[0], update)
}

func (s *pickingStore) adjustFirstLine(order api.Order, foundQty int32, substituteID uuid.UUID) api.Order {
	return apitest.Decode[api.Order](s.sendAdjustment(order, foundQty, substituteID))
}

func (s *pickingStore) flagFirstLine(order api.Order, update api.OrderItemUpdate) api.Order {
	return apitest.Decode[api.Order](s.AsPicker.UpdateItem(order, order.Items[0], update))
}

func (s *pickingStore) sendSelfAssignment(order api.Order) apitest.Response {
	return s.AsRetailer.Put(fmt.Sprintf("/orders/%s/picker/me", order.ID), nil)
}

func (s *pickingStore) getStockCount(productID uuid.UUID) int {
	return apitest.QueryValue[int](s.server, "SELECT stock_count FROM products WHERE id = $1", productID)
}

func (s *pickingStore) isEnabled(productID uuid.UUID) bool {
	return apitest.QueryValue[bool](s.server, "SELECT enabled FROM products WHERE id = $1", productID)
}

// countPushMessages counts the messages of kind that the retailer was sent in the last 15 minutes.
func (s *pickingStore) countPushMessages(kind api.PushKind) int {
	count := 0
	for _, message := range apitest.Decode[api.PushBacklog](s.AsRetailer.Get("/me/push-messages?afterRevision=0")).Items {
		if message.Kind == kind {
			count++
		}
	}
	return count
}
