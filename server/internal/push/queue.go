package push

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push/pushdb"
)

// A push is retried twice. The second retry waits out a restart of the relay, except where mail or
// the next reminder takes over sooner.
var (
	defaultRetryDelays = []time.Duration{time.Second, 30 * time.Second}
	shortRetryDelays   = []time.Duration{time.Second, 2 * time.Second}
)

// Notification is a push about one wearer, for the members that the Policy of its Type selects.
type Notification struct {
	Type     Type
	WearerID uuid.UUID
	AlertID  *uuid.UUID
	Title    string
	Body     string
	// OnlyUserID and ExcludedUserID narrow the audience unless they are zero.
	OnlyUserID     uuid.UUID
	ExcludedUserID uuid.UUID
}

// Payload is the outbox payload of a push to one device. The subject of its job is the alert if
// there is one, and otherwise the wearer or user.
type Payload struct {
	DeviceID uuid.UUID `json:"deviceId"`
	UserID   uuid.UUID `json:"userId"`
	Title    string    `json:"title"`
	Body     string    `json:"body"`
	Data     Data      `json:"data"`
}

// Queue puts pushes into the outbox and sends them from it.
type Queue struct {
	outbox      *outbox.Outbox
	sender      Sender
	removeToken func(ctx context.Context, token string) error
}

// NewQueue registers a handler for each Type.
func NewQueue(jobs *outbox.Outbox, sender Sender) *Queue {
	queue := &Queue{outbox: jobs, sender: sender}
	for pushType, policy := range Policies {
		handler := outbox.Handler{Lane: policy.Lane, RetryDelays: defaultRetryDelays, Lifetime: policy.Lifetime, Send: queue.sendJob}
		if pushType == TypeAlertNew || pushType == TypeAlertReminder {
			handler.RetryDelays = shortRetryDelays
		}
		jobs.Register(string(pushType), handler)
	}
	return queue
}

// OnTokenUnregistered sets the function that removes a token which the provider no longer knows.
func (q *Queue) OnTokenUnregistered(removeToken func(ctx context.Context, token string) error) {
	q.removeToken = removeToken
}

// Enqueue queues notification for each device of its audience and returns the device count.
func (q *Queue) Enqueue(ctx context.Context, tx *postgres.Tx, notification Notification) (int, error) {
	policy := Policies[notification.Type]
	devices, err := pushdb.New(tx).ListCircleDevices(ctx, pushdb.ListCircleDevicesParams{
		WearerID: notification.WearerID, Permission: string(cmp.Or(policy.Permission, access.Member)), Topic: policy.Topic,
	})
	if err != nil {
		return 0, fmt.Errorf("list devices for %s: %w", notification.Type, err)
	}
	data := Data{Type: notification.Type, WearerID: &notification.WearerID, AlertID: notification.AlertID}
	request := outbox.Request{Kind: string(notification.Type), SubjectID: *cmp.Or(data.AlertID, data.WearerID)}
	for _, device := range devices {
		isSelected := notification.OnlyUserID == uuid.Nil || notification.OnlyUserID == device.UserID
		if isSelected && device.UserID != notification.ExcludedUserID {
			request.Payloads = append(request.Payloads, Payload{device.ID, device.UserID, notification.Title, notification.Body, data})
		}
	}
	return len(request.Payloads), q.outbox.Enqueue(ctx, tx, request)
}

// EnqueueForUser queues a push that is about no circle and returns the device count.
func (q *Queue) EnqueueForUser(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, pushType Type, title, body string) (int, error) {
	deviceIDs, err := pushdb.New(tx).ListUserDevices(ctx, userID)
	if err != nil {
		return 0, fmt.Errorf("list devices for %s: %w", pushType, err)
	}
	request := outbox.Request{Kind: string(pushType), SubjectID: userID}
	for _, deviceID := range deviceIDs {
		request.Payloads = append(request.Payloads, Payload{deviceID, userID, title, body, Data{Type: pushType}})
	}
	return len(request.Payloads), q.outbox.Enqueue(ctx, tx, request)
}

func (q *Queue) sendJob(ctx context.Context, job outbox.Job) error {
	payload, err := outbox.DecodePayload[Payload](job)
	if err != nil {
		return err
	}
	policy := Policies[payload.Data.Type]
	device, err := pushdb.New(q.outbox.GetDB(policy.Lane)).GetRecipientToken(ctx, pushdb.GetRecipientTokenParams{
		DeviceID: payload.DeviceID, UserID: payload.UserID, WearerID: payload.Data.WearerID, Permission: string(policy.Permission),
	})
	if postgres.IsNoRows(err) {
		return outbox.ErrObsolete
	}
	if err != nil {
		return fmt.Errorf("get token of device %s: %w: %w", payload.DeviceID, outbox.ErrNotAttempted, err)
	}
	token := Token{Value: device.Token, Platform: api.Platform(device.Platform)}
	err = q.sender.Send(ctx, token, payload.Title, payload.Body, payload.Data)
	if errors.Is(err, ErrTokenUnregistered) {
		return errors.Join(err, q.removeToken(ctx, token.Value))
	}
	return err
}
