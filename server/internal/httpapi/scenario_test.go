package httpapi_test

import (
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

// audience is who may use a route, or get an event or push.
type audience string

const (
	audiencePublic      audience = "public"
	audienceGateway     audience = "gateway"
	audienceBeforeTerms audience = "signed in, any terms"
	audienceSignedIn    audience = "signed in"
	audienceMembers     audience = "members"
	audienceAdmins      audience = "admins"
	// These are named as the rights in the API.
	audienceMessage  audience = "message"
	audienceLocation audience = "location"
	audienceVitals   audience = "vitals"
	audienceAlerts   audience = "alerts"
	audiencePlanEdit audience = "planEdit"
)

// callerKind is a column of the permission tables.
type callerKind string

const (
	callerAdmin        callerKind = "admin"
	callerWithRight    callerKind = "member with only the right"
	callerWithoutRight callerKind = "member with all other rights"
	callerRemoved      callerKind = "removed member"
	callerOutsider     callerKind = "outsider"
	callerWithoutToken callerKind = "no token"
	callerOldTerms     callerKind = "old terms"
)

var callerKinds = []callerKind{callerAdmin, callerWithRight, callerWithoutRight, callerRemoved, callerOutsider, callerWithoutToken, callerOldTerms}

var refusalStatuses = map[api.ErrorCode]int{
	api.ErrorCodeUnauthorized:  http.StatusUnauthorized,
	api.ErrorCodeTermsRequired: http.StatusForbidden,
	api.ErrorCodeNotPermitted:  http.StatusForbidden,
	api.ErrorCodeNotFound:      http.StatusNotFound,
}

// getExpectedRefusal returns the error that kind gets, or "" if it belongs to allowed.
func getExpectedRefusal(allowed audience, kind callerKind) api.ErrorCode {
	switch {
	case allowed == audiencePublic:
		return ""
	case allowed == audienceGateway, kind == callerWithoutToken:
		return api.ErrorCodeUnauthorized
	case allowed == audienceBeforeTerms:
		return ""
	case kind == callerOldTerms:
		return api.ErrorCodeTermsRequired
	case allowed == audienceSignedIn:
		return ""
	case kind == callerRemoved, kind == callerOutsider:
		return api.ErrorCodeNotFound
	case allowed == audienceMembers, kind == callerAdmin, kind == callerWithRight && allowed != audienceAdmins:
		return ""
	default:
		return api.ErrorCodeNotPermitted
	}
}

// scenario is a circle and one caller. The circle's own Admin creates resources and causes events.
type scenario struct {
	*apptest.Circle
	t      *testing.T
	server *apptest.Server
	caller *apptest.User
	kind   callerKind
	// alertPath and messageID are set by the first helper that needs them.
	alertPath string
	messageID uuid.UUID
}

// createScenario makes the caller an admin and runs prepare, unless it is nil, before it turns the
// caller into kind. An outsider is an admin of another circle instead.
func createScenario(t *testing.T, server *apptest.Server, allowed audience, kind callerKind, prepare func(*scenario)) *scenario {
	t.Helper()
	server.ReportTo(t)
	s := &scenario{Circle: server.CreateCircle(), t: t, server: server, kind: kind}
	if kind == callerOutsider {
		s.caller = addAdmin(server.CreateCircle())
		return s
	}
	s.caller = addAdmin(s.Circle)
	if prepare != nil {
		prepare(s)
	}
	switch kind {
	case callerWithRight, callerWithoutRight:
		change := apptest.JSON{"role": api.RoleMember, "rights": createRights(allowed, kind == callerWithRight)}
		s.Admin.Request(http.MethodPatch, s.GetMemberPath(s.caller), change).RequireSuccess()
	case callerRemoved:
		s.Admin.Request(http.MethodDelete, s.GetMemberPath(s.caller), nil).RequireSuccess()
	case callerWithoutToken:
		s.caller.Post("/auth/logout", apptest.JSON{"refreshToken": s.caller.GetSession().RefreshToken}).RequireSuccess()
	case callerOldTerms:
		server.ExecSQL(`INSERT INTO terms (version, sequence, body, published_at) OVERRIDING SYSTEM VALUE
			VALUES ('old', 0, 'Old terms', '2020-01-01') ON CONFLICT DO NOTHING`)
		server.ExecSQL("UPDATE users SET terms_version = 'old' WHERE id = $1", s.caller.ID)
	case callerAdmin, callerOutsider:
	}
	return s
}

// addAdmin adds an admin without any stored right.
func addAdmin(circle *apptest.Circle) *apptest.User {
	admin := circle.AddMember("Ben Whitfield", createRights(audienceAdmins, true))
	circle.Admin.Request(http.MethodPatch, circle.GetMemberPath(admin), apptest.JSON{"role": api.RoleAdmin}).RequireSuccess()
	return admin
}

// createRights sets the right of allowed to isGranted and all other rights to the opposite.
func createRights(allowed audience, isGranted bool) apptest.JSON {
	rights := apptest.JSON{}
	for _, right := range []audience{audienceMessage, audienceLocation, audienceVitals, audienceAlerts, audiencePlanEdit} {
		rights[string(right)] = (right == allowed) == isGranted
	}
	return rights
}

func (s *scenario) reportTo(t *testing.T) {
	s.t = t
	s.server.ReportTo(t)
}

func (s *scenario) getAccessToken() string {
	if s.kind == callerWithoutToken {
		return ""
	}
	return s.caller.GetSession().AccessToken
}

func (s *scenario) sendAsCaller(method, path string, body any) apptest.Response {
	s.t.Helper()
	if s.kind == callerWithoutToken {
		return s.server.Request(method, path, body, nil)
	}
	return s.caller.Request(method, path, body)
}

// resolveRoute creates the resources that the path of route refers to.
func (s *scenario) resolveRoute(route string) (method, path string) {
	method, path = splitRoute(route)
	resolvers := map[string]func() string{
		"/circles/{id}":  func() string { return s.Path },
		"/alerts/{id}":   s.getAlertPath,
		"/invites/{id}":  func() string { return "/invites/" + s.createInvite().ID.String() },
		"/messages/{id}": func() string { return "/messages/" + s.postAudioRecord().String() },
		"/tasks/{id}":    func() string { return "/tasks/" + s.createTask().ID.String() },
		"{userId}":       func() string { return s.AddMember("Carla Ruiz", nil).ID.String() },
	}
	for placeholder, resolve := range resolvers {
		if before, after, isFound := strings.Cut(path, placeholder); isFound {
			path = before + resolve() + after
		}
	}
	return method, path
}

func splitRoute(route string) (method, pattern string) {
	method, pattern, _ = strings.Cut(route, " ")
	return method, pattern
}

func (s *scenario) getAlertPath() string {
	if s.alertPath == "" {
		s.alertPath = s.PostSOSRecord()
	}
	return s.alertPath
}

func (s *scenario) createInvite() api.Invite {
	return apptest.Decode[api.Invite](s.Admin.Post(s.Path+"/invites", apptest.JSON{"target": "guest@example.com"}))
}

// createTask creates a daily medication task at 09:30.
func (s *scenario) createTask() api.Task {
	return apptest.Decode[api.Task](s.Admin.Post(s.Path+"/tasks", createTaskBody(s)))
}

func (s *scenario) postAudioRecord() uuid.UUID {
	clip, err := os.ReadFile("../audio/testdata/tone.m4a")
	require.NoError(s.t, err)
	return *apptest.Decode[api.WatchRecordResult](s.PostRecord("msg", apptest.JSON{"audioBase64": clip, "at": s.server.Clock.Now()})).MessageID
}

func (s *scenario) sendMessage(sender *apptest.User) {
	s.messageID = uuid.New()
	result := sender.OpenSocket().SendRequest("message:send", s.messageID.String(), apptest.JSON{"wearerId": s.ID, "text": "Hello"})
	require.Nil(s.t, result.Error)
}

// acknowledgeMessage acknowledges the message that was sent last, or else a new one from Admin.
func (s *scenario) acknowledgeMessage() {
	if s.messageID == uuid.Nil {
		s.sendMessage(s.Admin)
	}
	s.PostRecord("ack", apptest.JSON{"messageId": s.messageID, "at": s.server.Clock.Now()}).RequireSuccess()
}

func (s *scenario) acknowledgeAlert(handler *apptest.User) {
	handler.Post(s.getAlertPath()+"/ack", apptest.JSON{}).RequireSuccess()
}
