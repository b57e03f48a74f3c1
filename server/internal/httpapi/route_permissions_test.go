package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
)

const socketRoute = "GET /ws"

type routeRow struct {
	allowed audience
	// createBody returns a valid body. It is nil for a route without one.
	createBody func(s *scenario) apptest.JSON
	prepare    func(s *scenario)
}

var routeRows = map[string]routeRow{
	"POST /auth/signup":  {allowed: audiencePublic, createBody: createSignUpBody},
	"POST /auth/login":   {allowed: audiencePublic, createBody: createSignInBody},
	"POST /auth/refresh": {allowed: audiencePublic, createBody: createRefreshBody},
	"POST /auth/logout":  {allowed: audiencePublic, createBody: createRefreshBody},
	"POST /auth/reset":   {allowed: audiencePublic, createBody: func(s *scenario) apptest.JSON { return apptest.JSON{"email": s.caller.Email} }},
	"GET /terms":         {allowed: audiencePublic},
	"GET /faq":           {allowed: audiencePublic},
	"GET /healthz":       {allowed: audiencePublic},
	"GET /readyz":        {allowed: audiencePublic},

	"POST /gateway/records": {allowed: audienceGateway, createBody: createRecordBody},

	"POST /terms/accept": {allowed: audienceBeforeTerms, createBody: useBody(apptest.JSON{"version": "1"})},
	"GET /me":            {allowed: audienceBeforeTerms},
	"DELETE /me":         {allowed: audienceBeforeTerms, createBody: useBody(apptest.JSON{"password": apptest.Password})},
	"PUT /me/device":     {allowed: audienceBeforeTerms, createBody: useBody(apptest.JSON{"platform": "ios", "notificationsEnabled": true})},

	"PATCH /me":            {allowed: audienceSignedIn, createBody: useBody(apptest.JSON{"name": "Benjamin"})},
	"POST /me/password":    {allowed: audienceSignedIn, createBody: useBody(apptest.JSON{"currentPassword": apptest.Password, "newPassword": "a new password"})},
	"POST /me/test-alert":  {allowed: audienceSignedIn},
	"POST /pairing/verify": {allowed: audienceSignedIn, createBody: createPairingBody},
	"GET /circles":         {allowed: audienceSignedIn},
	"POST /circles":        {allowed: audienceSignedIn, createBody: createCircleBody},
	"POST /invites/accept": {allowed: audienceSignedIn, createBody: createAcceptanceBody},
	socketRoute:            {allowed: audienceSignedIn},

	"GET /circles/{id}":             {allowed: audienceMembers},
	"GET /circles/{id}/summary":     {allowed: audienceMembers},
	"GET /circles/{id}/occurrences": {allowed: audienceMembers},
	"GET /tasks/{id}":               {allowed: audienceMembers},

	"PATCH /circles/{id}":                   {allowed: audienceAdmins, createBody: useBody(apptest.JSON{"name": "Rosa"})},
	"DELETE /circles/{id}":                  {allowed: audienceAdmins},
	"PUT /circles/{id}/watch":               {allowed: audienceAdmins, createBody: createPairingBody},
	"DELETE /circles/{id}/watch":            {allowed: audienceAdmins},
	"PUT /circles/{id}/emergency-info":      {allowed: audienceAdmins, createBody: useBody(apptest.JSON{"doorCode": "4417"})},
	"GET /circles/{id}/members":             {allowed: audienceAdmins},
	"PATCH /circles/{id}/members/{userId}":  {allowed: audienceAdmins, createBody: useBody(apptest.JSON{"role": "admin"})},
	"DELETE /circles/{id}/members/{userId}": {allowed: audienceAdmins},
	"GET /circles/{id}/invites":             {allowed: audienceAdmins},
	"POST /circles/{id}/invites":            {allowed: audienceAdmins, createBody: useBody(apptest.JSON{"target": "guest@example.com"})},
	"DELETE /invites/{id}":                  {allowed: audienceAdmins},
	"POST /invites/{id}/resend":             {allowed: audienceAdmins},

	"GET /circles/{id}/emergency-info": {allowed: audienceAlerts},
	"GET /circles/{id}/alerts":         {allowed: audienceAlerts},
	"GET /circles/{id}/alert-stats":    {allowed: audienceAlerts},
	"GET /alerts/{id}":                 {allowed: audienceAlerts},
	"POST /alerts/{id}/view":           {allowed: audienceAlerts},
	"POST /alerts/{id}/ack":            {allowed: audienceAlerts, createBody: useBody(apptest.JSON{})},
	"POST /alerts/{id}/resolve":        {allowed: audienceAlerts, createBody: useBody(apptest.JSON{})},
	"POST /alerts/{id}/request-backup": {allowed: audienceAlerts, prepare: func(s *scenario) { s.acknowledgeAlert(s.caller) }},

	"GET /circles/{id}/vitals":         {allowed: audienceVitals},
	"GET /circles/{id}/vitals/history": {allowed: audienceVitals},
	"GET /circles/{id}/location":       {allowed: audienceLocation},

	"GET /circles/{id}/messages":       {allowed: audienceMessage},
	"POST /circles/{id}/messages/read": {allowed: audienceMessage, createBody: createReadMarkerBody},
	"GET /messages/{id}/audio":         {allowed: audienceMessage},

	"POST /circles/{id}/tasks": {allowed: audiencePlanEdit, createBody: createTaskBody},
	"PUT /tasks/{id}":          {allowed: audiencePlanEdit, createBody: createTaskBody},
	"DELETE /tasks/{id}":       {allowed: audiencePlanEdit},
}

func TestRouteRows_CoverContract(t *testing.T) {
	require.ElementsMatch(t, slices.Collect(maps.Keys(readContract(t).listOperations(t))), slices.Collect(maps.Keys(routeRows)))
}

func TestRoutes_AdmitOnlyTheirAudience(t *testing.T) {
	server := apptest.StartServer(t)
	for _, kind := range callerKinds {
		// Reads and refused requests change nothing, so they share one scenario per audience.
		sharedScenarios := map[audience]*scenario{}
		for route, row := range routeRows {
			t.Run(route+"/"+string(kind), func(t *testing.T) {
				refusal := getExpectedRefusal(row.allowed, kind)
				isShared := row.prepare == nil && (refusal != "" || strings.HasPrefix(route, http.MethodGet))
				s := sharedScenarios[row.allowed]
				if s == nil || !isShared {
					s = createScenario(t, server, row.allowed, kind, row.prepare)
				}
				if isShared {
					sharedScenarios[row.allowed] = s
				}
				s.reportTo(t)
				if route == socketRoute && refusal == "" {
					_, status := server.DialSocket(s.getAccessToken())
					require.Equal(t, http.StatusSwitchingProtocols, status)
					return
				}

				response := s.callRoute(route)

				if refusal == "" {
					response.RequireSuccess()
				} else {
					response.RequireError(refusalStatuses[refusal], refusal)
				}
			})
		}
	}
}

// The reset page is HTML and outside the contract, so it has no row.
func TestResetPage_AdmitsByLinkAndNotByAccessToken(t *testing.T) {
	server := apptest.StartServer(t)
	form := []byte("password=a+new+password&confirmation=a+new+password")
	for _, kind := range callerKinds {
		t.Run(string(kind), func(t *testing.T) {
			s := createScenario(t, server, audiencePublic, kind, nil)
			header := http.Header{"Authorization": {"Bearer " + s.getAccessToken()}, "Content-Type": {"application/x-www-form-urlencoded"}}
			link := server.RequestResetLink(s.caller.Email)

			for _, method := range []string{http.MethodGet, http.MethodPost} {
				require.Equal(t, http.StatusGone, server.Request(method, "/reset-password", form, header).Status, method)
				require.Equal(t, http.StatusOK, server.Request(method, link, form, header).Status, method)
			}
		})
	}
}

func (s *scenario) callRoute(route string) apptest.Response {
	s.t.Helper()
	method, path := s.resolveRoute(route)
	if createBody := routeRows[route].createBody; createBody != nil {
		return s.sendAsCaller(method, path, createBody(s))
	}
	return s.sendAsCaller(method, path, nil)
}

func useBody(body apptest.JSON) func(*scenario) apptest.JSON {
	return func(*scenario) apptest.JSON { return body }
}

func createSignUpBody(*scenario) apptest.JSON {
	return apptest.JSON{"name": "Dev Patel", "email": uuid.NewString() + "@example.com", "password": apptest.Password, "phone": "+13125550142"}
}

func createSignInBody(s *scenario) apptest.JSON {
	return apptest.JSON{"email": s.Admin.Email, "password": apptest.Password}
}

func createRefreshBody(s *scenario) apptest.JSON {
	return apptest.JSON{"refreshToken": s.Admin.GetSession().RefreshToken}
}

func createRecordBody(s *scenario) apptest.JSON {
	return apptest.JSON{"imei": s.IMEI, "type": "sos"}
}

func createPairingBody(s *scenario) apptest.JSON {
	imei, code := s.server.RequestPairingCode()
	return apptest.JSON{"imei": imei, "code": code}
}

func createCircleBody(s *scenario) apptest.JSON {
	body := apptest.JSON{"name": "Walter Ng", "birthYear": 1938, "phone": "+13125550100", "timeZone": "America/Denver"}
	maps.Copy(body, createPairingBody(s))
	return body
}

func createAcceptanceBody(s *scenario) apptest.JSON {
	other := scenario{Circle: s.server.CreateCircle()}
	return apptest.JSON{"code": other.createInvite().Code}
}

func createReadMarkerBody(s *scenario) apptest.JSON {
	return apptest.JSON{"messageId": s.postAudioRecord()}
}

func createTaskBody(*scenario) apptest.JSON {
	return apptest.JSON{"title": "Morning pills", "category": "medication", "time": "09:30", "repeat": "daily"}
}
