package app

import (
	"slices"

	"kinbell.app/server/internal/account"
	"kinbell.app/server/internal/alert"
	"kinbell.app/server/internal/circle"
	"kinbell.app/server/internal/device"
	"kinbell.app/server/internal/gateway"
	"kinbell.app/server/internal/httpapi"
	"kinbell.app/server/internal/invite"
	"kinbell.app/server/internal/location"
	"kinbell.app/server/internal/message"
	"kinbell.app/server/internal/pairing"
	"kinbell.app/server/internal/planner"
	"kinbell.app/server/internal/realtime"
	"kinbell.app/server/internal/summary"
	"kinbell.app/server/internal/telemetry"
	"kinbell.app/server/internal/vitals"
)

func (a *App) wireServices(config Config) {
	dependencies := a.dependencies
	services := httpapi.Services{
		Alerts:    alert.NewService(dependencies),
		Devices:   device.NewService(dependencies),
		Hub:       realtime.NewHub(dependencies.DB, dependencies.Clock, dependencies.Logger, dependencies.Metrics),
		Locations: location.NewService(dependencies),
		Messages:  message.NewService(dependencies, config.AudioDirectory),
		Pairings:  pairing.NewService(dependencies),
		Planner:   planner.NewService(dependencies),
		Vitals:    vitals.NewService(dependencies),
	}
	a.hub = services.Hub
	a.telemetry = telemetry.NewWriter(dependencies, services.Alerts, services.Vitals)

	services.Circles = circle.NewService(dependencies, services.Pairings, services.Alerts, services.Messages, services.Planner)
	services.Invites = invite.NewService(dependencies, services.Circles)
	services.Summaries = summary.NewService(dependencies, services.Circles, services.Alerts, services.Vitals, services.Messages)
	accountConfig := account.Config{JWTSecret: config.JWTSecret, PublicURL: config.PublicURL, BcryptCost: config.BcryptCost}
	services.Accounts = account.NewService(dependencies, accountConfig, services.Circles, services.Devices)
	services.Gateway = gateway.NewRouter(dependencies, gateway.Services{
		Alerts: services.Alerts, Pairings: services.Pairings, Telemetry: a.telemetry, Messages: services.Messages, Planner: services.Planner,
	})

	a.Handler = httpapi.NewHandler(dependencies, services, httpapi.Config{GatewayToken: config.GatewayToken, TrustedProxies: config.TrustedProxies})
	a.Jobs = slices.Concat(
		services.Alerts.ListJobs(), services.Vitals.ListJobs(), services.Locations.ListJobs(), services.Planner.ListJobs(),
		services.Messages.ListJobs(), services.Accounts.ListJobs(), services.Pairings.ListJobs(), services.Invites.ListJobs(),
		dependencies.Limiter.ListJobs(),
	)
}
