package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

func requirePage(t *testing.T, response apptest.Response, expectedStatus int, expectedText string) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status)
	require.Contains(t, string(response.Body), expectedText)
}

func TestResetPassword_ReplacesThePasswordAndSignsOutEveryDevice(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna")
	sessions := []api.Session{user.GetSession(), createSecondSession(server, user)}
	socket := user.OpenSocket()

	response := postResetForm(server, server.RequestResetLink(user.Email), newPassword, newPassword)

	requirePage(t, response, http.StatusOK, "Your password is changed")
	for _, session := range sessions {
		requireSessionEnded(server, session)
	}
	socket.RequireClosed()
	require.Zero(t, server.CountRows("devices"))
	postSignIn(server, ownerAddress, user.Email, apptest.Password).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	postSignIn(server, ownerAddress, user.Email, newPassword).RequireSuccess()
}

func TestResetPassword_LinkWorksOnceUnderConcurrentUse(t *testing.T) {
	server := apptest.StartServer(t)
	link := server.RequestResetLink(server.SignUp("Anna").Email)

	statuses := apptest.RunConcurrently(3, func(int) int { return postResetForm(server, link, newPassword, newPassword).Status })

	require.ElementsMatch(t, []int{http.StatusOK, http.StatusGone, http.StatusGone}, statuses)
}

func TestResetPassword_LinkExpiresAfterAnHour(t *testing.T) {
	server := apptest.StartServer(t)
	link := server.RequestResetLink(server.SignUp("Anna").Email)
	server.Clock.Advance(time.Hour - time.Second)
	server.Request(http.MethodGet, link, nil, nil).RequireSuccess()

	server.Clock.Advance(time.Second)

	requirePage(t, postResetForm(server, link, newPassword, newPassword), http.StatusGone, "This link no longer works")
	server.AdvanceClock(0)
	require.Zero(t, server.CountRows("password_resets"))
}

func TestResetPassword_EarlierLinkWorksAndRevokesTheLaterOne(t *testing.T) {
	server := apptest.StartServer(t)
	email := server.SignUp("Anna").Email
	earlierLink, laterLink := server.RequestResetLink(email), server.RequestResetLink(email)

	postResetForm(server, earlierLink, newPassword, newPassword).RequireSuccess()

	require.Equal(t, http.StatusGone, server.Request(http.MethodGet, laterLink, nil, nil).Status)
}

func TestResetPage_OpeningAndInvalidInputDoNotConsumeTheLink(t *testing.T) {
	server := apptest.StartServer(t)
	link := server.RequestResetLink(server.SignUp("Anna").Email)
	longPassword := strings.Repeat("é", 37)

	requirePage(t, server.Request(http.MethodGet, link, nil, nil), http.StatusOK, "Choose a new password")
	requirePage(t, postResetForm(server, link, "short", "short"), http.StatusBadRequest, "Use at least 8 characters.")
	requirePage(t, postResetForm(server, link, longPassword, longPassword), http.StatusBadRequest, "That’s too long.")
	requirePage(t, postResetForm(server, link, newPassword, "something else"), http.StatusBadRequest, "don’t match")

	postResetForm(server, link, newPassword, newPassword).RequireSuccess()
}

func TestResetPage_KeepsTheTokenFromOtherOriginsCachesAndLogs(t *testing.T) {
	server := apptest.StartServer(t)
	link := server.RequestResetLink(server.SignUp("Anna").Email)
	_, token, _ := strings.Cut(link, "=")

	response := server.Request(http.MethodGet, link, nil, nil)

	require.Equal(t, "no-referrer", response.Header.Get("Referrer-Policy"))
	require.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	require.Contains(t, response.Header.Get("Content-Security-Policy"), "default-src 'none'")
	require.NotContains(t, server.GetLogs(), token)
	require.Empty(t, findTablesContaining(t, server, token))
}

func TestResetPage_EscapesTheEmail(t *testing.T) {
	server := apptest.StartServer(t)
	email := `"<b>anna"@example.com`
	postSignUp(server, apptest.JSON{"email": email}).RequireSuccess()

	response := server.Request(http.MethodGet, server.RequestResetLink(email), nil, nil)

	requirePage(t, response, http.StatusOK, `value="&#34;&lt;b&gt;anna&#34;@example.com"`)
}

func TestResetPage_ExplainsAMissingOrMalformedToken(t *testing.T) {
	server := apptest.StartServer(t)

	for _, query := range []string{"", "?token=", "?token=%00%ff"} {
		requirePage(t, server.Request(http.MethodGet, "/reset-password"+query, nil, nil), http.StatusGone, "This link no longer works")
	}
}

func TestRequestPasswordReset_KnownAndUnknownEmailsGetTheSameResponses(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.SignUp("Anna")

	for _, email := range []string{user.Email, "nobody@example.com"} {
		for range 5 {
			require.Equal(t, http.StatusNoContent, postFrom(server, strangerAddress, "/auth/reset", apptest.JSON{"email": email}).Status)
		}
		postFrom(server, ownerAddress, "/auth/reset", apptest.JSON{"email": email}).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	}

	require.Len(t, server.ListMails(), 5)
}
