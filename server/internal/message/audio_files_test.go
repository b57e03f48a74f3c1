package message_test

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/push"
)

func readTestClip(t *testing.T) []byte {
	t.Helper()
	data, err := os.ReadFile("../audio/testdata/tone.m4a")
	require.NoError(t, err)
	return data
}

func (h testThread) postAudioRecord(data []byte) apptest.Response {
	return h.PostRecord("msg", apptest.JSON{"audioBase64": data, "at": apptest.StartTime})
}

// postMultipartRecord leaves out the last missingByteCount bytes of the body.
func (h testThread) postMultipartRecord(data []byte, missingByteCount int) apptest.Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(h.t, form.WriteField("imei", h.IMEI))
	require.NoError(h.t, form.WriteField("type", "msg"))
	require.NoError(h.t, form.WriteField("payload", `{"at":"2027-01-10T15:00:00Z"}`))
	part, err := form.CreateFormFile("audio", "recording.bin")
	require.NoError(h.t, err)
	_, err = part.Write(data)
	require.NoError(h.t, err)
	require.NoError(h.t, form.Close())
	header := http.Header{"Authorization": {"Bearer " + apptest.GatewayToken}, "Content-Type": {form.FormDataContentType()}}
	return h.server.Request(http.MethodPost, "/gateway/records", body.Bytes()[:body.Len()-missingByteCount], header)
}

func (h testThread) listAudioFiles() []string {
	entries, err := os.ReadDir(h.server.Config.AudioDirectory)
	require.NoError(h.t, err)
	fileNames := []string{}
	for _, entry := range entries {
		fileNames = append(fileNames, entry.Name())
	}
	return fileNames
}

func TestAudioRecord_IsListedPushedAndServed(t *testing.T) {
	thread, clip := startThread(t), readTestClip(t)

	thread.postAudioRecord(clip).RequireSuccess()

	listed := thread.listMessages()[0]
	require.Equal(t, api.MessageKindAudio, listed.Kind)
	require.Equal(t, 3, *listed.DurationSec)
	require.Equal(t, "Voice message (0:03)", thread.server.ListPushes(push.TypeMessageNew)[0].Body)
	response := thread.Admin.Get(*listed.AudioURL).RequireSuccess()
	require.Equal(t, "audio/mp4", response.Header.Get("Content-Type"))
	require.Equal(t, clip, response.Body)
}

func TestAudioRecord_MultipartGetsGeneratedFileName(t *testing.T) {
	thread := startThread(t)

	thread.postMultipartRecord(readTestClip(t), 0).RequireSuccess()

	require.Regexp(t, `^[0-9a-f-]{36}\.m4a$`, thread.listAudioFiles()[0])
}

func TestAudioRecord_RepeatKeepsOneFile(t *testing.T) {
	thread, clip := startThread(t), readTestClip(t)

	firstID := decodeMessageID(thread.postAudioRecord(clip))
	secondID := decodeMessageID(thread.postMultipartRecord(clip, 0))

	require.Equal(t, firstID, secondID)
	require.Len(t, thread.listAudioFiles(), 1)
}

func TestAudioRecord_BadUploadLeavesNoFile(t *testing.T) {
	thread, clip := startThread(t), readTestClip(t)
	oversized := append(bytes.Clone(clip), make([]byte, 5<<20)...)

	thread.postAudioRecord(oversized).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
	thread.postMultipartRecord(oversized, 0).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
	thread.postAudioRecord(clip[:len(clip)/2]).RequireInvalidField("audio")
	thread.postMultipartRecord(clip, 500).RequireInvalidField("body")
	thread.postAudioRecord([]byte("<html></html>")).RequireError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedAudio)

	require.Empty(t, thread.listAudioFiles())
	require.Empty(t, thread.listMessages())
}

func TestAudioRecord_RefusedWhileSendAudioIsOff(t *testing.T) {
	thread := startThread(t)
	thread.SetWatchRights(apptest.JSON{"sendAudio": false})

	thread.postAudioRecord(readTestClip(t)).RequireError(http.StatusForbidden, api.ErrorCodeAudioDisabled)

	require.Empty(t, thread.listAudioFiles())
}

func TestGetAudio_ServesRange(t *testing.T) {
	thread, clip := startThread(t), readTestClip(t)
	thread.postAudioRecord(clip).RequireSuccess()
	header := http.Header{"Authorization": {"Bearer " + thread.Admin.GetSession().AccessToken}, "Range": {"bytes=4-7"}}

	response := thread.server.Request(http.MethodGet, *thread.listMessages()[0].AudioURL, nil, header)

	require.Equal(t, http.StatusPartialContent, response.Status)
	require.Equal(t, "ftyp", string(response.Body))
}

func TestGetAudio_RequiresMessageRight(t *testing.T) {
	thread := startThread(t)
	thread.postAudioRecord(readTestClip(t)).RequireSuccess()
	audioPath := *thread.listMessages()[0].AudioURL

	thread.AddMember("Carl Ortiz", apptest.JSON{"message": false}).Get(audioPath).RequireError(http.StatusForbidden, api.ErrorCodeNotPermitted)
	thread.server.CreateUser("Dora Kim").Get(audioPath).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	thread.server.Request(http.MethodGet, audioPath, nil, nil).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestDeleteCircle_RemovesOnlyItsAudioFiles(t *testing.T) {
	otherThread := startThread(t)
	otherThread.postAudioRecord(readTestClip(t)).RequireSuccess()
	expected := otherThread.listAudioFiles()
	thread := createThread(t, otherThread.server)
	thread.postAudioRecord(readTestClip(t)).RequireSuccess()

	thread.Admin.Request(http.MethodDelete, thread.Path, nil).RequireSuccess()

	require.Equal(t, expected, thread.listAudioFiles())
}

func TestAudioCleanup_RemovesOnlyFileOfInterruptedUpload(t *testing.T) {
	thread := startThread(t)
	thread.postAudioRecord(readTestClip(t)).RequireSuccess()
	expected := thread.listAudioFiles()
	require.NoError(t, os.WriteFile(filepath.Join(thread.server.Config.AudioDirectory, "interrupted.m4a"), nil, 0o600))
	thread.server.ExecSQL("INSERT INTO unreferenced_audio_files VALUES ('interrupted.m4a', $1)", apptest.StartTime.Add(time.Hour))

	thread.server.AdvanceClock(2 * time.Hour)

	require.Equal(t, expected, thread.listAudioFiles())
}
