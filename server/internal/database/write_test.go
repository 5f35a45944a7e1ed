package database_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
)

// startBlockedWrites locks the store, starts writeCount writes that wait for the lock, and returns a function that lets them run.
func startBlockedWrites(t *testing.T, server *apitest.Server, store *apitest.Store, writeCount int, write func()) (finishWrites func()) {
	t.Helper()
	lock, err := server.Owner.Begin(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = lock.Rollback(context.Background()) })
	_, err = lock.Exec(t.Context(), "SELECT FROM stores WHERE id = $1 FOR UPDATE", store.ID)
	require.NoError(t, err)

	var writes sync.WaitGroup
	for range writeCount {
		writes.Go(write)
	}
	require.Eventually(t, func() bool {
		return apitest.QueryValue[int](server,
			"SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND pg_blocking_pids(pid) <> '{}'") >= min(writeCount, 2)
	}, 30*time.Second, 5*time.Millisecond)
	return func() {
		assert.NoError(t, lock.Commit(t.Context()))
		writes.Wait()
	}
}

func TestWritesWaitingForOneStoreLeaveConnectionsForAnother(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	lockedStore, otherStore := server.CreateStore(fixture.Options{}), server.CreateStore(fixture.Options{})
	writeNothing := func(ctx context.Context, store *apitest.Store) error {
		_, err := database.WriteStore(ctx, server.Database, database.NewSystemCaller(store.ID), func(*database.Tx) (any, error) { return nil, nil })
		return err
	}
	defer startBlockedWrites(t, server, lockedStore, 20, func() { assert.NoError(t, writeNothing(t.Context(), lockedStore)) })()
	ctx, cancel := context.WithTimeout(t.Context(), 30*time.Second)
	defer cancel()

	assert.NoError(t, writeNothing(ctx, otherStore))
}

func TestLoadSeesWhatWasCommittedWhileItsWriteWaitedForTheLock(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	store := server.CreateStore(fixture.Options{})
	orderID := store.PlaceOrder(api.FulfilmentPickup).ID
	var order db.Order
	load := database.Load{Role: database.RoleSystem, Reads: []database.Read{func(queries *db.Queries) (err error) {
		order, err = queries.GetOrder(t.Context(), orderID)
		return err
	}}}
	finishWrites := startBlockedWrites(t, server, store, 1, func() {
		_, err := database.LoadAndWriteStore(t.Context(), server.Database, database.NewSystemCaller(store.ID), load,
			func(*database.Tx) (any, error) { return nil, nil })
		assert.NoError(t, err)
	})

	server.Exec("UPDATE orders SET delivery_note = 'Ring twice' WHERE id = $1", orderID)
	finishWrites()

	assert.Equal(t, "Ring twice", order.DeliveryNote)
}
