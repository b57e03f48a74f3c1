// Package access decides what a user may do in a circle. It reads memberships.permissions, the
// generated column that combines role and rights.
package access

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access/accessdb"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/wearer"
)

// Permission is a value of memberships.permissions.
type Permission string

// Every member has Member. An admin has all permissions.
const (
	Member   Permission = "member"
	Admin    Permission = "admin"
	Message  Permission = "message"
	Location Permission = "location"
	Vitals   Permission = "vitals"
	Alerts   Permission = "alerts"
	PlanEdit Permission = "planEdit"
)

// FormerMemberName stands for the name of a deleted account.
const FormerMemberName = "Former member"

// Principal is the authenticated caller.
type Principal struct {
	UserID                  uuid.UUID
	SessionID               uuid.UUID
	HasAcceptedCurrentTerms bool
}

// Permissions is the permissions column of one membership.
type Permissions []string

// Has reports whether permission is granted.
func (p Permissions) Has(permission Permission) bool {
	return slices.Contains(p, string(permission))
}

// GetRights returns the effective rights.
func (p Permissions) GetRights() api.Rights {
	return api.Rights{Message: p.Has(Message), Location: p.Has(Location), Vitals: p.Has(Vitals), Alerts: p.Has(Alerts), PlanEdit: p.Has(PlanEdit)}
}

// Require fails with not_found for a user outside the circle and with not_permitted for a member
// without permission. Otherwise it returns all permissions of the member.
func Require(ctx context.Context, db postgres.Querier, userID, wearerID uuid.UUID, permission Permission) (Permissions, error) {
	permissions, err := accessdb.New(db).GetPermissions(ctx, accessdb.GetPermissionsParams{WearerID: wearerID, UserID: userID})
	if postgres.IsNoRows(err) {
		return nil, apperror.NewNotFound()
	}
	if err != nil {
		return nil, fmt.Errorf("get permissions: %w", err)
	}
	if !Permissions(permissions).Has(permission) {
		return nil, apperror.New(api.ErrorCodeNotPermitted, "the %s permission is required", permission)
	}
	return permissions, nil
}

// GetWearer checks permission and returns the wearer.
func GetWearer(ctx context.Context, db postgres.Querier, userID, wearerID uuid.UUID, permission Permission) (wearer.Wearer, Permissions, error) {
	permissions, err := Require(ctx, db, userID, wearerID, permission)
	if err != nil {
		return wearer.Wearer{}, nil, err
	}
	found, err := wearer.Get(ctx, db, wearerID)
	return found, permissions, err
}

// LockWearer locks the wearer and then checks permission, which therefore holds until the commit.
func LockWearer(ctx context.Context, tx *postgres.Tx, userID, wearerID uuid.UUID, permission Permission) (wearer.Wearer, error) {
	locked, err := wearer.Lock(ctx, tx, wearerID)
	if err != nil {
		return wearer.Wearer{}, err
	}
	_, err = Require(ctx, tx, userID, wearerID, permission)
	return locked, err
}

// ListMembers returns the members who have permission, in the order in which they joined.
func ListMembers(ctx context.Context, db postgres.Querier, wearerID uuid.UUID, permission Permission) ([]accessdb.ListMembersWithPermissionRow, error) {
	members, err := accessdb.New(db).ListMembersWithPermission(ctx, accessdb.ListMembersWithPermissionParams{WearerID: wearerID, Permission: string(permission)})
	if err != nil {
		return nil, fmt.Errorf("list members with the %s permission: %w", permission, err)
	}
	return members, nil
}
