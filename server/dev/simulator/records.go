package simulator

import (
	"context"

	"github.com/google/uuid"

	"kinbell.app/server/dev/apiclient"
	"kinbell.app/server/internal/api"
)

const wifiAccuracyM = 45

// RequestPairingCode posts a pairing record and shows its code.
func (s *Simulator) RequestPairingCode(ctx context.Context, imei string) error {
	result, err := s.gateway.PostRecord(ctx, imei, api.WatchRecordTypePairing, apiclient.JSON{})
	if err != nil {
		return err
	}
	return s.updateWatch(ctx, imei, func(watch *Watch) { watch.PairingCode = *result.Code })
}

// PostSOS posts an sos record without coordinates, so the alert takes the nearest fix.
func (s *Simulator) PostSOS(ctx context.Context, imei string, kind api.AlertType) (uuid.UUID, error) {
	result, err := s.gateway.PostRecord(ctx, imei, api.WatchRecordTypeSos, apiclient.JSON{"kind": kind, "at": s.clock.Now()})
	if err != nil {
		return uuid.Nil, err
	}
	status := &AlertStatus{AlertID: *result.AlertID, Status: api.AlertStatusOpen}
	return status.AlertID, s.updateWatch(ctx, imei, func(watch *Watch) { watch.Alert = status })
}

// PostVitals posts a vitals record from the settings of the watch.
func (s *Simulator) PostVitals(ctx context.Context, imei string) error {
	watch, err := s.GetWatch(imei)
	if err != nil {
		return err
	}
	settings := watch.Settings
	payload := apiclient.BuildVitalsPayload(settings.GetBatteryPct(), settings.IsCharging, s.clock.Now())
	payload["wifi"], payload["cell"], payload["bars"] = settings.HasWifi, settings.CellBars > 0, settings.CellBars
	if !settings.HasWifi {
		delete(payload, "wifiName")
	}
	_, err = s.gateway.PostRecord(ctx, imei, api.WatchRecordTypeVitals, payload)
	return err
}

// PostLocation posts a location record from the settings of the watch.
func (s *Simulator) PostLocation(ctx context.Context, imei string) error {
	watch, err := s.GetWatch(imei)
	if err != nil {
		return err
	}
	payload := apiclient.BuildLocationPayload(watch.Settings.Lat, watch.Settings.Lng, s.clock.Now())
	if watch.Settings.Source == api.FixSourceWifi {
		payload["source"], payload["accuracyM"] = api.FixSourceWifi, wifiAccuracyM
	}
	_, err = s.gateway.PostRecord(ctx, imei, api.WatchRecordTypeLocation, payload)
	return err
}

// PostText posts a msg record with text.
func (s *Simulator) PostText(ctx context.Context, imei, text string) error {
	_, err := s.gateway.PostRecord(ctx, imei, api.WatchRecordTypeMsg, apiclient.JSON{"text": text, "at": s.clock.Now()})
	return err
}

// PostAudio posts a msg record with a short tune.
func (s *Simulator) PostAudio(ctx context.Context, imei string) error {
	// encoding/json writes a []byte as standard base64.
	_, err := s.gateway.PostRecord(ctx, imei, api.WatchRecordTypeMsg, apiclient.JSON{"audioBase64": createAudioClip(), "at": s.clock.Now()})
	return err
}

// PostReceipt posts a delivered or ack record for a message that the watch received.
func (s *Simulator) PostReceipt(ctx context.Context, imei string, recordType api.WatchRecordType, messageID uuid.UUID) error {
	if _, err := s.gateway.PostRecord(ctx, imei, recordType, apiclient.JSON{"messageId": messageID, "at": s.clock.Now()}); err != nil {
		return err
	}
	return s.updateWatch(ctx, imei, func(watch *Watch) {
		switch index := watch.findMessage(messageID); {
		case index < 0:
		case recordType == api.WatchRecordTypeAck:
			watch.Messages[index].Status = api.MessageStatusAcknowledged
		case watch.Messages[index].Status == api.MessageStatusSent:
			watch.Messages[index].Status = api.MessageStatusDelivered
		}
	})
}

// PostTaskDone posts a taskDone record for the occurrence of a task on date.
func (s *Simulator) PostTaskDone(ctx context.Context, imei string, taskID uuid.UUID, date string) error {
	payload := apiclient.JSON{"taskId": taskID, "date": date, "at": s.clock.Now()}
	if _, err := s.gateway.PostRecord(ctx, imei, api.WatchRecordTypeTaskDone, payload); err != nil {
		return err
	}
	return s.updateWatch(ctx, imei, func(watch *Watch) { watch.DoneTaskKeys = append(watch.DoneTaskKeys, getTaskKey(taskID, date)) })
}
