package circle_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/push"
)

func createCircleBody(imei, code string) apptest.JSON {
	return apptest.JSON{"imei": imei, "code": code, "name": " Walter Ng ", "birthYear": 1938, "phone": "(312) 555-0142", "timeZone": "America/Denver"}
}

func TestCreate_MakesCallerAdminOfPairedWearer(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna Whitfield")
	imei, code := server.RequestPairingCode()

	actual := apptest.Decode[api.Circle](user.Post("/circles", createCircleBody(imei, code)))

	require.Equal(t, api.Circle{
		ID: actual.ID, Name: "Walter Ng", BirthYear: 1938, Phone: "+13125550142", TimeZone: "America/Denver",
		HasWatch: true, WatchIMEI: &imei, PairedAt: &apptest.StartTime, LastReportAt: &apptest.StartTime,
		WatchRights: api.WatchRights{ReceiveMessages: true, SendAudio: true, ShareLocation: true},
		Role:        api.RoleAdmin, IsLastAdmin: true, ActiveAlerts: []api.AlertSummary{},
		Rights: api.Rights{Message: true, Location: true, Vitals: true, Alerts: true, PlanEdit: true},
	}, actual)
	commands := server.ListCommands(command.TypeConfirmPairing)
	require.Len(t, commands, 1)
	require.Equal(t, imei, commands[0].IMEI)
}

func TestCreate_ConcurrentPairingsGiveOneCircle(t *testing.T) {
	server := apptest.StartServer(t)
	users := []*apptest.User{server.CreateUser("Anna Whitfield"), server.CreateUser("Ben Whitfield")}
	imei, code := server.RequestPairingCode()

	statuses := apptest.RunConcurrently(2, func(index int) int { return users[index].Post("/circles", createCircleBody(imei, code)).Status })

	require.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
	require.Equal(t, 1, server.CountRows("wearers"))
}

func TestCreate_InvalidFieldKeepsCodeUsable(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna Whitfield")
	imei, code := server.RequestPairingCode()
	for field, value := range map[string]any{"birthYear": 2028, "name": "Rose\nWhitfield", "timeZone": "Local", "phone": "555"} {
		body := createCircleBody(imei, code)
		body[field] = value
		user.Post("/circles", body).RequireInvalidField(field)
	}

	user.Post("/circles", createCircleBody(imei, code)).RequireSuccess()
}

func TestGet_HidesWatchFieldsWithoutPermission(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	member := circle.AddMember("Ben Whitfield", apptest.JSON{"vitals": false})

	actual := apptest.Decode[api.Circle](member.Get(circle.Path))

	require.True(t, actual.HasWatch)
	require.Nil(t, actual.WatchIMEI)
	require.Nil(t, actual.LastReportAt)
}

func TestList_OrdersOpenThenAcknowledgedAlertsFirst(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna Whitfield")
	var circles []*apptest.Circle
	for range 3 {
		circles = append(circles, user.CreateCircle())
		server.AdvanceClock(time.Minute)
	}
	user.Post(circles[1].PostSOSRecord()+"/ack", apptest.JSON{}).RequireSuccess()
	circles[2].PostSOSRecord()

	items := apptest.Decode[api.CircleList](user.Get("/circles")).Items

	require.Equal(t, []uuid.UUID{circles[2].ID, circles[1].ID, circles[0].ID}, []uuid.UUID{items[0].ID, items[1].ID, items[2].ID})
}

func TestList_WithoutCirclesIsEmptyArray(t *testing.T) {
	user := apptest.StartServer(t).CreateUser("Anna Whitfield")

	require.JSONEq(t, `{"items": [], "nextCursor": null}`, string(user.Get("/circles").Body))
}

func TestUpdate_KeepsOmittedFields(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	expected := apptest.Decode[api.Circle](circle.Admin.Get(circle.Path))
	expected.TimeZone, expected.WatchRights.SendAudio = "Europe/Lisbon", false

	response := circle.Admin.Request(http.MethodPatch, circle.Path, apptest.JSON{"timeZone": "Europe/Lisbon", "watchRights": apptest.JSON{"sendAudio": false}})

	require.Equal(t, expected, apptest.Decode[api.Circle](response))
}

func TestDelete_NotifiesOtherMembers(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	member := circle.AddMember("Ben Whitfield", nil)
	socket := member.OpenSocket()

	circle.Admin.Request(http.MethodDelete, circle.Path, nil).RequireSuccess()

	socket.WaitForFrame(api.ServerFrameTypeCircleUpdate)
	member.Get(circle.Path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	pushes := member.ListPushes(push.TypeCircleDeleted)
	require.Len(t, pushes, 1)
	require.Equal(t, "Rose's Care Circle was deleted", pushes[0].Title)
	require.Empty(t, circle.Admin.ListPushes(push.TypeCircleDeleted))
}

func TestDelete_NextWearerOfWatchInheritsNothing(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	circle.PostLocationRecord(41.88, -87.63, server.Clock.Now()).RequireSuccess()
	circle.PostVitalsRecord(80, false, server.Clock.Now()).RequireSuccess()
	circle.PostSOSRecord()
	circle.Admin.Request(http.MethodDelete, circle.Path, nil).RequireSuccess()

	code := *apptest.Decode[api.WatchRecordResult](circle.PostRecord("pairing", nil)).Code
	next := apptest.Decode[api.Circle](circle.Admin.Post("/circles", createCircleBody(circle.IMEI, code)))

	summary := apptest.Decode[api.CircleSummary](circle.Admin.Get("/circles/" + next.ID.String() + "/summary"))
	require.Nil(t, summary.Fix)
	require.Nil(t, summary.Vitals.Report)
	require.Nil(t, summary.LastAlert)
	require.Len(t, server.ListCommands(command.TypeCancelPairing), 1)
}
