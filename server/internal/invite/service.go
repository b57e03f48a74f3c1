// Package invite creates and redeems the single-use codes by which users join a circle.
package invite

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/circle"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/invite/invitedb"
	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/schedule"
	"kinbell.app/server/internal/wearer"
)

const (
	inviteLifetime  = 7 * 24 * time.Hour
	inviteRetention = 30 * 24 * time.Hour
	maxListedCount  = 100
)

// Service manages invites.
type Service struct {
	infra.Dependencies
	circles *circle.Service
}

// NewService creates a Service.
func NewService(dependencies infra.Dependencies, circles *circle.Service) *Service {
	return &Service{dependencies, circles}
}

// ListJobs returns the job that deletes old invites.
func (s *Service) ListJobs() []schedule.Job {
	return []schedule.Job{schedule.NewRetentionJob("invite retention", func(ctx context.Context, batchSize int) (int64, error) {
		return invitedb.New(s.DB).DeleteExpiredInvites(ctx, invitedb.DeleteExpiredInvitesParams{
			ExpiredBefore: s.Clock.Now().Add(-inviteRetention), BatchSize: batchSize,
		})
	})}
}

// List returns the invites that were not accepted, newest first.
func (s *Service) List(ctx context.Context, userID, wearerID uuid.UUID) (api.InviteList, error) {
	if _, err := access.Require(ctx, s.DB, userID, wearerID, access.Admin); err != nil {
		return api.InviteList{}, err
	}
	rows, err := invitedb.New(s.DB).ListInvites(ctx, invitedb.ListInvitesParams{WearerID: wearerID, RowCount: maxListedCount})
	if err != nil {
		return api.InviteList{}, fmt.Errorf("list invites: %w", err)
	}
	invites := make([]api.Invite, len(rows))
	for index, row := range rows {
		invites[index] = s.convertInvite(row)
	}
	return api.InviteList{Items: invites}, nil
}

// Revoke invalidates the code of an invite and withdraws its unsent mail.
func (s *Service) Revoke(ctx context.Context, userID, inviteID uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		locked, _, err := lockUnacceptedInvite(ctx, tx, userID, inviteID)
		if err != nil {
			return err
		}
		if err := invitedb.New(tx).RevokeInvite(ctx, inviteID); err != nil {
			return fmt.Errorf("revoke invite: %w", err)
		}
		if err := outbox.Cancel(ctx, tx, inviteID, mail.TypeInvite); err != nil {
			return err
		}
		return circle.PublishUpdate(ctx, tx, locked.ID)
	})
}

// lockUnacceptedInvite locks the circle of an invite for an admin, and returns the invite as it is
// under that lock.
func lockUnacceptedInvite(ctx context.Context, tx *postgres.Tx, userID, inviteID uuid.UUID) (wearer.Wearer, invitedb.Invite, error) {
	row, err := getInvite(ctx, tx, inviteID)
	if err != nil {
		return wearer.Wearer{}, row, err
	}
	locked, err := access.LockWearer(ctx, tx, userID, row.WearerID, access.Admin)
	if err != nil {
		return locked, row, err
	}
	row, err = getInvite(ctx, tx, inviteID)
	if api.InviteStatus(row.Status) == api.InviteStatusAccepted {
		return locked, row, apperror.New(api.ErrorCodeAlreadyMember, "the invite was already accepted")
	}
	return locked, row, err
}

func getInvite(ctx context.Context, db postgres.Querier, inviteID uuid.UUID) (invitedb.Invite, error) {
	row, err := invitedb.New(db).GetInvite(ctx, inviteID)
	if postgres.IsNoRows(err) {
		return row, apperror.NewNotFound()
	}
	return row, err
}

func (s *Service) getStatus(row invitedb.Invite) api.InviteStatus {
	status := api.InviteStatus(row.Status)
	if status == api.InviteStatusPending && !s.Clock.Now().Before(row.ExpiresAt) {
		return api.InviteStatusExpired
	}
	return status
}

func (s *Service) convertInvite(row invitedb.Invite) api.Invite {
	return api.Invite{
		ID: row.ID, WearerID: row.WearerID, Code: row.Code, Target: row.Target, Channel: api.InviteChannel(row.Channel),
		Rights: access.Permissions(row.Rights).GetRights(), Status: s.getStatus(row), CreatedAt: row.CreatedAt, ExpiresAt: row.ExpiresAt,
	}
}
