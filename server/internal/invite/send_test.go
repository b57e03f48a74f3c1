package invite_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/push"
)

const week = 7 * 24 * time.Hour

func postInvite(circle *apptest.Circle, target string) apptest.Response {
	return circle.Admin.Post(circle.Path+"/invites", apptest.JSON{"target": target})
}

func createInvite(circle *apptest.Circle) api.Invite {
	return apptest.Decode[api.Invite](postInvite(circle, "guest@example.com"))
}

func revokeInvite(circle *apptest.Circle, invite api.Invite) apptest.Response {
	return circle.Admin.Request(http.MethodDelete, "/invites/"+invite.ID.String(), nil)
}

func resendInvite(circle *apptest.Circle, invite api.Invite) apptest.Response {
	return circle.Admin.Post("/invites/"+invite.ID.String()+"/resend", nil)
}

func acceptCode(user *apptest.User, code string) apptest.Response {
	return user.Post("/invites/accept", apptest.JSON{"code": code})
}

func TestCreate_EmailTargetIsNormalizedAndMailed(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()

	actual := apptest.Decode[api.Invite](postInvite(circle, " Name@Example.COM "))

	require.Equal(t, api.Invite{
		ID: actual.ID, WearerID: circle.ID, Code: actual.Code, Target: "name@example.com", Channel: api.InviteChannelEmail,
		Rights: api.Rights{Message: true, Location: true, Vitals: true, Alerts: true},
		Status: api.InviteStatusPending, CreatedAt: apptest.StartTime, ExpiresAt: apptest.StartTime.Add(week),
	}, actual)
	require.Regexp(t, `^[2-9A-HJKMNP-Z]{8}$`, actual.Code)
	mails := server.ListMails()
	require.Len(t, mails, 1)
	require.Equal(t, "name@example.com", mails[0].To)
	require.Contains(t, mails[0].Text, actual.Code[:4]+"-"+actual.Code[4:])
	require.Contains(t, mails[0].Text, "kinbell://join/"+actual.Code)
}

func TestCreate_PhoneTargetIsNormalizedAndNotMailed(t *testing.T) {
	server := apptest.StartServer(t)

	actual := apptest.Decode[api.Invite](postInvite(server.CreateCircle(), "(312) 555-0142"))

	require.Equal(t, "+13125550142", actual.Target)
	require.Equal(t, api.InviteChannelPhone, actual.Channel)
	require.Empty(t, server.ListMails())
}

func TestCreate_NationalNumberIsReadInRegionOfInviter(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	circle.Admin.Request(http.MethodPatch, "/me", apptest.JSON{"phone": "+442079460958"}).RequireSuccess()

	require.Equal(t, "+442079460123", apptest.Decode[api.Invite](postInvite(circle, "020 7946 0123")).Target)
}

func TestCreate_InvalidTargetNamesField(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()

	for _, target := range []string{"Ben", "ben@", "3125550142@", "555-0142", "a@example.com, b@example.com", "a@example.com\nBcc: b@example.com"} {
		postInvite(circle, target).RequireInvalidField("target")
	}
}

func TestCreate_EmailOfMemberIsRefused(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()

	postInvite(circle, circle.Admin.Email).RequireError(http.StatusConflict, api.ErrorCodeAlreadyMember)

	require.Zero(t, server.CountRows("invites"))
}

func TestCreate_SharesRateLimitWithResendAcrossInstances(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	invite := createInvite(circle)
	for range 39 {
		resendInvite(circle, invite).RequireSuccess()
	}

	response := circle.Admin.RequestOn(server.StartInstance(), http.MethodPost, circle.Path+"/invites", apptest.JSON{"target": "a@example.com"})

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestNames_StayPlainTextInMailAndPush(t *testing.T) {
	const name = `<b>"O'Neil"</b>&%s😀`
	server := apptest.StartServer(t)
	circle := server.CreateUser(name).CreateCircle()
	circle.Admin.Request(http.MethodPatch, circle.Path, apptest.JSON{"name": name}).RequireSuccess()

	acceptCode(server.CreateUser(name), createInvite(circle).Code).RequireSuccess()

	message := server.ListMails()[0]
	require.Equal(t, name+" invited you to "+name+"'s Care Circle", message.Subject)
	require.Contains(t, message.Text, name+" invited you to join "+name)
	require.Equal(t, name+" joined "+name+"'s Care Circle", circle.Admin.ListPushes(push.TypeMemberJoined)[0].Title)
}

func TestList_ShowsUnacceptedInvitesNewestFirst(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	createInvite(circle)
	server.AdvanceClock(week)
	revokeInvite(circle, createInvite(circle)).RequireSuccess()
	server.AdvanceClock(time.Minute)
	createInvite(circle)
	circle.AddMember("Ben Whitfield", nil)

	var statuses []api.InviteStatus
	for _, invite := range apptest.Decode[api.InviteList](circle.Admin.Get(circle.Path + "/invites")).Items {
		statuses = append(statuses, invite.Status)
	}

	require.Equal(t, []api.InviteStatus{api.InviteStatusPending, api.InviteStatusRevoked, api.InviteStatusExpired}, statuses)
}

func TestResend_RenewsExpiredCodeAndMailsAgain(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	invite := createInvite(circle)
	server.AdvanceClock(week)

	renewed := apptest.Decode[api.Invite](resendInvite(circle, invite))

	require.Equal(t, server.Clock.Now().Add(week), renewed.ExpiresAt)
	require.Len(t, server.ListMails(), 2)
	acceptCode(server.CreateUser("Ben Whitfield"), invite.Code).RequireSuccess()
}

func TestResend_KeepsRevokedCodeInvalid(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	invite := createInvite(circle)
	revokeInvite(circle, invite).RequireSuccess()

	renewed := apptest.Decode[api.Invite](resendInvite(circle, invite))

	guest := server.CreateUser("Ben Whitfield")
	acceptCode(guest, invite.Code).RequireError(http.StatusBadRequest, api.ErrorCodeInviteInvalid)
	acceptCode(guest, renewed.Code).RequireSuccess()
}

func TestAcceptedInvite_CannotBeResentOrRevoked(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	invite := createInvite(circle)
	acceptCode(server.CreateUser("Ben Whitfield"), invite.Code).RequireSuccess()

	resendInvite(circle, invite).RequireError(http.StatusConflict, api.ErrorCodeAlreadyMember)
	revokeInvite(circle, invite).RequireError(http.StatusConflict, api.ErrorCodeAlreadyMember)
}

func TestRevoke_WithdrawsUnsentMail(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	server.Mails.Intercept(func(context.Context, mail.Message) error { return errors.New("SMTP server unavailable") })
	invite := createInvite(circle)
	server.DrainOutbox()

	revokeInvite(circle, invite).RequireSuccess()
	server.Mails.Intercept(nil)
	server.AdvanceClock(time.Hour)

	require.Empty(t, server.ListMails())
}

func TestRetention_DeletesInvites30DaysAfterExpiry(t *testing.T) {
	server := apptest.StartServer(t)
	createInvite(server.CreateCircle())

	server.AdvanceClock(week + 30*24*time.Hour)
	require.Equal(t, 1, server.CountRows("invites"))

	server.AdvanceClock(time.Hour)
	require.Zero(t, server.CountRows("invites"))
}
