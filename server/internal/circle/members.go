package circle

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/circle/circledb"
	"kinbell.app/server/internal/device"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/wearer"
)

// maxMembers keeps the audience of an event within the payload limit of a NOTIFY.
const maxMembers = 30

type membership = circledb.ListMembershipsRow

// ListMembers returns the members with their reachability, in the order in which they joined.
func (s *Service) ListMembers(ctx context.Context, userID, wearerID uuid.UUID) (api.MemberList, error) {
	if _, err := access.Require(ctx, s.DB, userID, wearerID, access.Admin); err != nil {
		return api.MemberList{}, err
	}
	memberships, err := circledb.New(s.DB).ListMemberships(ctx, wearerID)
	if err != nil {
		return api.MemberList{}, fmt.Errorf("list memberships: %w", err)
	}
	members, err := s.convertMembers(ctx, s.DB, memberships...)
	return api.MemberList{Items: members}, err
}

// RequireCapacity fails with circle_full if a circle that has memberCount members cannot take another.
func RequireCapacity(memberCount int) error {
	if memberCount >= maxMembers {
		return apperror.New(api.ErrorCodeCircleFull, "the circle has the maximum of %d members", maxMembers)
	}
	return nil
}

// AddMember adds a user to a locked circle and notifies its admins.
func (s *Service) AddMember(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer, userID uuid.UUID, rights []string) error {
	queries := circledb.New(tx)
	memberships, err := queries.ListMemberships(ctx, locked.ID)
	if err != nil {
		return fmt.Errorf("list memberships: %w", err)
	}
	if slices.ContainsFunc(memberships, func(existing membership) bool { return existing.UserID == userID }) {
		return apperror.New(api.ErrorCodeAlreadyMember, "the user is already a member of the circle")
	}
	if err := RequireCapacity(len(memberships)); err != nil {
		return err
	}
	err = queries.InsertMembership(ctx, circledb.InsertMembershipParams{
		WearerID: locked.ID, UserID: userID, Role: string(api.RoleMember), Rights: rights, JoinedAt: s.Clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("insert membership: %w", err)
	}
	name, err := queries.GetUserName(ctx, userID)
	if err != nil {
		return fmt.Errorf("read user name: %w", err)
	}
	_, err = s.Pushes.Enqueue(ctx, tx, push.Notification{
		Type: push.TypeMemberJoined, WearerID: locked.ID,
		Title: fmt.Sprintf("%s joined %s's Care Circle", name, wearer.GetFirstName(locked.Name)),
		Body:  "Tap to see what they can do and whether they can get alerts.",
	})
	if err != nil {
		return err
	}
	return PublishUpdate(ctx, tx, locked.ID)
}

// UpdateMember changes the role or rights of memberID. The stored rights of an admin apply after a demotion.
func (s *Service) UpdateMember(ctx context.Context, userID, wearerID, memberID uuid.UUID, request api.UpdateMemberRequest) (api.Member, error) {
	var members []api.Member
	err := s.changeAsAdmin(ctx, userID, wearerID, func(tx *postgres.Tx, locked wearer.Wearer) error {
		previous, hasOtherAdmin, err := getMembership(ctx, tx, wearerID, memberID)
		if err != nil {
			return err
		}
		updated := previous
		updated.Rights = applyRightsPatch(previous.Rights, request.Rights)
		if request.Role != nil {
			updated.Role = string(*request.Role)
		}
		if api.Role(updated.Role) != api.RoleAdmin && !hasOtherAdmin {
			return newLastAdminError(api.CircleName{ID: wearerID, Name: locked.Name})
		}
		updated.Permissions, err = circledb.New(tx).UpdateMembership(ctx, circledb.UpdateMembershipParams{
			WearerID: wearerID, UserID: memberID, Role: updated.Role, Rights: updated.Rights,
		})
		if err != nil {
			return fmt.Errorf("update membership: %w", err)
		}
		if hasAlertsRight(previous) && !hasAlertsRight(updated) {
			if err := s.alerts.HandleMemberLoss(ctx, tx, locked, memberID); err != nil {
				return err
			}
		}
		members, err = s.convertMembers(ctx, tx, updated)
		return err
	})
	if err != nil {
		return api.Member{}, err
	}
	return members[0], nil
}

// getMembership returns the membership of memberID and whether another member is an admin.
func getMembership(ctx context.Context, tx *postgres.Tx, wearerID, memberID uuid.UUID) (found membership, hasOtherAdmin bool, err error) {
	memberships, err := circledb.New(tx).ListMemberships(ctx, wearerID)
	if err != nil {
		return membership{}, false, fmt.Errorf("list memberships: %w", err)
	}
	index := slices.IndexFunc(memberships, func(candidate membership) bool { return candidate.UserID == memberID })
	if index < 0 {
		return membership{}, false, apperror.NewNotFound()
	}
	hasOtherAdmin = slices.ContainsFunc(memberships, func(other membership) bool {
		return other.UserID != memberID && api.Role(other.Role) == api.RoleAdmin
	})
	return memberships[index], hasOtherAdmin, nil
}

func (s *Service) convertMembers(ctx context.Context, db postgres.Querier, memberships ...membership) ([]api.Member, error) {
	userIDs := make([]uuid.UUID, len(memberships))
	for index, row := range memberships {
		userIDs[index] = row.UserID
	}
	reachability, err := device.GetReachability(ctx, db, userIDs, s.Clock.Now())
	if err != nil {
		return nil, err
	}
	members := make([]api.Member, len(memberships))
	for index, row := range memberships {
		members[index] = api.Member{
			UserID: row.UserID, Name: row.Name, Phone: row.Phone, Role: api.Role(row.Role), JoinedAt: row.JoinedAt,
			Rights: access.Permissions(row.Permissions).GetRights(), Reachability: reachability[row.UserID],
		}
		if !hasAlertsRight(row) {
			members[index].Reachability = api.Reachability{Status: api.ReachabilityStatusNoAlertsRight}
		}
	}
	return members, nil
}

func hasAlertsRight(row membership) bool {
	return access.Permissions(row.Permissions).Has(access.Alerts)
}

func newLastAdminError(circles ...api.CircleName) error {
	err := apperror.New(api.ErrorCodeLastAdmin, "each circle must keep at least one admin")
	err.Body.Circles = &circles
	return err
}
