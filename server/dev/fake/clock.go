// Package fake holds the test doubles that the dev server and the tests pass to the app.
package fake

import (
	"sync/atomic"
	"time"
)

// Clock adds an adjustable offset to a time source.
type Clock struct {
	readSource func() time.Time
	offset     atomic.Int64
}

// NewRunningClock follows the system clock.
func NewRunningClock() *Clock {
	return &Clock{readSource: time.Now}
}

// NewStoppedClock moves only when it is advanced.
func NewStoppedClock(start time.Time) *Clock {
	return &Clock{readSource: func() time.Time { return start }}
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	return c.readSource().Add(time.Duration(c.offset.Load())).UTC().Truncate(time.Microsecond)
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// GetOffset returns the sum of all advances.
func (c *Clock) GetOffset() time.Duration {
	return time.Duration(c.offset.Load())
}
