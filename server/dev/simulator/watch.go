package simulator

import (
	"cmp"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/planner"
)

// The position of a new watch.
const (
	HomeLat = 41.97536
	HomeLng = -87.68412
)

const (
	drainPctPerReport  = 0.055
	chargePctPerReport = 0.6
	// minDrainedPct keeps a watch that is left running from causing low-battery pushes.
	minDrainedPct = 25
)

var defaultSettings = Settings{
	BatteryPct: 82, HasWifi: true, CellBars: 3, Lat: HomeLat, Lng: HomeLng, Source: api.FixSourceGps,
	ReportsAutomatically: true, AnswersCommands: true,
}

// Watch is the state of one simulated watch.
type Watch struct {
	IMEI        string
	Settings    Settings
	PairingCode string
	WearerData
}

// Settings are what the page can change.
type Settings struct {
	BatteryPct float64
	IsCharging bool
	HasWifi    bool
	CellBars   int
	Lat, Lng   float64
	Source     api.FixSource

	ReportsAutomatically bool
	// AnswersCommands makes the watch confirm the delivery of messages and answer requestLocation.
	AnswersCommands bool
}

// WearerData is what cancelPairing erases.
type WearerData struct {
	WearerName   string
	Rights       api.WatchRights
	Alert        *AlertStatus
	Messages     []Message
	Schedule     planner.WatchSchedule
	DoneTaskKeys []string
}

// AlertStatus is the payload of updateAlertStatus.
type AlertStatus struct {
	AlertID     uuid.UUID
	Status      api.AlertStatus
	HandlerName string
}

// Message is the payload of sendMessage, with what the watch has confirmed.
type Message struct {
	MessageID  uuid.UUID
	Text       string
	SenderName string
	Status     api.MessageStatus
}

// Task is an occurrence on the wearer's current date.
type Task = planner.WatchOccurrence

// IsPaired reports whether the watch has a wearer.
func (w Watch) IsPaired() bool {
	return w.WearerName != ""
}

// GetBatteryPct returns the level that the watch reports.
func (s Settings) GetBatteryPct() int {
	return int(math.Round(s.BatteryPct))
}

func (s *Settings) advanceBattery() {
	switch {
	case s.IsCharging:
		s.BatteryPct = min(100, s.BatteryPct+chargePctPerReport)
	case s.BatteryPct > minDrainedPct:
		s.BatteryPct -= drainPctPerReport
	}
}

// GetLocalTime returns now in the wearer's time zone, or in UTC before the first syncTasks.
func (w Watch) GetLocalTime(now time.Time) time.Time {
	location, err := time.LoadLocation(w.Schedule.TimeZone)
	if err != nil {
		return now
	}
	return now.In(location)
}

// ListTasks expands the schedule for the wearer's date at now, in order of time.
func (w Watch) ListTasks(now time.Time) []Task {
	localTime := w.GetLocalTime(now)
	date := localTime.Format(time.DateOnly)
	tasks := slices.DeleteFunc(slices.Clone(w.Schedule.Occurrences), func(task Task) bool { return task.Date != date })
	for _, rule := range w.Schedule.Tasks {
		isOverridden := slices.ContainsFunc(tasks, func(task Task) bool { return task.TaskID == rule.ID })
		isDue := rule.Repeat.Kind == api.RepeatKindDaily || slices.Contains(rule.Repeat.Weekdays, int(localTime.Weekday())) ||
			(rule.Date != nil && *rule.Date == date)
		if isDue && rule.StartDate <= date && !isOverridden {
			tasks = append(tasks, Task{TaskID: rule.ID, Date: date, Title: rule.Title, Category: rule.Category, Time: rule.Time, Note: rule.Note})
		}
	}
	for index, task := range tasks {
		tasks[index].IsDone = task.IsDone || slices.Contains(w.DoneTaskKeys, getTaskKey(task.TaskID, date))
	}
	slices.SortStableFunc(tasks, func(a, b Task) int { return cmp.Compare(a.Time, b.Time) })
	return tasks
}

func getTaskKey(taskID uuid.UUID, date string) string {
	return taskID.String() + "/" + date
}
