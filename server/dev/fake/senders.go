package fake

import (
	"context"
	"sync"

	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/push"
)

// Sender records the items that it accepts.
type Sender[Item any] struct {
	mutex     sync.Mutex
	items     []Item
	intercept func(ctx context.Context, item Item) error
}

// Intercept makes each later Send call intercept first, and fail if it does. Pass nil to remove it.
func (s *Sender[Item]) Intercept(intercept func(ctx context.Context, item Item) error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.intercept = intercept
}

// Send records item.
func (s *Sender[Item]) Send(ctx context.Context, item Item) error {
	s.mutex.Lock()
	intercept := s.intercept
	s.mutex.Unlock()
	if intercept != nil {
		if err := intercept(ctx, item); err != nil {
			return err
		}
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.items = append(s.items, item)
	return nil
}

// List returns the accepted items, oldest first.
func (s *Sender[Item]) List() []Item {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]Item{}, s.items...)
}

// Clear discards the recorded items.
func (s *Sender[Item]) Clear() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.items = nil
}

// MailSender implements mail.Sender.
type MailSender = Sender[mail.Message]

// CommandSender implements command.Sender.
type CommandSender = Sender[command.Command]

// Push is one call of PushSender.Send.
type Push struct {
	Token string    `json:"token"`
	Title string    `json:"title"`
	Body  string    `json:"body"`
	Data  push.Data `json:"data"`
}

// PushSender implements push.Sender.
type PushSender struct {
	Sender[Push]
}

// Send records one push.
func (s *PushSender) Send(ctx context.Context, token push.Token, title, body string, data push.Data) error {
	return s.Sender.Send(ctx, Push{Token: token.Value, Title: title, Body: body, Data: data})
}
