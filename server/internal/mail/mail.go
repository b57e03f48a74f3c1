// Package mail queues plain-text mail and sends it.
package mail

import (
	"context"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/postgres"
)

// Message is one plain-text mail.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Sender delivers one Message. An error that wraps outbox.ErrRejected is not retried.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Type is the outbox kind of a mail.
type Type string

// The mail types.
const (
	TypeAlert         Type = "alert_mail"
	TypeInvite        Type = "invite_mail"
	TypePasswordReset Type = "password_reset_mail"
)

var lifetimes = map[Type]time.Duration{
	TypeAlert:         24 * time.Hour,
	TypeInvite:        24 * time.Hour,
	TypePasswordReset: time.Hour,
}

// Payload is the outbox payload of a mail.
type Payload struct {
	Message Message `json:"message"`
	// Recipient is set if the mail may only be sent while a membership has a permission.
	Recipient *Recipient `json:"recipient,omitempty"`
}

// Recipient is the membership that a mail depends on.
type Recipient struct {
	UserID     uuid.UUID         `json:"userId"`
	WearerID   uuid.UUID         `json:"wearerId"`
	Permission access.Permission `json:"permission"`
}

// Queue puts mail into the outbox and sends it from there.
type Queue struct {
	outbox *outbox.Outbox
	sender Sender
}

// NewQueue registers a handler for each Type.
func NewQueue(jobs *outbox.Outbox, sender Sender) *Queue {
	queue := &Queue{outbox: jobs, sender: sender}
	for mailType, lifetime := range lifetimes {
		jobs.Register(string(mailType), outbox.Handler{Lane: outbox.LaneMail, Lifetime: lifetime, Send: queue.sendJob})
	}
	return queue
}

// Enqueue queues one message. outbox.Cancel with subjectID and mailType withdraws it.
func (q *Queue) Enqueue(ctx context.Context, tx *postgres.Tx, mailType Type, subjectID uuid.UUID, message Message) error {
	return q.outbox.Enqueue(ctx, tx, outbox.Request{Kind: string(mailType), SubjectID: subjectID, Payloads: []any{Payload{Message: message}}})
}

// EnqueueAlert queues one mail for each member with the alerts right.
func (q *Queue) EnqueueAlert(ctx context.Context, tx *postgres.Tx, wearerID, alertID uuid.UUID, subject, text string) error {
	members, err := access.ListMembers(ctx, tx, wearerID, access.Alerts)
	if err != nil {
		return err
	}
	request := outbox.Request{Kind: string(TypeAlert), SubjectID: alertID}
	for _, member := range members {
		request.Payloads = append(request.Payloads, Payload{Message{member.Email, subject, text}, &Recipient{member.ID, wearerID, access.Alerts}})
	}
	return q.outbox.Enqueue(ctx, tx, request)
}

func (q *Queue) sendJob(ctx context.Context, job outbox.Job) error {
	payload, err := outbox.DecodePayload[Payload](job)
	if err != nil {
		return err
	}
	if recipient := payload.Recipient; recipient != nil {
		_, err := access.Require(ctx, q.outbox.GetDB(outbox.LaneMail), recipient.UserID, recipient.WearerID, recipient.Permission)
		if apperror.HasCode(err, api.ErrorCodeNotFound) || apperror.HasCode(err, api.ErrorCodeNotPermitted) {
			return outbox.ErrObsolete
		}
		if err != nil {
			return err
		}
	}
	return q.sender.Send(ctx, payload.Message)
}
