package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/audio"
)

func (h *handlers) ListMessages(ctx context.Context, request ListMessagesRequestObject) (ListMessagesResponseObject, error) {
	page, err := h.Messages.ListMessages(ctx, getUserID(ctx), request.ID, request.Params.Cursor)
	return ListMessages200JSONResponse(page), err
}

func (h *handlers) MarkMessagesRead(ctx context.Context, request MarkMessagesReadRequestObject) (MarkMessagesReadResponseObject, error) {
	return MarkMessagesRead204Response{}, h.Messages.MarkMessagesRead(ctx, getUserID(ctx), request.ID, uuid.UUID(request.Body.MessageID))
}

func (h *handlers) handleMessageSend(ctx context.Context, userID uuid.UUID, frame clientFrame) (api.RequestResult, error) {
	messageID, err := parseMessageID(frame.ID)
	if err != nil {
		return api.RequestResult{}, err
	}
	var request api.SendMessageRequest
	if err := h.Validator.Decode(ctx, frame.Payload, &request); err != nil {
		return api.RequestResult{}, err
	}
	sent, err := h.Messages.SendMessage(ctx, userID, messageID, request)
	return api.RequestResult{Message: &sent}, err
}

func (h *handlers) serveMessageAudio(w http.ResponseWriter, r *http.Request) error {
	messageID, err := parseMessageID(r.PathValue("id"))
	if err != nil {
		return err
	}
	file, err := h.Messages.OpenAudioFile(r.Context(), getUserID(r.Context()), messageID)
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()
	w.Header().Set("Content-Type", audio.GetContentType(file.Name()))
	http.ServeContent(w, r, "", time.Time{}, file)
	return nil
}

func parseMessageID(text string) (uuid.UUID, error) {
	messageID, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil, apperror.NewInvalidField("id", "must be a UUID, got %.40q", text)
	}
	return messageID, nil
}
