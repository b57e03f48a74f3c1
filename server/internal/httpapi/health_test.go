package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
)

func TestCheckReadiness_SucceedsAfterStart(t *testing.T) {
	server := apptest.StartServer(t)

	require.Equal(t, http.StatusNoContent, server.Request(http.MethodGet, "/readyz", nil, nil).Status)
}

func TestResponse_CarriesServerTime(t *testing.T) {
	server := apptest.StartServer(t)

	response := server.Request(http.MethodGet, "/healthz", nil, nil)

	require.Equal(t, "2027-01-10T15:00:00.000Z", response.Header.Get("X-Server-Time"))
}
