package device

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/device/devicedb"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/realtime"
	"kinbell.app/server/internal/wearer"
)

const inactivityThreshold = 30 * 24 * time.Hour

// statusRanking is ordered from best to worst. A user has the status of their best device.
var statusRanking = []api.ReachabilityStatus{
	api.ReachabilityStatusReachable,
	api.ReachabilityStatusMayBeSilent,
	api.ReachabilityStatusDeviceInactive,
	api.ReachabilityStatusNotificationsOff,
	api.ReachabilityStatusNoDevice,
}

// GetReachability returns for each of userIDs whether an alert can reach a device, regardless of rights.
func GetReachability(ctx context.Context, db postgres.Querier, userIDs []uuid.UUID, now time.Time) (map[uuid.UUID]api.Reachability, error) {
	devices, err := devicedb.New(db).ListDevices(ctx, userIDs)
	if err != nil {
		return nil, fmt.Errorf("list devices: %w", err)
	}
	byUserID := make(map[uuid.UUID]api.Reachability, len(userIDs))
	for _, userID := range userIDs {
		byUserID[userID] = api.Reachability{Status: api.ReachabilityStatusNoDevice}
	}
	// The devices are ordered by last_seen_at, so the latest one wins a tie.
	for _, device := range devices {
		status := getDeviceStatus(device, now)
		if slices.Index(statusRanking, status) <= slices.Index(statusRanking, byUserID[device.UserID].Status) {
			byUserID[device.UserID] = api.Reachability{Status: status, CanGetAlerts: device.CanReceivePush, LastSeenAt: &device.LastSeenAt}
		}
	}
	return byUserID, nil
}

func getDeviceStatus(device devicedb.ListDevicesRow, now time.Time) api.ReachabilityStatus {
	switch {
	case !device.NotificationsEnabled:
		return api.ReachabilityStatusNotificationsOff
	case !device.CanReceivePush:
		return api.ReachabilityStatusNoDevice
	case now.Sub(device.LastSeenAt) >= inactivityThreshold:
		return api.ReachabilityStatusDeviceInactive
	case device.CanBypassMute == nil || !*device.CanBypassMute:
		return api.ReachabilityStatusMayBeSilent
	default:
		return api.ReachabilityStatusReachable
	}
}

// changeDevices runs change with the users locked and reports each resulting change of reachability.
// Without the lock, two devices removed at once would each count the other as remaining.
func (s *Service) changeDevices(ctx context.Context, tx *postgres.Tx, userIDs []uuid.UUID, change func() error) error {
	users, err := devicedb.New(tx).LockUsers(ctx, userIDs)
	if err != nil {
		return fmt.Errorf("lock users: %w", err)
	}
	now := s.Clock.Now()
	before, err := GetReachability(ctx, tx, userIDs, now)
	if err != nil {
		return err
	}
	if err := change(); err != nil {
		return err
	}
	after, err := GetReachability(ctx, tx, userIDs, now)
	if err != nil {
		return err
	}
	for _, user := range users {
		if err := s.reportChange(ctx, tx, user, before[user.ID], after[user.ID]); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) reportChange(ctx context.Context, tx *postgres.Tx, user devicedb.LockUsersRow, before, after api.Reachability) error {
	if before.Status == after.Status {
		return nil
	}
	wearers, err := devicedb.New(tx).ListAlertedWearers(ctx, user.ID)
	if err != nil {
		return fmt.Errorf("list circles with the alerts right: %w", err)
	}
	for _, alerted := range wearers {
		if err := realtime.PublishChange(ctx, tx, alerted.ID, api.ServerFrameTypeCircleUpdate); err != nil {
			return err
		}
		if before.CanGetAlerts && !after.CanGetAlerts {
			if _, err := s.Pushes.Enqueue(ctx, tx, createUnreachablePush(user, alerted, after.Status)); err != nil {
				return err
			}
		}
	}
	return nil
}

func createUnreachablePush(user devicedb.LockUsersRow, alerted devicedb.ListAlertedWearersRow, status api.ReachabilityStatus) push.Notification {
	reason := "They signed out or removed Kinbell from their phone."
	if status == api.ReachabilityStatusNotificationsOff {
		reason = "Notifications for Kinbell are off on their phone."
	}
	return push.Notification{
		Type: push.TypeMemberUnreachable, WearerID: alerted.ID, ExcludedUserID: user.ID,
		Title: fmt.Sprintf("%s can't get %s's alerts", user.Name, wearer.GetFirstName(alerted.Name)),
		Body:  reason,
	}
}
