// Package wearer reads and locks the row that all data of a circle refers to.
package wearer

import (
	"context"
	"fmt"
	"regexp"
	"strings"
	"sync"
	"time"
	_ "time/tzdata" // Time zones must not depend on the files of the host.

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/wearer/wearerdb"
)

// Wearer is a row of wearers. WatchIMEI, PairedAt and LastReportAt are nil without a watch.
type Wearer wearerdb.GetWearerRow

// Get returns the wearer, or a not_found error.
func Get(ctx context.Context, db postgres.Querier, id uuid.UUID) (Wearer, error) {
	row, err := wearerdb.New(db).GetWearer(ctx, id)
	return Wearer(row), convertLookupError(err)
}

// Lock is Get with a row lock. Every change to a circle takes this lock before any other.
func Lock(ctx context.Context, tx *postgres.Tx, id uuid.UUID) (Wearer, error) {
	row, err := wearerdb.New(tx).LockWearer(ctx, id)
	return Wearer(row), convertLookupError(err)
}

// RecordContact locks the wearer of a watch and moves the last report time forward to recordTime,
// which must not be in the future. It fails with watch_not_paired for an unknown imei.
func RecordContact(ctx context.Context, tx *postgres.Tx, imei string, recordTime time.Time) (Wearer, error) {
	row, err := wearerdb.New(tx).RecordContact(ctx, wearerdb.RecordContactParams{IMEI: imei, RecordTime: recordTime})
	if postgres.IsNoRows(err) {
		return Wearer{}, NewNotPairedError(imei)
	}
	return Wearer(row), convertLookupError(err)
}

// NewNotPairedError is the answer to a record from a watch without a wearer.
func NewNotPairedError(imei string) error {
	return apperror.New(api.ErrorCodeWatchNotPaired, "no wearer is paired with IMEI %s", imei)
}

// titleOrInitial matches a name whose first word does not identify the person.
var titleOrInitial = regexp.MustCompile(`(?i)^(dr|mr|mrs|ms|miss|mx|prof|rev|\pL)\.?\s`)

// GetFirstName returns the first word of name, or all of a name such as "Dr. Patel".
func GetFirstName(name string) string {
	words := strings.Fields(name)
	if len(words) == 0 || titleOrInitial.MatchString(name) {
		return name
	}
	return words[0]
}

// LoadLocation returns the time zone of the wearer.
func (w Wearer) LoadLocation() (*time.Location, error) {
	return LoadLocation(w.TimeZone)
}

var locationsByName sync.Map

// LoadLocation is time.LoadLocation with a cache, because that reads and parses a file on each call.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err == nil {
		locationsByName.Store(name, location)
	}
	return location, err
}

func convertLookupError(err error) error {
	if postgres.IsNoRows(err) {
		return apperror.NewNotFound()
	}
	if err != nil {
		return fmt.Errorf("read wearer: %w", err)
	}
	return nil
}
