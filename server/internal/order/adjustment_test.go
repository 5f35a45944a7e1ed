package order_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/internal/apitest"
)

func TestTotalOfThreeOrderedAndTwoFound(t *testing.T) {
	store := startPickingStore(t)
	for _, testCase := range []struct {
		name          string
		substituteID  uuid.UUID
		expectedMinor int64
	}{
		{"dearer substitute", store.mango, 600},
		{"cheaper substitute", store.pear, 550},
		{"no substitute", uuid.Nil, 400},
	} {
		order := store.PlaceOrder(api.FulfilmentPickup, api.NewOrderItem{ProductID: store.avocado, Qty: 3})

		order = store.adjustFirstLine(store.AdvanceOrder(order, api.OrderStatusAccepted), 2, testCase.substituteID)

		assert.Equal(t, testCase.expectedMinor, *order.TotalMinor, testCase.name)
		assert.EqualValues(t, 600, *order.OriginalTotalMinor, testCase.name)
	}
}

func TestLedgerRecordsAdjustedTotal(t *testing.T) {
	store := startPickingStore(t)
	order := store.adjustFirstLine(store.createOrder(api.OrderStatusPreparing), 2, store.pear)

	store.AdvanceOrder(order, api.OrderStatusCompleted)

	assert.Equal(t, []int64{1010, -101}, apitest.QueryValue[[]int64](store.server,
		"SELECT array_agg(amount_minor ORDER BY type) FROM wallet_transactions"))
}

func TestMarketplaceFeedReportsAdjustedTotal(t *testing.T) {
	store := startPickingStore(t)
	store.adjustFirstLine(store.createOrder(api.OrderStatusAccepted), 2, store.pear)
	store.server.AdvanceClock(0)

	entries := apitest.Decode[api.OrderFeedPage](store.AsMarketplace.Get("/marketplace/order-changes")).Items

	assert.EqualValues(t, 1010, entries[len(entries)-1].TotalMinor)
}

func TestUndoRestoresTotalAndSubstituteStock(t *testing.T) {
	store := startPickingStore(t)
	order := store.adjustFirstLine(store.createOrder(api.OrderStatusPreparing), 1, store.pear)
	assert.Equal(t, 8, store.getStockCount(store.pear))

	order = store.adjustFirstLine(order, 3, uuid.Nil)

	assert.EqualValues(t, 1060, *order.TotalMinor)
	assert.Nil(t, order.Items[0].Substitute)
	assert.Equal(t, 10, store.getStockCount(store.pear))
}

func TestCancellationReturnsFoundAndSubstitutedUnitsOnly(t *testing.T) {
	store := startPickingStore(t)
	order := store.adjustFirstLine(store.createOrder(api.OrderStatusPreparing), 1, store.pear)

	store.AdvanceOrder(order, api.OrderStatusCancelled)

	assert.Equal(t, 8, store.getStockCount(store.avocado))
	assert.Equal(t, 10, store.getStockCount(store.pear))
}

func TestSubstituteWithTooLittleStockChangesNothing(t *testing.T) {
	store := startPickingStore(t)
	order := store.adjustFirstLine(store.createOrder(api.OrderStatusPreparing), 0, store.pear)
	store.server.Exec("UPDATE products SET stock_count = 2 WHERE id = $1", store.mango)

	store.sendAdjustment(order, 0, store.mango).RequireError(http.StatusConflict, "substitute_not_available")

	assert.Equal(t, "Pear", store.GetOrder(order.ID).Items[0].Substitute.Name)
	assert.Equal(t, 7, store.getStockCount(store.pear))
}

func TestSubstituteFromAnotherStoreIsRefused(t *testing.T) {
	store := startPickingStore(t)
	otherStore := createPickingStore(store.server, "UTC")

	response := store.sendAdjustment(store.createOrder(api.OrderStatusPreparing), 0, otherStore.pear)

	response.RequireError(http.StatusConflict, "substitute_not_available")
}

func TestSubstituteIsRefusedWhenCustomerPrefersRemoval(t *testing.T) {
	store := startPickingStore(t)
	order := store.PlaceOrder(api.FulfilmentPickup, api.NewOrderItem{ProductID: store.avocado, Qty: 3, Preference: new(api.ItemPreferenceRemove)})

	response := store.sendAdjustment(store.AdvanceOrder(order, api.OrderStatusAccepted), 2, store.pear)

	response.RequireError(http.StatusConflict, "substitution_declined")
}

func TestInvalidAdjustmentNamesTheField(t *testing.T) {
	store := startPickingStore(t)
	order := store.createOrder(api.OrderStatusPreparing)
	pear := &api.SubstituteRequest{ProductID: store.pear}
	for _, testCase := range []struct {
		update      api.OrderItemUpdate
		field, code string
	}{
		{api.OrderItemUpdate{FoundQty: new(int32(4))}, "foundQty", "exceeds_ordered"},
		{api.OrderItemUpdate{Substitute: pear}, "foundQty", "required"},
		{api.OrderItemUpdate{FoundQty: new(int32(3)), Substitute: pear}, "substitute.qty", "exceeds_missing"},
		{api.OrderItemUpdate{FoundQty: new(int32(2)), Substitute: &api.SubstituteRequest{ProductID: store.pear, Qty: new(int32(2))}}, "substitute.qty", "exceeds_missing"},
		{api.OrderItemUpdate{FoundQty: new(int32(2)), Substitute: &api.SubstituteRequest{ProductID: store.avocado}}, "substitute.productId", "same_product"},
		{api.OrderItemUpdate{FoundQty: new(int32(2)), Unavailable: new(true)}, "unavailable", "invalid"},
		{api.OrderItemUpdate{FoundQty: new(int32(0)), Picked: new(true)}, "picked", "invalid"},
	} {
		store.AsRetailer.UpdateItem(order, order.Items[0], testCase.update).RequireFieldError(testCase.field, testCase.code)
	}
}

func TestPickerCannotAdjustLine(t *testing.T) {
	store := startPickingStore(t)
	order := store.createOrder(api.OrderStatusPreparing)

	response := store.AsPicker.UpdateItem(order, order.Items[0], api.OrderItemUpdate{FoundQty: new(int32(2))})

	response.RequireError(http.StatusForbidden, "forbidden")
}

func TestPickerRoleLacksAdjustmentPrivileges(t *testing.T) {
	store := startPickingStore(t)

	assert.Equal(t, []string{"picked", "unavailable"}, apitest.QueryValue[[]string](store.server,
		`SELECT array_agg(attname::text ORDER BY attname) FROM pg_attribute WHERE attrelid = 'order_items'::regclass
		AND attnum > 0 AND has_column_privilege('pickbay_picker', attrelid, attnum, 'UPDATE')`))
	assert.False(t, apitest.QueryValue[bool](store.server,
		"SELECT has_column_privilege('pickbay_picker', 'order_items', 'substitute_unit_price_minor', 'SELECT')"))
}

func TestPickerSeesSubstituteWithoutAnyAmount(t *testing.T) {
	store := startPickingStore(t)
	order := store.adjustFirstLine(store.createOrder(api.OrderStatusPreparing), 2, store.pear)

	for _, response := range []apitest.Response{
		store.AsPicker.Get(fmt.Sprintf("/orders/%s", order.ID)),
		store.AsPicker.UpdateItem(order, order.Items[0], api.OrderItemUpdate{Picked: new(true)}),
	} {
		assert.Equal(t, "Pear", apitest.Decode[api.Order](response).Items[0].Substitute.Name)
		assert.NotContains(t, string(response.Body), "Minor")
	}
}

func TestRetailerIsAlertedOnceOfPickersUnavailableLine(t *testing.T) {
	store := startPickingStore(t)
	order := store.createOrder(api.OrderStatusPreparing)

	store.flagFirstLine(order, api.OrderItemUpdate{Unavailable: new(true)})
	store.flagFirstLine(order, api.OrderItemUpdate{Unavailable: new(true)})

	assert.Equal(t, 1, store.countPushMessages(api.PushKindItemUnavailable))
}

func TestSubstituteReopensUnavailableLine(t *testing.T) {
	store := startPickingStore(t)
	order := store.flagFirstLine(store.createOrder(api.OrderStatusPreparing), api.OrderItemUpdate{Unavailable: new(true)})

	item := store.adjustFirstLine(order, 0, store.pear).Items[0]

	assert.False(t, item.Unavailable)
	assert.False(t, item.Picked)
}

func TestPickedLineReopensOnlyWhenUnitsAreAdded(t *testing.T) {
	store := startPickingStore(t)
	order := store.flagFirstLine(store.createOrder(api.OrderStatusPreparing), api.OrderItemUpdate{Picked: new(true)})

	assert.True(t, store.adjustFirstLine(order, 2, uuid.Nil).Items[0].Picked)
	assert.False(t, store.adjustFirstLine(order, 2, store.pear).Items[0].Picked)
}

func TestUnavailableFlagReleasesSubstitute(t *testing.T) {
	store := startPickingStore(t)
	order := store.adjustFirstLine(store.createOrder(api.OrderStatusPreparing), 0, store.pear)

	store.flagFirstLine(order, api.OrderItemUpdate{Unavailable: new(true)})

	assert.EqualValues(t, 460, *store.GetOrder(order.ID).TotalMinor)
	assert.Equal(t, 10, store.getStockCount(store.pear))
}

func TestPackedOrderStaysPickedWhenAdjusted(t *testing.T) {
	store := startPickingStore(t)

	order := store.adjustFirstLine(store.createOrder(api.OrderStatusPacked), 2, store.pear)

	assert.EqualValues(t, 1010, *order.TotalMinor)
	assert.True(t, order.Items[0].Picked)
}

func TestAdjustmentIsRefusedOnceOrderHasLeft(t *testing.T) {
	store := startPickingStore(t)
	for _, status := range []api.OrderStatus{api.OrderStatusDispatched, api.OrderStatusCompleted} {
		order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), status)

		store.sendAdjustment(order, 1, uuid.Nil).RequireError(http.StatusConflict, "status_changed")
	}
}

func TestFullySubstitutedProductGoesOffSaleAtPacking(t *testing.T) {
	store := startPickingStore(t)

	store.AdvanceOrder(store.adjustFirstLine(store.createOrder(api.OrderStatusPreparing), 0, store.pear), api.OrderStatusPacked)

	assert.False(t, store.isEnabled(store.avocado))
	assert.True(t, store.isEnabled(store.pear))
}

func TestProductRemovedAfterPackingGoesOffSaleAtCompletion(t *testing.T) {
	store := startPickingStore(t)
	order := store.adjustFirstLine(store.createOrder(api.OrderStatusPacked), 0, uuid.Nil)
	assert.True(t, store.isEnabled(store.avocado))

	store.AdvanceOrder(order, api.OrderStatusCompleted)

	assert.False(t, store.isEnabled(store.avocado))
}

func TestTimelineRecordsEachChangeButNoTick(t *testing.T) {
	store := startPickingStore(t)
	order := store.createOrder(api.OrderStatusPreparing)

	store.flagFirstLine(order, api.OrderItemUpdate{Unavailable: new(true)})
	store.adjustFirstLine(order, 0, uuid.Nil)
	store.adjustFirstLine(order, 2, uuid.Nil)
	store.adjustFirstLine(order, 2, store.pear)
	store.flagFirstLine(order, api.OrderItemUpdate{Picked: new(true)})
	store.adjustFirstLine(order, 3, uuid.Nil)

	var kinds []api.OrderChangeKind
	for _, change := range store.GetOrder(order.ID).Changes {
		kinds = append(kinds, change.Kind)
	}
	assert.Equal(t, []api.OrderChangeKind{"item_unavailable", "item_removed", "item_short", "item_substituted", "item_restored"}, kinds)
}

func TestChangePastTheLimitIsRefused(t *testing.T) {
	store := startPickingStore(t)
	order := store.adjustFirstLine(store.createOrder(api.OrderStatusPreparing), 2, uuid.Nil)
	store.server.Exec("UPDATE orders SET changes = to_jsonb(array_fill(changes -> 0, ARRAY[2000]))")

	store.sendAdjustment(order, 1, uuid.Nil).RequireError(http.StatusUnprocessableEntity, "too_many_changes")
}

func TestRetailerIsAlertedWhenPickersLastLineCancelsTheOrder(t *testing.T) {
	store := startPickingStore(t)
	order := store.PlaceOrder(api.FulfilmentPickup, api.NewOrderItem{ProductID: store.avocado, Qty: 1})

	store.flagFirstLine(store.AdvanceOrder(order, api.OrderStatusPreparing), api.OrderItemUpdate{Unavailable: new(true), ConfirmCancellation: true})

	assert.Equal(t, 1, store.countPushMessages(api.PushKindItemUnavailable))
}
