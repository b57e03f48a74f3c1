package main

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"kinbell.app/server/dev/loadtest"
	"kinbell.app/server/internal/push"
)

const (
	// normalRelayDelay keeps some pushes in flight at any time.
	normalRelayDelay = 30 * time.Millisecond
	// stallDelay is longer than the send timeout of an alert push.
	stallDelay = 10 * time.Second
	// relayOutageDuration covers the three attempts of a push that is queued when the outage starts.
	relayOutageDuration = 4 * time.Second
	shortFaultDuration  = 500 * time.Millisecond
	minFaultInterval    = 400 * time.Millisecond
)

// pushKey identifies a push, because each device is in one circle and each circle has one alert.
type pushKey struct {
	token    string
	pushType push.Type
}

type faultInjector struct {
	instances        *cluster
	maxFaultsPerPush int
	// faultCounts is guarded by the relay, which calls its Behavior for one push at a time.
	faultCounts map[pushKey]int
}

type fault struct {
	name   string
	inject func(ctx context.Context) error
}

// injectFaults repeats a cycle of faults for size.duration, and completes the cycle at least once.
func injectFaults(ctx context.Context, instances *cluster, size profile) error {
	f := &faultInjector{instances: instances, maxFaultsPerPush: size.maxFaultsPerPush, faultCounts: map[pushKey]int{}}
	faults := []fault{
		{"SIGKILL instance 0 with pushes in flight", func(ctx context.Context) error { return f.restartInstances(ctx, 0) }},
		{"cut the database connections of instance 1", func(ctx context.Context) error { return f.cutDatabase(ctx, 1) }},
		{"relay answers 503", func(ctx context.Context) error { return f.disruptRelay(ctx, 0, relayOutageDuration) }},
		{"SIGKILL instance 1 with pushes in flight", func(ctx context.Context) error { return f.restartInstances(ctx, 1) }},
		{"cut the database connections of both instances", func(ctx context.Context) error { return f.cutDatabase(ctx, 0, 1) }},
		{"relay stalls", func(ctx context.Context) error { return f.disruptRelay(ctx, stallDelay, time.Second) }},
		{"SIGKILL both instances with pushes in flight", func(ctx context.Context) error { return f.restartInstances(ctx, 0, 1) }},
	}
	instances.environment.Relay.SetDelay(normalRelayDelay)
	random := rand.New(rand.NewPCG(1, 2))
	startTime := time.Now()
	for index := 0; index < len(faults) || time.Since(startTime) < size.duration; index++ {
		loadtest.Sleep(ctx, minFaultInterval+time.Duration(random.Int64N(int64(time.Second))))
		next := faults[index%len(faults)]
		fmt.Printf("%6.1f s  %s\n", time.Since(startTime).Seconds(), next.name)
		if err := next.inject(ctx); err != nil {
			return fmt.Errorf("%s: %w", next.name, err)
		}
	}
	return nil
}

// restartInstances first stalls the relay, so that the killed instances certainly hold leases.
func (f *faultInjector) restartInstances(ctx context.Context, indexes ...int) error {
	if err := f.disruptRelay(ctx, stallDelay, shortFaultDuration); err != nil {
		return err
	}
	for _, index := range indexes {
		if err := f.instances.killInstance(index); err != nil {
			return err
		}
	}
	for _, index := range indexes {
		if err := f.instances.startInstance(ctx, index); err != nil {
			return err
		}
	}
	return nil
}

// cutDatabase closes the pools' and the listener's connections, and briefly refuses new ones.
func (f *faultInjector) cutDatabase(ctx context.Context, indexes ...int) error {
	for _, index := range indexes {
		f.instances.proxies[index].cut()
		defer f.instances.proxies[index].restore()
	}
	loadtest.Sleep(ctx, shortFaultDuration)
	return ctx.Err()
}

// disruptRelay makes the relay refuse, after delay, the pushes that arrive within duration.
func (f *faultInjector) disruptRelay(ctx context.Context, delay, duration time.Duration) error {
	relay := f.instances.environment.Relay
	relay.SetBehavior(func(received loadtest.Push) (time.Duration, bool) {
		key := pushKey{token: received.Token, pushType: received.Data.Type}
		if f.faultCounts[key] >= f.maxFaultsPerPush {
			return normalRelayDelay, true
		}
		f.faultCounts[key]++
		return delay, false
	})
	defer relay.SetDelay(normalRelayDelay)
	loadtest.Sleep(ctx, duration)
	return ctx.Err()
}
