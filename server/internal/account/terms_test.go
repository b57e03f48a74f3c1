package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/account"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/push"
)

func publishTerms(t *testing.T, server *apptest.Server, version, body string) error {
	return account.PublishTerms(t.Context(), server.DB, server.Clock.Now(), version, body)
}

func postAcceptance(user *apptest.User, version string) apptest.Response {
	return user.Post("/terms/accept", apptest.JSON{"version": version})
}

func TestAcceptTerms_OpensDataRoutesAndStoresVersionAndFirstTime(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.SignUp("Anna")
	user.Get("/circles").RequireError(http.StatusForbidden, api.ErrorCodeTermsRequired)

	postAcceptance(user, "1").RequireSuccess()
	server.Clock.Advance(time.Minute)
	profile := apptest.Decode[api.User](postAcceptance(user, "1"))

	require.True(t, profile.HasAcceptedCurrentTerms)
	require.Equal(t, new("1"), profile.TermsVersion)
	require.Equal(t, new(apptest.StartTime), profile.TermsAcceptedAt)
	user.Get("/circles").RequireSuccess()
}

func TestPublishTerms_RequiresANewAcceptance(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna")
	socket := user.OpenSocket()

	require.NoError(t, publishTerms(t, server, "2", "\ufeff## Heading\r\n\r\nNew text.\r\n"))

	socket.RequireClosed()
	user.Get("/circles").RequireError(http.StatusForbidden, api.ErrorCodeTermsRequired)
	require.Equal(t, api.Terms{Version: "2", Body: "## Heading\n\nNew text.", PublishedAt: apptest.StartTime}, apptest.Decode[api.Terms](user.Get("/terms")))
	postAcceptance(user, "1").RequireError(http.StatusConflict, api.ErrorCodeTermsOutdated)
	postAcceptance(user, "2").RequireSuccess()
	user.Get("/circles").RequireSuccess()
}

func TestPublishTerms_AlertPushesContinueBeforeAcceptance(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	require.NoError(t, publishTerms(t, server, "2", "New text."))

	circle.PostSOSRecord()

	require.Len(t, circle.Admin.ListPushes(push.TypeAlertNew), 1)
}

func TestPublishTerms_RefusesInvalidInput(t *testing.T) {
	server := apptest.StartServer(t)

	require.ErrorContains(t, publishTerms(t, server, "1", "New text."), "already published")
	for _, version := range []string{"", " 2", strings.Repeat("2", 41)} {
		require.ErrorContains(t, publishTerms(t, server, version, "New text."), "version must be")
	}
	require.ErrorContains(t, publishTerms(t, server, "2", " \n"), "must not be empty")
	for _, body := range []string{"PK\x03\x04", "caf\xe9"} {
		require.ErrorContains(t, publishTerms(t, server, "2", body), "plain UTF-8 text")
	}

	require.Equal(t, 1, server.CountRows("terms"))
}
