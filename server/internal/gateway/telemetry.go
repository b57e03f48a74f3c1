package gateway

import (
	"context"
	"fmt"
	"math"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/telemetry"
	"kinbell.app/server/internal/validation"
)

const maxWifiNameCharacters = 64

// Numbers and booleans are pointers, so that a missing value is not read as 0 or false.
type locationPayload struct {
	Lat       *float64      `json:"lat" validate:"required,min=-90,max=90"`
	Lng       *float64      `json:"lng" validate:"required,min=-180,max=180"`
	AccuracyM *float64      `json:"accuracyM" validate:"required,min=0,max=1000000"`
	Source    api.FixSource `json:"source" validate:"enum"`
	TakenAt   string        `json:"takenAt" validate:"required"`
}

type vitalsPayload struct {
	BatteryPct *int   `json:"batteryPct" validate:"required,min=0,max=100"`
	Charging   *bool  `json:"charging" validate:"required"`
	Wifi       *bool  `json:"wifi" validate:"required"`
	WifiName   string `json:"wifiName"`
	Cell       *bool  `json:"cell" validate:"required"`
	Bars       *int   `json:"bars" validate:"required,min=0,max=4"`
	At         string `json:"at" validate:"required"`
}

func (r *Router) handleLocation(ctx context.Context, record Record) (api.WatchRecordResult, error) {
	var payload locationPayload
	if err := r.Validator.Decode(ctx, record.Payload, &payload); err != nil {
		return api.WatchRecordResult{}, err
	}
	if *payload.Lat == 0 && *payload.Lng == 0 {
		return api.WatchRecordResult{}, apperror.NewInvalidField("lat", "and lng must not both be 0, which receivers report without a fix")
	}
	sentTime, recordTime, err := r.parseRecordTime("takenAt", payload.TakenAt)
	if err != nil {
		return api.WatchRecordResult{}, err
	}
	fix := telemetry.Fix{Lat: *payload.Lat, Lng: *payload.Lng, AccuracyM: int(math.Ceil(*payload.AccuracyM)), Source: payload.Source}
	return api.WatchRecordResult{}, r.Telemetry.Write(ctx, telemetry.Record{IMEI: record.IMEI, SentTime: sentTime, RecordTime: recordTime, Fix: &fix})
}

func (r *Router) handleVitals(ctx context.Context, record Record) (api.WatchRecordResult, error) {
	var payload vitalsPayload
	if err := r.Validator.Decode(ctx, record.Payload, &payload); err != nil {
		return api.WatchRecordResult{}, err
	}
	sentTime, recordTime, err := r.parseRecordTime("at", payload.At)
	if err != nil {
		return api.WatchRecordResult{}, err
	}
	report := telemetry.Report{
		BatteryPct:    *payload.BatteryPct,
		Charging:      *payload.Charging,
		WifiConnected: *payload.Wifi,
		// The name is cleaned and truncated, because refusing it would lose the battery level.
		WifiName:      fmt.Sprintf("%.*s", maxWifiNameCharacters, validation.RemoveControlCharacters(payload.WifiName)),
		CellConnected: *payload.Cell,
		CellBars:      *payload.Bars,
	}
	return api.WatchRecordResult{}, r.Telemetry.Write(ctx, telemetry.Record{IMEI: record.IMEI, SentTime: sentTime, RecordTime: recordTime, Report: &report})
}
