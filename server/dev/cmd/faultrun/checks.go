package main

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinbell.app/server/dev/loadtest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/push"
)

const (
	checkInterval   = time.Second
	maxExampleCount = 3
)

type storedAlert struct {
	ID        uuid.UUID
	WearerID  uuid.UUID
	Status    api.AlertStatus
	HandlerID *uuid.UUID
}

// check is one property. It holds if it applied to something and has no violation.
type check struct {
	name       string
	itemCount  int
	violations []string
}

func (c *check) verify(isSatisfied bool, format string, arguments ...any) {
	c.itemCount++
	if !isSatisfied {
		c.violations = append(c.violations, fmt.Sprintf(format, arguments...))
	}
}

func (c check) hasFailed() bool {
	return c.itemCount == 0 || len(c.violations) > 0
}

type checker struct {
	*traffic
	observers      []*observer
	alertsByWearer map[uuid.UUID][]storedAlert
}

// runChecks repeats the checks until all hold or the settle timeout passes, and prints the last results.
func runChecks(ctx context.Context, load *traffic, observers []*observer) error {
	c := &checker{traffic: load, observers: observers}
	var checks []check
	var err error
	loadtest.WaitUntil(ctx, load.size.settleTimeout, checkInterval, func() bool {
		checks, err = c.evaluateChecks(ctx)
		return err != nil || !slices.ContainsFunc(checks, check.hasFailed)
	})
	if err != nil {
		return err
	}
	for _, result := range checks {
		verdict := "ok"
		if result.hasFailed() {
			verdict, err = "FAIL", errors.New("the fault run failed")
		}
		fmt.Printf("%-4s  %-58s %6d of %d\n", verdict, result.name, result.itemCount-len(result.violations), result.itemCount)
		for _, violation := range result.violations[:min(len(result.violations), maxExampleCount)] {
			fmt.Println("        " + violation)
		}
	}
	c.printPushCounts()
	return err
}

func (c *checker) evaluateChecks(ctx context.Context) ([]check, error) {
	rows, _ := c.instances.environment.DB.Query(ctx, "SELECT id, wearer_id, status, handled_by_user_id FROM alerts")
	alerts, alertsErr := pgx.CollectRows(rows, pgx.RowToStructByPos[storedAlert])
	c.alertsByWearer = map[uuid.UUID][]storedAlert{}
	for _, alert := range alerts {
		c.alertsByWearer[alert.WearerID] = append(c.alertsByWearer[alert.WearerID], alert)
	}
	telemetry, telemetryErr := c.checkTelemetry(ctx)
	outbox, outboxErr := c.checkOutbox(ctx, alerts)
	return []check{
		c.checkRequests(), telemetry, c.checkAlerts(), c.checkNotifications(), outbox, c.checkHandlers(), c.checkObservers(), c.checkInstancesRunning(),
	}, errors.Join(alertsErr, telemetryErr, outboxErr)
}

// getAlert returns the zero value if watch has no alert.
func (c *checker) getAlert(watch loadtest.Watch) storedAlert {
	if alerts := c.alertsByWearer[watch.WearerID]; len(alerts) > 0 {
		return alerts[0]
	}
	return storedAlert{}
}

func (c *checker) checkRequests() check {
	result := check{name: "every request succeeded within its retries", itemCount: len(c.failures) + len(c.telemetry), violations: c.failures}
	for _, sos := range c.sosResults {
		result.itemCount += len(sos.alertIDs) + len(sos.handlerIDs)
	}
	return result
}

func (c *checker) checkTelemetry(ctx context.Context) (check, error) {
	rows, _ := c.instances.environment.DB.Query(ctx,
		"SELECT wearer_id, 'vitals', reported_at FROM vitals_reports UNION ALL SELECT wearer_id, 'location', taken_at FROM location_fixes")
	var row telemetryRecord
	isStored := map[telemetryRecord]bool{}
	_, err := pgx.ForEachRow(rows, []any{&row.wearerID, &row.recordType, &row.at}, func() error {
		isStored[row] = true
		return nil
	})
	result := check{name: "every accepted vitals and location record is stored"}
	for _, record := range c.telemetry {
		// Map keys compare the location of a time too.
		record.at = record.at.UTC()
		result.verify(isStored[record], "%s record of wearer %s at %s is missing", record.recordType, record.wearerID, record.at)
	}
	return result, err
}

func (c *checker) checkAlerts() check {
	result := check{name: "every SOS is exactly one alert"}
	for index, sos := range c.sosResults {
		stored := c.alertsByWearer[loadtest.GetWatch(index).WearerID]
		answeredIDs := slices.Compact(slices.Clone(sos.alertIDs))
		isSingle := len(stored) == 1 && len(answeredIDs) == 1 && answeredIDs[0] == stored[0].ID
		result.verify(isSingle, "watch %d has %d alerts, and its posts returned %v", index, len(stored), sos.alertIDs)
	}
	return result
}

func (c *checker) checkNotifications() check {
	result := check{name: "all members got the first push or a reminder"}
	for index := range c.sosResults {
		watch := loadtest.GetWatch(index)
		alertID := c.getAlert(watch).ID
		tokens := c.listUnnotifiedTokens(watch, alertID)
		result.verify(len(tokens) == 0, "alert %s did not reach %v", alertID, tokens)
	}
	return result
}

// checkOutbox finds a first push that was abandoned, which a reminder would hide from checkNotifications.
func (c *checker) checkOutbox(ctx context.Context, alerts []storedAlert) (check, error) {
	rows, _ := c.instances.environment.DB.Query(ctx, "SELECT DISTINCT subject_id FROM outbox WHERE kind = $1", string(push.TypeAlertNew))
	alertIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	result := check{name: "no first push is left in the outbox"}
	for _, alert := range alerts {
		result.verify(!slices.Contains(alertIDs, alert.ID), "alert %s has an unfinished push", alert.ID)
	}
	return result, err
}

func (c *checker) checkHandlers() check {
	result := check{name: "concurrent acknowledgements gave one handler"}
	for index, sos := range c.sosResults {
		if !sos.isAcknowledged {
			continue
		}
		stored, expectedStatus := c.getAlert(loadtest.GetWatch(index)), api.AlertStatusAcknowledged
		if sos.isResolved {
			expectedStatus = api.AlertStatusResolved
		}
		isConsistent := len(sos.handlerIDs) == 1 && isSameUser(&sos.handlerIDs[0], stored.HandlerID) && stored.Status == expectedStatus
		result.verify(isConsistent, "alert %s is %s with handler %v, and %v got status 200", stored.ID, stored.Status, stored.HandlerID, sos.handlerIDs)
	}
	return result
}

func (c *checker) checkObservers() check {
	result := check{name: "reconnected clients show the stored status and handler"}
	for _, client := range c.observers {
		stored, shown := c.getAlert(client.watch), client.alert.Load()
		isEqual := shown != nil && shown.ID == stored.ID && shown.Status == stored.Status && isSameUser(shown.HandledByUserID, stored.HandlerID)
		result.verify(isEqual, "alert %s is %s, and its client has %+v", stored.ID, stored.Status, shown)
	}
	return result
}

func (c *checker) checkInstancesRunning() check {
	result := check{name: "no instance exited by itself"}
	for index := range instanceCount {
		process := c.instances.getProcess(index)
		result.verify(!process.HasExited(), "instance %d exited, see %s", index, process.LogPath)
	}
	return result
}

// printPushCounts shows how often the recovery paths were needed.
func (c *checker) printPushCounts() {
	var duplicateCount, reminderOnlyCount int
	for index := range c.sosResults {
		watch := loadtest.GetWatch(index)
		pushCounts := map[pushKey]int{}
		for _, sent := range c.instances.environment.Relay.ListPushes(c.getAlert(watch).ID) {
			pushCounts[pushKey{sent.Token, sent.Data.Type}]++
		}
		for memberIndex := range loadtest.MembersPerWatch {
			token := watch.GetMember(memberIndex).PushToken
			firstPushCount := pushCounts[pushKey{token, push.TypeAlertNew}]
			duplicateCount += max(0, firstPushCount-1)
			if firstPushCount == 0 && pushCounts[pushKey{token, push.TypeAlertReminder}] > 0 {
				reminderOnlyCount++
			}
		}
	}
	fmt.Printf("%d first pushes were duplicates, and %d members were reached only by a reminder\n", duplicateCount, reminderOnlyCount)
}

func isSameUser(a, b *uuid.UUID) bool {
	return a == b || (a != nil && b != nil && *a == *b)
}
