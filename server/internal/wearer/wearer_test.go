package wearer_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/internal/wearer"
)

func TestGetFirstName(t *testing.T) {
	for name, expected := range map[string]string{
		"Rose Whitfield": "Rose", "Drew Hall": "Drew", "Rose": "Rose", "Dr. Patel": "Dr. Patel", "mrs Whitfield": "mrs Whitfield", "J. Smith": "J. Smith",
	} {
		require.Equal(t, expected, wearer.GetFirstName(name))
	}
}

func TestGetDefaultEmergencyNumber_FollowsThePhoneCountry(t *testing.T) {
	for phone, expected := range map[string]string{"+13125550100": "911", "+442079460018": "999", "+61255501234": "000", "+4930901820": "112"} {
		require.Equal(t, expected, wearer.Wearer{Phone: phone}.GetDefaultEmergencyNumber(), phone)
	}
}
