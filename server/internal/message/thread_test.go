package message_test

import (
	"net/http"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

// insertHistory stores messages from the wearer that have equal times and are numbered from 1.
func (h testThread) insertHistory(messageCount int) {
	h.server.ExecSQL(`
		INSERT INTO messages (id, wearer_id, is_from_wearer, body, status, record_hash, created_at, received_at)
		SELECT gen_random_uuid(), $1, true, number::text, 'delivered', int4send(number), $2, $2
		FROM generate_series(1, $3::integer) AS number`, h.ID, apptest.StartTime, messageCount)
}

func (h testThread) getUnreadCount(member *apptest.User) int {
	return apptest.Decode[api.CircleSummary](member.Get(h.Path + "/summary")).UnreadMessageCount
}

func (h testThread) markRead(member *apptest.User, messageID uuid.UUID) apptest.Response {
	return member.Post(h.Path+"/messages/read", apptest.JSON{"messageId": messageID})
}

func TestListMessages_PagesSkipAndRepeatNothingWhileMessagesArrive(t *testing.T) {
	thread := startThread(t)
	thread.insertHistory(75)
	expected := []string{}
	for number := 75; number > 0; number-- {
		expected = append(expected, strconv.Itoa(number))
	}

	actual := []string{}
	for pageCursor := new(""); pageCursor != nil; {
		page := apptest.Decode[api.MessagePage](thread.Admin.Get(thread.Path + "/messages?cursor=" + *pageCursor))
		actual, pageCursor = append(actual, listBodies(page.Items)...), page.NextCursor
		thread.sendMessage("Newer")
	}

	require.Equal(t, expected, actual)
}

func TestListMessages_OrdersLateRecordByRecordTime(t *testing.T) {
	thread := startThread(t)
	thread.sendMessage("Newer")

	thread.postTextRecord("Older", apptest.StartTime.Add(-time.Hour))

	require.Equal(t, []string{"Newer", "Older"}, listBodies(thread.listMessages()))
}

func TestListMessages_NamesDeletedSenderFormerMember(t *testing.T) {
	thread := startThread(t)
	member := thread.AddMember("Ben Whitfield", nil)
	messageID := thread.requestSend(member.OpenSocket(), uuid.New(), "Hello").Message.ID

	member.Request(http.MethodDelete, "/me", apptest.JSON{"password": apptest.Password}).RequireSuccess()
	thread.postStatusRecord("ack", messageID).RequireSuccess()

	listed := thread.listMessages()[0]
	require.Equal(t, "Former member", listed.SenderName)
	require.Nil(t, listed.SenderUserID)
	require.False(t, listed.IsFromWearer)
}

func TestUnreadCount_ExcludesOwnMessagesAndThoseBeforeJoining(t *testing.T) {
	thread := startThread(t)
	thread.postTextRecord("Before Ben", apptest.StartTime)
	thread.server.AdvanceClock(time.Minute)
	member := thread.AddMember("Ben Whitfield", nil)

	thread.sendMessage("From Anna")

	require.Equal(t, 1, thread.getUnreadCount(thread.Admin))
	require.Equal(t, 1, thread.getUnreadCount(member))
}

func TestUnreadCount_StopsAt100(t *testing.T) {
	thread := startThread(t)

	thread.insertHistory(150)

	require.Equal(t, 100, thread.getUnreadCount(thread.Admin))
}

func TestMarkMessagesRead_NeverMovesBack(t *testing.T) {
	thread := startThread(t)
	thread.insertHistory(3)
	messages := thread.listMessages()

	thread.markRead(thread.Admin, messages[1].ID).RequireSuccess()
	thread.markRead(thread.Admin, messages[2].ID).RequireSuccess()

	require.Equal(t, 1, thread.getUnreadCount(thread.Admin))
}

func TestMarkMessagesRead_CoversLateRecord(t *testing.T) {
	thread := startThread(t)
	newestID := thread.postTextRecord("Newer", apptest.StartTime)
	thread.markRead(thread.Admin, newestID).RequireSuccess()
	thread.postTextRecord("Older", apptest.StartTime.Add(-time.Hour))
	require.Equal(t, 1, thread.getUnreadCount(thread.Admin))

	thread.markRead(thread.Admin, newestID).RequireSuccess()

	require.Equal(t, 0, thread.getUnreadCount(thread.Admin))
}

func TestMarkMessagesRead_RefusesMessageOfAnotherCircle(t *testing.T) {
	thread := startThread(t)
	otherMessageID := createThread(t, thread.server).sendMessage("Hello")

	thread.markRead(thread.Admin, otherMessageID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

// BenchmarkOpenThread alternates the requests that open a thread of 50 and one of 20,000 messages,
// and reports the ratio of their median times. The target is at most 2.
func BenchmarkOpenThread(b *testing.B) {
	shortThread := startThread(b)
	longThread := createThread(b, shortThread.server)
	longThread.insertHistory(20_000)
	shortThread.insertHistory(50)
	shortThread.server.ExecSQL("ANALYZE messages")
	measureOpening := func(thread testThread) float64 {
		thread.server.ExecSQL("DELETE FROM message_read_markers")
		startTime := time.Now()
		thread.getUnreadCount(thread.Admin)
		thread.markRead(thread.Admin, thread.listMessages()[0].ID).RequireSuccess()
		return time.Since(startTime).Seconds() * 1000
	}

	var shortTimes, longTimes []float64
	for b.Loop() {
		shortTimes = append(shortTimes, measureOpening(shortThread))
		longTimes = append(longTimes, measureOpening(longThread))
	}

	slices.Sort(shortTimes)
	slices.Sort(longTimes)
	shortMedian, longMedian := shortTimes[len(shortTimes)/2], longTimes[len(longTimes)/2]
	b.ReportMetric(shortMedian, "short-ms")
	b.ReportMetric(longMedian, "long-ms")
	b.ReportMetric(longMedian/shortMedian, "long/short")
}
