package account_test

import (
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/push"
)

func TestAuthenticate_AccessTokenExpiresAfter15Minutes(t *testing.T) {
	server := apptest.StartServer(t)
	session := server.SignUp("Anna").GetSession()

	server.Clock.Advance(15*time.Minute - time.Second)
	getProfile(server, session.AccessToken).RequireSuccess()
	server.Clock.Advance(time.Second)
	getProfile(server, session.AccessToken).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestAuthenticate_TokenKindsAreNotInterchangeable(t *testing.T) {
	server := apptest.StartServer(t)
	session := server.SignUp("Anna").GetSession()

	getProfile(server, session.RefreshToken).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	postRefresh(server, session.AccessToken).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidRefreshToken)
}

func TestAuthenticate_RefusesTokensWithoutTheServerSignature(t *testing.T) {
	server := apptest.StartServer(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(server.SignUp("Anna").GetSession().AccessToken, claims)
	require.NoError(t, err)
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	foreign, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another-secret-of-at-least-32-bytes"))
	require.NoError(t, err)

	for _, token := range []string{"", "text", unsigned, foreign} {
		getProfile(server, token).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}
}

func TestRefreshSession_EachOfFiveParallelRepliesKeepsTheSession(t *testing.T) {
	server := apptest.StartServer(t)
	session := server.SignUp("Anna").GetSession()

	responses := apptest.RunConcurrently(5, func(int) apptest.Response { return postRefresh(server, session.RefreshToken) })

	for _, response := range responses {
		renewed := apptest.Decode[api.Session](response)
		getProfile(server, renewed.AccessToken).RequireSuccess()
		postRefresh(server, renewed.RefreshToken).RequireSuccess()
	}
}

func TestRefreshSession_RetryAfterLostReplySucceeds(t *testing.T) {
	server := apptest.StartServer(t)
	session := server.SignUp("Anna").GetSession()
	postRefresh(server, session.RefreshToken).RequireSuccess()
	server.AdvanceClock(3 * day)

	renewed := apptest.Decode[api.Session](postRefresh(server, session.RefreshToken))

	getProfile(server, renewed.AccessToken).RequireSuccess()
}

func TestRefreshSession_UsingTheSuccessorRefusesThePreviousToken(t *testing.T) {
	server := apptest.StartServer(t)
	first := server.SignUp("Anna").GetSession()
	second := apptest.Decode[api.Session](postRefresh(server, first.RefreshToken))
	third := apptest.Decode[api.Session](postRefresh(server, second.RefreshToken))

	postRefresh(server, first.RefreshToken).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidRefreshToken)

	postRefresh(server, third.RefreshToken).RequireSuccess()
}

func TestRefreshSession_TokenIsValidUntilALaterGenerationIsUsed(t *testing.T) {
	server := apptest.StartServer(t)
	random := rand.New(rand.NewPCG(1, 2))
	tokensByGeneration := map[int]string{0: server.SignUp("Anna").GetSession().RefreshToken}
	usedGeneration := 0

	for range 100 {
		generation := max(0, len(tokensByGeneration)-1-random.IntN(4))
		response := postRefresh(server, tokensByGeneration[generation])

		require.Equal(t, generation >= usedGeneration, response.Status == http.StatusOK, "generation %d after %d", generation, usedGeneration)
		if response.Status == http.StatusOK {
			usedGeneration = generation
			tokensByGeneration[generation+1] = apptest.Decode[api.Session](response).RefreshToken
		}
	}
}

func TestRefreshSession_ExpiresAfter180DaysWithoutUse(t *testing.T) {
	server := apptest.StartServer(t)
	session := server.SignUp("Anna").GetSession()
	for range 2 {
		server.AdvanceClock(179 * day)
		session = apptest.Decode[api.Session](postRefresh(server, session.RefreshToken))
	}

	server.AdvanceClock(180 * day)

	postRefresh(server, session.RefreshToken).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidRefreshToken)
	require.Zero(t, server.CountRows("sessions"))
}

func TestSessionRetention_ExpiredSessionKeepsAlertPushes(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	server.AdvanceClock(181 * day)
	require.Zero(t, server.CountRows("sessions"))

	circle.PostSOSRecord()

	require.Len(t, circle.Admin.ListPushes(push.TypeAlertNew), 1)
}

func TestSignOut_EndsAccessSocketAndPushesOfThatSessionOnly(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	session, otherSession := circle.Admin.GetSession(), createSecondSession(server, circle.Admin)
	socket := circle.Admin.OpenSocketOn(server.StartInstance())

	postSignOut(server, session.RefreshToken).RequireSuccess()

	requireSessionEnded(server, session)
	socket.RequireClosed()
	getProfile(server, otherSession.AccessToken).RequireSuccess()
	circle.PostSOSRecord()
	require.Empty(t, circle.Admin.ListPushes(push.TypeAlertNew))
	require.Len(t, server.ListPushes(push.TypeAlertNew), 1)
}

func TestSignOut_AcceptsASupersededAndExpiredRefreshToken(t *testing.T) {
	server := apptest.StartServer(t)
	first := server.CreateUser("Anna").GetSession()
	latest := first
	for range 2 {
		server.AdvanceClock(100 * day)
		latest = apptest.Decode[api.Session](postRefresh(server, latest.RefreshToken))
	}

	postSignOut(server, first.RefreshToken).RequireSuccess()

	requireSessionEnded(server, latest)
	require.Zero(t, server.CountRows("devices"))
}

func TestSignOut_RepeatedCallLeavesOtherSocketsOpen(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna")
	endedSession := createSecondSession(server, user)
	firstSocket := user.OpenSocket()
	postSignOut(server, endedSession.RefreshToken).RequireSuccess()
	firstSocket.RequireClosed()
	socket := user.OpenSocket()

	postSignOut(server, endedSession.RefreshToken).RequireSuccess()

	require.Empty(t, socket.ReadPublishedFrames())
}

func TestSignOut_RefusesAnAccessToken(t *testing.T) {
	server := apptest.StartServer(t)
	session := server.SignUp("Anna").GetSession()

	postSignOut(server, session.AccessToken).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidRefreshToken)

	getProfile(server, session.AccessToken).RequireSuccess()
}
