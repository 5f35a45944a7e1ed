package order_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/internal/apitest"
)

func sendExtension(client *apitest.Client, order api.Order, minutes int32) apitest.Response {
	return client.Post(fmt.Sprintf("/orders/%s/extension", order.ID), api.OrderExtension{Minutes: minutes})
}

func TestExtensionMovesReadyByAndIsRecorded(t *testing.T) {
	store := startPickingStore(t)

	order := apitest.Decode[api.Order](sendExtension(store.AsRetailer, store.createOrder(api.OrderStatusPreparing), 10))

	assert.Equal(t, 30*time.Minute, order.ReadyBy.Sub(apitest.StartTime))
	assert.EqualValues(t, 10, order.Changes[0].Minutes)
}

func TestExtensionOfOtherLengthIsRefused(t *testing.T) {
	store := startPickingStore(t)

	sendExtension(store.AsRetailer, store.createOrder(api.OrderStatusPreparing), 7).RequireError(http.StatusUnprocessableEntity, "invalid_input")
}

func TestExtensionOfPendingOrderIsRefused(t *testing.T) {
	store := startPickingStore(t)

	sendExtension(store.AsRetailer, store.createOrder(api.OrderStatusPending), 5).RequireError(http.StatusConflict, "status_changed")
}

func TestExtensionByPickerIsRefused(t *testing.T) {
	store := startPickingStore(t)

	sendExtension(store.AsPicker, store.createOrder(api.OrderStatusPreparing), 5).RequireError(http.StatusForbidden, "forbidden")
}
