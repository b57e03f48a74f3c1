package apptest

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/wearer"
)

// Password is the password of every User.
const Password = "correct horse battery"

// tokenRenewalAge is below the lifetime of an access token.
const tokenRenewalAge = 10 * time.Minute

var serialNumber atomic.Int64

// User is a signed-in user. Its requests renew the session when the clock has moved.
type User struct {
	ID        uuid.UUID
	Email     string
	PushToken string

	server        *Server
	clientAddress string

	mutex    sync.Mutex
	session  api.Session
	issuedAt time.Time
}

// SignUp creates a user who has neither accepted the terms nor registered a device.
func (s *Server) SignUp(name string) *User {
	s.t.Helper()
	serial := serialNumber.Add(1)
	user := &User{
		Email:         fmt.Sprintf("user%d@example.com", serial),
		PushToken:     fmt.Sprintf("token-%d-%s", serial, strings.Trim(fmt.Sprintf("%+q", wearer.GetFirstName(name)), `"`)),
		server:        s,
		clientAddress: fmt.Sprintf("2001:db8:%x::1", serial),
		issuedAt:      s.Clock.Now(),
	}
	body := JSON{"name": name, "email": user.Email, "password": Password, "phone": "+13125550142"}
	user.session = Decode[api.Session](s.Request(http.MethodPost, "/auth/signup", body, user.createHeader("")))
	user.ID = user.session.User.ID
	return user
}

// CreateUser creates a user with accepted terms and one device that can receive pushes.
func (s *Server) CreateUser(name string) *User {
	s.t.Helper()
	user := s.SignUp(name)
	terms := Decode[api.Terms](user.Get("/terms"))
	user.Post("/terms/accept", JSON{"version": terms.Version}).RequireSuccess()
	user.RegisterDevice(true)
	return user
}

// RegisterDevice reports the push token and the notification permission.
func (u *User) RegisterDevice(notificationsEnabled bool) {
	u.server.t.Helper()
	device := JSON{"pushToken": u.PushToken, "platform": "ios", "notificationsEnabled": notificationsEnabled, "canBypassMute": true}
	u.Request(http.MethodPut, "/me/device", device).RequireSuccess()
}

// GetSession returns tokens that are valid at the current time.
func (u *User) GetSession() api.Session {
	u.mutex.Lock()
	defer u.mutex.Unlock()
	if now := u.server.Clock.Now(); now.Sub(u.issuedAt) > tokenRenewalAge {
		response := u.server.Request(http.MethodPost, "/auth/refresh", JSON{"refreshToken": u.session.RefreshToken}, u.createHeader(""))
		if response.Status == http.StatusUnauthorized {
			response = u.server.Request(http.MethodPost, "/auth/login", JSON{"email": u.Email, "password": Password}, u.createHeader(""))
		}
		u.session, u.issuedAt = Decode[api.Session](response), now
	}
	return u.session
}

// Request sends an authenticated request to the instance that created the user.
func (u *User) Request(method, path string, body any) Response {
	u.server.t.Helper()
	return u.RequestOn(u.server, method, path, body)
}

// RequestOn sends an authenticated request to instance.
func (u *User) RequestOn(instance *Server, method, path string, body any) Response {
	instance.t.Helper()
	return instance.Request(method, path, body, u.createHeader(u.GetSession().AccessToken))
}

// Get sends a GET request.
func (u *User) Get(path string) Response {
	u.server.t.Helper()
	return u.Request(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (u *User) Post(path string, body any) Response {
	u.server.t.Helper()
	return u.Request(http.MethodPost, path, body)
}

// ListPushes returns the pushes of pushType that went to the device of the user.
func (u *User) ListPushes(pushType push.Type) []fake.Push {
	return slices.DeleteFunc(u.server.ListPushes(pushType), func(sent fake.Push) bool { return sent.Token != u.PushToken })
}

func (u *User) createHeader(accessToken string) http.Header {
	return http.Header{"Authorization": {"Bearer " + accessToken}, "X-Forwarded-For": {u.clientAddress}}
}
