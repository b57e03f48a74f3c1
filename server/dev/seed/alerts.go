package seed

import (
	"context"
	"net/http"
	"time"

	"kinbell.app/server/dev/apiclient"
	"kinbell.app/server/internal/api"
)

type sampleAlert struct {
	daysAgo, hour, minute int
	alertType             api.AlertType
	handler               Account
	acknowledgeSeconds    int
	outcome               api.AlertOutcome
	note                  string
}

var sampleAlerts = []sampleAlert{
	{6, 18, 12, api.AlertTypeHelp, priya, 52, api.AlertOutcomeHelped, "The hall light had blown. Changed the bulb."},
	{13, 7, 5, api.AlertTypeEmergency, daniel, 31, api.AlertOutcomeFalseAlarm, "Pressed it while getting dressed. She is fine."},
	{22, 14, 31, api.AlertTypeHelp, anna, 44, api.AlertOutcomeHelped, "Could not get the heating to come on."},
	{27, 11, 48, api.AlertTypeHelp, anna, 57, api.AlertOutcomeHelped, ""},
	{48, 21, 26, api.AlertTypeEmergency, anna, 24, api.AlertOutcomeEmergencyServices, "Slipped in the bathroom. Paramedics checked her: bruised, nothing broken."},
	{61, 16, 3, api.AlertTypeHelp, priya, 49, api.AlertOutcomeHelped, "Locked out. Let her in with the spare key."},
	{89, 9, 40, api.AlertTypeHelp, daniel, 38, api.AlertOutcomeHelped, "Felt dizzy after breakfast. Stayed on the phone until it passed."},
	{117, 13, 17, api.AlertTypeEmergency, anna, 19, api.AlertOutcomeFalseAlarm, "Showing the watch to a friend."},
	{141, 10, 55, api.AlertTypeHelp, daniel, 41, api.AlertOutcomeHelped, ""},
}

func (s *seeder) scheduleAlerts() {
	for index, alert := range sampleAlerts {
		var path string
		postAction := func(action string, body apiclient.JSON) func(context.Context) error {
			return func(ctx context.Context) error {
				return s.sendRequest(ctx, alert.handler, http.MethodPost, path+action, body, nil)
			}
		}
		pressedAt := s.getLocalTime(alert.daysAgo, alert.hour, alert.minute)
		acknowledgedAt := pressedAt.Add(time.Duration(alert.acknowledgeSeconds) * time.Second)

		s.scheduleVitals(pressedAt.Add(-time.Minute))
		s.schedule(pressedAt, func(ctx context.Context) error {
			alertID, err := s.Simulator.PostSOS(ctx, s.imei, alert.alertType)
			path = "/alerts/" + alertID.String()
			return err
		})
		s.schedule(acknowledgedAt.Add(-9*time.Second), postAction("/view", apiclient.JSON{}))
		s.schedule(acknowledgedAt, postAction("/ack", apiclient.JSON{}))
		resolvedAt := acknowledgedAt.Add(time.Duration(7+2*index) * time.Minute)
		s.schedule(resolvedAt, postAction("/resolve", apiclient.JSON{"outcome": alert.outcome, "note": alert.note}))
	}
}
