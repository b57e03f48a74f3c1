package faq_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

func TestGetFAQ_ServesCompleteEntriesWithoutASession(t *testing.T) {
	server := apptest.StartServer(t)

	entries := apptest.Decode[api.FAQ](server.Request(http.MethodGet, "/faq", nil, nil)).Items

	require.NotEmpty(t, entries)
	var ids []string
	for index, entry := range entries {
		require.NotContains(t, ids, entry.ID)
		ids = append(ids, entry.ID)
		require.NotContains(t, []string{entry.ID, entry.Section, entry.Question, entry.Answer}, "")
		require.Equal(t, index+1, entry.Order)
	}
}
