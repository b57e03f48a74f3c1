package account_test

import (
	"net/http"
	"net/url"
	"time"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

const (
	day         = 24 * time.Hour
	newPassword = "a different passphrase"
	// The addresses are from the documentation ranges.
	ownerAddress    = "192.0.2.1"
	strangerAddress = "198.51.100.1"
)

func postFrom(server *apptest.Server, clientAddress, path string, body apptest.JSON) apptest.Response {
	return server.Request(http.MethodPost, path, body, http.Header{"X-Forwarded-For": {clientAddress}})
}

func postSignIn(server *apptest.Server, clientAddress, email, password string) apptest.Response {
	return postFrom(server, clientAddress, "/auth/login", apptest.JSON{"email": email, "password": password})
}

func postRefresh(server *apptest.Server, refreshToken string) apptest.Response {
	return server.Request(http.MethodPost, "/auth/refresh", apptest.JSON{"refreshToken": refreshToken}, nil)
}

func postSignOut(server *apptest.Server, refreshToken string) apptest.Response {
	return server.Request(http.MethodPost, "/auth/logout", apptest.JSON{"refreshToken": refreshToken}, nil)
}

func getProfile(server *apptest.Server, accessToken string) apptest.Response {
	return server.Request(http.MethodGet, "/me", nil, http.Header{"Authorization": {"Bearer " + accessToken}})
}

// createSecondSession signs user in on another phone, which registers its own push token.
func createSecondSession(server *apptest.Server, user *apptest.User) api.Session {
	session := apptest.Decode[api.Session](postSignIn(server, ownerAddress, user.Email, apptest.Password))
	device := apptest.JSON{"pushToken": "second-" + user.PushToken, "platform": "android", "notificationsEnabled": true}
	server.Request(http.MethodPut, "/me/device", device, http.Header{"Authorization": {"Bearer " + session.AccessToken}}).RequireSuccess()
	return session
}

func requireSessionEnded(server *apptest.Server, session api.Session) {
	getProfile(server, session.AccessToken).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	postRefresh(server, session.RefreshToken).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidRefreshToken)
}

func postResetForm(server *apptest.Server, link, password, confirmation string) apptest.Response {
	form := url.Values{"password": {password}, "confirmation": {confirmation}}
	return server.Request(http.MethodPost, link, []byte(form.Encode()), http.Header{"Content-Type": {"application/x-www-form-urlencoded"}})
}
