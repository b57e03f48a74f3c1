package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

func postPasswordChange(user *apptest.User, currentPassword string) apptest.Response {
	return user.Post("/me/password", apptest.JSON{"currentPassword": currentPassword, "newPassword": newPassword})
}

func patchPreference(user *apptest.User, topic string, isEnabled bool) apptest.Response {
	return user.Request(http.MethodPatch, "/me", apptest.JSON{"notificationPreferences": apptest.JSON{topic: isEnabled}})
}

func TestUpdateProfile_KeepsOmittedFields(t *testing.T) {
	user := apptest.StartServer(t).CreateUser("Anna")
	expected := apptest.Decode[api.User](patchPreference(user, "messages", false))
	expected.Phone = "+442079460958"

	actual := apptest.Decode[api.User](user.Request(http.MethodPatch, "/me", apptest.JSON{"phone": "+44 (0)20 7946-0958"}))

	require.Equal(t, expected, actual)
}

func TestUpdateProfile_InvalidFieldStoresNothing(t *testing.T) {
	user := apptest.StartServer(t).CreateUser("Anna")
	expected := apptest.Decode[api.User](user.Get("/me"))

	user.Request(http.MethodPatch, "/me", apptest.JSON{"name": "Annabel", "phone": "12345"}).RequireInvalidField("phone")
	user.Request(http.MethodPatch, "/me", apptest.JSON{"name": "  "}).RequireInvalidField("name")

	require.Equal(t, expected, apptest.Decode[api.User](user.Get("/me")))
}

func TestUpdateProfile_ConcurrentPreferenceChangesAllHold(t *testing.T) {
	user := apptest.StartServer(t).CreateUser("Anna")
	topics := []string{"messages", "lowBattery", "watchOffline", "missedMedication"}

	for _, isEnabled := range []bool{false, true} {
		apptest.RunConcurrently(len(topics), func(index int) apptest.Response { return patchPreference(user, topics[index], isEnabled) })

		expected := api.NotificationPreferences{Messages: isEnabled, LowBattery: isEnabled, WatchOffline: isEnabled, MissedMedication: isEnabled}
		require.Equal(t, expected, apptest.Decode[api.User](user.Get("/me")).NotificationPreferences)
	}
}

func TestChangePassword_KeepsOnlyTheCallersSessionAndDevice(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna")
	otherSession := createSecondSession(server, user)

	postPasswordChange(user, apptest.Password).RequireSuccess()

	requireSessionEnded(server, otherSession)
	user.Get("/me").RequireSuccess()
	require.Empty(t, findTablesContaining(t, server, "second-"+user.PushToken))
	require.Equal(t, []string{"devices"}, findTablesContaining(t, server, user.PushToken))
	postSignIn(server, ownerAddress, user.Email, newPassword).RequireSuccess()
}

func TestChangePassword_RevokesResetLinks(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna")
	link := server.RequestResetLink(user.Email)

	postPasswordChange(user, apptest.Password).RequireSuccess()

	require.Equal(t, http.StatusGone, server.Request(http.MethodGet, link, nil, nil).Status)
}

func TestChangePassword_WrongPasswordIsRefusedAndLimited(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna")

	for range 10 {
		postPasswordChange(user, "wrong password").RequireError(http.StatusBadRequest, api.ErrorCodeWrongPassword)
	}

	postPasswordChange(user, apptest.Password).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	postSignIn(server, ownerAddress, user.Email, apptest.Password).RequireSuccess()
}
