package telemetry

import (
	"time"

	"kinbell.app/server/internal/api"
)

// Record is a validated vitals or location record. Exactly one of Report and Fix is set.
type Record struct {
	IMEI string
	// SentTime identifies a repeated record. RecordTime is SentTime unless that was in the future.
	SentTime   time.Time
	RecordTime time.Time
	Report     *Report
	Fix        *Fix
}

// Report is the content of a vitals record. WifiName is empty if it is unknown.
type Report struct {
	BatteryPct    int
	Charging      bool
	WifiConnected bool
	WifiName      string
	CellConnected bool
	CellBars      int
}

// Fix is the content of a location record.
type Fix struct {
	Lat       float64
	Lng       float64
	AccuracyM int
	Source    api.FixSource
}
