package push_test

import (
	"crypto/rand"
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
	"pickbay/server/internal/database"
)

// startStore returns a store whose three accounts have each saved a push token.
func startStore(t *testing.T) (*apitest.Server, *apitest.Store) {
	t.Helper()
	server := apitest.StartServer(t)
	store := server.CreateStore(fixture.Options{})
	for _, client := range []*apitest.Client{store.AsRetailer, store.AsPicker, store.AsSecondPicker} {
		savePushToken(client, rand.Text())
	}
	return server, store
}

func savePushToken(client *apitest.Client, pushToken any) {
	client.Patch("/me", map[string]any{"pushToken": pushToken}).RequireSuccess()
}

func getBacklog(client *apitest.Client, afterRevision int64) api.PushBacklog {
	return apitest.Decode[api.PushBacklog](client.Get(fmt.Sprintf("/me/push-messages?afterRevision=%d", afterRevision)))
}

func listKinds(client *apitest.Client) []api.PushKind {
	var kinds []api.PushKind
	for _, message := range getBacklog(client, 0).Items {
		kinds = append(kinds, message.Kind)
	}
	return kinds
}

func placePreparingOrder(store *apitest.Store) api.Order {
	return store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusPreparing)
}

func TestNewOrderIsPushedToEveryRetailerDevice(t *testing.T) {
	t.Parallel()
	server, store := startStore(t)
	secondDevice := server.SignIn(store.Retailer.Login, api.AccountRoleRetailer)
	savePushToken(secondDevice, rand.Text())
	streams := []*apitest.Stream{store.AsRetailer.OpenStream(), secondDevice.OpenStream()}

	order := store.PlaceOrder(api.FulfilmentPickup)

	for _, stream := range streams {
		message := stream.WaitFor(api.StreamEventTypePush).Push
		assert.Equal(t, &api.PushMessage{ID: message.ID, Kind: "new_order", OrderID: &order.ID, OrderNumber: order.Number}, message)
	}
}

func TestAssignmentIsPushedToThatPickerOnly(t *testing.T) {
	t.Parallel()
	_, store := startStore(t)

	placePreparingOrder(store)

	assert.Equal(t, []api.PushKind{"order_assigned"}, listKinds(store.AsPicker))
	assert.Empty(t, listKinds(store.AsSecondPicker))
}

func TestReassignmentIsPushedToBothPickers(t *testing.T) {
	t.Parallel()
	_, store := startStore(t)
	order := placePreparingOrder(store)

	store.AsRetailer.AssignMember(order, api.MemberRolePicker, store.SecondPicker.MemberID).RequireSuccess()

	assert.Equal(t, []api.PushKind{"order_assigned", "order_reassigned"}, listKinds(store.AsPicker))
	assert.Equal(t, []api.PushKind{"order_assigned"}, listKinds(store.AsSecondPicker))
}

func TestCustomerCancellationIsPushedToRetailerAndPicker(t *testing.T) {
	t.Parallel()
	_, store := startStore(t)
	order := placePreparingOrder(store)

	path := store.GetMarketplacePath(fmt.Sprintf("/orders/%s/cancellation", order.ID))
	store.AsMarketplace.Post(path, map[string]string{"reason": "Changed my mind"}).RequireSuccess()

	assert.Equal(t, []api.PushKind{"new_order", "customer_cancelled"}, listKinds(store.AsRetailer))
	assert.Equal(t, []api.PushKind{"order_assigned", "order_cancelled"}, listKinds(store.AsPicker))
}

func TestRetailerCancellationIsPushedToThePickerOnly(t *testing.T) {
	t.Parallel()
	_, store := startStore(t)

	store.AdvanceOrder(placePreparingOrder(store), api.OrderStatusCancelled)

	assert.Equal(t, []api.PushKind{"new_order"}, listKinds(store.AsRetailer))
	assert.Equal(t, []api.PushKind{"order_assigned", "order_cancelled"}, listKinds(store.AsPicker))
}

func TestLaterStepsOfAnOrderPushNothing(t *testing.T) {
	t.Parallel()
	_, store := startStore(t)

	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), api.OrderStatusCompleted)

	assert.Equal(t, []api.PushKind{"new_order"}, listKinds(store.AsRetailer))
	assert.Equal(t, []api.PushKind{"order_assigned"}, listKinds(store.AsPicker))
}

func TestRetriedPlacementIsPushedOnce(t *testing.T) {
	t.Parallel()
	_, store := startStore(t)
	marketplace := store.AsMarketplace.WithIdempotencyKey(rand.Text())

	for range 2 {
		marketplace.Post(store.GetMarketplacePath("/orders"), store.NewOrder(api.FulfilmentPickup)).RequireSuccess()
	}

	assert.Equal(t, []api.PushKind{"new_order"}, listKinds(store.AsRetailer))
}

func TestClearedPushTokenReceivesNothing(t *testing.T) {
	t.Parallel()
	_, store := startStore(t)
	savePushToken(store.AsRetailer, nil)

	store.PlaceOrder(api.FulfilmentPickup)

	assert.Empty(t, listKinds(store.AsRetailer))
}

func TestCopyOfAPushTokenInAnotherAccountReceivesNothing(t *testing.T) {
	t.Parallel()
	server, store := startStore(t)
	pushToken := rand.Text()
	savePushToken(store.AsRetailer, pushToken)

	for _, client := range []*apitest.Client{store.AsPicker, server.CreateStore(fixture.Options{}).AsRetailer} {
		savePushToken(client, pushToken)
		stream := client.OpenStream()
		store.PlaceOrder(api.FulfilmentPickup)
		server.AdvanceClock(time.Second)

		assert.Len(t, stream.ReadUntil(api.StreamEventTypePing), 1)
		assert.Empty(t, listKinds(client))
	}
}

func TestRolledBackTransactionPushesNothing(t *testing.T) {
	t.Parallel()
	server, store := startStore(t)
	stream := store.AsRetailer.OpenStream()
	errRollback := errors.New("roll back")

	_, err := database.WriteStore(t.Context(), server.Database, database.NewSystemCaller(store.ID), func(tx *database.Tx) (any, error) {
		require.NoError(t, server.Push.NotifyRetailers(t.Context(), tx, api.PushMessage{Kind: api.PushKindStoreAutoPaused}))
		return nil, errRollback
	})
	server.AdvanceClock(time.Second)

	require.ErrorIs(t, err, errRollback)
	assert.Len(t, stream.ReadUntil(api.StreamEventTypePing), 1)
	assert.Empty(t, listKinds(store.AsRetailer))
}

func TestBacklogContinuesFromItsRevision(t *testing.T) {
	t.Parallel()
	_, store := startStore(t)
	store.PlaceOrder(api.FulfilmentPickup)
	start := apitest.Decode[api.PushBacklog](store.AsRetailer.Get("/me/push-messages"))

	missedOrder := store.PlaceOrder(api.FulfilmentPickup)

	assert.Empty(t, start.Items)
	messages := getBacklog(store.AsRetailer, start.Revision).Items
	require.Len(t, messages, 1)
	assert.Equal(t, &missedOrder.ID, messages[0].OrderID)
}

func TestBacklogDropsMessagesAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server, store := startStore(t)
	store.PlaceOrder(api.FulfilmentPickup)

	server.AdvanceClock(16 * time.Minute)

	store.AsRetailer.RefreshToken()
	assert.Empty(t, listKinds(store.AsRetailer))
}
