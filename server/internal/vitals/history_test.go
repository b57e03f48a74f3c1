package vitals_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

// createPeriod takes minutes after apptest.StartTime.
func createPeriod(fromMinute, toMinute time.Duration) api.Period {
	return api.Period{From: apptest.StartTime.Add(fromMinute * time.Minute), To: apptest.StartTime.Add(toMinute * time.Minute)}
}

func TestGetHistory_WithoutReportsIsOneGapOf24Hours(t *testing.T) {
	f := startFixture(t)

	actual := apptest.Decode[api.BatteryHistory](f.circle.Admin.Get(f.circle.Path + "/vitals/history"))

	day := createPeriod(-1440, 0)
	require.Equal(t, api.BatteryHistory{
		From: day.From, To: day.To, Points: []api.BatteryPoint{}, ChargingPeriods: []api.Period{}, Gaps: []api.Period{day},
	}, actual)
}

func TestGetHistory_KeepsTheLastLevelOfEachBucket(t *testing.T) {
	f := startFixture(t)

	f.postLevels(4*time.Minute, false, 80, 79, 78)

	require.Equal(t, []api.BatteryPoint{
		{At: apptest.StartTime.Add(8 * time.Minute), BatteryPct: 79},
		{At: apptest.StartTime.Add(12 * time.Minute), BatteryPct: 78},
	}, f.getHistory("24h").Points)
}

func TestGetHistory_DownsamplesMinuteReports(t *testing.T) {
	f := startFixture(t)
	f.insertMinuteReports(8)

	week := f.getHistory("7d")

	require.Len(t, f.getHistory("24h").Points, 145)
	require.Len(t, week.Points, 337)
	require.Len(t, week.ChargingPeriods, 7)
	require.Empty(t, week.Gaps)
}

func TestGetHistory_ListsPeriodsWithoutReports(t *testing.T) {
	f := startFixture(t)
	f.postLevels(60*time.Minute, false, 80, 78)
	f.postLevels(61*time.Minute, false, 76)
	f.AdvanceClock(119 * time.Minute)

	require.Equal(t, []api.Period{createPeriod(-1140, 60), createPeriod(120, 181), createPeriod(181, 300)}, f.getHistory("24h").Gaps)
}

func TestGetHistory_ChargingPeriodLastsUntilTheNextReport(t *testing.T) {
	f := startFixture(t)
	f.postLevels(20*time.Minute, true, 40, 60)
	f.postLevels(20*time.Minute, false, 80)
	f.postLevels(20*time.Minute, true, 79, 90)

	require.Equal(t, []api.Period{createPeriod(20, 60), createPeriod(80, 100)}, f.getHistory("24h").ChargingPeriods)
}

func TestGetHistory_ChargingPeriodDoesNotSpanAGap(t *testing.T) {
	f := startFixture(t)
	f.postLevels(20*time.Minute, true, 40, 60)
	f.postLevels(3*time.Hour, false, 80)

	require.Equal(t, []api.Period{createPeriod(20, 40)}, f.getHistory("24h").ChargingPeriods)
}

func TestGetHistory_RefusesAnUnknownRange(t *testing.T) {
	f := startFixture(t)

	f.circle.Admin.Get(f.circle.Path + "/vitals/history?range=1y").RequireInvalidField("range")
}

// BenchmarkGetHistory requests each chart over HTTP from 30 days of one-minute reports.
func BenchmarkGetHistory(b *testing.B) {
	f := startFixture(b)
	f.insertMinuteReports(30)
	f.ExecSQL("ANALYZE vitals_reports")
	for _, rangeName := range []string{"24h", "7d"} {
		b.Run(rangeName, func(b *testing.B) {
			for b.Loop() {
				f.getHistory(rangeName)
			}
		})
	}
}
