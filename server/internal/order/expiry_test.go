package order_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/internal/apitest"
)

// raceAccepts sends 20 accepts at once while competitor runs, and counts the responses by HTTP status.
func raceAccepts(store *apitest.Store, order api.Order, competitor func()) map[int]int {
	statuses := make([]int, 20)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = store.AsRetailer.Transition(order, api.OrderStatusAccepted).Status })
	}
	competitor()
	group.Wait()

	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}

func TestConcurrentAcceptsHaveOneWinner(t *testing.T) {
	_, store := startStore(t)
	order := store.PlaceOrder(api.FulfilmentPickup)

	counts := raceAccepts(store, order, func() {})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 19}, counts)
	assert.Len(t, store.GetOrder(order.ID).Events, 2)
}

func TestAcceptsRacingTheAutoCancelHaveOneWinnerAndOneEvent(t *testing.T) {
	server, store := startStore(t)
	order := store.PlaceOrder(api.FulfilmentPickup)
	server.AdvanceClock(5*time.Minute - time.Millisecond)

	counts := raceAccepts(store, order, func() { server.AdvanceClock(time.Millisecond) })

	expectedCounts := map[api.OrderStatus]map[int]int{
		"accepted":  {http.StatusOK: 1, http.StatusConflict: 19},
		"cancelled": {http.StatusConflict: 20},
	}
	order = store.GetOrder(order.ID)
	assert.Equal(t, expectedCounts[order.Status], counts)
	assert.Len(t, order.Events, 2)
}

func TestAcceptJustBeforeAcceptBySucceeds(t *testing.T) {
	server, store := startStore(t)
	order := store.PlaceOrder(api.FulfilmentPickup)
	server.AdvanceClock(5*time.Minute - time.Millisecond)

	assert.Equal(t, http.StatusOK, store.AsRetailer.Transition(order, api.OrderStatusAccepted).Status)
}

func TestAcceptAtAcceptByCancelsTheOrderBeforeAnyJobHasRun(t *testing.T) {
	server, store := startStore(t)
	order := store.PlaceOrder(api.FulfilmentPickup)
	server.Clock.Advance(5 * time.Minute)

	store.AsRetailer.Transition(order, api.OrderStatusAccepted).RequireError(http.StatusConflict, "status_changed")

	assert.Equal(t, new(api.CancelReasonCodeMissed), store.GetOrder(order.ID).CancelReasonCode)
}

func TestAcceptedOrderDoesNotExpire(t *testing.T) {
	server, store := startStore(t)
	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusAccepted)

	server.AdvanceClock(time.Hour)

	assert.Equal(t, api.OrderStatusAccepted, store.GetOrder(order.ID).Status)
}

func TestScheduledTaskCancelsTheOrderWithoutThePeriodicJob(t *testing.T) {
	server, store := startStore(t)
	order := store.PlaceOrder(api.FulfilmentPickup)
	inspector := asynq.NewInspectorFromRedisClient(server.Redis)
	queueName, taskID := server.Config.RedisNamespace, "order:expire:"+order.ID.String()
	require.EventuallyWithT(t, func(t *assert.CollectT) {
		task, err := inspector.GetTaskInfo(queueName, taskID)
		require.NoError(t, err)
		assert.Equal(t, asynq.TaskStateScheduled, task.State)
	}, 20*time.Second, 20*time.Millisecond)
	stream := store.AsRetailer.OpenStream()
	server.Clock.Advance(5 * time.Minute)

	// asynq reads the real clock, so the test makes the task due.
	require.NoError(t, inspector.RunTask(queueName, taskID))

	stream.WaitFor(api.StreamEventTypeOrderChanged)
	assert.Equal(t, new(api.CancelReasonCodeMissed), store.GetOrder(order.ID).CancelReasonCode)
}
