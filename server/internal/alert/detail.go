package alert

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/alert/alertdb"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/location"
	"kinbell.app/server/internal/wearer"
)

// maxOtherAlerts is the limit of otherAlertIds in a request.
const maxOtherAlerts = 200

// Get returns an alert with its timeline, as the rights of the user allow.
func (s *Service) Get(ctx context.Context, userID, alertID uuid.UUID) (api.Alert, error) {
	row, err := getAlert(ctx, s.DB, alertID)
	if err != nil {
		return api.Alert{}, err
	}
	target, permissions, err := access.GetWearer(ctx, s.DB, userID, row.WearerID, access.Alerts)
	if err != nil {
		return api.Alert{}, err
	}
	memberEvents, err := alertdb.New(s.DB).ListEvents(ctx, alertID)
	if err != nil {
		return api.Alert{}, fmt.Errorf("list events of alert %s: %w", alertID, err)
	}

	locationAccess := getLocationAccess(target, permissions)
	showsLocation := locationAccess == api.LocationAccessAllowed
	alert := api.Alert{AlertSummary: convertSummary(row), AlertDetails: api.AlertDetails{
		ResolvedNote:            row.ResolvedNote,
		BatteryPct:              row.BatteryPct,
		LocationAccess:          locationAccess,
		Events:                  buildTimeline(row, memberEvents, showsLocation),
		WearerPhone:             target.Phone,
		WearerTimeZone:          target.TimeZone,
		WearerLocalPressedAt:    convertToLocalTime(target.TimeZone, row.PressedAt).Format("2006-01-02T15:04:05"),
		EmergencyNumber:         target.GetEmergencyNumber(),
		Contacts:                []api.Contact{},
		OtherOpenAlertIds:       []uuid.UUID{},
		OtherUnresolvedAlertIds: []uuid.UUID{},
	}}
	if showsLocation && row.FixTakenAt != nil {
		alert.Fix = &api.Fix{Lat: *row.FixLat, Lng: *row.FixLng, AccuracyM: row.FixAccuracyM, Source: (*api.FixSource)(row.FixSource), TakenAt: *row.FixTakenAt}
	}
	if alert.Status == api.AlertStatusResolved {
		return alert, nil
	}
	if showsLocation {
		if err := s.addNewerFix(ctx, &alert, target); err != nil {
			return api.Alert{}, err
		}
	}
	if err := s.addContacts(ctx, &alert, userID); err != nil {
		return api.Alert{}, err
	}
	err = s.addOtherAlerts(ctx, &alert)
	return alert, err
}

func getLocationAccess(target wearer.Wearer, permissions access.Permissions) api.LocationAccess {
	switch {
	case !permissions.Has(access.Location):
		return api.LocationAccessNotPermitted
	case !target.CanShareLocation:
		return api.LocationAccessSharingOff
	default:
		return api.LocationAccessAllowed
	}
}

// addNewerFix also gives an alert without a fix the last known position, however old it is.
func (s *Service) addNewerFix(ctx context.Context, alert *api.Alert, target wearer.Wearer) error {
	latest, err := location.GetLatestFix(ctx, s.DB, target)
	if latest != nil && (alert.Fix == nil || latest.TakenAt.After(alert.Fix.TakenAt)) {
		alert.NewerFix = latest
	}
	return err
}

func (s *Service) addContacts(ctx context.Context, alert *api.Alert, userID uuid.UUID) error {
	members, err := access.ListMembers(ctx, s.DB, alert.WearerID, access.Alerts)
	for _, member := range members {
		if member.ID != userID {
			alert.Contacts = append(alert.Contacts, api.Contact{UserID: member.ID, Name: member.Name, Phone: member.Phone})
		}
	}
	return err
}

func (s *Service) addOtherAlerts(ctx context.Context, alert *api.Alert) error {
	rows, err := alertdb.New(s.DB).ListUnresolvedAlerts(ctx, alertdb.ListUnresolvedAlertsParams{WearerID: alert.WearerID, RowCount: maxOtherAlerts})
	if err != nil {
		return fmt.Errorf("list unresolved alerts: %w", err)
	}
	for _, row := range rows {
		if row.ID == alert.ID {
			continue
		}
		alert.OtherUnresolvedAlertIds = append(alert.OtherUnresolvedAlertIds, row.ID)
		if api.AlertStatus(row.Status) == api.AlertStatusOpen {
			alert.OtherOpenAlertIds = append(alert.OtherOpenAlertIds, row.ID)
		}
	}
	return nil
}
