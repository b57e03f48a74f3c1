package wearer

import (
	"strings"

	"kinbell.app/server/internal/validation"
)

// ambulanceNumbers lists regions outside the North American plan whose ambulance number is not 112.
var ambulanceNumbers = map[string]string{
	"AE": "998", "AR": "107", "AU": "000", "BR": "192", "CH": "144", "CL": "131", "CN": "120", "CO": "123",
	"EG": "123", "GB": "999", "HK": "999", "IL": "101", "JP": "119", "KR": "119", "MX": "911", "MY": "999",
	"NO": "113", "NZ": "111", "PH": "911", "SA": "997", "SG": "995", "TH": "1669", "TW": "119", "VN": "115",
}

// GetDefaultEmergencyNumber returns the short number of the country of the wearer's phone.
func (w Wearer) GetDefaultEmergencyNumber() string {
	if strings.HasPrefix(w.Phone, "+1") {
		return "911"
	}
	if number, ok := ambulanceNumbers[validation.GetPhoneRegion(w.Phone)]; ok {
		return number
	}
	return "112"
}

// GetEmergencyNumber returns the number that an admin stored, or else the default.
func (w Wearer) GetEmergencyNumber() string {
	if w.EmergencyNumber != nil {
		return *w.EmergencyNumber
	}
	return w.GetDefaultEmergencyNumber()
}
