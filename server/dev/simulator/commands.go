package simulator

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"slices"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/planner"
)

const maxMessageCount = 30

// HandleCommand applies a command to its watch. Like a gateway, it accepts the command even if the
// watch then fails to answer.
func (s *Simulator) HandleCommand(ctx context.Context, received command.Command) error {
	watch, err := s.GetWatch(received.IMEI)
	if errors.Is(err, errUnknownWatch) {
		return nil
	}
	var payload commandPayload
	data, err := json.Marshal(received.Payload)
	if err == nil {
		err = json.Unmarshal(data, &payload)
	}
	if err == nil {
		err = s.updateWatch(ctx, watch.IMEI, func(watch *Watch) { watch.applyCommand(received.Type, payload) })
	}
	if err != nil || !watch.Settings.AnswersCommands {
		return err
	}
	if err := s.answerCommand(ctx, watch.IMEI, received.Type, payload); err != nil {
		slog.Warn("answer to a command failed", "imei", watch.IMEI, "command_type", received.Type, "error", err)
	}
	return nil
}

// commandPayload has the fields of every command type.
type commandPayload struct {
	api.WatchRights
	planner.WatchSchedule
	AlertStatus
	WearerName string
	MessageID  uuid.UUID
	Text       string
	SenderName string
}

func (w *Watch) applyCommand(commandType command.Type, payload commandPayload) {
	switch commandType {
	case command.TypeConfirmPairing:
		w.WearerName, w.PairingCode = payload.WearerName, ""
	case command.TypeCancelPairing:
		w.WearerData = WearerData{}
	case command.TypeUpdateRights:
		w.Rights = payload.WatchRights
	case command.TypeSyncTasks:
		w.Schedule, w.DoneTaskKeys = payload.WatchSchedule, nil
	case command.TypeUpdateAlertStatus:
		if w.Alert == nil || w.Alert.AlertID == payload.AlertID {
			w.Alert = &payload.AlertStatus
		}
	case command.TypeSendMessage:
		if w.findMessage(payload.MessageID) < 0 {
			message := Message{MessageID: payload.MessageID, Text: payload.Text, SenderName: payload.SenderName, Status: api.MessageStatusSent}
			w.Messages = slices.Insert(w.Messages[:min(len(w.Messages), maxMessageCount-1)], 0, message)
		}
	case command.TypeRequestLocation:
	}
}

func (w Watch) findMessage(messageID uuid.UUID) int {
	return slices.IndexFunc(w.Messages, func(message Message) bool { return message.MessageID == messageID })
}

func (s *Simulator) answerCommand(ctx context.Context, imei string, commandType command.Type, payload commandPayload) error {
	switch commandType {
	case command.TypeRequestLocation:
		return s.PostLocation(ctx, imei)
	case command.TypeSendMessage:
		return s.PostReceipt(ctx, imei, api.WatchRecordTypeDelivered, payload.MessageID)
	case command.TypeConfirmPairing, command.TypeCancelPairing:
		watch, err := s.GetWatch(imei)
		if err != nil || !watch.Settings.ReportsAutomatically {
			return err
		}
		return s.sendReports(ctx, watch)
	default:
		return nil
	}
}
