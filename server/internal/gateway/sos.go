package gateway

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"math"
	"strings"
	"time"

	"kinbell.app/server/internal/alert"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
)

func (r *Router) handleSOS(ctx context.Context, record Record) (api.WatchRecordResult, error) {
	alertID, err := r.Alerts.Raise(ctx, parsePress(record.IMEI, record.Payload))
	if apperror.HasCode(err, api.ErrorCodeWatchNotPaired) {
		r.unpairedSOSCount.Inc()
		r.Logger.Error("sos from an unpaired watch", "imei", record.IMEI)
	}
	return api.WatchRecordResult{AlertID: &alertID}, err
}

// parsePress cannot fail: it keeps each usable field of payload and drops the others.
func parsePress(imei string, payload json.RawMessage) alert.Press {
	var fields struct{ Kind, At, Lat, Lng json.RawMessage }
	_ = json.Unmarshal(payload, &fields)

	press := alert.Press{IMEI: imei, Type: api.AlertTypeEmergency}
	if strings.EqualFold(strings.TrimSpace(decodeOrZero[string](fields.Kind)), string(api.AlertTypeHelp)) {
		press.Type = api.AlertTypeHelp
	}
	if sentTime, err := parseTime(decodeOrZero[string](fields.At)); err == nil {
		press.SentTime, press.SentTimeKey = sentTime, sentTime.Format(time.RFC3339Nano)
	} else {
		// A hash is short and free of NUL, whatever was sent.
		press.SentTimeKey = fmt.Sprintf("%.8x", sha256.Sum256(fields.At))
	}
	lat, lng := decodeOrZero[*float64](fields.Lat), decodeOrZero[*float64](fields.Lng)
	if lat != nil && lng != nil && isUsablePosition(*lat, *lng) {
		press.Position = &alert.Position{Lat: *lat, Lng: *lng}
	}
	return press
}

// isUsablePosition is false for 0,0, which receivers report when they have no fix.
func isUsablePosition(lat, lng float64) bool {
	return math.Abs(lat) <= 90 && math.Abs(lng) <= 180 && (lat != 0 || lng != 0)
}

func decodeOrZero[Value any](data json.RawMessage) Value {
	var value, zero Value
	if json.Unmarshal(data, &value) != nil {
		return zero
	}
	return value
}
