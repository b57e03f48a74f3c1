package message

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/cursor"
	"kinbell.app/server/internal/message/messagedb"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/wearer"
)

const (
	pageSize       = 30
	maxUnreadCount = 100
)

// threadPosition is the sort key of a message.
type threadPosition struct {
	CreatedAt time.Time `json:"createdAt"`
	Sequence  int64     `json:"sequence"`
}

// endOfThread follows every message.
var endOfThread = threadPosition{CreatedAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

// ListMessages returns one page of the thread, newest first.
func (s *Service) ListMessages(ctx context.Context, userID, wearerID uuid.UUID, pageCursor *string) (api.MessagePage, error) {
	target, _, err := access.GetWearer(ctx, s.DB, userID, wearerID, access.Message)
	if err != nil {
		return api.MessagePage{}, err
	}
	position, err := cursor.Decode(pageCursor, endOfThread)
	if err != nil {
		return api.MessagePage{}, err
	}
	rows, err := s.listMessagesBefore(ctx, wearerID, position, pageSize+1)
	if err != nil {
		return api.MessagePage{}, err
	}
	page := api.MessagePage{Items: []api.Message{}}
	for _, row := range rows[:min(len(rows), pageSize)] {
		page.Items = append(page.Items, convertMessage(messagedb.GetMessageRow(row), target))
	}
	if len(rows) > pageSize {
		oldest := rows[pageSize-1].Message
		page.NextCursor, err = cursor.Encode(threadPosition{oldest.CreatedAt, oldest.Sequence})
	}
	return page, err
}

// GetOverview returns the latest message, or nil, and the number of unread messages that others have
// sent since the user joined. The caller has checked the message permission.
func (s *Service) GetOverview(ctx context.Context, userID uuid.UUID, target wearer.Wearer) (*api.Message, int, error) {
	rows, err := s.listMessagesBefore(ctx, target.ID, endOfThread, 1)
	if err != nil || len(rows) == 0 {
		return nil, 0, err
	}
	unreadCount, err := messagedb.New(s.DB).CountUnreadMessages(ctx, messagedb.CountUnreadMessagesParams{WearerID: target.ID, UserID: userID, MaxCount: maxUnreadCount})
	if err != nil {
		return nil, 0, fmt.Errorf("count unread messages: %w", err)
	}
	return new(convertMessage(messagedb.GetMessageRow(rows[0]), target)), unreadCount, nil
}

// MarkMessagesRead marks messageID and all messages before it as read. The marker never moves back.
func (s *Service) MarkMessagesRead(ctx context.Context, userID, wearerID, messageID uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		if _, err := access.LockWearer(ctx, tx, userID, wearerID, access.Message); err != nil {
			return err
		}
		row, err := getMessage(ctx, tx, messageID)
		if err != nil {
			return err
		}
		if row.Message.WearerID != wearerID {
			return apperror.NewNotFound()
		}
		return messagedb.New(tx).AdvanceReadMarker(ctx, messagedb.AdvanceReadMarkerParams{
			WearerID: wearerID, UserID: userID, CreatedAt: row.Message.CreatedAt, Sequence: row.Message.Sequence,
		})
	})
}

func (s *Service) listMessagesBefore(ctx context.Context, wearerID uuid.UUID, position threadPosition, rowCount int) ([]messagedb.ListMessagesBeforeRow, error) {
	rows, err := messagedb.New(s.DB).ListMessagesBefore(ctx, messagedb.ListMessagesBeforeParams{
		WearerID: wearerID, CreatedAt: position.CreatedAt, Sequence: position.Sequence, RowCount: rowCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list messages: %w", err)
	}
	return rows, nil
}
