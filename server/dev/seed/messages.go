package seed

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/dev/apiclient"
	"kinbell.app/server/internal/api"
)

func (s *seeder) scheduleMessages() {
	s.scheduleMemberText(s.getLocalTime(3, 9, 12), daniel, "The pharmacy has your refill. I’ll bring it over tomorrow.")
	s.scheduleWearerText(s.getLocalTime(3, 9, 20), "Thank you, dear")
	s.scheduleMemberText(s.getLocalTime(2, 16, 45), priya, "I made too much soup. May I bring some around at six?")
	s.scheduleWearerAudio(s.getLocalTime(2, 16, 51))
	s.scheduleMemberText(s.getLocalTime(1, 8, 2), anna, "Good morning! Did you sleep well?")
	s.scheduleWearerText(s.getLocalTime(1, 8, 10), "Like a log")
	s.scheduleMemberText(s.now.Add(-98*time.Minute), anna, "How is the hip today?")
	s.scheduleWearerAudio(s.now.Add(-90 * time.Minute))
	s.scheduleWearerText(s.now.Add(-24*time.Minute), "Much better. The exercises help.")
	s.scheduleMemberText(s.now.Add(-7*time.Minute), daniel, "I’ll bring lunch tomorrow at noon.")
	for _, member := range Accounts {
		s.schedule(s.now.Add(-time.Hour), func(ctx context.Context) error { return s.markMessagesRead(ctx, member) })
	}
}

func (s *seeder) markMessagesRead(ctx context.Context, member Account) error {
	var page api.MessagePage
	path := s.getCirclePath() + "/messages"
	if err := s.sendRequest(ctx, member, http.MethodGet, path, nil, &page); err != nil {
		return err
	}
	return s.sendRequest(ctx, member, http.MethodPost, path+"/read", apiclient.JSON{"messageId": page.Items[0].ID}, nil)
}

// scheduleMemberText also schedules the acknowledgement, which a recent message does not have yet.
func (s *seeder) scheduleMemberText(at time.Time, sender Account, text string) {
	const acknowledgeDelay = 7*time.Minute + 30*time.Second
	var messageID uuid.UUID
	s.schedule(at, func(ctx context.Context) error {
		client, err := s.renewSession(ctx, sender)
		if err != nil {
			return err
		}
		socket, err := client.OpenSocket(ctx)
		if err != nil {
			return err
		}
		result, err := socket.SendRequest("message:send", apiclient.JSON{"wearerId": s.wearerID, "text": text})
		if err == nil {
			messageID = result.Message.ID
		}
		return errors.Join(err, socket.Close())
	})
	s.schedule(at.Add(acknowledgeDelay), func(ctx context.Context) error {
		return s.Simulator.PostReceipt(ctx, s.imei, api.WatchRecordTypeAck, messageID)
	})
}

func (s *seeder) scheduleWearerText(at time.Time, text string) {
	s.schedule(at, func(ctx context.Context) error { return s.Simulator.PostText(ctx, s.imei, text) })
}

func (s *seeder) scheduleWearerAudio(at time.Time) {
	s.schedule(at, func(ctx context.Context) error { return s.Simulator.PostAudio(ctx, s.imei) })
}
