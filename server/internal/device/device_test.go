package device_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/push"
)

func createDeviceBody(pushToken any, notificationsEnabled bool, canBypassMute any) apptest.JSON {
	return apptest.JSON{"pushToken": pushToken, "platform": "android", "notificationsEnabled": notificationsEnabled, "canBypassMute": canBypassMute}
}

// registerInNewSession signs user in again and registers pushToken for that session.
func registerInNewSession(server *apptest.Server, user *apptest.User, pushToken string) api.Session {
	session := apptest.Decode[api.Session](server.Request(http.MethodPost, "/auth/login", apptest.JSON{"email": user.Email, "password": apptest.Password}, nil))
	server.Request(http.MethodPut, "/me/device", createDeviceBody(pushToken, true, true), http.Header{"Authorization": {"Bearer " + session.AccessToken}}).RequireSuccess()
	return session
}

func signOut(server *apptest.Server, session api.Session) apptest.Response {
	return server.Request(http.MethodPost, "/auth/logout", apptest.JSON{"refreshToken": session.RefreshToken}, nil).RequireSuccess()
}

func getReachability(t *testing.T, circle *apptest.Circle, user *apptest.User) api.Reachability {
	t.Helper()
	for _, member := range apptest.Decode[api.MemberList](circle.Admin.Get(circle.Path + "/members")).Items {
		if member.UserID == user.ID {
			return member.Reachability
		}
	}
	require.FailNow(t, "the user is not in the member list")
	return api.Reachability{}
}

func TestReachability_FollowsReportedDeviceState(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	member := circle.AddMember("Ben Whitfield", nil)
	cases := []struct {
		device       apptest.JSON
		status       api.ReachabilityStatus
		canGetAlerts bool
	}{
		{createDeviceBody(member.PushToken, true, true), api.ReachabilityStatusReachable, true},
		{createDeviceBody(member.PushToken, true, false), api.ReachabilityStatusMayBeSilent, true},
		{createDeviceBody(member.PushToken, true, nil), api.ReachabilityStatusMayBeSilent, true},
		{createDeviceBody(member.PushToken, false, true), api.ReachabilityStatusNotificationsOff, false},
	}
	for _, testCase := range cases {
		member.Request(http.MethodPut, "/me/device", testCase.device).RequireSuccess()

		expected := api.Reachability{Status: testCase.status, CanGetAlerts: testCase.canGetAlerts, LastSeenAt: &apptest.StartTime}
		require.Equal(t, expected, getReachability(t, circle, member))
	}
}

func TestReachability_NeedsAlertsRight(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	member := circle.AddMember("Ben Whitfield", apptest.JSON{"alerts": false})

	require.Equal(t, api.Reachability{Status: api.ReachabilityStatusNoAlertsRight}, getReachability(t, circle, member))
}

func TestReachability_DeviceIsInactiveAfter30Days(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	member := circle.AddMember("Ben Whitfield", nil)

	server.AdvanceClock(30 * 24 * time.Hour)

	expected := api.Reachability{Status: api.ReachabilityStatusDeviceInactive, CanGetAlerts: true, LastSeenAt: &apptest.StartTime}
	require.Equal(t, expected, getReachability(t, circle, member))
}

func TestReachability_BestDeviceCounts(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	member := circle.AddMember("Ben Whitfield", nil)
	registerInNewSession(server, member, "tablet")

	member.RegisterDevice(false)

	require.Equal(t, api.ReachabilityStatusReachable, getReachability(t, circle, member).Status)
	require.Empty(t, server.ListPushes(push.TypeMemberUnreachable))
}

func TestRegister_DisablingNotificationsNotifiesAdminsOnce(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	member := circle.AddMember("Ben Whitfield", nil)
	socket := circle.Admin.OpenSocket()

	member.RegisterDevice(false)
	member.RegisterDevice(false)

	require.Len(t, socket.ReadPublishedFrames(), 1)
	pushes := circle.Admin.ListPushes(push.TypeMemberUnreachable)
	require.Len(t, pushes, 1)
	require.Equal(t, "Ben Whitfield can't get Rose's alerts", pushes[0].Title)
}

func TestRegister_TokenMovesToLastAccount(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	member := circle.AddMember("Ben Whitfield", nil)

	server.CreateUser("Carla Ruiz").Request(http.MethodPut, "/me/device", createDeviceBody(member.PushToken, true, true)).RequireSuccess()
	circle.PostSOSRecord()

	require.Empty(t, member.ListPushes(push.TypeAlertNew))
	require.Equal(t, api.ReachabilityStatusNoDevice, getReachability(t, circle, member).Status)
	require.Len(t, circle.Admin.ListPushes(push.TypeMemberUnreachable), 1)
}

func TestRegister_ConcurrentClaimsLeaveOneOwner(t *testing.T) {
	server := apptest.StartServer(t)
	users := []*apptest.User{server.SignUp("Anna"), server.SignUp("Ben"), server.SignUp("Carla")}

	apptest.RunConcurrently(9, func(index int) apptest.Response {
		return users[index%3].Request(http.MethodPut, "/me/device", createDeviceBody("shared", true, true)).RequireSuccess()
	})

	require.Equal(t, 1, server.CountRows("devices"))
}

func TestRegister_NewSessionKeepsQueuedPushes(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	server.Pushes.Intercept(func(context.Context, fake.Push) error { return errors.New("relay unavailable") })
	circle.PostSOSRecord()
	server.DrainOutbox()

	registerInNewSession(server, circle.Admin, circle.Admin.PushToken)
	server.Pushes.Intercept(nil)
	server.AdvanceClock(30 * time.Second)

	require.Len(t, circle.Admin.ListPushes(push.TypeAlertNew), 1)
}

func TestRegister_OmittedTokenKeepsStoredOne(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()

	circle.Admin.Request(http.MethodPut, "/me/device", createDeviceBody(nil, true, true)).RequireSuccess()
	circle.PostSOSRecord()

	require.Len(t, circle.Admin.ListPushes(push.TypeAlertNew), 1)
}

func TestRegister_KeepsTenMostRecentDevices(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna Whitfield")
	for index := range 10 {
		server.AdvanceClock(time.Hour)
		registerInNewSession(server, user, fmt.Sprintf("phone-%d", index))
	}

	user.Post("/me/test-alert", nil).RequireSuccess()

	require.Len(t, server.ListPushes(push.TypeAlertTest), 10)
	require.Empty(t, user.ListPushes(push.TypeAlertTest))
}

func TestSignOut_OfAllDevicesAtOnceNotifiesAdminsOnce(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	member := circle.AddMember("Ben Whitfield", nil)
	sessions := []api.Session{member.GetSession(), registerInNewSession(server, member, "tablet")}

	apptest.RunConcurrently(2, func(index int) apptest.Response { return signOut(server, sessions[index]) })

	require.Len(t, circle.Admin.ListPushes(push.TypeMemberUnreachable), 1)
}

func TestSignOut_WithoutAlertsRightNotifiesNobody(t *testing.T) {
	server := apptest.StartServer(t)
	member := server.CreateCircle().AddMember("Ben Whitfield", apptest.JSON{"alerts": false})

	signOut(server, member.GetSession())

	require.Empty(t, server.ListPushes(push.TypeMemberUnreachable))
}

func TestUnregisteredToken_RemovesDeviceAndNotifiesAdmins(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	member := circle.AddMember("Ben Whitfield", nil)
	server.Pushes.Intercept(func(_ context.Context, sent fake.Push) error {
		if sent.Token == member.PushToken {
			return push.ErrTokenUnregistered
		}
		return nil
	})

	circle.PostSOSRecord()

	require.Len(t, circle.Admin.ListPushes(push.TypeMemberUnreachable), 1)
	require.Equal(t, api.ReachabilityStatusNoDevice, getReachability(t, circle, member).Status)
}

func TestSendTestAlert_ReachesOnlyCallerAndStoresNoAlert(t *testing.T) {
	server := apptest.StartServer(t)
	member := server.CreateCircle().AddMember("Ben Whitfield", nil)

	member.Post("/me/test-alert", nil).RequireSuccess()

	pushes := server.ListPushes(push.TypeAlertTest)
	require.Len(t, pushes, 1)
	require.Equal(t, member.PushToken, pushes[0].Token)
	require.Zero(t, server.CountRows("alerts"))
}

func TestSendTestAlert_WithNotificationsOffFails(t *testing.T) {
	user := apptest.StartServer(t).CreateUser("Anna Whitfield")
	user.RegisterDevice(false)

	user.Post("/me/test-alert", nil).RequireError(http.StatusConflict, api.ErrorCodeNoDevice)
}

func TestSendTestAlert_IsRateLimited(t *testing.T) {
	user := apptest.StartServer(t).CreateUser("Anna Whitfield")
	for range 5 {
		user.Post("/me/test-alert", nil).RequireSuccess()
	}

	user.Post("/me/test-alert", nil).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
