package vitals_test

import (
	"net/http"
	"testing"
	"time"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

// fixture is a server with one circle.
type fixture struct {
	*apptest.Server
	circle *apptest.Circle
}

func startFixture(t testing.TB) fixture {
	t.Helper()
	server := apptest.StartServer(t)
	return fixture{server, server.CreateCircle()}
}

// postLevels posts each level one interval after the previous record.
func (f fixture) postLevels(interval time.Duration, charging bool, batteryPcts ...int) {
	for _, batteryPct := range batteryPcts {
		f.DrainOutbox()
		f.Clock.Advance(interval)
		f.circle.PostVitalsRecord(batteryPct, charging, f.Clock.Now()).RequireSuccess()
	}
}

func (f fixture) getVitals() api.Vitals {
	return apptest.Decode[api.Vitals](f.circle.Admin.Get(f.circle.Path + "/vitals"))
}

func (f fixture) getHistory(rangeName string) api.BatteryHistory {
	return apptest.Decode[api.BatteryHistory](f.circle.Admin.Get(f.circle.Path + "/vitals/history?range=" + rangeName))
}

func (f fixture) replaceWatch() {
	f.AdvanceClock(time.Minute)
	imei, code := f.RequestPairingCode()
	f.circle.Admin.Request(http.MethodPut, f.circle.Path+"/watch", apptest.JSON{"imei": imei, "code": code}).RequireSuccess()
	f.circle.IMEI = imei
}

func (f fixture) disconnectWatch() {
	f.circle.Admin.Request(http.MethodDelete, f.circle.Path+"/watch", nil).RequireSuccess()
}

// insertMinuteReports stores one report for each minute of the days before the current time.
func (f fixture) insertMinuteReports(dayCount int) {
	f.ExecSQL(`INSERT INTO vitals_reports (wearer_id, reported_at, battery_pct, charging, wifi_connected, cell_connected, cell_bars)
		SELECT $1, $2::timestamptz - make_interval(mins => age), 20 + age % 1440 / 18, age % 1440 > 1320, true, true, 3
		FROM generate_series($3::integer * 1440 - 1, 0, -1) AS age`, f.circle.ID, f.Clock.Now(), dayCount)
}
