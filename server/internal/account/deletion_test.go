package account_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/push"
)

func deleteAccount(user *apptest.User, password string) apptest.Response {
	return user.Request(http.MethodDelete, "/me", apptest.JSON{"password": password})
}

// findTablesContaining searches every column of every table, so it also covers tables added later.
func findTablesContaining(t *testing.T, server *apptest.Server, text string) []string {
	t.Helper()
	rows, _ := server.DB.Query(t.Context(), "SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename")
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	var matches []string
	for _, table := range tables {
		var isFound bool
		query := "SELECT EXISTS (SELECT FROM " + table + " AS stored WHERE strpos(stored::text, $1) > 0)"
		require.NoError(t, server.DB.QueryRow(t.Context(), query, text).Scan(&isFound))
		if isFound {
			matches = append(matches, table)
		}
	}
	return matches
}

// failSenders keeps later pushes and mail in the outbox, waiting for a retry.
func failSenders(server *apptest.Server) {
	server.DrainOutbox()
	errUnreachable := errors.New("the receiver is unreachable")
	server.Pushes.Intercept(func(context.Context, fake.Push) error { return errUnreachable })
	server.Mails.Intercept(func(context.Context, mail.Message) error { return errUnreachable })
}

func TestDeleteAccount_LeavesNoPersonalDataInAnyTable(t *testing.T) {
	const phone = "+442079460958"
	server := apptest.StartServer(t)
	circle, otherCircle := server.CreateCircle(), server.CreateCircle()
	user := circle.AddMember("Zebulon Quillfeather", nil)
	user.Request(http.MethodPatch, "/me", apptest.JSON{"phone": phone}).RequireSuccess()
	circle.Admin.Request(http.MethodPatch, circle.GetMemberPath(user), apptest.JSON{"role": "admin"}).RequireSuccess()
	alertPath := circle.PostSOSRecord()
	user.Post(alertPath+"/ack", nil).RequireSuccess()
	user.Post(alertPath+"/resolve", apptest.JSON{}).RequireSuccess()
	failSenders(server)
	circle.PostSOSRecord()
	user.Post("/me/test-alert", nil).RequireSuccess()
	user.Post("/auth/reset", apptest.JSON{"email": user.Email}).RequireSuccess()
	user.Post(circle.Path+"/invites", apptest.JSON{"target": "friend@example.com"}).RequireSuccess()
	for _, target := range []string{user.Email, phone} {
		otherCircle.Admin.Post(otherCircle.Path+"/invites", apptest.JSON{"target": target}).RequireSuccess()
	}
	server.DrainOutbox()
	require.Equal(t, []string{"invites", "outbox", "users"}, findTablesContaining(t, server, user.Email))

	deleteAccount(user, apptest.Password).RequireSuccess()

	for _, text := range []string{"Zebulon", "Quillfeather", user.Email, phone, user.PushToken, user.ID.String()} {
		require.Empty(t, findTablesContaining(t, server, text), text)
	}
}

func TestDeleteAccount_InviteToTheSamePhoneNumberStaysValid(t *testing.T) {
	server := apptest.StartServer(t)
	circle, user := server.CreateCircle(), server.CreateUser("Daniel")
	invite := apptest.Decode[api.Invite](circle.Admin.Post(circle.Path+"/invites", apptest.JSON{"target": user.GetSession().User.Phone}))

	deleteAccount(user, apptest.Password).RequireSuccess()

	server.CreateUser("Carla").Post("/invites/accept", apptest.JSON{"code": invite.Code}).RequireSuccess()
}

func TestDeleteAccount_InviteToTheEmailIsResentWithoutATarget(t *testing.T) {
	server := apptest.StartServer(t)
	circle, user := server.CreateCircle(), server.CreateUser("Daniel")
	invite := apptest.Decode[api.Invite](circle.Admin.Post(circle.Path+"/invites", apptest.JSON{"target": user.Email}))
	require.Len(t, server.ListMails(), 1)
	deleteAccount(user, apptest.Password).RequireSuccess()

	resent := apptest.Decode[api.Invite](circle.Admin.Post("/invites/"+invite.ID.String()+"/resend", nil))

	require.Empty(t, resent.Target)
	require.Equal(t, api.InviteChannelPhone, resent.Channel)
	require.Len(t, server.ListMails(), 1)
}

func TestDeleteAccount_KeepsTheQueuedAlertPushesOfOthers(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	user := circle.AddMember("Daniel", nil)
	failSenders(server)
	circle.PostSOSRecord()
	server.DrainOutbox()

	deleteAccount(user, apptest.Password).RequireSuccess()

	require.Equal(t, 1, server.CountRows("outbox WHERE kind = '"+string(push.TypeAlertNew)+"'"))
}

func TestDeleteAccount_EndsAccessAndFreesTheEmail(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna")
	socket := user.OpenSocket()

	deleteAccount(user, apptest.Password).RequireSuccess()

	requireSessionEnded(server, user.GetSession())
	socket.RequireClosed()
	postSignOut(server, user.GetSession().RefreshToken).RequireSuccess()
	postSignUp(server, apptest.JSON{"email": user.Email}).RequireSuccess()
}

func TestDeleteAccount_AlertNamesAFormerMember(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	user := circle.AddMember("Daniel Whitfield", nil)
	alertPath := circle.PostSOSRecord()
	user.Post(alertPath+"/ack", nil).RequireSuccess()

	deleteAccount(user, apptest.Password).RequireSuccess()

	alert := string(circle.Admin.Get(alertPath).RequireSuccess().Body)
	require.Contains(t, alert, "Former member")
	require.NotContains(t, alert, "Daniel")
}

func TestDeleteAccount_LastAdminIsRefusedWithTheCircles(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()

	body := deleteAccount(circle.Admin, apptest.Password).RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)

	require.Equal(t, &[]api.CircleName{{ID: circle.ID, Name: "Rose Whitfield"}}, body.Circles)
	circle.Admin.Get(circle.Path + "/members").RequireSuccess()
}

func TestDeleteAccount_ConcurrentAdminsLeaveOne(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	admins := []*apptest.User{circle.Admin, circle.AddMember("Daniel", nil)}
	circle.Admin.Request(http.MethodPatch, circle.GetMemberPath(admins[1]), apptest.JSON{"role": "admin"}).RequireSuccess()

	statuses := apptest.RunConcurrently(2, func(index int) int { return deleteAccount(admins[index], apptest.Password).Status })

	require.ElementsMatch(t, []int{http.StatusNoContent, http.StatusConflict}, statuses)
}

func TestDeleteAccount_RequiresThePasswordButNotTheTerms(t *testing.T) {
	user := apptest.StartServer(t).SignUp("Anna")

	deleteAccount(user, "wrong password").RequireError(http.StatusBadRequest, api.ErrorCodeWrongPassword)

	deleteAccount(user, apptest.Password).RequireSuccess()
}
