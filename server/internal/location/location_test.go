package location_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/command"
)

func getLocation(circle *apptest.Circle) api.Location {
	return apptest.Decode[api.Location](circle.Admin.Get(circle.Path + "/location"))
}

func requestLocation(socket *apptest.Socket, circle *apptest.Circle) api.RequestResult {
	return socket.SendRequest("locate:request", "request-1", apptest.JSON{"wearerId": circle.ID})
}

func TestGetLocation_BeforeTheFirstFix(t *testing.T) {
	require.Equal(t, api.Location{IsSharingEnabled: true}, getLocation(apptest.StartServer(t).CreateCircle()))
}

func TestGetLocation_ReturnsTheFixWithTheNewestTime(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()

	circle.PostLocationRecord(41.88, -87.63, apptest.StartTime).RequireSuccess()
	circle.PostLocationRecord(42, -88, apptest.StartTime.Add(-time.Minute)).RequireSuccess()

	expected := &api.Fix{Lat: 41.88, Lng: -87.63, AccuracyM: new(8), Source: new(api.FixSourceGps), TakenAt: apptest.StartTime}
	require.Equal(t, expected, getLocation(circle).Fix)
}

func TestGetLocation_WithSharingOffServesNoEarlierFix(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	circle.PostLocationRecord(41.88, -87.63, apptest.StartTime).RequireSuccess()

	circle.SetWatchRights(apptest.JSON{"shareLocation": false})

	require.Equal(t, api.Location{}, getLocation(circle))
}

func TestRequestLocation_TwoMembersOnTwoInstancesSendOneCommand(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	otherInstance := server.StartInstance()
	sockets := []*apptest.Socket{circle.Admin.OpenSocket(), circle.AddMember("Ben Whitfield", nil).OpenSocketOn(otherInstance)}

	accepted := apptest.RunConcurrently(2, func(index int) bool { return requestLocation(sockets[index], circle).Ok })

	otherInstance.DrainOutbox()
	require.ElementsMatch(t, []bool{true, false}, accepted)
	commands := server.ListCommands(command.TypeRequestLocation)
	require.Len(t, commands, 1)
	require.Equal(t, circle.IMEI, commands[0].IMEI)
}

func TestRequestLocation_IsAllowedAgainAfter60Seconds(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	socket := circle.Admin.OpenSocket()
	expected := &api.LocateRequest{RequestedAt: apptest.StartTime, NextAllowedAt: apptest.StartTime.Add(time.Minute)}
	require.Equal(t, expected, requestLocation(socket, circle).LocateRequest)

	server.AdvanceClock(59 * time.Second)
	refusal := requestLocation(socket, circle).Error
	require.Equal(t, api.ErrorCodeRateLimited, refusal.Code)
	require.Equal(t, new(1), refusal.RetryAfterSec)

	server.AdvanceClock(time.Second)
	require.True(t, requestLocation(socket, circle).Ok)
}

func TestRequestLocation_IsSharedWithOtherMembers(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	memberSocket := circle.AddMember("Ben Whitfield", nil).OpenSocket()
	adminSocket := circle.Admin.OpenSocket()

	result := requestLocation(memberSocket, circle)

	adminSocket.WaitForFrame(api.ServerFrameTypeLocateUpdate)
	require.Equal(t, result.LocateRequest, getLocation(circle).LocateRequest)
}

func TestRequestLocation_IsAnsweredOnlyByANewFix(t *testing.T) {
	cases := map[string]struct {
		previousFixAge, newFixAge time.Duration
		expected                  bool
	}{
		"current fix":                {time.Hour, 0, true},
		"watch clock 30 s behind":    {time.Hour, 30 * time.Second, true},
		"buffered fix":               {time.Hour, 10 * time.Minute, false},
		"repeat of the previous fix": {time.Second, time.Second, false},
	}
	for name, answer := range cases {
		t.Run(name, func(t *testing.T) {
			circle := apptest.StartServer(t).CreateCircle()
			circle.PostLocationRecord(41.88, -87.63, apptest.StartTime.Add(-answer.previousFixAge)).RequireSuccess()
			require.True(t, requestLocation(circle.Admin.OpenSocket(), circle).Ok)

			circle.PostLocationRecord(41.88, -87.63, apptest.StartTime.Add(-answer.newFixAge)).RequireSuccess()

			require.Equal(t, answer.expected, getLocation(circle).LocateRequest.IsAnswered)
		})
	}
}

func TestRequestLocation_RefusalSendsNoCommand(t *testing.T) {
	changes := map[api.ErrorCode]func(circle *apptest.Circle, member *apptest.User){
		api.ErrorCodeNotPermitted: func(circle *apptest.Circle, member *apptest.User) {
			circle.SetRights(member, apptest.JSON{"location": false})
		},
		api.ErrorCodeLocationSharingOff: func(circle *apptest.Circle, _ *apptest.User) {
			circle.SetWatchRights(apptest.JSON{"shareLocation": false})
		},
		api.ErrorCodeWatchNotPaired: func(circle *apptest.Circle, _ *apptest.User) {
			circle.Admin.Request(http.MethodDelete, circle.Path+"/watch", nil).RequireSuccess()
		},
	}
	for expectedCode, applyChange := range changes {
		t.Run(string(expectedCode), func(t *testing.T) {
			server := apptest.StartServer(t)
			circle := server.CreateCircle()
			member := circle.AddMember("Ben Whitfield", nil)
			applyChange(circle, member)

			require.Equal(t, expectedCode, requestLocation(member.OpenSocket(), circle).Error.Code)
			require.Empty(t, server.ListCommands(command.TypeRequestLocation))
		})
	}
}

func TestRetention_DeletesFixesOlderThan30DaysExceptTheLatest(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	for _, ageDays := range []int{31, 29, 28} {
		circle.PostLocationRecord(41.88, -87.63, apptest.StartTime.AddDate(0, 0, -ageDays)).RequireSuccess()
	}

	server.AdvanceClock(time.Minute)
	require.Equal(t, 2, server.CountRows("location_fixes"))

	server.AdvanceClock(10 * 24 * time.Hour)
	require.Equal(t, 1, server.CountRows("location_fixes"))
	require.Equal(t, apptest.StartTime.AddDate(0, 0, -28), getLocation(circle).Fix.TakenAt)
}
