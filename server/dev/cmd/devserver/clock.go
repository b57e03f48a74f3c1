package main

import (
	"context"
	"time"
)

const clockOffsetKey = "clockOffsetNanoseconds"

// restoreClock applies the advances of earlier runs, so that time never goes backward for a database.
func (s *devServer) restoreClock(ctx context.Context) error {
	if err := s.state.createTable(ctx); err != nil {
		return err
	}
	var offset int64
	if err := s.state.load(ctx, clockOffsetKey, &offset); err != nil {
		return err
	}
	s.clock.Advance(time.Duration(offset))
	return nil
}

func (s *devServer) advanceClock(ctx context.Context, duration time.Duration) error {
	s.clockMutex.Lock()
	defer s.clockMutex.Unlock()
	// Sends in progress finish first, or their leases would expire and they would be sent twice.
	if err := s.app.DrainOutbox(ctx); err != nil {
		return err
	}
	if err := s.state.save(ctx, clockOffsetKey, int64(s.clock.GetOffset()+duration)); err != nil {
		return err
	}
	s.clock.Advance(duration)
	return s.app.RunDueJobs(ctx)
}
