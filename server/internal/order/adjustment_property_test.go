package order_test

import (
	"flag"
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"pickbay/server/api"
	"pickbay/server/internal/apitest"
)

// adjustmentMachine sends random requests for one order. Refusals are part of the sequence.
type adjustmentMachine struct {
	store *pickingStore
	order api.Order
}

func TestAdjustmentsNeverRaiseTotalOrLoseStock(t *testing.T) {
	for name, value := range map[string]string{"rapid.seed": "7", "rapid.checks": "30", "rapid.steps": "15"} {
		require.NoError(t, flag.Set(name, value))
	}
	server := apitest.StartServer(t)

	rapid.Check(t, func(t *rapid.T) {
		store := createPickingStore(server, "UTC")
		// Two lines share a product, and every product can be another line's substitute.
		order := store.PlaceOrder(api.FulfilmentPickup,
			api.NewOrderItem{ProductID: store.avocado, Qty: rapid.Int32Range(1, 6).Draw(t, "firstQty")},
			api.NewOrderItem{ProductID: store.avocado, Qty: rapid.Int32Range(1, 4).Draw(t, "secondQty")},
			api.NewOrderItem{ProductID: store.mango, Qty: rapid.Int32Range(1, 9).Draw(t, "thirdQty")})
		machine := &adjustmentMachine{store: store, order: store.AdvanceOrder(order, api.OrderStatusPreparing)}

		t.Repeat(map[string]func(*rapid.T){
			"shorten":    machine.shortenLine,
			"substitute": machine.substituteLine,
			"undo":       machine.restoreLine,
			"flag":       machine.flagLine,
			"advance":    machine.advanceOrder,
			"":           machine.checkInvariants,
		})
		store.AsRetailer.Transition(machine.order, api.OrderStatusCancelled)
		machine.checkInvariants(t)
	})
}

func (m *adjustmentMachine) drawItem(t *rapid.T) api.OrderItem {
	return m.order.Items[rapid.IntRange(0, len(m.order.Items)-1).Draw(t, "lineIndex")]
}

func (m *adjustmentMachine) sendUpdate(t *rapid.T, client *apitest.Client, item api.OrderItem, update api.OrderItemUpdate) {
	update.ConfirmCancellation = rapid.Bool().Draw(t, "confirmCancellation")
	require.Less(t, client.UpdateItem(m.order, item, update).Status, http.StatusInternalServerError)
}

func (m *adjustmentMachine) shortenLine(t *rapid.T) {
	item := m.drawItem(t)
	m.sendUpdate(t, m.store.AsRetailer, item, api.OrderItemUpdate{FoundQty: new(rapid.Int32Range(0, item.Qty+1).Draw(t, "foundQty"))})
}

func (m *adjustmentMachine) substituteLine(t *rapid.T) {
	item := m.drawItem(t)
	foundQty := rapid.Int32Range(0, item.Qty-1).Draw(t, "foundQty")
	m.sendUpdate(t, m.store.AsRetailer, item, api.OrderItemUpdate{FoundQty: &foundQty, Substitute: &api.SubstituteRequest{
		ProductID: m.store.Products[rapid.IntRange(0, len(m.store.Products)-1).Draw(t, "productIndex")].ID,
		Qty:       new(rapid.Int32Range(1, item.Qty-foundQty+1).Draw(t, "substituteQty")),
	}})
}

func (m *adjustmentMachine) restoreLine(t *rapid.T) {
	item := m.drawItem(t)
	m.sendUpdate(t, m.store.AsRetailer, item, api.OrderItemUpdate{FoundQty: &item.Qty})
}

func (m *adjustmentMachine) flagLine(t *rapid.T) {
	m.sendUpdate(t, m.store.AsPicker, m.drawItem(t), api.OrderItemUpdate{Unavailable: new(rapid.Bool().Draw(t, "unavailable"))})
}

// advanceOrder usually packs the order, and sometimes ends it.
func (m *adjustmentMachine) advanceOrder(t *rapid.T) {
	switch outcome := rapid.IntRange(0, 9).Draw(t, "outcome"); {
	case outcome == 7:
		m.store.AsMarketplace.Post(m.store.GetMarketplacePath(fmt.Sprintf("/orders/%s/cancellation", m.order.ID)),
			api.CustomerCancellation{Reason: "Changed my mind"})
	case outcome == 8:
		m.store.AsRetailer.Transition(m.order, api.OrderStatusCompleted)
	case m.order.Status == api.OrderStatusPreparing:
		m.store.AdvanceOrder(m.order, api.OrderStatusPacked)
	}
}

func (m *adjustmentMachine) checkInvariants(t *rapid.T) {
	m.order = m.store.GetOrder(m.order.ID)
	priceByID := map[uuid.UUID]int64{}
	for _, product := range m.store.Products {
		priceByID[product.ID] = product.PriceMinor
	}

	var originalMinor, expectedMinor int64
	suppliedQty, missingQty := map[uuid.UUID]int32{}, map[uuid.UUID]int32{}
	for _, item := range m.order.Items {
		foundQty := item.Qty
		if item.FoundQty != nil {
			foundQty = *item.FoundQty
		}
		if item.Unavailable {
			foundQty = 0
		}
		suppliedQty[item.ProductID] += foundQty
		missingQty[item.ProductID] += item.Qty - foundQty
		originalMinor += int64(item.Qty) * priceByID[item.ProductID]
		expectedMinor += int64(foundQty) * priceByID[item.ProductID]
		if substitute := item.Substitute; substitute != nil {
			suppliedQty[substitute.ProductID] += substitute.Qty
			expectedMinor += int64(substitute.Qty) * min(priceByID[substitute.ProductID], priceByID[item.ProductID])
		}
	}
	require.Equal(t, expectedMinor, *m.order.TotalMinor)
	require.LessOrEqual(t, *m.order.TotalMinor, originalMinor)

	if m.order.Status == api.OrderStatusCancelled {
		clear(suppliedQty)
	}
	for _, product := range m.store.Products {
		require.EqualValues(t, product.StockCount, m.store.getStockCount(product.ID)+int(suppliedQty[product.ID]+missingQty[product.ID]),
			"each unit of %s must be in stock, in the order or recorded as missing", product.Name)
	}
}
