package simulator

import (
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
)

// handleAction answers 204, or 400 with the reason as plain text.
func (p page) handleAction(w http.ResponseWriter, r *http.Request) {
	if err := p.performAction(r); err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}

func (p page) performAction(r *http.Request) error {
	ctx, imei := r.Context(), r.PathValue("imei")
	if _, err := p.GetWatch(imei); err != nil {
		return err
	}
	switch action := r.PathValue("action"); action {
	case "pairing":
		return p.RequestPairingCode(ctx, imei)
	case "sos":
		_, err := p.PostSOS(ctx, imei, api.AlertType(r.FormValue("kind")))
		return err
	case "vitals":
		return p.submitVitals(r, imei)
	case "location":
		return p.submitLocation(r, imei)
	case "text":
		return p.PostText(ctx, imei, r.FormValue("text"))
	case "audio":
		return p.PostAudio(ctx, imei)
	case "delivered", "ack":
		messageID, err := uuid.Parse(r.FormValue("messageId"))
		if err != nil {
			return fmt.Errorf("parse messageId: %w", err)
		}
		return p.PostReceipt(ctx, imei, api.WatchRecordType(action), messageID)
	case "taskDone":
		taskID, err := uuid.Parse(r.FormValue("taskId"))
		if err != nil {
			return fmt.Errorf("parse taskId: %w", err)
		}
		return p.PostTaskDone(ctx, imei, taskID, r.FormValue("date"))
	case "automation":
		reportsAutomatically, answersCommands := r.FormValue("reportsAutomatically") != "", r.FormValue("answersCommands") != ""
		return p.updateWatch(ctx, imei, func(watch *Watch) {
			watch.Settings.ReportsAutomatically, watch.Settings.AnswersCommands = reportsAutomatically, answersCommands
		})
	case "clock":
		minutes, err := parseNumber(r, "minutes", 0, 24*60)
		if err != nil {
			return err
		}
		return p.controls.AdvanceClock(ctx, time.Duration(minutes*float64(time.Minute)))
	default:
		return fmt.Errorf("unknown action %q", action)
	}
}

func (p page) submitVitals(r *http.Request, imei string) error {
	batteryPct, batteryErr := parseNumber(r, "batteryPct", 0, 100)
	bars, barsErr := parseNumber(r, "bars", 0, 4)
	if err := errors.Join(batteryErr, barsErr); err != nil {
		return err
	}
	err := p.updateWatch(r.Context(), imei, func(watch *Watch) {
		watch.Settings.BatteryPct, watch.Settings.CellBars = batteryPct, int(bars)
		watch.Settings.IsCharging, watch.Settings.HasWifi = r.FormValue("charging") != "", r.FormValue("wifi") != ""
	})
	if err != nil {
		return err
	}
	return p.PostVitals(r.Context(), imei)
}

func (p page) submitLocation(r *http.Request, imei string) error {
	lat, latErr := parseNumber(r, "lat", -90, 90)
	lng, lngErr := parseNumber(r, "lng", -180, 180)
	if err := errors.Join(latErr, lngErr); err != nil {
		return err
	}
	err := p.updateWatch(r.Context(), imei, func(watch *Watch) {
		watch.Settings.Lat, watch.Settings.Lng, watch.Settings.Source = lat, lng, api.FixSource(r.FormValue("source"))
	})
	if err != nil {
		return err
	}
	return p.PostLocation(r.Context(), imei)
}

func parseNumber(r *http.Request, field string, minimum, maximum float64) (float64, error) {
	number, err := strconv.ParseFloat(r.FormValue(field), 64)
	if err == nil && number >= minimum && number <= maximum {
		return number, nil
	}
	return 0, fmt.Errorf("%s must be a number from %g to %g, got %q", field, minimum, maximum, r.FormValue(field))
}
