package httpapi

import (
	"context"
	"crypto/subtle"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/gateway"
)

const maxRecordBytes = 8 << 20

func (h *handlers) postWatchRecord(w http.ResponseWriter, r *http.Request) error {
	if subtle.ConstantTimeCompare([]byte(getBearerToken(r)), []byte(h.config.GatewayToken)) != 1 {
		return apperror.New(api.ErrorCodeUnauthorized, "the Authorization header must carry the gateway token")
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxRecordBytes)
	record, err := readRecord(r)
	if err != nil {
		return convertBodyError(err)
	}
	// A record that was read completely is stored even if the gateway disconnects.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(r.Context()), requestTimeout)
	defer cancel()
	result, err := h.Gateway.HandleRecord(ctx, record)
	if err != nil {
		return err
	}
	writeJSON(w, http.StatusOK, result)
	return nil
}

func readRecord(r *http.Request) (gateway.Record, error) {
	if parts, err := r.MultipartReader(); err == nil {
		return readMultipartRecord(parts)
	}
	var record gateway.Record
	err := json.NewDecoder(r.Body).Decode(&record.WatchRecord)
	return record, err
}

func readMultipartRecord(parts *multipart.Reader) (gateway.Record, error) {
	var record gateway.Record
	for {
		part, err := parts.NextPart()
		// A truncated body gives an error that wraps io.EOF, so only io.EOF itself is the end.
		if err == io.EOF { //nolint:errorlint
			return record, nil
		}
		if err != nil {
			return record, err
		}
		content, err := io.ReadAll(part)
		if err != nil {
			return record, err
		}
		switch part.FormName() {
		case "imei":
			record.IMEI = string(content)
		case "type":
			record.Type = api.WatchRecordType(content)
		case "payload":
			record.Payload = content
		case "audio":
			record.Audio = content
		}
	}
}
