package apptest

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/api"
)

// Circle is the circle of Rose Whitfield in Chicago, with a paired watch.
type Circle struct {
	ID    uuid.UUID
	IMEI  string
	Admin *User
	// Path is /circles/{id}.
	Path string

	server *Server
}

// RequestPairingCode makes a new watch ask for a code.
func (s *Server) RequestPairingCode() (imei, code string) {
	s.t.Helper()
	imei = fake.CreateIMEI(int(serialNumber.Add(1)))
	return imei, *Decode[api.WatchRecordResult](s.PostRecord(imei, "pairing", JSON{})).Code
}

// CreateCircle creates a circle with Anna Whitfield as its admin.
func (s *Server) CreateCircle() *Circle {
	s.t.Helper()
	return s.CreateUser("Anna Whitfield").CreateCircle()
}

// CreateCircle creates a circle with the user as its admin.
func (u *User) CreateCircle() *Circle {
	u.server.t.Helper()
	imei, code := u.server.RequestPairingCode()
	created := Decode[api.Circle](u.Post("/circles", JSON{
		"imei": imei, "code": code, "name": "Rose Whitfield", "birthYear": 1941, "phone": "+13125550100", "timeZone": "America/Chicago",
	}))
	return &Circle{ID: created.ID, IMEI: imei, Admin: u, Path: "/circles/" + created.ID.String(), server: u.server}
}

// AddMember creates a user who joins by a phone invite. rights overrides the defaults and may be nil.
func (c *Circle) AddMember(name string, rights JSON) *User {
	c.server.t.Helper()
	invite := Decode[api.Invite](c.Admin.Post(c.Path+"/invites", JSON{"target": "+13125550199", "rights": rights}))
	member := c.server.CreateUser(name)
	member.Post("/invites/accept", JSON{"code": invite.Code}).RequireSuccess()
	return member
}

// GetMemberPath returns /circles/{id}/members/{userId}.
func (c *Circle) GetMemberPath(member *User) string {
	return c.Path + "/members/" + member.ID.String()
}

// SetRights changes the given rights of member.
func (c *Circle) SetRights(member *User, rights JSON) {
	c.server.t.Helper()
	c.Admin.Request(http.MethodPatch, c.GetMemberPath(member), JSON{"rights": rights}).RequireSuccess()
}

// SetWatchRights changes the given rights of the watch.
func (c *Circle) SetWatchRights(watchRights JSON) {
	c.server.t.Helper()
	c.Admin.Request(http.MethodPatch, c.Path, JSON{"watchRights": watchRights}).RequireSuccess()
}

// PostRecord posts a record from the watch.
func (c *Circle) PostRecord(recordType string, payload any) Response {
	c.server.t.Helper()
	return c.server.PostRecord(c.IMEI, recordType, payload)
}

// PostSOSRecord posts an emergency at the current time and returns the path of its alert.
func (c *Circle) PostSOSRecord() string {
	c.server.t.Helper()
	return GetAlertPath(c.PostRecord("sos", JSON{"kind": "emergency", "at": c.server.Clock.Now()}))
}

// PostLocationRecord posts a GPS fix.
func (c *Circle) PostLocationRecord(lat, lng float64, takenAt time.Time) Response {
	c.server.t.Helper()
	return c.PostRecord("location", JSON{"lat": lat, "lng": lng, "accuracyM": 8, "source": "gps", "takenAt": takenAt})
}

// PostVitalsRecord posts a report with Wi-Fi and three bars.
func (c *Circle) PostVitalsRecord(batteryPct int, charging bool, at time.Time) Response {
	c.server.t.Helper()
	return c.PostRecord("vitals", JSON{
		"batteryPct": batteryPct, "charging": charging, "wifi": true, "wifiName": "Whitfield Home", "cell": true, "bars": 3, "at": at,
	})
}

// GetAlertPath returns /alerts/{id} from the response to an sos record.
func GetAlertPath(response Response) string {
	response.t.Helper()
	return "/alerts/" + Decode[api.WatchRecordResult](response).AlertID.String()
}
