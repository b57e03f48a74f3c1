// Package command queues commands for watches and sends them to the watch gateway.
package command

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/wearer"
)

// Type is the outbox kind of a command.
type Type string

// The command types.
const (
	TypeSendMessage       Type = "sendMessage"
	TypeRequestLocation   Type = "requestLocation"
	TypeSyncTasks         Type = "syncTasks"
	TypeUpdateRights      Type = "updateRights"
	TypeUpdateAlertStatus Type = "updateAlertStatus"
	TypeConfirmPairing    Type = "confirmPairing"
	TypeCancelPairing     Type = "cancelPairing"
)

// Command is the body that the gateway receives. ID is the same in every attempt.
type Command struct {
	ID      uuid.UUID `json:"id"`
	IMEI    string    `json:"imei"`
	Type    Type      `json:"type"`
	Payload any       `json:"payload"`
}

// Sender delivers one Command. An error that wraps outbox.ErrRejected is not retried.
type Sender interface {
	Send(ctx context.Context, command Command) error
}

// BuildPayloadFunc returns the state that a command carries at send time. queued is the payload
// that was given to Enqueue. It returns outbox.ErrObsolete to drop the command.
type BuildPayloadFunc func(ctx context.Context, wearerID uuid.UUID, queued json.RawMessage) (any, error)

// Payload is the outbox payload of a command. The subject of its job is the wearer.
type Payload struct {
	IMEI   string          `json:"imei"`
	Queued json.RawMessage `json:"queued"`
}

type policy struct {
	// Commands of one watch with the same non-empty stream are sent in order.
	stream   string
	lifetime time.Duration
}

var policies = map[Type]policy{
	TypeSendMessage:       {"messages", 24 * time.Hour},
	TypeRequestLocation:   {"", 90 * time.Second},
	TypeSyncTasks:         {"tasks", 24 * time.Hour},
	TypeUpdateRights:      {"rights", 24 * time.Hour},
	TypeUpdateAlertStatus: {"alerts", 24 * time.Hour},
	TypeConfirmPairing:    {"pairing", 24 * time.Hour},
	TypeCancelPairing:     {"pairing", 24 * time.Hour},
}

// Queue puts commands into the outbox and sends them from it.
type Queue struct {
	outbox   *outbox.Outbox
	sender   Sender
	builders map[Type]BuildPayloadFunc
}

// NewQueue registers a handler for each Type.
func NewQueue(jobs *outbox.Outbox, sender Sender) *Queue {
	queue := &Queue{outbox: jobs, sender: sender, builders: map[Type]BuildPayloadFunc{}}
	for commandType, policy := range policies {
		jobs.Register(string(commandType), outbox.Handler{Lane: outbox.LaneCommand, Lifetime: policy.lifetime, Send: queue.sendJob})
	}
	return queue
}

// SetPayloadBuilder makes commandType carry the result of build instead of the queued payload.
func (q *Queue) SetPayloadBuilder(commandType Type, build BuildPayloadFunc) {
	q.builders[commandType] = build
}

// Enqueue queues a command for the watch of target, which tx must have locked. It does nothing
// without a watch.
func (q *Queue) Enqueue(ctx context.Context, tx *postgres.Tx, target wearer.Wearer, commandType Type, payload any) error {
	if target.WatchIMEI == nil {
		return nil
	}
	queued, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode %s payload: %w", commandType, err)
	}
	request := outbox.Request{Kind: string(commandType), SubjectID: target.ID, Payloads: []any{Payload{*target.WatchIMEI, queued}}}
	if stream := policies[commandType].stream; stream != "" {
		request.OrderingKey = *target.WatchIMEI + "/" + stream
	}
	return q.outbox.Enqueue(ctx, tx, request)
}

// CancelAll withdraws the queued commands of a wearer, except cancelPairing for earlier watches.
func CancelAll(ctx context.Context, tx *postgres.Tx, wearerID uuid.UUID) error {
	return outbox.Cancel(ctx, tx, wearerID,
		TypeSendMessage, TypeRequestLocation, TypeSyncTasks, TypeUpdateRights, TypeUpdateAlertStatus, TypeConfirmPairing)
}

func (q *Queue) sendJob(ctx context.Context, job outbox.Job) error {
	payload, err := outbox.DecodePayload[Payload](job)
	if err != nil {
		return err
	}
	command := Command{ID: job.ID, IMEI: payload.IMEI, Type: Type(job.Kind), Payload: payload.Queued}
	if build, ok := q.builders[command.Type]; ok {
		if command.Payload, err = build(ctx, job.SubjectID, payload.Queued); err != nil {
			return err
		}
	}
	return q.sender.Send(ctx, command)
}
