package main

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"kinbell.app/server/dev/apiclient"
	"kinbell.app/server/dev/loadtest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/push"
)

const (
	maxAttempts           = 150
	retryDelay            = 200 * time.Millisecond
	maxConcurrentRequests = 300

	// Every nth SOS is posted to both instances at once, acknowledged, or also resolved.
	duplicateStride   = 10
	acknowledgeStride = 4
	resolveStride     = 8
)

var errInstanceDown = errors.New("the instance is down")

// sosResult is what the server answered about the SOS of one watch.
type sosResult struct {
	// alertIDs has one entry for each accepted post.
	alertIDs []uuid.UUID
	// handlerIDs are the members whose acknowledgement succeeded.
	handlerIDs     []uuid.UUID
	isAcknowledged bool
	isResolved     bool
}

type telemetryRecord struct {
	wearerID   uuid.UUID
	recordType api.WatchRecordType
	at         time.Time
}

// traffic acts as the gateway and the members. Read its results only after run has returned.
type traffic struct {
	instances  *cluster
	size       profile
	retryCount atomic.Int64

	mutex      sync.Mutex
	sosResults []sosResult
	telemetry  []telemetryRecord
	// failures are requests that were refused, or that ran out of attempts.
	failures []string
}

func newTraffic(instances *cluster, size profile) *traffic {
	return &traffic{instances: instances, size: size, sosResults: make([]sosResult, size.sosCount)}
}

func (t *traffic) run(ctx context.Context) {
	var streams, responders sync.WaitGroup
	streams.Go(func() { t.sendPaced(ctx, t.size.telemetryCount, func(index int) { t.postTelemetry(ctx, index) }) })
	streams.Go(func() {
		t.sendPaced(ctx, t.size.sosCount, func(index int) {
			watch := loadtest.GetWatch(index)
			if alertIDs := t.postSOS(ctx, watch); len(alertIDs) > 0 && index%acknowledgeStride == 0 {
				responders.Go(func() { t.respondToAlert(ctx, watch, alertIDs[0]) })
			}
		})
	})
	streams.Wait()
	responders.Wait()
}

// sendPaced spreads count calls of send evenly over the duration of the run.
func (t *traffic) sendPaced(ctx context.Context, count int, send func(index int)) {
	var calls errgroup.Group
	calls.SetLimit(maxConcurrentRequests)
	startTime, interval := time.Now(), t.size.duration/time.Duration(count)
	for index := 0; index < count && loadtest.Sleep(ctx, time.Until(startTime.Add(time.Duration(index)*interval))); index++ {
		calls.Go(func() error {
			send(index)
			return nil
		})
	}
	_ = calls.Wait()
}

// sendWithRetries alternates between the instances, starting at the one that number selects.
func (t *traffic) sendWithRetries(ctx context.Context, number int, send func(process *loadtest.Process) error) error {
	for attempt := 1; ; attempt++ {
		err := errInstanceDown
		if process := t.instances.getProcess(number + attempt); process != nil {
			err = send(process)
		}
		if !apiclient.IsRetryable(err) || attempt == maxAttempts || !loadtest.Sleep(ctx, retryDelay) {
			return err
		}
		t.retryCount.Add(1)
	}
}

// recordOutcome calls recordSuccess under the mutex if err is nil.
func (t *traffic) recordOutcome(err error, recordSuccess func()) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if err != nil {
		t.failures = append(t.failures, err.Error())
		return
	}
	recordSuccess()
}

func (t *traffic) postRecord(ctx context.Context, number int, imei string, recordType api.WatchRecordType, payload any) (result api.WatchRecordResult, err error) {
	err = t.sendWithRetries(ctx, number, func(process *loadtest.Process) error {
		result, err = process.GetGatewayClient().PostRecord(ctx, imei, recordType, payload)
		return err
	})
	return result, err
}

func (t *traffic) postSOS(ctx context.Context, watch loadtest.Watch) []uuid.UUID {
	payload, sos := apiclient.JSON{"kind": "emergency", "at": time.Now()}, &t.sosResults[watch.Index]
	postCount := 1
	if watch.Index%duplicateStride == 0 {
		postCount = instanceCount
	}
	var posts sync.WaitGroup
	for postIndex := range postCount {
		posts.Go(func() {
			result, err := t.postRecord(ctx, watch.Index+postIndex, watch.IMEI, api.WatchRecordTypeSos, payload)
			t.recordOutcome(err, func() { sos.alertIDs = append(sos.alertIDs, *result.AlertID) })
		})
	}
	posts.Wait()
	return sos.alertIDs
}

// postTelemetry posts for the watch whose SOS is due at the same time, so that both contend for its row.
func (t *traffic) postTelemetry(ctx context.Context, index int) {
	watch := loadtest.GetWatch(index * t.size.sosCount / t.size.telemetryCount)
	record := telemetryRecord{watch.WearerID, api.WatchRecordTypeVitals, time.Now().Add(-time.Second).Truncate(time.Microsecond)}
	payload := apiclient.BuildVitalsPayload(80, false, record.at)
	if index%2 == 1 {
		record.recordType, payload = api.WatchRecordTypeLocation, apiclient.BuildLocationPayload(41.9, -87.6, record.at)
	}
	_, err := t.postRecord(ctx, index, watch.IMEI, record.recordType, payload)
	t.recordOutcome(err, func() { t.telemetry = append(t.telemetry, record) })
}

// respondToAlert makes all members acknowledge at once. It first waits until all were notified,
// because an acknowledgement cancels the pushes that the run checks for.
func (t *traffic) respondToAlert(ctx context.Context, watch loadtest.Watch, alertID uuid.UUID) {
	isNotified := func() bool { return len(t.listUnnotifiedTokens(watch, alertID)) == 0 }
	if !loadtest.WaitUntil(ctx, t.size.settleTimeout, retryDelay, isNotified) {
		return
	}
	postAction := func(memberIndex int, action string) error {
		return t.sendWithRetries(ctx, memberIndex, func(process *loadtest.Process) error {
			client := process.CreateMemberClient(watch.GetMember(memberIndex))
			return client.Request(ctx, http.MethodPost, "/alerts/"+alertID.String()+action, apiclient.JSON{}, nil)
		})
	}
	sos := &t.sosResults[watch.Index]
	sos.isAcknowledged = true
	var acknowledgements sync.WaitGroup
	for memberIndex := range loadtest.MembersPerWatch {
		acknowledgements.Go(func() {
			if err := postAction(memberIndex, "/ack"); !apiclient.HasCode(err, api.ErrorCodeAlreadyHandled) {
				t.recordOutcome(err, func() { sos.handlerIDs = append(sos.handlerIDs, watch.GetMember(memberIndex).UserID) })
			}
		})
	}
	acknowledgements.Wait()
	if watch.Index%resolveStride == 0 {
		err := postAction(0, "/resolve")
		if apiclient.HasCode(err, api.ErrorCodeAlertResolved) {
			// An earlier attempt committed, and its response was lost.
			err = nil
		}
		t.recordOutcome(err, func() { sos.isResolved = true })
	}
}

// listUnnotifiedTokens returns the devices for which the relay accepted neither a first push nor a reminder.
func (t *traffic) listUnnotifiedTokens(watch loadtest.Watch, alertID uuid.UUID) []string {
	accepted := t.instances.environment.Relay.ListPushes(alertID)
	var tokens []string
	for memberIndex := range loadtest.MembersPerWatch {
		token := watch.GetMember(memberIndex).PushToken
		isNotified := slices.ContainsFunc(accepted, func(sent loadtest.Push) bool {
			return sent.Token == token && (sent.Data.Type == push.TypeAlertNew || sent.Data.Type == push.TypeAlertReminder)
		})
		if !isNotified {
			tokens = append(tokens, token)
		}
	}
	return tokens
}
