package summary_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

func getSummary(circle *apptest.Circle, user *apptest.User) api.CircleSummary {
	return apptest.Decode[api.CircleSummary](user.Get(circle.Path + "/summary"))
}

func TestGet_OmitsExactlyThePartWithoutItsRight(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	circle.PostLocationRecord(41.88, -87.63, server.Clock.Now()).RequireSuccess()
	circle.PostVitalsRecord(80, false, server.Clock.Now()).RequireSuccess()
	circle.PostRecord("msg", apptest.JSON{"text": "Hello", "at": server.Clock.Now()}).RequireSuccess()
	circle.PostSOSRecord()

	for _, right := range []string{"message", "location", "vitals", "alerts"} {
		summary := getSummary(circle, circle.AddMember("Ben Whitfield", apptest.JSON{right: false}))

		require.Equal(t, right != "message", summary.LatestMessage != nil, "latestMessage without %s", right)
		require.Equal(t, right != "location", summary.Fix != nil, "fix without %s", right)
		require.Equal(t, right != "vitals", summary.Vitals != nil, "vitals without %s", right)
		require.Equal(t, right != "alerts", summary.LastAlert != nil, "lastAlert without %s", right)
		require.Equal(t, right != "alerts", len(summary.Circle.ActiveAlerts) == 1, "activeAlerts without %s", right)
	}
}

func TestGet_MembersAndSetupAreForAdmins(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	member := circle.AddMember("Ben Whitfield", nil)

	require.Len(t, *getSummary(circle, circle.Admin).Members, 2)
	require.Nil(t, getSummary(circle, member).Members)
	require.Nil(t, getSummary(circle, member).Setup)
}

func TestGet_SetupTracksChecklist(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	circle.Admin.Request(http.MethodPut, circle.Path+"/emergency-info", apptest.JSON{}).RequireSuccess()
	require.Equal(t, &api.SetupProgress{}, getSummary(circle, circle.Admin).Setup)

	circle.Admin.Request(http.MethodPut, circle.Path+"/emergency-info", apptest.JSON{"homeAddress": "12 Elm St"}).RequireSuccess()
	circle.Admin.Post(circle.Path+"/invites", apptest.JSON{"target": "a@example.com"}).RequireSuccess()
	circle.Admin.Post("/me/test-alert", nil).RequireSuccess()

	require.Equal(t, &api.SetupProgress{HasEmergencyInfo: true, HasInvited: true, HasSentTestAlert: true}, getSummary(circle, circle.Admin).Setup)
}
