package alert_test

import (
	"testing"
	"time"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

// testCircle has two members with devices: Anna, the admin, and Daniel.
type testCircle struct {
	*apptest.Circle
	server       *apptest.Server
	anna, daniel *apptest.User
}

func createTestCircle(t *testing.T) testCircle {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	return testCircle{Circle: circle, server: server, anna: circle.Admin, daniel: circle.AddMember("Daniel Whitfield", nil)}
}

func (c testCircle) postSOSPayload(payload any) string {
	return apptest.GetAlertPath(c.PostRecord("sos", payload))
}

func (c testCircle) getAlert(alertPath string) api.Alert {
	c.server.DrainOutbox()
	return apptest.Decode[api.Alert](c.anna.Get(alertPath))
}

func (c testCircle) listTimelineTexts(alertPath string) []string {
	var texts []string
	for _, event := range c.getAlert(alertPath).Events {
		texts = append(texts, event.Text)
	}
	return texts
}

func (c testCircle) advanceMinutes(minuteCount int) {
	for range minuteCount {
		c.server.AdvanceClock(time.Minute)
	}
}

func getTime(offset time.Duration) time.Time {
	return apptest.StartTime.Add(offset)
}
