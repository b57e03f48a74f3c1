package circle

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/circle/circledb"
)

// List returns the circles of a user: those with an open alert, then those with an acknowledged one,
// then the others, each group in the order in which the user joined.
func (s *Service) List(ctx context.Context, userID uuid.UUID) (api.CircleList, error) {
	circles, err := s.loadCircles(ctx, circledb.ListCirclesParams{UserID: userID})
	slices.SortStableFunc(circles, func(a, b api.Circle) int { return cmp.Compare(getUrgency(b), getUrgency(a)) })
	return api.CircleList{Items: circles}, err
}

// Get returns one circle as userID sees it.
func (s *Service) Get(ctx context.Context, userID, wearerID uuid.UUID) (api.Circle, error) {
	circles, err := s.loadCircles(ctx, circledb.ListCirclesParams{UserID: userID, WearerID: &wearerID})
	if err != nil {
		return api.Circle{}, err
	}
	if len(circles) == 0 {
		return api.Circle{}, apperror.NewNotFound()
	}
	return circles[0], nil
}

// GetSetupProgress returns the checklist of a new circle. The caller has checked the admin permission.
func (s *Service) GetSetupProgress(ctx context.Context, userID, wearerID uuid.UUID) (api.SetupProgress, error) {
	progress, err := circledb.New(s.DB).GetSetupProgress(ctx, circledb.GetSetupProgressParams{WearerID: wearerID, UserID: userID})
	if err != nil {
		return api.SetupProgress{}, fmt.Errorf("read setup progress: %w", err)
	}
	return api.SetupProgress(progress), nil
}

func (s *Service) loadCircles(ctx context.Context, filter circledb.ListCirclesParams) ([]api.Circle, error) {
	rows, err := circledb.New(s.DB).ListCircles(ctx, filter)
	if err != nil {
		return nil, fmt.Errorf("list circles: %w", err)
	}
	circles := make([]api.Circle, len(rows))
	for index, row := range rows {
		circles[index] = convertCircle(row)
		if circles[index].Rights.Alerts {
			if circles[index].ActiveAlerts, err = s.alerts.ListActive(ctx, row.ID); err != nil {
				return nil, err
			}
		}
	}
	return circles, nil
}

func convertCircle(row circledb.ListCirclesRow) api.Circle {
	permissions := access.Permissions(row.Permissions)
	circle := api.Circle{
		ID: row.ID, Name: row.Name, BirthYear: row.BirthYear, Phone: row.Phone, TimeZone: row.TimeZone,
		HasWatch: row.WatchIMEI != nil, PairedAt: row.PairedAt,
		WatchRights: api.WatchRights{ReceiveMessages: row.CanReceiveMessages, SendAudio: row.CanSendAudio, ShareLocation: row.CanShareLocation},
		Role:        api.Role(row.Role), Rights: permissions.GetRights(), IsLastAdmin: isLastAdmin(row),
		ActiveAlerts: []api.AlertSummary{},
	}
	if permissions.Has(access.Admin) {
		circle.WatchIMEI = row.WatchIMEI
	}
	if permissions.Has(access.Vitals) {
		circle.LastReportAt = row.LastReportAt
	}
	return circle
}

func isLastAdmin(row circledb.ListCirclesRow) bool {
	return api.Role(row.Role) == api.RoleAdmin && !row.HasOtherAdmin
}

// getUrgency relies on ActiveAlerts listing open alerts first.
func getUrgency(circle api.Circle) int {
	switch {
	case len(circle.ActiveAlerts) == 0:
		return 0
	case circle.ActiveAlerts[0].Status == api.AlertStatusOpen:
		return 2
	default:
		return 1
	}
}
