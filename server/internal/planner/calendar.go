package planner

import (
	"time"

	"kinbell.app/server/internal/apperror"
)

// A date is a time.Time at midnight UTC, which is also how pgx reads and writes the date type.

const (
	day         = 24 * time.Hour
	clockLayout = "15:04"
)

var (
	minDate = time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC)
	maxDate = time.Date(2099, time.December, 31, 0, 0, 0, 0, time.UTC)
)

// parseDate reads the date field of a request or record.
func parseDate(text string) (time.Time, error) {
	date, err := time.Parse(time.DateOnly, text)
	if err != nil || date.Before(minDate) || date.After(maxDate) {
		return date, apperror.NewInvalidField("date", "must be a YYYY-MM-DD date from %s to %s, got %.40q", formatDate(minDate), formatDate(maxDate), text)
	}
	return date, nil
}

func formatDate(date time.Time) string {
	return date.Format(time.DateOnly)
}

func getLocalDate(instant time.Time, location *time.Location) time.Time {
	return getWallClock(instant, location).Truncate(day)
}

// getWallClock returns the UTC time that reads the same as instant does in location.
func getWallClock(instant time.Time, location *time.Location) time.Time {
	return instant.UTC().Add(getUTCOffset(instant, location))
}

func getUTCOffset(instant time.Time, location *time.Location) time.Duration {
	_, seconds := instant.In(location).Zone()
	return time.Duration(seconds) * time.Second
}

// resolveWallClock returns the first minute at which the clocks of location read wallClock or later:
// the first instance of a repeated time, and the end of the gap for a skipped one. time.Date
// guarantees neither.
func resolveWallClock(wallClock time.Time, location *time.Location) time.Time {
	maxOffset := max(getUTCOffset(wallClock.Add(-day), location), getUTCOffset(wallClock.Add(day), location))
	instant := wallClock.Add(-maxOffset)
	for getWallClock(instant, location).Before(wallClock) {
		instant = instant.Add(time.Minute)
	}
	return instant
}

func getLaterTime(first, second time.Time) time.Time {
	if first.After(second) {
		return first
	}
	return second
}
