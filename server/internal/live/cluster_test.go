package live_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
	"pickbay/server/internal/config"
	"pickbay/server/internal/live"
)

const subscribeTimeout = 20 * time.Second

// cluster is two instances. The store's clients call the primary, and retailerOnPeer calls the peer.
type cluster struct {
	primary        *apitest.Server
	peer           *apitest.Server
	store          *apitest.Store
	retailerOnPeer *apitest.Client
}

func startCluster(t *testing.T, options ...apitest.Option) cluster {
	t.Helper()
	primary := apitest.StartServer(t, options...)
	peer := primary.StartPeer()
	store := primary.CreateStore(fixture.Options{})
	c := cluster{primary: primary, peer: peer, store: store, retailerOnPeer: peer.SignIn(store.Retailer.Login, api.AccountRoleRetailer)}
	c.retailerOnPeer.Patch("/me", map[string]string{"pushToken": "push-token-of-the-peer-device"}).RequireSuccess()
	c.waitUntilSubscribed(t)
	return c
}

// startClusterWithOwnRedis is for the tests that stop Redis.
func startClusterWithOwnRedis(t *testing.T) (cluster, *miniredis.Miniredis) {
	t.Helper()
	redis := miniredis.RunT(t)
	return startCluster(t, func(settings *config.Config) { settings.RedisURL = "redis://" + redis.Addr() }), redis
}

func (c cluster) getChannel() string {
	return c.primary.Config.RedisNamespace + ":changes"
}

func (c cluster) waitUntilSubscribed(t *testing.T) {
	t.Helper()
	require.Eventually(t, func() bool {
		return c.primary.Redis.PubSubNumSub(t.Context(), c.getChannel()).Val()[c.getChannel()] == 2
	}, subscribeTimeout, 10*time.Millisecond)
}

func TestOrderPlacedOnOneInstanceReachesAStreamOnAnother(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	stream := c.retailerOnPeer.OpenStream()

	order := c.store.PlaceOrder(api.FulfilmentPickup)

	assert.Equal(t, &order.ID, stream.WaitFor(api.StreamEventTypeOrderPlaced).OrderID)
	assert.Equal(t, &order.ID, stream.WaitFor(api.StreamEventTypePush).Push.OrderID)
}

func TestSignOutOnOneInstanceClosesTheStreamOnAnother(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	stream := c.peer.NewClient(c.store.AsRetailer.Session.AccessToken).OpenStream()

	signOut(c.store.AsRetailer)

	stream.WaitUntilClosed()
}

func TestRedisMessageHoldsNoPersonalDataOrPushToken(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	subscription := c.primary.Redis.Subscribe(t.Context(), c.getChannel())
	defer subscription.Close()
	_, err := subscription.Receive(t.Context())
	require.NoError(t, err)

	order := c.store.PlaceOrder(api.FulfilmentDelivery)

	received, err := subscription.ReceiveMessage(t.Context())
	require.NoError(t, err)
	var message live.Message
	require.NoError(t, json.Unmarshal([]byte(received.Payload), &message))
	require.Equal(t, order.Revision, message.Revision)
	assert.NotRegexp(t, "Amira|Harbour Road|Ring twice|push-token|@", received.Payload)
}

func TestWithRedisStoppedTheNextPingMakesTheOtherInstanceResync(t *testing.T) {
	t.Parallel()
	c, redis := startClusterWithOwnRedis(t)
	stream := c.retailerOnPeer.OpenStream()
	redis.Close()
	order := c.store.PlaceOrder(api.FulfilmentPickup)

	c.peer.AdvanceClock(5 * time.Second)

	assert.Equal(t, order.Revision, stream.WaitFor(api.StreamEventTypeResync).Revision)
	pendingOrders := apitest.Decode[api.OrderPage](c.retailerOnPeer.Get("/orders?tab=pending")).Items
	require.Len(t, pendingOrders, 1)
	assert.Equal(t, order.ID, pendingOrders[0].ID)
}

func TestWithRedisStoppedAnOrderIsStillCancelledAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	c, redis := startClusterWithOwnRedis(t)
	redis.Close()
	order := c.store.PlaceOrder(api.FulfilmentPickup)

	c.peer.AdvanceClock(5 * time.Minute)

	assert.Equal(t, api.OrderStatusCancelled, c.store.GetOrder(order.ID).Status)
}

func TestWithRedisStoppedTheNextPingClosesAnEndedSessionsStream(t *testing.T) {
	t.Parallel()
	c, redis := startClusterWithOwnRedis(t)
	stream := c.peer.NewClient(c.store.AsRetailer.Session.AccessToken).OpenStream()
	redis.Close()
	signOut(c.store.AsRetailer)

	c.peer.AdvanceClock(5 * time.Second)

	stream.WaitUntilClosed()
}

func TestFanOutResumesAfterRedisRestarts(t *testing.T) {
	t.Parallel()
	c, redis := startClusterWithOwnRedis(t)
	stream := c.retailerOnPeer.OpenStream()
	redis.Close()
	require.NoError(t, redis.Restart())
	c.waitUntilSubscribed(t)

	order := c.store.PlaceOrder(api.FulfilmentPickup)

	assert.Equal(t, &order.ID, stream.WaitFor(api.StreamEventTypeOrderPlaced).OrderID)
}
