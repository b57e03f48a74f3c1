package main

import (
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apiclient"
	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/dev/fake"
	"kinbell.app/server/dev/seed"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/push"
)

type testServer struct {
	*devServer
	t    *testing.T
	url  string
	stop func()
}

func createSettings(t *testing.T, shouldSeed bool) settings {
	t.Helper()
	return settings{DatabaseURL: apptest.CreateDatabase(t), GatewayToken: "token", AudioDirectory: t.TempDir(), shouldSeed: shouldSeed}
}

func startTestServer(t *testing.T, settings settings) testServer {
	t.Helper()
	server := &devServer{}
	require.NoError(t, server.start(t.Context(), settings))
	public := httptest.NewServer(server.createHandler())
	stop := sync.OnceFunc(func() {
		public.Close()
		server.close()
	})
	t.Cleanup(stop)
	return testServer{server, t, public.URL, stop}
}

func (s testServer) signInAsAdmin() apiclient.Client {
	s.t.Helper()
	client := apiclient.Client{BaseURL: s.url}
	var session api.Session
	require.NoError(s.t, client.Request(s.t.Context(), http.MethodPost, "/auth/login", apiclient.JSON{"email": "anna@example.com", "password": seed.Password}, &session))
	client.Token = session.AccessToken
	return client
}

func (s testServer) submitAction(imei, action string, form url.Values) {
	s.t.Helper()
	response, err := http.PostForm(s.url+"/dev/watches/"+imei+"/"+action, form)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	require.Equal(s.t, http.StatusNoContent, response.StatusCode)
}

func (s testServer) getPage() string {
	s.t.Helper()
	response, err := http.Get(s.url + "/dev/")
	require.NoError(s.t, err)
	defer func() { require.NoError(s.t, response.Body.Close()) }()
	page, err := io.ReadAll(response.Body)
	require.NoError(s.t, err)
	return string(page)
}

func getJSON[Result any](t *testing.T, client apiclient.Client, path string) Result {
	t.Helper()
	var result Result
	require.NoError(t, client.Request(t.Context(), http.MethodGet, path, nil, &result))
	return result
}

func TestStart_UnreachablePostgreSQLGivesOneSentence(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	server := &devServer{}
	defer server.close()

	err = server.start(t.Context(), settings{DatabaseURL: "postgres://" + listener.Addr().String() + "/kinbell"})

	require.EqualError(t, err, "PostgreSQL is not reachable at "+listener.Addr().String()+": start it, or set DATABASE_URL (-database for the load tools)")
}

func TestClock_KeepsItsOffsetAcrossRestart(t *testing.T) {
	settings := createSettings(t, false)
	server := startTestServer(t, settings)
	require.NoError(t, apiclient.Client{BaseURL: server.url}.Request(t.Context(), http.MethodPost, "/dev/clock/advance", apiclient.JSON{"seconds": 7200}, nil))
	server.stop()

	assert.Equal(t, 2*time.Hour, startTestServer(t, settings).clock.GetOffset())
}

func TestClock_RefusesToGoBackward(t *testing.T) {
	client := apiclient.Client{BaseURL: startTestServer(t, createSettings(t, false)).url}

	err := client.Request(t.Context(), http.MethodPost, "/dev/clock/advance", apiclient.JSON{"seconds": -1}, nil)

	require.ErrorContains(t, err, "status 400, invalid_request: seconds must be between")
}

func TestSeed_CreatesTheSampleCircleOnce(t *testing.T) {
	settings := createSettings(t, true)
	startTestServer(t, settings).stop()

	server := startTestServer(t, settings)

	anna := server.signInAsAdmin()
	circles := getJSON[api.CircleList](t, anna, "/circles").Items
	require.Len(t, circles, 1)
	path := "/circles/" + circles[0].ID.String()
	assert.Len(t, getJSON[api.MemberList](t, anna, path+"/members").Items, 4)
	assert.Len(t, getJSON[api.AlertPage](t, anna, path+"/alerts?status=resolved").Items, 9)
	assert.Len(t, getJSON[api.MessagePage](t, anna, path+"/messages").Items, 10)
	assert.Equal(t, 82, getJSON[api.Vitals](t, anna, path+"/vitals").Report.BatteryPct)
	assert.Zero(t, server.clock.GetOffset())
}

// The subtests share one seeded server, because seeding takes seconds.
func TestSimulator(t *testing.T) {
	server := startTestServer(t, createSettings(t, true))
	anna := server.signInAsAdmin()
	circle := getJSON[api.CircleList](t, anna, "/circles").Items[0]
	imei, path := *circle.WatchIMEI, "/circles/"+circle.ID.String()
	sendFrame := func(t *testing.T, frameType string, payload apiclient.JSON) {
		t.Helper()
		socket, err := anna.OpenSocket(t.Context())
		require.NoError(t, err)
		defer func() { require.NoError(t, socket.Close()) }()
		_, err = socket.SendRequest(frameType, payload)
		require.NoError(t, err)
		require.NoError(t, server.app.DrainOutbox(t.Context()))
	}

	t.Run("UnpairedWatchPairsWithItsCodeAndReports", func(t *testing.T) {
		watch := server.simulator.ListWatches()[1]
		wearer := apiclient.JSON{"imei": watch.IMEI, "code": watch.PairingCode, "name": "Joe", "birthYear": 1940, "phone": "+13125550101", "timeZone": "Asia/Tokyo"}
		var created api.Circle
		require.NoError(t, anna.Request(t.Context(), http.MethodPost, "/circles", wearer, &created))
		require.NoError(t, server.app.DrainOutbox(t.Context()))

		assert.NotNil(t, getJSON[api.Vitals](t, anna, "/circles/"+created.ID.String()+"/vitals").Report)
	})
	t.Run("AnswersLocateRequest", func(t *testing.T) {
		sendFrame(t, "locate:request", apiclient.JSON{"wearerId": circle.ID})

		assert.True(t, getJSON[api.Location](t, anna, path+"/location").LocateRequest.IsAnswered)
	})
	t.Run("ShowsMessageAsText", func(t *testing.T) {
		sendFrame(t, "message:send", apiclient.JSON{"wearerId": circle.ID, "text": "<b>Tea</b> & cake"})

		assert.Contains(t, server.getPage(), "&lt;b&gt;Tea&lt;/b&gt; &amp; cake")
	})
	t.Run("SOSReachesTheFilteredPushList", func(t *testing.T) {
		server.submitAction(imei, "sos", url.Values{"kind": {"emergency"}})
		require.NoError(t, server.app.DrainOutbox(t.Context()))

		pushes := getJSON[[]fake.Push](t, anna, "/dev/pushes?token=sample-priya@example.com")
		assert.Len(t, slices.DeleteFunc(pushes, func(sent fake.Push) bool { return sent.Data.Type != push.TypeAlertNew }), 1)
	})
	t.Run("GoesOfflineOnlyWithoutAutomaticReports", func(t *testing.T) {
		server.submitAction(imei, "clock", url.Values{"minutes": {"61"}})
		assert.False(t, getJSON[api.Vitals](t, server.signInAsAdmin(), path+"/vitals").IsOffline)

		server.submitAction(imei, "automation", nil)
		server.submitAction(imei, "clock", url.Values{"minutes": {"61"}})
		assert.True(t, getJSON[api.Vitals](t, server.signInAsAdmin(), path+"/vitals").IsOffline)
	})
}
