package account

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"kinbell.app/server/internal/account/accountdb"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/postgres"
)

// The values of users.muted_topics.
const (
	topicMessages         = "messages"
	topicLowBattery       = "lowBattery"
	topicWatchOffline     = "watchOffline"
	topicMissedMedication = "missedMedication"
)

// GetProfile returns a user.
func (s *Service) GetProfile(ctx context.Context, userID uuid.UUID) (api.User, error) {
	return getUser(ctx, s.DB, userID)
}

// UpdateProfile changes the fields that request has. It is one statement, so concurrent changes of
// different preferences all hold.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, request api.UpdateProfileRequest) (api.User, error) {
	changes := accountdb.UpdateProfileParams{ID: userID, Name: request.Name, Phone: request.Phone}
	if patch := request.NotificationPreferences; patch != nil {
		for topic, isEnabled := range map[string]*bool{
			topicMessages: patch.Messages, topicLowBattery: patch.LowBattery,
			topicWatchOffline: patch.WatchOffline, topicMissedMedication: patch.MissedMedication,
		} {
			switch {
			case isEnabled == nil:
			case *isEnabled:
				changes.Unmuted = append(changes.Unmuted, topic)
			default:
				changes.Muted = append(changes.Muted, topic)
			}
		}
	}
	if err := accountdb.New(s.DB).UpdateProfile(ctx, changes); err != nil {
		return api.User{}, fmt.Errorf("update profile: %w", err)
	}
	return getUser(ctx, s.DB, userID)
}

func getUser(ctx context.Context, db postgres.Querier, userID uuid.UUID) (api.User, error) {
	row, err := accountdb.New(db).GetUser(ctx, userID)
	if postgres.IsNoRows(err) {
		return api.User{}, errUnauthorized
	}
	if err != nil {
		return api.User{}, fmt.Errorf("get user: %w", err)
	}
	return api.User{
		ID: userID, Name: row.Name, Email: row.Email, Phone: row.Phone, CreatedAt: row.CreatedAt,
		TermsVersion: row.TermsVersion, TermsAcceptedAt: row.TermsAcceptedAt, HasAcceptedCurrentTerms: row.HasAcceptedCurrentTerms,
		NotificationPreferences: api.NotificationPreferences{
			Messages:         !slices.Contains(row.MutedTopics, topicMessages),
			LowBattery:       !slices.Contains(row.MutedTopics, topicLowBattery),
			WatchOffline:     !slices.Contains(row.MutedTopics, topicWatchOffline),
			MissedMedication: !slices.Contains(row.MutedTopics, topicMissedMedication),
		},
	}, nil
}
