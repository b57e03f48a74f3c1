package vitals_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/push"
)

func TestLowBattery_OnePushPerDischargeCycle(t *testing.T) {
	f := startFixture(t)

	f.postLevels(time.Minute, false, 15, 16, 14)
	f.postLevels(time.Minute, true, 14)
	f.DrainOutbox()
	f.Restart()
	f.postLevels(time.Minute, false, 13)
	require.Len(t, f.ListPushes(push.TypeBatteryLow), 1)

	f.postLevels(time.Minute, true, 80)
	f.postLevels(time.Minute, false, 16, 15)
	require.Len(t, f.ListPushes(push.TypeBatteryLow), 2)
}

func TestLowBattery_CycleBoundaries(t *testing.T) {
	cases := map[string]struct {
		batteryPct        int
		charging          bool
		expectedPushCount int
	}{
		"15 while charging": {15, true, 1},
		"16 while charging": {16, true, 2},
		"24 on battery":     {24, false, 1},
		"25 on battery":     {25, false, 2},
	}
	for name, boundary := range cases {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			f.postLevels(time.Minute, false, 14)
			f.postLevels(time.Minute, boundary.charging, boundary.batteryPct)
			f.postLevels(time.Minute, false, 13)

			require.Len(t, f.ListPushes(push.TypeBatteryLow), boundary.expectedPushCount)
		})
	}
}

func TestLowBattery_NoPushWhileCharging(t *testing.T) {
	f := startFixture(t)

	f.postLevels(time.Minute, true, 5)

	require.Empty(t, f.ListPushes(push.TypeBatteryLow))
}

func TestLowBattery_BufferedLowReportIsNeitherShownNorPushed(t *testing.T) {
	f := startFixture(t)
	f.postLevels(3*time.Hour, false, 80)

	f.circle.PostVitalsRecord(12, false, f.Clock.Now().Add(-130*time.Minute)).RequireSuccess()

	require.Equal(t, 80, f.getVitals().Report.BatteryPct)
	require.Empty(t, f.ListPushes(push.TypeBatteryLow))
	require.Len(t, f.getHistory("24h").Points, 2)
}

func TestLowBattery_BufferedFullReportFromBeforeThePushStartsNoCycle(t *testing.T) {
	f := startFixture(t)
	f.postLevels(3*time.Hour, false, 14)

	f.circle.PostVitalsRecord(80, false, f.Clock.Now().Add(-2*time.Hour)).RequireSuccess()
	f.postLevels(time.Minute, false, 13)

	require.Len(t, f.ListPushes(push.TypeBatteryLow), 1)
}

func TestLowBattery_BufferedChargeFromAfterThePushStartsACycle(t *testing.T) {
	f := startFixture(t)
	f.postLevels(time.Minute, false, 14)
	f.postLevels(20*time.Hour, false, 14)

	f.circle.PostVitalsRecord(80, true, f.Clock.Now().Add(-18*time.Hour)).RequireSuccess()
	f.postLevels(time.Minute, false, 13)

	require.Len(t, f.ListPushes(push.TypeBatteryLow), 2)
}

func TestLowBattery_ReplacementWatchHasItsOwnCycle(t *testing.T) {
	f := startFixture(t)
	f.postLevels(time.Minute, false, 14)

	f.replaceWatch()
	f.postLevels(time.Minute, false, 12, 11)

	require.Len(t, f.ListPushes(push.TypeBatteryLow), 2)
}

func TestLowBattery_PushGoesOnlyToMembersWithTheVitalsRight(t *testing.T) {
	f := startFixture(t)
	f.circle.AddMember("Ben Whitfield", apptest.JSON{"vitals": false})

	f.postLevels(time.Minute, false, 14)

	pushes := f.ListPushes(push.TypeBatteryLow)
	require.Len(t, pushes, 1)
	require.Equal(t, f.circle.Admin.PushToken, pushes[0].Token)
	require.Equal(t, "Rose's watch battery is low", pushes[0].Title)
	require.Contains(t, pushes[0].Body, "14% left")
}
