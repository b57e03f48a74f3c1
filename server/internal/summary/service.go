package summary

import (
	"kinbell.app/server/internal/alert"
	"kinbell.app/server/internal/circle"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/message"
	"kinbell.app/server/internal/vitals"
)

type Service struct {
	infra.Dependencies
	circles  *circle.Service
	alerts   *alert.Service
	vitals   *vitals.Service
	messages *message.Service
}

func NewService(dependencies infra.Dependencies, circles *circle.Service, alerts *alert.Service, vitals *vitals.Service, messages *message.Service) *Service {
	return &Service{dependencies, circles, alerts, vitals, messages}
}
