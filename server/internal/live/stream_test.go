package live_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
	"pickbay/server/internal/live"
)

// readTypesUntilPing triggers a ping, and returns the types of the events that precede it.
func readTypesUntilPing(server *apitest.Server, stream *apitest.Stream) []api.StreamEventType {
	server.AdvanceClock(live.PingInterval)
	var eventTypes []api.StreamEventType
	for _, event := range stream.ReadUntil(api.StreamEventTypePing) {
		if event.Type != api.StreamEventTypePing {
			eventTypes = append(eventTypes, event.Type)
		}
	}
	return eventTypes
}

func TestStreamRequiresASession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	assert.Equal(t, http.StatusUnauthorized, server.NewClient("").Get("/orders/stream").Status)
}

func TestRetailerStreamAnnouncesAPlacedOrder(t *testing.T) {
	t.Parallel()
	store := apitest.StartServer(t).CreateStore(fixture.Options{})
	stream := store.AsRetailer.OpenStream()

	order := store.PlaceOrder(api.FulfilmentPickup)

	assert.Equal(t, &order.ID, stream.WaitFor(api.StreamEventTypeOrderPlaced).OrderID)
}

func TestPingCarriesTheRevisionAndServerTime(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	store := server.CreateStore(fixture.Options{})
	stream := store.AsRetailer.OpenStream()
	order := store.PlaceOrder(api.FulfilmentPickup)

	server.AdvanceClock(5 * time.Second)

	ping := stream.WaitFor(api.StreamEventTypePing)
	assert.Equal(t, order.Revision, ping.Revision)
	assert.Equal(t, "2027-01-11T10:00:05Z", ping.ServerTime.Format(time.RFC3339))
}

func TestStreamOmitsOtherStores(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	stream := server.CreateStore(fixture.Options{}).AsRetailer.OpenStream()

	server.CreateStore(fixture.Options{}).PlaceOrder(api.FulfilmentPickup)

	assert.Empty(t, readTypesUntilPing(server, stream))
}

func TestPickerStreamCarriesOnlyOwnOrders(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	store := server.CreateStore(fixture.Options{})
	assignedStream, otherStream := store.AsPicker.OpenStream(), store.AsSecondPicker.OpenStream()

	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusPreparing)

	assert.Equal(t, []api.StreamEventType{"order_changed"}, readTypesUntilPing(server, assignedStream))
	assert.Empty(t, readTypesUntilPing(server, otherStream))
}

func TestSignOutClosesOnlyThatDevicesStream(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	store := server.CreateStore(fixture.Options{})
	stream := store.AsRetailer.OpenStream()
	otherDeviceStream := server.SignIn(store.Retailer.Login, api.AccountRoleRetailer).OpenStream()

	signOut(store.AsRetailer)

	stream.WaitUntilClosed()
	order := store.PlaceOrder(api.FulfilmentPickup)
	assert.Equal(t, &order.ID, otherDeviceStream.WaitFor(api.StreamEventTypeOrderPlaced).OrderID)
}

func TestPingClosesTheStreamOfASuspendedAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	store := server.CreateStore(fixture.Options{})
	stream := store.AsRetailer.OpenStream()

	server.Exec("UPDATE accounts SET status = 'suspended' WHERE id = $1", store.AsRetailer.Session.Account.ID)
	server.AdvanceClock(live.PingInterval)

	stream.WaitUntilClosed()
}

func signOut(client *apitest.Client) {
	client.Post("/auth/logout", api.RefreshTokenRequest{RefreshToken: client.Session.RefreshToken}).RequireSuccess()
}
