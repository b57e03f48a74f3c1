package alert

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/alert/alertdb"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/cursor"
)

const (
	pageSize        = 30
	maxActiveAlerts = 20
	statsPeriod     = 30 * 24 * time.Hour
)

// pagePosition is the sort key of the last alert of a page.
type pagePosition struct {
	PressedAt time.Time `json:"pressedAt"`
	ID        uuid.UUID `json:"id"`
}

var firstPagePosition = pagePosition{PressedAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

// List returns one page of the history of a wearer, newest first.
func (s *Service) List(ctx context.Context, userID, wearerID uuid.UUID, parameters api.ListAlertsParams) (api.AlertPage, error) {
	if _, err := access.Require(ctx, s.DB, userID, wearerID, access.Alerts); err != nil {
		return api.AlertPage{}, err
	}
	if parameters.Status != nil && !parameters.Status.Valid() {
		return api.AlertPage{}, apperror.NewInvalidField("status", "must be open, acknowledged or resolved, got %.40q", *parameters.Status)
	}
	position, err := cursor.Decode(parameters.Cursor, firstPagePosition)
	if err != nil {
		return api.AlertPage{}, err
	}
	// The extra row shows whether there is a next page.
	items, err := s.listSummaries(ctx, wearerID, parameters.Status, position, pageSize+1)
	if err != nil || len(items) <= pageSize {
		return api.AlertPage{Items: items}, err
	}
	last := items[pageSize-1]
	nextCursor, err := cursor.Encode(pagePosition{last.PressedAt, last.ID})
	return api.AlertPage{Items: items[:pageSize], NextCursor: nextCursor}, err
}

// GetStats returns the figures of the last 30 days.
func (s *Service) GetStats(ctx context.Context, userID, wearerID uuid.UUID) (api.AlertStats, error) {
	if _, err := access.Require(ctx, s.DB, userID, wearerID, access.Alerts); err != nil {
		return api.AlertStats{}, err
	}
	row, err := alertdb.New(s.DB).GetStats(ctx, alertdb.GetStatsParams{WearerID: wearerID, Since: s.Clock.Now().Add(-statsPeriod)})
	if err != nil {
		return api.AlertStats{}, fmt.Errorf("get alert stats: %w", err)
	}
	stats := api.AlertStats{AlertCount: row.AlertCount, FalseAlarmCount: row.FalseAlarmCount}
	if row.AcknowledgedCount > 0 {
		stats.MedianAcknowledgeSec = &row.MedianAcknowledgeSec
	}
	return stats, nil
}

// ListActive returns unresolved alerts, open ones first. The caller has checked the alerts permission.
func (s *Service) ListActive(ctx context.Context, wearerID uuid.UUID) ([]api.AlertSummary, error) {
	return convertSummaries(alertdb.New(s.DB).ListUnresolvedAlerts(ctx, alertdb.ListUnresolvedAlertsParams{WearerID: wearerID, RowCount: maxActiveAlerts}))
}

// GetLatest returns the newest alert, or nil. The caller has checked the alerts permission.
func (s *Service) GetLatest(ctx context.Context, wearerID uuid.UUID) (*api.AlertSummary, error) {
	items, err := s.listSummaries(ctx, wearerID, nil, firstPagePosition, 1)
	if err != nil || len(items) == 0 {
		return nil, err
	}
	return &items[0], nil
}

func (s *Service) listSummaries(ctx context.Context, wearerID uuid.UUID, status *api.AlertStatus, before pagePosition, rowCount int) ([]api.AlertSummary, error) {
	queries := alertdb.New(s.DB)
	if status == nil {
		return convertSummaries(queries.ListAlerts(ctx, alertdb.ListAlertsParams{
			WearerID: wearerID, BeforePressedAt: before.PressedAt, BeforeID: before.ID, RowCount: rowCount,
		}))
	}
	return convertSummaries(queries.ListAlertsWithStatus(ctx, alertdb.ListAlertsWithStatusParams{
		WearerID: wearerID, Status: string(*status), BeforePressedAt: before.PressedAt, BeforeID: before.ID, RowCount: rowCount,
	}))
}

func convertSummaries(rows []alertdb.NamedAlert, err error) ([]api.AlertSummary, error) {
	if err != nil {
		return nil, fmt.Errorf("list alerts: %w", err)
	}
	summaries := make([]api.AlertSummary, len(rows))
	for index, row := range rows {
		summaries[index] = convertSummary(row)
	}
	return summaries, nil
}

func convertSummary(row alertdb.NamedAlert) api.AlertSummary {
	summary := api.AlertSummary{
		ID:                     row.ID,
		WearerID:               row.WearerID,
		WearerName:             row.WearerName,
		Type:                   api.AlertType(row.Type),
		Status:                 api.AlertStatus(row.Status),
		PressedAt:              row.PressedAt,
		ReceivedAt:             row.ReceivedAt,
		HandledByUserID:        row.HandledByUserID,
		AcknowledgedAt:         row.AcknowledgedAt,
		ResolvedAt:             row.ResolvedAt,
		Outcome:                (*api.AlertOutcome)(row.Outcome),
		IsHandlerGone:          row.IsHandlerGone,
		WearerUTCOffsetMinutes: getUTCOffsetMinutes(row.WearerTimeZone, row.PressedAt),
	}
	if row.AcknowledgedAt != nil {
		summary.Handler = createPerson(row.HandledByUserID, row.HandlerName)
	}
	if row.ResolvedAt != nil {
		summary.Resolver = createPerson(row.ResolvedByUserID, row.ResolverName)
	}
	return summary
}

func createPerson(userID *uuid.UUID, name string) *api.Person {
	if userID == nil {
		return &api.Person{Name: access.FormerMemberName}
	}
	return &api.Person{ID: userID, Name: name}
}
