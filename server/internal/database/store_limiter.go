package database

import (
	"context"
	"sync"

	"github.com/google/uuid"
)

// maxConnectionsPerStore admits the write that holds the store's lock, and the next one.
const maxConnectionsPerStore = 2

// storeLimiter makes a store's further writes wait without a connection, so that they cannot exhaust the pool.
type storeLimiter struct {
	mutex      sync.Mutex
	semaphores map[uuid.UUID]*storeSemaphore
}

type storeSemaphore struct {
	slots          chan struct{}
	referenceCount int
}

func newStoreLimiter() *storeLimiter {
	return &storeLimiter{semaphores: map[uuid.UUID]*storeSemaphore{}}
}

// acquireSlot waits until the store has a free slot, or until ctx ends.
func (l *storeLimiter) acquireSlot(ctx context.Context, storeID uuid.UUID) (releaseSlot func(), err error) {
	semaphore := l.addReference(storeID)
	select {
	case semaphore.slots <- struct{}{}:
		return func() {
			<-semaphore.slots
			l.removeReference(storeID)
		}, nil
	case <-ctx.Done():
		l.removeReference(storeID)
		return nil, ctx.Err()
	}
}

func (l *storeLimiter) addReference(storeID uuid.UUID) *storeSemaphore {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	semaphore := l.semaphores[storeID]
	if semaphore == nil {
		semaphore = &storeSemaphore{slots: make(chan struct{}, maxConnectionsPerStore)}
		l.semaphores[storeID] = semaphore
	}
	semaphore.referenceCount++
	return semaphore
}

func (l *storeLimiter) removeReference(storeID uuid.UUID) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	semaphore := l.semaphores[storeID]
	if semaphore.referenceCount--; semaphore.referenceCount == 0 {
		delete(l.semaphores, storeID)
	}
}
