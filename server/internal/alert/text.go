package alert

import (
	"fmt"
	"time"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/wearer"
)

// lateThreshold is the delay from which texts say when the button was pressed.
const lateThreshold = 2 * time.Minute

// pushText never holds coordinates, emergency info or a note: it shows on locked phones.
type pushText struct {
	title, body string
}

func (t pushText) createNotification(pushType push.Type, summary api.AlertSummary) push.Notification {
	return push.Notification{Type: pushType, WearerID: summary.WearerID, AlertID: &summary.ID, Title: t.title, Body: t.body}
}

func formatTitle(summary api.AlertSummary) string {
	if summary.Type == api.AlertTypeHelp {
		return wearer.GetFirstName(summary.WearerName) + " asked for help"
	}
	return "Emergency: " + wearer.GetFirstName(summary.WearerName)
}

func composeFirstPush(target wearer.Wearer, summary api.AlertSummary) pushText {
	pressed := wearer.GetFirstName(target.Name) + " pressed the button"
	if delay := summary.ReceivedAt.Sub(summary.PressedAt); delay >= lateThreshold {
		pressed += fmt.Sprintf(" %s ago (%s)", formatDuration(delay), formatLocalTime(target, summary.PressedAt))
	}
	return pushText{formatTitle(summary), pressed + ". Nobody is handling this yet."}
}

func composeReminderPush(summary api.AlertSummary, openCount int, sinceFirstPress time.Duration) pushText {
	age := formatDuration(sinceFirstPress)
	if openCount > 1 {
		return pushText{formatTitle(summary), fmt.Sprintf("Nobody has answered %d alerts. The button was first pressed %s ago.", openCount, age)}
	}
	return pushText{formatTitle(summary), fmt.Sprintf("Nobody has answered yet. The button was pressed %s ago.", age)}
}

func composeAcknowledgedPush(summary api.AlertSummary) pushText {
	return pushText{
		formatFirstName(summary.Handler) + " is handling this",
		fmt.Sprintf("%s answered %s’s alert.", summary.Handler.Name, wearer.GetFirstName(summary.WearerName)),
	}
}

func composeResolvedPush(summary api.AlertSummary) pushText {
	return pushText{wearer.GetFirstName(summary.WearerName) + "’s alert is resolved", describeResolution(summary) + "."}
}

func composeUnresolvedPush(summary api.AlertSummary, isForEveryone bool) pushText {
	title := wearer.GetFirstName(summary.WearerName) + "’s alert is not resolved yet"
	if isForEveryone {
		return pushText{title, formatFirstName(summary.Handler) + " answered it an hour ago. Check how it ended."}
	}
	return pushText{title, "You answered it 30 minutes ago. Mark it resolved, or ask for backup."}
}

func composeBackupPush(summary api.AlertSummary) pushText {
	return pushText{formatFirstName(summary.Handler) + " needs backup", formatTitle(summary) + ". Can you help?"}
}

func composeHandlerLeftPush(summary api.AlertSummary) pushText {
	return pushText{formatTitle(summary), "The member who answered no longer gets this circle’s alerts. Can you help?"}
}

func composeMailText(target wearer.Wearer, summary api.AlertSummary) string {
	return fmt.Sprintf(`%s pressed the button on the watch (%s), and nobody in the circle has answered yet.

Call %s now: %s

Then open Kinbell and tap "I'm handling this", so that the others know.

Kinbell does not call emergency services. If you think that they are needed, call them yourself.
`, target.Name, formatLocalTime(target, summary.PressedAt), wearer.GetFirstName(target.Name), target.Phone)
}

func describeResolution(summary api.AlertSummary) string {
	text := formatFirstName(summary.Resolver) + " marked it resolved"
	if summary.Outcome == nil {
		return text
	}
	return text + ": " + map[api.AlertOutcome]string{
		api.AlertOutcomeHelped:            wearer.GetFirstName(summary.WearerName) + " got help",
		api.AlertOutcomeEmergencyServices: "emergency services came",
		api.AlertOutcomeFalseAlarm:        "false alarm",
	}[*summary.Outcome]
}

func formatFirstName(person *api.Person) string {
	if person.ID == nil {
		return person.Name
	}
	return wearer.GetFirstName(person.Name)
}

func formatLocalTime(target wearer.Wearer, instant time.Time) string {
	return convertToLocalTime(target.TimeZone, instant).Format("Jan 2, 3:04 PM MST")
}

// convertToLocalTime keeps UTC if the time zone cannot be loaded, because an SOS must not fail for it.
func convertToLocalTime(timeZone string, instant time.Time) time.Time {
	location, err := wearer.LoadLocation(timeZone)
	if err != nil {
		return instant
	}
	return instant.In(location)
}

func getUTCOffsetMinutes(timeZone string, instant time.Time) int {
	_, offsetSeconds := convertToLocalTime(timeZone, instant).Zone()
	return offsetSeconds / 60
}

func formatDuration(duration time.Duration) string {
	switch {
	case duration < 2*time.Hour:
		return formatCount(int(duration.Minutes()), "minute")
	case duration < 48*time.Hour:
		return formatCount(int(duration.Hours()), "hour")
	default:
		return formatCount(int(duration.Hours()/24), "day")
	}
}

func formatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}
