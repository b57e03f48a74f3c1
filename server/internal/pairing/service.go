// Package pairing issues the codes that unpaired watches show and checks the codes that users type.
package pairing

import (
	"context"
	"fmt"
	"time"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/pairing/pairingdb"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/randomcode"
	"kinbell.app/server/internal/schedule"
)

const (
	codeAlphabet     = "0123456789"
	codeLength       = 6
	codeLifetime     = 10 * time.Minute
	offlineThreshold = 5 * time.Minute
	maxWrongCodes    = 5
	requestRetention = 24 * time.Hour
)

// Service manages pairing requests.
type Service struct {
	infra.Dependencies
}

// NewService creates a Service.
func NewService(dependencies infra.Dependencies) *Service {
	return &Service{dependencies}
}

// ListJobs returns the job that deletes old pairing requests.
func (s *Service) ListJobs() []schedule.Job {
	return []schedule.Job{schedule.NewRetentionJob("pairing request retention", func(ctx context.Context, batchSize int) (int64, error) {
		return pairingdb.New(s.DB).DeleteExpiredRequests(ctx, pairingdb.DeleteExpiredRequestsParams{
			ExpiredBefore: s.Clock.Now().Add(-requestRetention), BatchSize: batchSize,
		})
	})}
}

// RequestCode returns the code for an unpaired watch to show. It stays the same until it expires or
// is cancelled.
func (s *Service) RequestCode(ctx context.Context, imei string) (api.WatchRecordResult, error) {
	var request pairingdb.PairingRequest
	err := s.DB.Transact(ctx, func(tx *postgres.Tx) (err error) {
		queries, now := pairingdb.New(tx), s.Clock.Now()
		if request, err = lockLatestRequest(ctx, queries, imei); err != nil {
			return err
		}
		if !isExpired(request, now) && !isCancelled(request) {
			return queries.UpdateLastRequestTime(ctx, pairingdb.UpdateLastRequestTimeParams{ID: request.ID, LastRequestedAt: now})
		}
		code, err := randomcode.Generate(codeAlphabet, codeLength)
		if err != nil {
			return err
		}
		request, err = queries.InsertRequest(ctx, pairingdb.InsertRequestParams{IMEI: imei, Code: code, LastRequestedAt: now, ExpiresAt: now.Add(codeLifetime)})
		return err
	})
	return api.WatchRecordResult{Code: &request.Code, ExpiresAt: &request.ExpiresAt}, err
}

// lockLatestRequest serializes all pairing work on imei and fails if it is paired. Without a request
// it returns the zero value, which counts as expired and offline.
func lockLatestRequest(ctx context.Context, queries *pairingdb.Queries, imei string) (pairingdb.PairingRequest, error) {
	if err := queries.LockWatch(ctx, imei); err != nil {
		return pairingdb.PairingRequest{}, fmt.Errorf("lock watch: %w", err)
	}
	isPaired, err := queries.IsWatchPaired(ctx, imei)
	if err != nil {
		return pairingdb.PairingRequest{}, fmt.Errorf("read pairing state: %w", err)
	}
	if isPaired {
		return pairingdb.PairingRequest{}, apperror.New(api.ErrorCodeWatchAlreadyPaired, "IMEI %s is already paired", imei)
	}
	request, err := queries.GetLatestRequest(ctx, imei)
	if postgres.IsNoRows(err) {
		return pairingdb.PairingRequest{}, nil
	}
	return request, err
}

func isExpired(request pairingdb.PairingRequest, now time.Time) bool {
	return !now.Before(request.ExpiresAt)
}

func isCancelled(request pairingdb.PairingRequest) bool {
	return request.WrongCodeCount >= maxWrongCodes
}
