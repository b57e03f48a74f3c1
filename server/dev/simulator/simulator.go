// Package simulator acts as watches and their gateway, and serves the page that controls them.
package simulator

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math/rand/v2"
	"slices"
	"sync"
	"time"

	"kinbell.app/server/dev/apiclient"
	"kinbell.app/server/dev/devdb"
	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/clock"
)

const (
	stateKey       = "simulatorWatches"
	reportInterval = time.Minute
	maxWatchCount  = 20
)

var errUnknownWatch = errors.New("the simulator has no watch with this IMEI")

// Simulator holds the watches that AddWatch created. It ignores the commands for all others.
type Simulator struct {
	gateway apiclient.Client
	clock   clock.Clock
	state   devdb.State

	mutex   sync.Mutex
	watches []Watch
}

// Load restores the watches of earlier runs.
func Load(ctx context.Context, gateway apiclient.Client, clock clock.Clock, state devdb.State) (*Simulator, error) {
	s := &Simulator{gateway: gateway, clock: clock, state: state}
	return s, state.Load(ctx, stateKey, &s.watches)
}

// AddWatch turns on a new watch, which asks for a pairing code.
func (s *Simulator) AddWatch(ctx context.Context) (Watch, error) {
	imei := fake.CreateIMEI(rand.IntN(1e12))
	s.mutex.Lock()
	isFull := len(s.watches) >= maxWatchCount
	if !isFull {
		s.watches = append(s.watches, Watch{IMEI: imei, Settings: defaultSettings})
	}
	s.mutex.Unlock()
	if isFull {
		return Watch{}, fmt.Errorf("the simulator holds at most %d watches", maxWatchCount)
	}
	if err := s.RequestPairingCode(ctx, imei); err != nil {
		return Watch{}, err
	}
	return s.GetWatch(imei)
}

// ListWatches returns the watches, oldest first.
func (s *Simulator) ListWatches() []Watch {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.watches)
}

// GetWatch returns the current state of a watch.
func (s *Simulator) GetWatch(imei string) (Watch, error) {
	for _, watch := range s.ListWatches() {
		if watch.IMEI == imei {
			return watch, nil
		}
	}
	return Watch{}, errUnknownWatch
}

// updateWatch changes a watch and saves all of them.
func (s *Simulator) updateWatch(ctx context.Context, imei string, update func(watch *Watch)) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	index := slices.IndexFunc(s.watches, func(watch Watch) bool { return watch.IMEI == imei })
	if index < 0 {
		return errUnknownWatch
	}
	// The copies that ListWatches returned share these slices.
	watch := &s.watches[index]
	watch.Messages, watch.DoneTaskKeys = slices.Clone(watch.Messages), slices.Clone(watch.DoneTaskKeys)
	update(watch)
	return s.state.Save(ctx, stateKey, s.watches)
}

// Run sends the automatic reports at once and then every minute, until ctx is done.
func (s *Simulator) Run(ctx context.Context) {
	ticker := time.NewTicker(reportInterval)
	defer ticker.Stop()
	for {
		s.SendAutomaticReports(ctx)
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

// SendAutomaticReports reports once for each watch that has them turned on.
func (s *Simulator) SendAutomaticReports(ctx context.Context) {
	for _, watch := range s.ListWatches() {
		if !watch.Settings.ReportsAutomatically {
			continue
		}
		if err := s.sendReports(ctx, watch); err != nil && ctx.Err() == nil {
			slog.Warn("automatic report failed", "imei", watch.IMEI, "error", err)
		}
	}
}

func (s *Simulator) sendReports(ctx context.Context, watch Watch) error {
	if !watch.IsPaired() {
		if err := s.RequestPairingCode(ctx, watch.IMEI); !apiclient.HasCode(err, api.ErrorCodeWatchAlreadyPaired) {
			return err
		}
		// confirmPairing is still queued.
		return nil
	}
	return errors.Join(
		s.updateWatch(ctx, watch.IMEI, func(watch *Watch) { watch.Settings.advanceBattery() }),
		s.PostVitals(ctx, watch.IMEI),
		s.PostLocation(ctx, watch.IMEI),
	)
}
