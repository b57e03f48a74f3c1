package account_test

import (
	"fmt"
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

func postSignUp(server *apptest.Server, overrides apptest.JSON) apptest.Response {
	body := apptest.JSON{"name": "Anna Whitfield", "email": "anna@example.com", "password": apptest.Password, "phone": "+13125550142"}
	maps.Copy(body, overrides)
	return postFrom(server, ownerAddress, "/auth/signup", body)
}

func exhaustSignInLimit(server *apptest.Server, clientAddress, email string) {
	for range 10 {
		postSignIn(server, clientAddress, email, "wrong password").RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	}
}

func TestSignUp_StoresCanonicalFormsOfPastedInput(t *testing.T) {
	server := apptest.StartServer(t)

	response := postSignUp(server, apptest.JSON{"name": " Anna Whitfield\n", "email": " Anna@Example.COM\u200b", "phone": "(312) 555-0142"})

	user := apptest.Decode[api.Session](response).User
	require.Equal(t, []string{"Anna Whitfield", "anna@example.com", "+13125550142"}, []string{user.Name, user.Email, user.Phone})
	postSignIn(server, ownerAddress, "ANNA@example.com ", apptest.Password).RequireSuccess()
}

func TestSignUp_InvalidFieldIsNamedAndNothingIsStored(t *testing.T) {
	server := apptest.StartServer(t)

	for field, values := range map[string][]any{
		"name":     {" ", strings.Repeat("a", 61), "Anna\x00", 7},
		"email":    {"anna", "anna@example.com\r\nBcc: other@example.com", nil},
		"password": {"seven77", strings.Repeat("a", 73), strings.Repeat("é", 37)},
		"phone":    {"12345", ""},
	} {
		for _, value := range values {
			postSignUp(server, apptest.JSON{field: value}).RequireInvalidField(field)
		}
	}

	require.Zero(t, server.CountRows("users"))
}

func TestSignUp_ConcurrentRequestsForOneEmailCreateOneUser(t *testing.T) {
	server := apptest.StartServer(t)

	statuses := apptest.RunConcurrently(3, func(int) int { return postSignUp(server, nil).Status })

	require.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict, http.StatusConflict}, statuses)
	postSignUp(server, apptest.JSON{"email": "ANNA@example.com"}).RequireError(http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestSignUp_LimitsAClientAddressAcrossInstances(t *testing.T) {
	server := apptest.StartServer(t)
	for index := range 60 {
		postSignUp(server, apptest.JSON{"email": fmt.Sprintf("anna%d@example.com", index)}).RequireSuccess()
	}

	postSignUp(server.StartInstance(), nil).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	server.AdvanceClock(time.Hour)
	postSignUp(server, nil).RequireSuccess()
}

func TestSignIn_UnknownEmailGetsTheResponsesOfAWrongPassword(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.SignUp("Anna")

	for range 11 {
		expected := postSignIn(server, strangerAddress, user.Email, "wrong password")
		actual := postSignIn(server, strangerAddress, "nobody@example.com", "wrong password")

		require.Equal(t, expected.Status, actual.Status)
		require.JSONEq(t, string(expected.Body), string(actual.Body))
	}
}

func TestSignIn_RefusesBytesPastTheBcryptLimit(t *testing.T) {
	server := apptest.StartServer(t)
	password := strings.Repeat("é", 36)
	postSignUp(server, apptest.JSON{"password": password}).RequireSuccess()

	postSignIn(server, ownerAddress, "anna@example.com", password+"x").RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)

	postSignIn(server, ownerAddress, "anna@example.com", password).RequireSuccess()
}

func TestSignIn_TenFailuresBlockTheAddressFor15Minutes(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.SignUp("Anna")
	exhaustSignInLimit(server, ownerAddress, user.Email)

	response := postSignIn(server.StartInstance(), ownerAddress, user.Email, apptest.Password)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	require.Equal(t, "900", response.Header.Get("Retry-After"))
	server.AdvanceClock(15 * time.Minute)
	postSignIn(server, ownerAddress, user.Email, apptest.Password).RequireSuccess()
}

func TestSignIn_FailuresFromAnotherAddressDoNotBlockTheOwner(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.SignUp("Anna")

	for range 210 {
		postSignIn(server, strangerAddress, user.Email, "wrong password")
	}

	postSignIn(server, ownerAddress, user.Email, apptest.Password).RequireSuccess()
}

func TestSignIn_ExhaustedAccountLimitSparesSessionsAndEndsWithAReset(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	admin := circle.Admin
	for index := range 20 {
		exhaustSignInLimit(server, fmt.Sprintf("198.51.100.%d", index), admin.Email)
	}
	postSignIn(server, ownerAddress, admin.Email, apptest.Password).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	postRefresh(server, admin.GetSession().RefreshToken).RequireSuccess()
	admin.Post(circle.PostSOSRecord()+"/ack", nil).RequireSuccess()

	postResetForm(server, server.RequestResetLink(admin.Email), newPassword, newPassword).RequireSuccess()
	postSignIn(server, ownerAddress, admin.Email, newPassword).RequireSuccess()
}
