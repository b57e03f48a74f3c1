package invite_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/push"
)

func TestAccept_GrantsRightsOfInviteAndNotifiesAdmins(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	rights := apptest.JSON{"location": false, "planEdit": true}
	invite := apptest.Decode[api.Invite](circle.Admin.Post(circle.Path+"/invites", apptest.JSON{"target": "a@example.com", "rights": rights}))
	guest := server.CreateUser("Ben Whitfield")
	socket := guest.OpenSocket()

	joined := apptest.Decode[api.Circle](acceptCode(guest, invite.Code))

	require.Equal(t, api.RoleMember, joined.Role)
	require.Equal(t, api.Rights{Message: true, Vitals: true, Alerts: true, PlanEdit: true}, joined.Rights)
	require.Len(t, circle.Admin.ListPushes(push.TypeMemberJoined), 1)
	socket.WaitForFrame(api.ServerFrameTypeCircleUpdate)
}

func TestAccept_TypedCodeJoinsLikeCanonicalCode(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	server.ExecSQL("UPDATE invites SET code = 'K7QM2XPD' WHERE id = $1", createInvite(circle).ID)

	joined := apptest.Decode[api.Circle](acceptCode(server.CreateUser("Ben Whitfield"), " k7qm-2xpd "))

	require.Equal(t, circle.ID, joined.ID)
}

func TestAccept_IgnoresRandomCaseAndSeparators(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	random := rand.New(rand.NewPCG(1, 2))
	separators := []string{"", "", " ", "-", "\u2013", "\u00a0", "\u200b"}
	for range 15 {
		var typed strings.Builder
		for _, character := range createInvite(circle).Code {
			fullWidth := string(character - '0' + '０')
			forms := []string{string(character), strings.ToLower(string(character)), fullWidth}
			typed.WriteString(forms[random.IntN(len(forms))] + separators[random.IntN(len(separators))])
		}

		response := acceptCode(server.CreateUser("Ben Whitfield"), typed.String())

		require.Equal(t, http.StatusOK, response.Status, "code %q", typed.String())
	}
}

func TestAccept_ConcurrentUsersOfOneCodeGiveOneMember(t *testing.T) {
	server := apptest.StartServer(t)
	code := createInvite(server.CreateCircle()).Code
	guests := []*apptest.User{server.CreateUser("Ben Whitfield"), server.CreateUser("Carla Ruiz"), server.CreateUser("Dev Patel")}

	statuses := apptest.RunConcurrently(3, func(index int) int { return acceptCode(guests[index], code).Status })

	require.ElementsMatch(t, []int{http.StatusOK, http.StatusBadRequest, http.StatusBadRequest}, statuses)
	require.Equal(t, 2, server.CountRows("memberships"))
}

func TestAccept_RetrySucceedsOnlyWhileMember(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	code := createInvite(circle).Code
	guest := server.CreateUser("Ben Whitfield")
	acceptCode(guest, code).RequireSuccess()

	acceptCode(guest, code).RequireSuccess()
	circle.Admin.Request(http.MethodDelete, circle.GetMemberPath(guest), nil).RequireSuccess()

	acceptCode(guest, code).RequireError(http.StatusBadRequest, api.ErrorCodeInviteInvalid)
}

func TestAccept_ByExistingMemberKeepsCodeUsable(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	code := createInvite(circle).Code

	acceptCode(circle.Admin, code).RequireError(http.StatusConflict, api.ErrorCodeAlreadyMember)

	acceptCode(server.CreateUser("Ben Whitfield"), code).RequireSuccess()
}

func TestAccept_CodeExpiresAfter7Days(t *testing.T) {
	server := apptest.StartServer(t)
	code := createInvite(server.CreateCircle()).Code

	server.AdvanceClock(week)

	acceptCode(server.CreateUser("Ben Whitfield"), code).RequireError(http.StatusGone, api.ErrorCodeInviteExpired)
}

func TestAccept_IsRateLimitedAcrossInstances(t *testing.T) {
	server := apptest.StartServer(t)
	code := createInvite(server.CreateCircle()).Code
	guest := server.CreateUser("Ben Whitfield")
	for range 10 {
		acceptCode(guest, "WRONG000").RequireError(http.StatusBadRequest, api.ErrorCodeInviteInvalid)
	}

	response := guest.RequestOn(server.StartInstance(), http.MethodPost, "/invites/accept", apptest.JSON{"code": code})

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestAccept_CircleHoldsAtMost30Members(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	code := createInvite(circle).Code
	for index := range 29 {
		circle.AddMember(fmt.Sprintf("Member %d", index), nil)
	}

	acceptCode(server.CreateUser("Ben Whitfield"), code).RequireError(http.StatusConflict, api.ErrorCodeCircleFull)
	postInvite(circle, "other@example.com").RequireError(http.StatusConflict, api.ErrorCodeCircleFull)
}
