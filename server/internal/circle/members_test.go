package circle_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/push"
)

func setRole(circle *apptest.Circle, caller, member *apptest.User, role api.Role) apptest.Response {
	return caller.Request(http.MethodPatch, circle.GetMemberPath(member), apptest.JSON{"role": role})
}

func addAdmin(circle *apptest.Circle) *apptest.User {
	admin := circle.AddMember("Ben Whitfield", nil)
	setRole(circle, circle.Admin, admin, api.RoleAdmin).RequireSuccess()
	return admin
}

func removeMember(circle *apptest.Circle, caller, member *apptest.User) apptest.Response {
	return caller.Request(http.MethodDelete, circle.GetMemberPath(member), nil)
}

func deleteAccount(user *apptest.User) apptest.Response {
	return user.Request(http.MethodDelete, "/me", apptest.JSON{"password": apptest.Password})
}

func TestUpdateMember_KeepsOmittedRights(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	member := circle.AddMember("Ben Whitfield", apptest.JSON{"message": false})

	response := circle.Admin.Request(http.MethodPatch, circle.GetMemberPath(member), apptest.JSON{"rights": apptest.JSON{"location": false, "planEdit": true}})

	require.Equal(t, api.Rights{Vitals: true, Alerts: true, PlanEdit: true}, apptest.Decode[api.Member](response).Rights)
}

func TestUpdateMember_RevokedLocationRightTakesEffectAtOnce(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	member := circle.AddMember("Ben Whitfield", nil)
	socket := member.OpenSocket()
	member.Get(circle.Path + "/location").RequireSuccess()

	circle.SetRights(member, apptest.JSON{"location": false})

	socket.WaitForFrame(api.ServerFrameTypeCircleUpdate)
	member.Get(circle.Path+"/location").RequireError(http.StatusForbidden, api.ErrorCodeNotPermitted)
	result := socket.SendRequest("locate:request", "1", api.WearerReference{WearerID: circle.ID})
	require.Equal(t, api.ErrorCodeNotPermitted, result.Error.Code)
}

func TestUpdateMember_AdminHasEveryRightUntilDemoted(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	member := circle.AddMember("Ben Whitfield", apptest.JSON{"location": false})

	promoted := apptest.Decode[api.Member](setRole(circle, circle.Admin, member, api.RoleAdmin))
	demoted := apptest.Decode[api.Member](setRole(circle, circle.Admin, member, api.RoleMember))

	require.Equal(t, api.Rights{Message: true, Location: true, Vitals: true, Alerts: true, PlanEdit: true}, promoted.Rights)
	require.Equal(t, api.Rights{Message: true, Vitals: true, Alerts: true}, demoted.Rights)
}

func TestLastAdmin_CannotBeDemotedLeaveOrDeleteAccount(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	circle.AddMember("Ben Whitfield", nil)

	responses := []apptest.Response{
		setRole(circle, circle.Admin, circle.Admin, api.RoleMember), removeMember(circle, circle.Admin, circle.Admin), deleteAccount(circle.Admin),
	}

	for _, response := range responses {
		body := response.RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)
		require.Equal(t, []api.CircleName{{ID: circle.ID, Name: "Rose Whitfield"}}, *body.Circles)
	}
}

func TestLastAdmin_RemainsAfterConcurrentChanges(t *testing.T) {
	type change func(circle *apptest.Circle, caller, other *apptest.User) apptest.Response
	changes := map[string]change{
		"demote other": func(circle *apptest.Circle, caller, other *apptest.User) apptest.Response {
			return setRole(circle, caller, other, api.RoleMember)
		},
		"remove other": removeMember,
		"leave": func(circle *apptest.Circle, caller, _ *apptest.User) apptest.Response {
			return removeMember(circle, caller, caller)
		},
		"delete account": func(_ *apptest.Circle, caller, _ *apptest.User) apptest.Response { return deleteAccount(caller) },
	}
	server := apptest.StartServer(t)
	for firstName, first := range changes {
		for secondName, second := range changes {
			circle := server.CreateCircle()
			admins := []*apptest.User{circle.Admin, addAdmin(circle)}

			statuses := apptest.RunConcurrently(2, func(index int) int {
				return []change{first, second}[index](circle, admins[index], admins[1-index]).Status
			})

			var adminCount int
			row := server.DB.QueryRow(t.Context(), "SELECT count(*) FROM memberships WHERE wearer_id = $1 AND role = 'admin'", circle.ID)
			require.NoError(t, row.Scan(&adminCount))
			require.Equal(t, 1, adminCount, "%s with %s", firstName, secondName)
			require.NotContains(t, statuses, http.StatusInternalServerError, "%s with %s", firstName, secondName)
		}
	}
}

func TestLeaveAll_BlockedByOneCircleLeavesNone(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	member := circle.AddMember("Ben Whitfield", nil)
	member.CreateCircle()

	deleteAccount(member).RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)

	member.Get(circle.Path).RequireSuccess()
}

func TestRemoveMember_OpenSocketGetsOnlyFinalUpdate(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	member := circle.AddMember("Ben Whitfield", nil)
	socket := member.OpenSocket()

	removeMember(circle, circle.Admin, member).RequireSuccess()
	circle.PostSOSRecord()
	circle.SetWatchRights(apptest.JSON{"sendAudio": false})

	frames := socket.ReadPublishedFrames()
	require.Len(t, frames, 1)
	require.Equal(t, api.ServerFrameTypeCircleUpdate, frames[0].Type)
}

func TestRemoveMember_QueuedPushesAreNotSent(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	member := circle.AddMember("Ben Whitfield", nil)
	server.Pushes.Intercept(func(context.Context, fake.Push) error { return errors.New("relay unavailable") })
	circle.PostSOSRecord()
	server.DrainOutbox()

	removeMember(circle, circle.Admin, member).RequireSuccess()
	server.Pushes.Intercept(nil)
	server.AdvanceClock(30 * time.Second)

	require.Len(t, circle.Admin.ListPushes(push.TypeAlertNew), 1)
	require.Empty(t, member.ListPushes(push.TypeAlertNew))
}

func TestRemoveMember_RevokesOnlyTheirInvites(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	leavingAdmin := addAdmin(circle)
	revoked := apptest.Decode[api.Invite](leavingAdmin.Post(circle.Path+"/invites", apptest.JSON{"target": "a@example.com"}))
	kept := apptest.Decode[api.Invite](circle.Admin.Post(circle.Path+"/invites", apptest.JSON{"target": "b@example.com"}))

	removeMember(circle, leavingAdmin, leavingAdmin).RequireSuccess()

	guest := server.CreateUser("Carla Ruiz")
	guest.Post("/invites/accept", apptest.JSON{"code": revoked.Code}).RequireError(http.StatusBadRequest, api.ErrorCodeInviteInvalid)
	guest.Post("/invites/accept", apptest.JSON{"code": kept.Code}).RequireSuccess()
}

func TestHandlerLoss_RequestsBackup(t *testing.T) {
	losses := map[string]func(circle *apptest.Circle, handler *apptest.User){
		"leaves": func(circle *apptest.Circle, handler *apptest.User) {
			removeMember(circle, handler, handler).RequireSuccess()
		},
		"loses alerts right": func(circle *apptest.Circle, handler *apptest.User) {
			circle.SetRights(handler, apptest.JSON{"alerts": false})
		},
		"deletes account": func(_ *apptest.Circle, handler *apptest.User) { deleteAccount(handler).RequireSuccess() },
	}
	for name, applyLoss := range losses {
		t.Run(name, func(t *testing.T) {
			circle := apptest.StartServer(t).CreateCircle()
			handler := circle.AddMember("Ben Whitfield", nil)
			handler.Post(circle.PostSOSRecord()+"/ack", apptest.JSON{}).RequireSuccess()

			applyLoss(circle, handler)

			require.Len(t, circle.Admin.ListPushes(push.TypeAlertBackupRequested), 1)
		})
	}
}
