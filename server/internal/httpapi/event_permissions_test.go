package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/push"
)

type eventRow struct {
	allowed audience
	trigger func(s *scenario)
	prepare func(s *scenario)
}

// connectionFrameTypes concern no circle, so every open socket gets them.
var connectionFrameTypes = []api.ServerFrameType{api.ServerFrameTypeConnectionHeartbeat, api.ServerFrameTypeRequestAck}

var serverFrameRows = map[api.ServerFrameType]eventRow{
	api.ServerFrameTypeAlertNew:      {allowed: audienceAlerts, trigger: raiseAlert},
	api.ServerFrameTypeAlertUpdate:   {allowed: audienceAlerts, trigger: acknowledgeAlertAsAdmin},
	api.ServerFrameTypeAlertTimeline: {allowed: audienceAlerts, trigger: func(s *scenario) { s.Admin.Post(s.getAlertPath()+"/view", nil).RequireSuccess() }},
	api.ServerFrameTypeCircleUpdate:  {allowed: audienceMembers, trigger: func(s *scenario) { s.SetWatchRights(apptest.JSON{"sendAudio": false}) }},
	api.ServerFrameTypeFixNew:        {allowed: audienceLocation, trigger: func(s *scenario) { s.PostLocationRecord(41.88, -87.63, s.server.Clock.Now()).RequireSuccess() }},
	api.ServerFrameTypeLocateUpdate:  {allowed: audienceLocation, trigger: requestLocationAsAdmin},
	api.ServerFrameTypeMessageNew:    {allowed: audienceMessage, trigger: func(s *scenario) { s.postAudioRecord() }},
	api.ServerFrameTypeMessageStatus: {allowed: audienceMessage, trigger: (*scenario).acknowledgeMessage},
	api.ServerFrameTypeTaskUpdate:    {allowed: audienceMembers, trigger: func(s *scenario) { s.createTask() }},
	api.ServerFrameTypeVitalsNew:     {allowed: audienceVitals, trigger: reportLowBattery},
}

var clientFrameAudiences = map[string]audience{"message:send": audienceMessage, "locate:request": audienceLocation}

var pushRows = map[push.Type]eventRow{
	push.TypeAlertNew:             {allowed: audienceAlerts, trigger: raiseAlert},
	push.TypeAlertReminder:        {allowed: audienceAlerts, prepare: raiseAlert, trigger: advanceClock(time.Minute)},
	push.TypeAlertAcknowledged:    {allowed: audienceAlerts, trigger: acknowledgeAlertAsAdmin},
	push.TypeAlertResolved:        {allowed: audienceAlerts, trigger: func(s *scenario) { s.Admin.Post(s.getAlertPath()+"/resolve", apptest.JSON{}).RequireSuccess() }},
	push.TypeAlertUnresolved:      {allowed: audienceAlerts, prepare: acknowledgeAlertAsAdmin, trigger: advanceClock(time.Hour)},
	push.TypeAlertBackupRequested: {allowed: audienceAlerts, trigger: requestBackupAsAdmin},
	push.TypeAlertTest:            {allowed: audienceSignedIn, trigger: func(s *scenario) { s.callRoute("POST /me/test-alert") }},
	push.TypeMessageNew:           {allowed: audienceMessage, trigger: func(s *scenario) { s.postAudioRecord() }},
	push.TypeMessageAcknowledged:  {allowed: audienceMessage, prepare: func(s *scenario) { s.sendMessage(s.caller) }, trigger: (*scenario).acknowledgeMessage},
	push.TypeBatteryLow:           {allowed: audienceVitals, trigger: reportLowBattery},
	push.TypeWatchOffline:         {allowed: audienceVitals, trigger: advanceClock(2 * time.Hour)},
	push.TypeWatchOnline:          {allowed: audienceVitals, trigger: endOutage},
	push.TypeTaskMissed:           {allowed: audienceMembers, trigger: missMedication},
	push.TypeMemberJoined:         {allowed: audienceAdmins, trigger: func(s *scenario) { s.AddMember("Carla Ruiz", nil) }},
	push.TypeMemberUnreachable:    {allowed: audienceAdmins, trigger: func(s *scenario) { s.Admin.RegisterDevice(false) }},
	push.TypeCircleDeleted:        {allowed: audienceMembers, trigger: func(s *scenario) { s.Admin.Request(http.MethodDelete, s.Path, nil).RequireSuccess() }},
}

func TestEventRows_CoverContractAndPushPolicies(t *testing.T) {
	document := readContract(t)
	var serverFrameTypes []string
	for _, frameType := range slices.AppendSeq(slices.Clone(connectionFrameTypes), maps.Keys(serverFrameRows)) {
		serverFrameTypes = append(serverFrameTypes, string(frameType))
	}

	require.ElementsMatch(t, document.listFrameTypes("ServerFrame"), serverFrameTypes)
	require.ElementsMatch(t, document.Components.Schemas["ServerFrameType"].Enum, serverFrameTypes)
	require.ElementsMatch(t, document.listFrameTypes("ClientFrame"), slices.Collect(maps.Keys(clientFrameAudiences)))
	require.ElementsMatch(t, slices.Collect(maps.Keys(push.Policies)), slices.Collect(maps.Keys(pushRows)))
}

func TestServerFrames_ReachOnlyTheirAudience(t *testing.T) {
	server := apptest.StartServer(t)
	for frameType, row := range serverFrameRows {
		runWithSockets(t, server, string(frameType), row.allowed, func(s *scenario) {
			socket, adminSocket := s.caller.OpenSocket(), s.Admin.OpenSocket()

			row.trigger(s)

			if getExpectedRefusal(row.allowed, s.kind) == "" {
				require.Contains(s.t, string(socket.WaitForFrame(frameType).Payload), s.ID.String())
				return
			}
			adminSocket.WaitForFrame(frameType)
			for _, frame := range socket.ReadPublishedFrames() {
				require.NotEqual(s.t, frameType, frame.Type)
			}
		})
	}
}

func TestConnectionFrames_ReachEveryOpenSocket(t *testing.T) {
	runWithSockets(t, apptest.StartServer(t), "connection", audienceSignedIn, func(s *scenario) {
		conn, _ := s.server.DialSocket(s.getAccessToken())
		require.NoError(s.t, conn.SetReadDeadline(time.Now().Add(10*time.Second)))

		require.NoError(s.t, conn.WriteJSON(apptest.JSON{"type": "unknown", "id": "1"}))

		for _, frameType := range connectionFrameTypes {
			var frame apptest.Frame
			for frame.Type != frameType {
				require.NoError(s.t, conn.ReadJSON(&frame))
			}
		}
	})
}

func TestClientFrames_AdmitOnlyTheirAudience(t *testing.T) {
	server := apptest.StartServer(t)
	for frameType, allowed := range clientFrameAudiences {
		runWithSockets(t, server, frameType, allowed, func(s *scenario) {
			result := s.caller.OpenSocket().SendRequest(frameType, uuid.NewString(), apptest.JSON{"wearerId": s.ID, "text": "Hello"})

			var actual api.ErrorCode
			if !result.Ok {
				actual = result.Error.Code
			}
			require.Equal(s.t, getExpectedRefusal(allowed, s.kind), actual)
		})
	}
}

func TestPushes_ReachOnlyTheirAudience(t *testing.T) {
	for pushType, row := range pushRows {
		t.Run(string(pushType), func(t *testing.T) {
			server := apptest.StartServer(t)
			for _, kind := range callerKinds {
				t.Run(string(kind), func(t *testing.T) {
					s := createScenario(t, server, row.allowed, kind, row.prepare)
					server.DrainOutbox()
					server.Pushes.Clear()

					row.trigger(s)

					// Pushes about a circle continue while new terms wait for acceptance.
					isExpected := getExpectedRefusal(row.allowed, kind) == "" || kind == callerOldTerms && row.allowed != audienceSignedIn
					isReceived := false
					for _, sent := range s.caller.ListPushes(pushType) {
						isReceived = isReceived || sent.Data.WearerID == nil || *sent.Data.WearerID == s.ID
					}
					require.Equal(t, isExpected, isReceived)
				})
			}
		})
	}
}

// runWithSockets runs check for each caller kind that can open a socket, and requires the handshake
// of each other kind to be refused.
func runWithSockets(t *testing.T, server *apptest.Server, name string, allowed audience, check func(s *scenario)) {
	for _, kind := range callerKinds {
		t.Run(name+"/"+string(kind), func(t *testing.T) {
			s := createScenario(t, server, allowed, kind, nil)
			if refusal := getExpectedRefusal(audienceSignedIn, kind); refusal != "" {
				_, status := server.DialSocket(s.getAccessToken())
				require.Equal(t, refusalStatuses[refusal], status)
				return
			}
			check(s)
		})
	}
}

func advanceClock(duration time.Duration) func(*scenario) {
	return func(s *scenario) { s.server.AdvanceClock(duration) }
}

func raiseAlert(s *scenario) {
	s.getAlertPath()
}

func acknowledgeAlertAsAdmin(s *scenario) {
	s.acknowledgeAlert(s.Admin)
}

func requestBackupAsAdmin(s *scenario) {
	s.acknowledgeAlert(s.Admin)
	s.Admin.Post(s.getAlertPath()+"/request-backup", nil).RequireSuccess()
}

func requestLocationAsAdmin(s *scenario) {
	require.Nil(s.t, s.Admin.OpenSocket().SendRequest("locate:request", "1", apptest.JSON{"wearerId": s.ID}).Error)
}

func reportLowBattery(s *scenario) {
	s.PostVitalsRecord(10, false, s.server.Clock.Now()).RequireSuccess()
}

func endOutage(s *scenario) {
	s.server.AdvanceClock(2 * time.Hour)
	reportLowBattery(s)
	s.server.AdvanceClock(time.Minute)
}

// missMedication advances a whole day, so each scenario starts at 09:00 in the wearer's time zone.
func missMedication(s *scenario) {
	s.createTask()
	s.server.AdvanceClock(2 * time.Hour)
	s.server.AdvanceClock(22 * time.Hour)
}
