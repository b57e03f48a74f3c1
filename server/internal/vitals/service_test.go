package vitals_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

func TestGetVitals_BeforeTheFirstReport(t *testing.T) {
	require.Equal(t, api.Vitals{HasWatch: true, LastReportAt: &apptest.StartTime}, startFixture(t).getVitals())
}

func TestGetVitals_ReturnsTheLatestReport(t *testing.T) {
	f := startFixture(t)

	f.postLevels(time.Minute, true, 70, 71)

	require.Equal(t, &api.VitalsReport{
		BatteryPct: 71, Charging: true, WifiConnected: true, WifiName: new("Whitfield Home"), CellConnected: true, CellBars: 3,
		ReportedAt: apptest.StartTime.Add(2 * time.Minute),
	}, f.getVitals().Report)
}

func TestGetVitals_HidesTheReportOfAReplacedWatch(t *testing.T) {
	f := startFixture(t)
	f.postLevels(time.Minute, false, 90)

	f.replaceWatch()

	require.Nil(t, f.getVitals().Report)
	require.Len(t, f.getHistory("24h").Points, 1)
}

func TestGetVitals_WithoutAWatch(t *testing.T) {
	f := startFixture(t)
	f.postLevels(time.Minute, false, 90)

	f.disconnectWatch()

	require.Equal(t, api.Vitals{}, f.getVitals())
}

func TestEstimate_ExtrapolatesTheDischargeRun(t *testing.T) {
	cases := map[string]struct {
		batteryPcts     []int
		expectedMinutes *int
	}{
		"5 points in an hour":        {[]int{55, 53, 50}, new(600)},
		"gauge noise":                {[]int{55, 49, 50}, new(600)},
		"charge between two reports": {[]int{20, 55, 53, 50}, new(600)},
		"under an hour":              {[]int{53, 50}, nil},
		"constant level":             {[]int{50, 50, 50}, nil},
	}
	for name, run := range cases {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			f.postLevels(time.Minute, false, 100)
			f.postLevels(time.Minute, true, 100)

			f.postLevels(30*time.Minute, false, run.batteryPcts...)

			require.Equal(t, run.expectedMinutes, f.getVitals().EstimatedMinutesLeft)
		})
	}
}

func TestEstimate_IsHiddenWhenItNoLongerApplies(t *testing.T) {
	changes := map[string]func(f fixture){
		"charging":       func(f fixture) { f.postLevels(time.Minute, true, 50) },
		"offline":        func(f fixture) { f.AdvanceClock(time.Hour) },
		"replaced watch": func(f fixture) { f.replaceWatch(); f.postLevels(time.Minute, false, 30) },
	}
	for name, applyChange := range changes {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			f.postLevels(30*time.Minute, false, 55, 53, 50)

			applyChange(f)

			require.Nil(t, f.getVitals().EstimatedMinutesLeft)
		})
	}
}

func TestRetention_DeletesReportsOlderThan30DaysInBatches(t *testing.T) {
	f := startFixture(t)
	f.insertMinuteReports(2)

	f.AdvanceClock(29*24*time.Hour + time.Second)

	require.Equal(t, 1440, f.CountRows("vitals_reports"))
}

func TestRetention_KeepsTheLatestReport(t *testing.T) {
	f := startFixture(t)
	f.postLevels(time.Minute, false, 81, 80)

	f.AdvanceClock(31 * 24 * time.Hour)

	require.Equal(t, 1, f.CountRows("vitals_reports"))
	require.Equal(t, 80, f.getVitals().Report.BatteryPct)
}
