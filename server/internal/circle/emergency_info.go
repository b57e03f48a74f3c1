package circle

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/circle/circledb"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/validation"
	"kinbell.app/server/internal/wearer"
)

var shortNumberPattern = regexp.MustCompile(`^[0-9]{2,6}$`)

// GetEmergencyInfo includes the door code for admins, and for other members during an unresolved alert.
func (s *Service) GetEmergencyInfo(ctx context.Context, userID, wearerID uuid.UUID) (api.EmergencyInfo, error) {
	target, permissions, err := access.GetWearer(ctx, s.DB, userID, wearerID, access.Alerts)
	if err != nil {
		return api.EmergencyInfo{}, err
	}
	stored, err := circledb.New(s.DB).GetEmergencyInfo(ctx, wearerID)
	if err != nil && !postgres.IsNoRows(err) {
		return api.EmergencyInfo{}, fmt.Errorf("read emergency info: %w", err)
	}
	activeAlerts, err := s.alerts.ListActive(ctx, wearerID)
	if err != nil {
		return api.EmergencyInfo{}, err
	}
	info := api.EmergencyInfo{
		HomeAddress: stored.HomeAddress, Conditions: stored.Conditions, Medicines: stored.Medicines, Allergies: stored.Allergies,
		EmergencyNumber: target.GetEmergencyNumber(), DefaultEmergencyNumber: target.GetDefaultEmergencyNumber(),
	}
	if permissions.Has(access.Admin) || len(activeAlerts) > 0 {
		info.DoorCode = &stored.DoorCode
	}
	return info, nil
}

// UpdateEmergencyInfo replaces all fields. An omitted field is cleared.
func (s *Service) UpdateEmergencyInfo(ctx context.Context, userID, wearerID uuid.UUID, request api.UpdateEmergencyInfoRequest) (api.EmergencyInfo, error) {
	err := s.changeAsAdmin(ctx, userID, wearerID, func(tx *postgres.Tx, locked wearer.Wearer) error {
		number, err := parseEmergencyNumber(getText(request.EmergencyNumber), locked)
		if err != nil {
			return err
		}
		queries := circledb.New(tx)
		if err := queries.UpdateEmergencyNumber(ctx, circledb.UpdateEmergencyNumberParams{ID: wearerID, EmergencyNumber: number}); err != nil {
			return fmt.Errorf("update emergency number: %w", err)
		}
		return queries.UpsertEmergencyInfo(ctx, circledb.UpsertEmergencyInfoParams{
			WearerID: wearerID, HomeAddress: getText(request.HomeAddress), DoorCode: getText(request.DoorCode),
			Conditions: getText(request.Conditions), Medicines: getText(request.Medicines), Allergies: getText(request.Allergies),
		})
	})
	if err != nil {
		return api.EmergencyInfo{}, err
	}
	return s.GetEmergencyInfo(ctx, userID, wearerID)
}

// parseEmergencyNumber returns a short number, an E.164 number, or "" for the default. The default
// is not stored, so that it follows a later change of the country of the wearer's phone.
func parseEmergencyNumber(text string, target wearer.Wearer) (string, error) {
	digits := validation.RemoveSeparators(text)
	if text == "" || digits == target.GetDefaultEmergencyNumber() {
		return "", nil
	}
	// A few digits after a plus are an incomplete international number.
	if shortNumberPattern.MatchString(digits) && !strings.HasPrefix(text, "+") {
		return digits, nil
	}
	if phone, ok := validation.ParsePhone(text, validation.GetPhoneRegion(target.Phone)); ok {
		return phone, nil
	}
	return "", apperror.NewInvalidField("emergencyNumber", "must be a short number of 2 to 6 digits or a valid phone number")
}

func getText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}
