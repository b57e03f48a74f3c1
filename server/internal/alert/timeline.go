package alert

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/alert/alertdb"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/wearer"
)

var memberEventFormats = map[api.AlertEventKind]string{
	api.AlertEventKindOpened:          "%s opened the alert",
	api.AlertEventKindBackupRequested: "%s asked for backup",
	api.AlertEventKindHandlerLeft:     "%s no longer gets alerts, so the others were asked to help",
}

// eventOrder sorts entries that have the same time.
var eventOrder = []api.AlertEventKind{
	api.AlertEventKindPressed, api.AlertEventKindTimeReplaced, api.AlertEventKindReceivedLate, api.AlertEventKindLocationAttached,
	api.AlertEventKindSent, api.AlertEventKindReminded, api.AlertEventKindMailed, api.AlertEventKindOpened,
	api.AlertEventKindAcknowledged, api.AlertEventKindBackupRequested, api.AlertEventKindHandlerLeft, api.AlertEventKindResolved,
}

func (s *Service) recordEvent(ctx context.Context, tx *postgres.Tx, wearerID, alertID uuid.UUID, kind api.AlertEventKind, userID uuid.UUID) error {
	rowCount, err := alertdb.New(tx).InsertEvent(ctx, alertdb.InsertEventParams{AlertID: alertID, Kind: string(kind), UserID: userID, At: s.Clock.Now()})
	if err != nil {
		return fmt.Errorf("insert %s event: %w", kind, err)
	}
	if rowCount > 0 {
		s.announceTimeline(tx, wearerID)
	}
	return nil
}

func (s *Service) announceTimeline(tx *postgres.Tx, wearerID uuid.UUID) {
	tx.AfterCommit(func() { s.Announcer.Announce(api.ServerFrameTypeAlertTimeline, wearerID) })
}

// buildTimeline renders names when it is read, so a deleted account leaves none behind.
func buildTimeline(row alertdb.NamedAlert, memberEvents []alertdb.ListEventsRow, showsLocation bool) []api.AlertEvent {
	var events []api.AlertEvent
	addEvent := func(kind api.AlertEventKind, at time.Time, text string) {
		events = append(events, api.AlertEvent{Kind: kind, At: at, Text: text})
	}
	summary := convertSummary(row)

	addEvent(api.AlertEventKindPressed, row.PressedAt, wearer.GetFirstName(row.WearerName)+" pressed the button")
	if row.IsTimeReplaced {
		addEvent(api.AlertEventKindTimeReplaced, row.ReceivedAt, "The watch sent no usable time, so this is when the alert arrived")
	}
	if delay := row.ReceivedAt.Sub(row.PressedAt); delay >= lateThreshold {
		addEvent(api.AlertEventKindReceivedLate, row.ReceivedAt, "The alert arrived "+formatDuration(delay)+" after the press")
	}
	if showsLocation && row.FixAttachedAt != nil {
		addEvent(api.AlertEventKindLocationAttached, *row.FixAttachedAt, "Location attached")
	}
	if row.LastReminderSentAt != nil {
		addEvent(api.AlertEventKindReminded, *row.LastReminderSentAt, formatCount(row.SentReminderCount, "reminder")+" sent")
	}
	if summary.Handler != nil {
		addEvent(api.AlertEventKindAcknowledged, *row.AcknowledgedAt, describeAcknowledgement(summary))
	}
	if summary.Resolver != nil {
		addEvent(api.AlertEventKindResolved, *row.ResolvedAt, describeResolution(summary))
	}

	timesByKind := map[api.AlertEventKind][]time.Time{}
	for _, event := range memberEvents {
		kind := api.AlertEventKind(event.Kind)
		timesByKind[kind] = append(timesByKind[kind], event.At)
		if format, ok := memberEventFormats[kind]; ok {
			addEvent(kind, event.At, fmt.Sprintf(format, formatFirstName(createPerson(event.UserID, event.UserName))))
		}
	}
	if times := timesByKind[api.AlertEventKindSent]; len(times) > 0 {
		addEvent(api.AlertEventKindSent, times[0], "Alert sent to "+formatCount(len(times), "member"))
	}
	if times := timesByKind[api.AlertEventKindMailed]; len(times) > 0 {
		addEvent(api.AlertEventKindMailed, times[0], "Email sent to "+formatCount(len(times), "member"))
	}

	slices.SortStableFunc(events, func(first, second api.AlertEvent) int {
		return cmp.Or(first.At.Compare(second.At), slices.Index(eventOrder, first.Kind)-slices.Index(eventOrder, second.Kind))
	})
	return events
}

func describeAcknowledgement(summary api.AlertSummary) string {
	if summary.Status == api.AlertStatusResolved || summary.IsHandlerGone {
		return formatFirstName(summary.Handler) + " answered the alert"
	}
	return formatFirstName(summary.Handler) + " is handling this"
}
