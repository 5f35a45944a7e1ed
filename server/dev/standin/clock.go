package standin

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// OffsetClock runs at real speed, shifted by an offset. Its tickers and timers are real.
type OffsetClock struct {
	clockwork.Clock
	offset atomic.Int64
}

// NewOffsetClock returns a clock that shows the real time.
func NewOffsetClock() *OffsetClock {
	return &OffsetClock{Clock: clockwork.NewRealClock()}
}

// Now returns the real time plus the offset.
func (c *OffsetClock) Now() time.Time {
	return time.Now().Round(0).Add(time.Duration(c.offset.Load()))
}

// Since returns the time from instant until Now.
func (c *OffsetClock) Since(instant time.Time) time.Duration {
	return c.Now().Sub(instant)
}

// Until returns the time from Now until instant.
func (c *OffsetClock) Until(instant time.Time) time.Duration {
	return instant.Sub(c.Now())
}

// Advance moves the clock by duration.
func (c *OffsetClock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// SetTime makes the clock run on from instant.
func (c *OffsetClock) SetTime(instant time.Time) {
	c.offset.Store(int64(time.Until(instant)))
}

// GetOffset returns how far the clock is ahead of the real time.
func (c *OffsetClock) GetOffset() time.Duration {
	return time.Duration(c.offset.Load())
}

// SetOffset puts the clock offset ahead of the real time.
func (c *OffsetClock) SetOffset(offset time.Duration) {
	c.offset.Store(int64(offset))
}
