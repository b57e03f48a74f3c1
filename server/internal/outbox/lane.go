package outbox

import (
	"sync"
	"sync/atomic"
	"time"

	"kinbell.app/server/internal/postgres"
)

// Lane is a group of workers. A backlog or a slow receiver in one lane does not delay another.
type Lane string

// LaneAlert carries no reminders, so that even those cannot delay a new SOS.
const (
	LaneAlert         Lane = "alert"
	LaneAlertFollowUp Lane = "alert_follow_up"
	LanePush          Lane = "push"
	LaneMail          Lane = "mail"
	LaneCommand       Lane = "command"
)

// leaseMargin is the time that a lease leaves for recording the result of an attempt.
const leaseMargin = 2 * time.Second

type lane struct {
	name Lane
	db   *postgres.DB
	// concurrency is a soft limit: transactions that commit together can each see free capacity.
	concurrency int
	sendTimeout time.Duration

	claimRequests chan struct{}
	claimMutex    sync.Mutex
	// hasBacklog is true if the last claim may have left due jobs behind.
	hasBacklog atomic.Bool

	activeChanged *sync.Cond
	activeCount   int
}

func newLanes(db, alertDB *postgres.DB) map[Lane]*lane {
	lanes := map[Lane]*lane{
		LaneAlert:         {db: alertDB, concurrency: 256, sendTimeout: 4 * time.Second},
		LaneAlertFollowUp: {db: db, concurrency: 64, sendTimeout: 4 * time.Second},
		LanePush:          {db: db, concurrency: 16, sendTimeout: 10 * time.Second},
		LaneMail:          {db: db, concurrency: 16, sendTimeout: 20 * time.Second},
		LaneCommand:       {db: db, concurrency: 32, sendTimeout: 5 * time.Second},
	}
	for name, lane := range lanes {
		lane.name = name
		lane.claimRequests = make(chan struct{}, 1)
		lane.activeChanged = sync.NewCond(&sync.Mutex{})
	}
	return lanes
}

func (l *lane) getLeaseDuration() time.Duration {
	return l.sendTimeout + leaseMargin
}

func (l *lane) getFreeCapacity() int {
	l.activeChanged.L.Lock()
	defer l.activeChanged.L.Unlock()
	return l.concurrency - l.activeCount
}

func (l *lane) addActive(delta int) {
	l.activeChanged.L.Lock()
	defer l.activeChanged.L.Unlock()
	l.activeCount += delta
	l.activeChanged.Broadcast()
}

func (l *lane) waitUntilIdle() {
	l.activeChanged.L.Lock()
	defer l.activeChanged.L.Unlock()
	for l.activeCount > 0 {
		l.activeChanged.Wait()
	}
}

func (l *lane) requestClaim() {
	select {
	case l.claimRequests <- struct{}{}:
	default:
	}
}
