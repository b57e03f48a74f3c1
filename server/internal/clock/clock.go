// Package clock provides the time source of the server.
package clock

import "time"

// Clock is the only source of the current time for rules and SQL parameters.
type Clock interface {
	// Now returns UTC with the microsecond precision of PostgreSQL.
	Now() time.Time
}

// System reads the operating system's clock.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
