package seed

import (
	"context"
	"errors"
	"net/http"
	"time"

	"kinbell.app/server/dev/apiclient"
	"kinbell.app/server/internal/api"
)

// Password is the password of every Account.
const Password = "kinbell-dev"

// Account is a test login.
type Account struct {
	Name        string
	Email       string
	Description string

	phone            string
	joinedDaysAgo    int
	rights           apiclient.JSON
	hasNotifications bool
}

var (
	anna   = Account{"Anna Whitfield", "anna@example.com", "admin", "+13125550142", 150, nil, true}
	daniel = Account{"Daniel Whitfield", "daniel@example.com", "member with all rights", "+13125550117", 149, apiclient.JSON{"planEdit": true}, true}
	priya  = Account{"Priya Nair", "priya@example.com", "member without location", "+13125550163", 64, apiclient.JSON{"location": false}, true}
	sam    = Account{"Sam Okafor", "sam@example.com", "member with notifications off", "+13125550188", 33, nil, false}

	// Accounts are the members of the sample circle.
	Accounts = []Account{anna, daniel, priya, sam}
)

func (s *seeder) scheduleCircle() {
	for _, member := range Accounts {
		join := s.acceptInvite
		if member.Email == anna.Email {
			join = s.createCircle
		}
		joinedAt := s.getLocalTime(member.joinedDaysAgo, 10, 15)
		s.schedule(joinedAt, func(ctx context.Context) error { return s.createUser(ctx, member) })
		s.schedule(joinedAt.Add(time.Minute), func(ctx context.Context) error { return join(ctx, member) })
		s.schedule(s.now.Add(-time.Hour), func(ctx context.Context) error { return s.registerDevice(ctx, member) })
	}
	s.schedule(s.now.Add(-20*time.Hour), func(ctx context.Context) error {
		return s.sendRequest(ctx, anna, http.MethodPost, s.getCirclePath()+"/invites", apiclient.JSON{"target": "lee@example.com"}, nil)
	})
}

func (s *seeder) createUser(ctx context.Context, user Account) error {
	client := apiclient.Client{BaseURL: s.Gateway.BaseURL}
	var session api.Session
	var terms api.Terms
	body := apiclient.JSON{"name": user.Name, "email": user.Email, "password": Password, "phone": user.phone}
	err := errors.Join(client.Request(ctx, http.MethodPost, "/auth/signup", body, &session), client.Request(ctx, http.MethodGet, "/terms", nil, &terms))
	if err != nil {
		return err
	}
	s.sessions[user.Email] = session
	return errors.Join(
		s.sendRequest(ctx, user, http.MethodPost, "/terms/accept", apiclient.JSON{"version": terms.Version}, nil),
		s.registerDevice(ctx, user),
	)
}

func (s *seeder) registerDevice(ctx context.Context, user Account) error {
	device := apiclient.JSON{"pushToken": "sample-" + user.Email, "platform": "ios", "notificationsEnabled": user.hasNotifications, "canBypassMute": true}
	return s.sendRequest(ctx, user, http.MethodPut, "/me/device", device, nil)
}

func (s *seeder) createCircle(ctx context.Context, admin Account) error {
	watch, err := s.Simulator.AddWatch(ctx)
	if err != nil {
		return err
	}
	var circle api.Circle
	wearer := apiclient.JSON{
		"imei": watch.IMEI, "code": watch.PairingCode, "name": "Rose Whitfield", "birthYear": 1941, "phone": "+13125550100", "timeZone": timeZone,
	}
	if err := s.sendRequest(ctx, admin, http.MethodPost, "/circles", wearer, &circle); err != nil {
		return err
	}
	s.imei, s.wearerID = watch.IMEI, circle.ID
	emergencyInfo := apiclient.JSON{
		"homeAddress": "214 Linden Court, Chicago, IL 60625",
		"doorCode":    "Key safe by the back door: 4817",
		"conditions":  "High blood pressure. Left hip replaced two years ago.",
		"medicines":   "Lisinopril 10 mg in the morning, atorvastatin 20 mg in the evening",
		"allergies":   "Penicillin",
	}
	return errors.Join(
		s.sendRequest(ctx, admin, http.MethodPut, s.getCirclePath()+"/emergency-info", emergencyInfo, nil),
		s.sendRequest(ctx, admin, http.MethodPost, "/me/test-alert", nil, nil),
	)
}

func (s *seeder) acceptInvite(ctx context.Context, member Account) error {
	var invite api.Invite
	body := apiclient.JSON{"target": member.phone, "rights": member.rights}
	if err := s.sendRequest(ctx, anna, http.MethodPost, s.getCirclePath()+"/invites", body, &invite); err != nil {
		return err
	}
	return s.sendRequest(ctx, member, http.MethodPost, "/invites/accept", apiclient.JSON{"code": invite.Code}, nil)
}
