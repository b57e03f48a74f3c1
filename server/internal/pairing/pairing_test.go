package pairing_test

import (
	"fmt"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/api"
)

func verifyCode(user *apptest.User, imei, code string) apptest.Response {
	return user.Post("/pairing/verify", apptest.JSON{"imei": imei, "code": code})
}

func repeatCodeRequest(server *apptest.Server, imei string) string {
	return *apptest.Decode[api.WatchRecordResult](server.PostRecord(imei, "pairing", apptest.JSON{})).Code
}

func createWrongCode(t *testing.T, code string) string {
	t.Helper()
	number, err := strconv.Atoi(code)
	require.NoError(t, err)
	return fmt.Sprintf("%06d", (number+1)%1_000_000)
}

func TestRequestCode_ReturnsSameCodeUntilExpiry(t *testing.T) {
	server := apptest.StartServer(t)
	imei := fake.CreateIMEI(1)
	first := apptest.Decode[api.WatchRecordResult](server.PostRecord(imei, "pairing", nil))
	require.Regexp(t, `^\d{6}$`, *first.Code)
	require.Equal(t, apptest.StartTime.Add(10*time.Minute), *first.ExpiresAt)

	server.AdvanceClock(9 * time.Minute)
	require.Equal(t, first, apptest.Decode[api.WatchRecordResult](server.PostRecord(imei, "pairing", nil)))

	server.AdvanceClock(time.Minute)
	renewed := apptest.Decode[api.WatchRecordResult](server.PostRecord(imei, "pairing", nil))
	require.Equal(t, apptest.StartTime.Add(20*time.Minute), *renewed.ExpiresAt)
}

func TestRequestCode_ConcurrentRequestsShareOneCode(t *testing.T) {
	server := apptest.StartServer(t)

	apptest.RunConcurrently(8, func(int) string { return repeatCodeRequest(server, fake.CreateIMEI(1)) })

	require.Equal(t, 1, server.CountRows("pairing_requests"))
}

func TestRequestCode_PairedWatchIsRefused(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()

	circle.PostRecord("pairing", nil).RequireError(http.StatusConflict, api.ErrorCodeWatchAlreadyPaired)
}

func TestVerify_AcceptsTypedSeparatorsAndKeepsCode(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna Whitfield")
	imei, code := server.RequestPairingCode()

	verifyCode(user, " "+imei[:2]+"-"+imei[2:8]+" "+imei[8:], code[:3]+" "+code[3:]).RequireSuccess()

	verifyCode(user, imei, code).RequireSuccess()
}

func TestVerify_InvalidCheckDigitNamesField(t *testing.T) {
	user := apptest.StartServer(t).CreateUser("Anna Whitfield")

	verifyCode(user, "490154203237519", "123456").RequireInvalidField("imei")
}

func TestVerify_AlreadyPairedPrecedesOtherErrors(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	server.AdvanceClock(time.Hour)

	verifyCode(circle.Admin, circle.IMEI, "000000").RequireError(http.StatusConflict, api.ErrorCodeWatchAlreadyPaired)
}

func TestVerify_ExpiredCodePrecedesOfflineAndOutlivesNewerCode(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna Whitfield")
	imei, code := server.RequestPairingCode()
	server.AdvanceClock(10 * time.Minute)

	verifyCode(user, imei, code).RequireError(http.StatusGone, api.ErrorCodeCodeExpired)

	repeatCodeRequest(server, imei)
	verifyCode(user, imei, code).RequireError(http.StatusGone, api.ErrorCodeCodeExpired)
}

func TestVerify_OfflinePrecedesWrongCodeAndEndsWithNextRecord(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna Whitfield")
	imei, code := server.RequestPairingCode()
	server.AdvanceClock(5*time.Minute + time.Second)

	verifyCode(user, imei, code).RequireError(http.StatusConflict, api.ErrorCodeWatchOffline)
	verifyCode(user, imei, createWrongCode(t, code)).RequireError(http.StatusConflict, api.ErrorCodeWatchOffline)

	repeatCodeRequest(server, imei)
	verifyCode(user, imei, code).RequireSuccess()
}

func TestVerify_UnknownWatchIsOffline(t *testing.T) {
	user := apptest.StartServer(t).CreateUser("Anna Whitfield")

	verifyCode(user, fake.CreateIMEI(1), "123456").RequireError(http.StatusConflict, api.ErrorCodeWatchOffline)
}

func TestVerify_FiveWrongCodesCancelRequest(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna Whitfield")
	imei, code := server.RequestPairingCode()
	for range 4 {
		verifyCode(user, imei, createWrongCode(t, code)).RequireError(http.StatusBadRequest, api.ErrorCodeWrongCode)
	}

	verifyCode(user, imei, createWrongCode(t, code)).RequireError(http.StatusGone, api.ErrorCodeTooManyWrongCodes)

	newCode := repeatCodeRequest(server, imei)
	verifyCode(user, imei, code).RequireError(http.StatusGone, api.ErrorCodeTooManyWrongCodes)
	verifyCode(user, imei, newCode).RequireSuccess()
}

func TestVerify_ConcurrentWrongCodesAreAllCounted(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna Whitfield")
	imei, code := server.RequestPairingCode()

	statuses := apptest.RunConcurrently(6, func(int) int { return verifyCode(user, imei, createWrongCode(t, code)).Status })

	require.ElementsMatch(t, []int{400, 400, 400, 400, 410, 410}, statuses)
}

func TestVerify_IsRateLimitedAcrossInstances(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna Whitfield")
	credentials := apptest.JSON{"imei": fake.CreateIMEI(1), "code": "123456"}
	for range 20 {
		user.Post("/pairing/verify", credentials).RequireError(http.StatusConflict, api.ErrorCodeWatchOffline)
	}

	response := user.RequestOn(server.StartInstance(), http.MethodPost, "/pairing/verify", credentials)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	require.Equal(t, "900", response.Header.Get("Retry-After"))
}

func TestRetention_DeletesRequestsOneDayAfterExpiry(t *testing.T) {
	server := apptest.StartServer(t)
	server.RequestPairingCode()

	server.AdvanceClock(24 * time.Hour)
	require.Equal(t, 1, server.CountRows("pairing_requests"))

	server.AdvanceClock(time.Hour)
	require.Zero(t, server.CountRows("pairing_requests"))
}
