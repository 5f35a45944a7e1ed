package database

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func acquireSlots(t *testing.T, limiter *storeLimiter, storeID uuid.UUID) (releaseSlots func()) {
	t.Helper()
	releaseFirst, err := limiter.acquireSlot(t.Context(), storeID)
	require.NoError(t, err)
	releaseSecond, err := limiter.acquireSlot(t.Context(), storeID)
	require.NoError(t, err)
	return func() {
		releaseFirst()
		releaseSecond()
	}
}

func TestThirdWriteOfAStoreWaitsForASlot(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter, storeID := newStoreLimiter(), uuid.New()
		time.AfterFunc(time.Second, acquireSlots(t, limiter, storeID))
		startTime := time.Now()

		_, err := limiter.acquireSlot(t.Context(), storeID)

		require.NoError(t, err)
		assert.Equal(t, time.Second, time.Since(startTime))
	})
}

func TestLimiterForgetsAStoreWithoutWrites(t *testing.T) {
	limiter, storeID := newStoreLimiter(), uuid.New()
	releaseSlots := acquireSlots(t, limiter, storeID)
	cancelledCtx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := limiter.acquireSlot(cancelledCtx, storeID)
	releaseSlots()

	require.ErrorIs(t, err, context.Canceled)
	assert.Empty(t, limiter.semaphores)
}
