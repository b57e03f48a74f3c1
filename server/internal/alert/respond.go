package alert

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/alert/alertdb"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/realtime"
	"kinbell.app/server/internal/wearer"
)

// backupInterval is the time within which a further backup request is a repeat and does nothing.
const backupInterval = time.Minute

// statusPayload is the payload of the updateAlertStatus command.
type statusPayload struct {
	AlertID     uuid.UUID       `json:"alertId"`
	Status      api.AlertStatus `json:"status"`
	HandlerName *string         `json:"handlerName"`
}

// Acknowledge makes the user the handler of an open alert, and of the open ones among the others
// that request names. It succeeds without a change if the user is the handler already.
func (s *Service) Acknowledge(ctx context.Context, userID, alertID uuid.UUID, request api.AcknowledgeAlertRequest) (api.Alert, error) {
	return s.changeAlert(ctx, userID, alertID, func(tx *postgres.Tx, target wearer.Wearer, current api.AlertSummary) error {
		if current.Status != api.AlertStatusOpen && !isUser(current.Handler, userID) {
			return newConflictError(current)
		}
		now := s.Clock.Now()
		changedIDs, err := alertdb.New(tx).AcknowledgeAlerts(ctx, alertdb.AcknowledgeAlertsParams{
			Ids: joinIDs(alertID, request.OtherAlertIds), WearerID: target.ID, UserID: userID,
			Now: now, ReminderDueAt: now.Add(handlerReminderDelay),
		})
		if err != nil {
			return fmt.Errorf("acknowledge alerts: %w", err)
		}
		return s.reportStatusChange(ctx, tx, target, userID, alertID, changedIDs)
	})
}

// Resolve ends an alert, and the unresolved ones among the others that request names. It succeeds
// without a change if the user has resolved the alert already.
func (s *Service) Resolve(ctx context.Context, userID, alertID uuid.UUID, request api.ResolveAlertRequest) (api.Alert, error) {
	return s.changeAlert(ctx, userID, alertID, func(tx *postgres.Tx, target wearer.Wearer, current api.AlertSummary) error {
		if current.Status == api.AlertStatusResolved && !isUser(current.Resolver, userID) {
			return newConflictError(current)
		}
		changedIDs, err := alertdb.New(tx).ResolveAlerts(ctx, alertdb.ResolveAlertsParams{
			Ids: joinIDs(alertID, request.OtherAlertIds), WearerID: target.ID, UserID: userID,
			Now: s.Clock.Now(), Outcome: (*string)(request.Outcome), Note: request.Note,
		})
		if err != nil {
			return fmt.Errorf("resolve alerts: %w", err)
		}
		return s.reportStatusChange(ctx, tx, target, userID, alertID, changedIDs)
	})
}

// RequestBackup pushes to the other members at alert priority. Only the handler may call it.
func (s *Service) RequestBackup(ctx context.Context, userID, alertID uuid.UUID) (api.Alert, error) {
	return s.changeAlert(ctx, userID, alertID, func(tx *postgres.Tx, _ wearer.Wearer, current api.AlertSummary) error {
		if current.Status == api.AlertStatusResolved {
			return newConflictError(current)
		}
		if !isUser(current.Handler, userID) {
			return apperror.New(api.ErrorCodeNotHandler, "only the handler of alert %s can request backup", alertID)
		}
		isRepeat, err := alertdb.New(tx).HasEventSince(ctx, alertdb.HasEventSinceParams{
			AlertID: alertID, Kind: string(api.AlertEventKindBackupRequested), Since: s.Clock.Now().Add(-backupInterval),
		})
		if err != nil || isRepeat {
			return err
		}
		if err := s.recordEvent(ctx, tx, current.WearerID, alertID, api.AlertEventKindBackupRequested, userID); err != nil {
			return err
		}
		return s.pushToOthers(ctx, tx, userID, composeBackupPush(current).createNotification(push.TypeAlertBackupRequested, current))
	})
}

// RecordView adds the first view by the user to the timeline of an unresolved alert.
func (s *Service) RecordView(ctx context.Context, userID, alertID uuid.UUID) error {
	return s.transactOnAlert(ctx, userID, alertID, func(tx *postgres.Tx, _ wearer.Wearer, current api.AlertSummary) error {
		if current.Status == api.AlertStatusResolved {
			return nil
		}
		return s.recordEvent(ctx, tx, current.WearerID, alertID, api.AlertEventKindOpened, userID)
	})
}

// HandleMemberLoss asks the others for backup if the user, who left the circle or lost the alerts
// right in tx, is handling an alert.
func (s *Service) HandleMemberLoss(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer, userID uuid.UUID) error {
	rows, err := alertdb.New(tx).ListAlertsHandledBy(ctx, alertdb.ListAlertsHandledByParams{WearerID: locked.ID, UserID: userID})
	if err != nil || len(rows) == 0 {
		return err
	}
	for _, row := range rows {
		if err := s.recordEvent(ctx, tx, locked.ID, row.ID, api.AlertEventKindHandlerLeft, userID); err != nil {
			return err
		}
	}
	newest := convertSummary(rows[0])
	return s.pushToOthers(ctx, tx, userID, composeHandlerLeftPush(newest).createNotification(push.TypeAlertBackupRequested, newest))
}

type changeFunc func(tx *postgres.Tx, target wearer.Wearer, current api.AlertSummary) error

func (s *Service) changeAlert(ctx context.Context, userID, alertID uuid.UUID, change changeFunc) (api.Alert, error) {
	if err := s.transactOnAlert(ctx, userID, alertID, change); err != nil {
		return api.Alert{}, err
	}
	return s.Get(ctx, userID, alertID)
}

// transactOnAlert calls change with the state that the alert has under the lock of its wearer.
func (s *Service) transactOnAlert(ctx context.Context, userID, alertID uuid.UUID, change changeFunc) error {
	return s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		row, err := getAlert(ctx, tx, alertID)
		if err != nil {
			return err
		}
		target, err := access.LockWearer(ctx, tx, userID, row.WearerID, access.Alerts)
		if err != nil {
			return err
		}
		if row, err = getAlert(ctx, tx, alertID); err != nil {
			return err
		}
		return change(tx, target, convertSummary(row))
	})
}

// reportStatusChange tells the watch and the open apps about each changed alert, and sends the
// other members one push: about preferredID if that is among changedIDs.
func (s *Service) reportStatusChange(ctx context.Context, tx *postgres.Tx, target wearer.Wearer, userID, preferredID uuid.UUID, changedIDs []uuid.UUID) error {
	pushedIndex := max(0, slices.Index(changedIDs, preferredID))
	for index, alertID := range changedIDs {
		row, err := getAlert(ctx, tx, alertID)
		if err != nil {
			return err
		}
		summary := convertSummary(row)
		// The queued pushes and mail describe the previous status. The first push always goes out.
		err = outbox.Cancel(ctx, tx, alertID, string(mail.TypeAlert), string(push.TypeAlertReminder),
			string(push.TypeAlertAcknowledged), string(push.TypeAlertUnresolved), string(push.TypeAlertBackupRequested))
		if err != nil {
			return err
		}
		if err := s.Commands.Enqueue(ctx, tx, target, command.TypeUpdateAlertStatus, alertID); err != nil {
			return err
		}
		if err := realtime.Publish(ctx, tx, target.ID, api.ServerFrameTypeAlertUpdate, summary); err != nil {
			return err
		}
		if index == pushedIndex {
			if err := s.pushToOthers(ctx, tx, userID, createStatusNotification(summary)); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *Service) pushToOthers(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, notification push.Notification) error {
	notification.ExcludedUserID = userID
	_, err := s.Pushes.Enqueue(ctx, tx, notification)
	return err
}

func (s *Service) buildStatusPayload(ctx context.Context, _ uuid.UUID, queued json.RawMessage) (any, error) {
	var alertID uuid.UUID
	if err := json.Unmarshal(queued, &alertID); err != nil {
		return nil, fmt.Errorf("decode queued alert id: %w", err)
	}
	row, err := getAlert(ctx, s.DB, alertID)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return nil, outbox.ErrObsolete
	}
	if err != nil {
		return nil, err
	}
	payload := statusPayload{AlertID: alertID, Status: api.AlertStatus(row.Status)}
	if row.HandledByUserID != nil {
		payload.HandlerName = new(wearer.GetFirstName(row.HandlerName))
	}
	return payload, nil
}

func createStatusNotification(summary api.AlertSummary) push.Notification {
	if summary.Status == api.AlertStatusResolved {
		return composeResolvedPush(summary).createNotification(push.TypeAlertResolved, summary)
	}
	return composeAcknowledgedPush(summary).createNotification(push.TypeAlertAcknowledged, summary)
}

func newConflictError(current api.AlertSummary) error {
	code := api.ErrorCodeAlreadyHandled
	if current.Status == api.AlertStatusResolved {
		code = api.ErrorCodeAlertResolved
	}
	err := apperror.New(code, "alert %s is already %s", current.ID, current.Status)
	err.Body.Handler = current.Handler
	return err
}

func isUser(person *api.Person, userID uuid.UUID) bool {
	return person != nil && person.ID != nil && *person.ID == userID
}

func joinIDs(alertID uuid.UUID, otherIDs *[]api.InputID) []uuid.UUID {
	alertIDs := []uuid.UUID{alertID}
	if otherIDs != nil {
		for _, otherID := range *otherIDs {
			alertIDs = append(alertIDs, uuid.UUID(otherID))
		}
	}
	return alertIDs
}
