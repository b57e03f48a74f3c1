package circle_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

func putEmergencyInfo(circle *apptest.Circle, info apptest.JSON) apptest.Response {
	return circle.Admin.Request(http.MethodPut, circle.Path+"/emergency-info", info)
}

func getEmergencyInfo(circle *apptest.Circle, user *apptest.User) api.EmergencyInfo {
	return apptest.Decode[api.EmergencyInfo](user.Get(circle.Path + "/emergency-info"))
}

func TestEmergencyInfo_MemberGetsDoorCodeOnlyDuringUnresolvedAlert(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	member := circle.AddMember("Ben Whitfield", nil)
	putEmergencyInfo(circle, apptest.JSON{"doorCode": "4417"}).RequireSuccess()
	require.Equal(t, new("4417"), getEmergencyInfo(circle, circle.Admin).DoorCode)
	require.Nil(t, getEmergencyInfo(circle, member).DoorCode)

	alertPath := circle.PostSOSRecord()
	member.Post(alertPath+"/ack", apptest.JSON{}).RequireSuccess()
	require.Equal(t, new("4417"), getEmergencyInfo(circle, member).DoorCode)

	member.Post(alertPath+"/resolve", apptest.JSON{}).RequireSuccess()
	require.Nil(t, getEmergencyInfo(circle, member).DoorCode)
}

func TestEmergencyInfo_UpdateClearsOmittedFields(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	putEmergencyInfo(circle, apptest.JSON{"allergies": "Penicillin", "emergencyNumber": "311"}).RequireSuccess()

	actual := apptest.Decode[api.EmergencyInfo](putEmergencyInfo(circle, apptest.JSON{"homeAddress": " 12 Elm St\nChicago "}))

	require.Equal(t, api.EmergencyInfo{HomeAddress: "12 Elm St\nChicago", DoorCode: new(""), EmergencyNumber: "911", DefaultEmergencyNumber: "911"}, actual)
}

func TestEmergencyInfo_NumberIsNormalized(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()

	for typed, expected := range map[string]string{"1-1-2": "112", "(312) 555-0177": "+13125550177", " ": "911"} {
		require.Equal(t, expected, apptest.Decode[api.EmergencyInfo](putEmergencyInfo(circle, apptest.JSON{"emergencyNumber": typed})).EmergencyNumber)
	}
}

func TestEmergencyInfo_UndialableNumberIsRefused(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()

	for _, typed := range []string{"call Anna", "9", "555-0177", "+44 20 79", "---"} {
		putEmergencyInfo(circle, apptest.JSON{"emergencyNumber": typed}).RequireInvalidField("emergencyNumber")
	}
}

func TestEmergencyInfo_SavedDefaultNumberFollowsPhoneCountry(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	putEmergencyInfo(circle, apptest.JSON{"emergencyNumber": "911"}).RequireSuccess()

	circle.Admin.Request(http.MethodPatch, circle.Path, apptest.JSON{"phone": "+44 20 7946 0958"}).RequireSuccess()

	require.Equal(t, "999", getEmergencyInfo(circle, circle.Admin).EmergencyNumber)
}

func TestEmergencyInfo_IsInNoPushOrMail(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	putEmergencyInfo(circle, apptest.JSON{
		"homeAddress": "SECRET", "doorCode": "SECRET", "conditions": "SECRET", "medicines": "SECRET", "allergies": "SECRET",
	}).RequireSuccess()

	circle.PostSOSRecord()
	server.AdvanceClock(3 * time.Minute)

	require.NotEmpty(t, server.ListMails())
	require.NotContains(t, string(apptest.EncodeJSON(t, []any{server.ListMails(), server.Pushes.List()})), "SECRET")
}
