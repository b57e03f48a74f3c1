package circle

import (
	"slices"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
)

var defaultRights = []string{string(access.Message), string(access.Location), string(access.Vitals), string(access.Alerts)}

// CreateRights returns the rights column of a new membership or invite: the defaults, changed by
// patch unless it is nil.
func CreateRights(patch *api.RightsPatch) []string {
	return applyRightsPatch(defaultRights, patch)
}

func applyRightsPatch(rights []string, patch *api.RightsPatch) []string {
	if patch == nil {
		return rights
	}
	changes := map[access.Permission]*bool{
		access.Message: patch.Message, access.Location: patch.Location, access.Vitals: patch.Vitals,
		access.Alerts: patch.Alerts, access.PlanEdit: patch.PlanEdit,
	}
	patched := []string{}
	for right, change := range changes {
		isGranted := access.Permissions(rights).Has(right)
		if change != nil {
			isGranted = *change
		}
		if isGranted {
			patched = append(patched, string(right))
		}
	}
	slices.Sort(patched)
	return patched
}
