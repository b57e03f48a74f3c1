package circle_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

func TestGetCircle_ShowsMemberOnlyPermittedFields(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	member := circle.AddMember("Ben Whitfield", nil)
	circle.SetRights(member, apptest.JSON{"vitals": false})
	circle.SetWatchRights(apptest.JSON{"sendAudio": false})

	actual := apptest.Decode[api.Circle](member.Get(circle.Path))

	require.True(t, actual.HasWatch)
	require.Nil(t, actual.WatchIMEI)
	require.Nil(t, actual.LastReportAt)
}
