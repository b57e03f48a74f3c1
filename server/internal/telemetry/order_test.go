package telemetry_test

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

type timedRecord struct {
	recordType string
	payload    apptest.JSON
}

// createRecords returns records in time order, all within the four hours after apptest.StartTime.
func createRecords(random *rand.Rand) []timedRecord {
	var records []timedRecord
	recordTime, batteryPct := apptest.StartTime, 10+random.IntN(90)
	for range 12 {
		recordTime = recordTime.Add(time.Duration(600+random.IntN(600)) * time.Second)
		batteryPct = max(0, batteryPct-random.IntN(4))
		if random.IntN(3) == 0 {
			overrides := apptest.JSON{"lat": 40 + random.Float64(), "takenAt": recordTime}
			records = append(records, timedRecord{"location", createPayload("location", overrides)})
		} else {
			overrides := apptest.JSON{"batteryPct": batteryPct, "charging": random.IntN(10) == 0, "bars": random.IntN(5), "at": recordTime}
			records = append(records, timedRecord{"vitals", createPayload("vitals", overrides)})
		}
	}
	return records
}

func shuffleWithRepeats(random *rand.Rand, records []timedRecord) []timedRecord {
	shuffled := append([]timedRecord{}, records...)
	for range 6 {
		shuffled = append(shuffled, records[random.IntN(len(records))])
	}
	random.Shuffle(len(shuffled), func(i, j int) { shuffled[i], shuffled[j] = shuffled[j], shuffled[i] })
	return shuffled
}

func getState(circle *apptest.Circle) []any {
	history := apptest.Decode[api.BatteryHistory](circle.Admin.Get(circle.Path + "/vitals/history"))
	return []any{getVitals(circle), getFix(circle), history}
}

func TestPostRecord_AnyArrivalOrderGivesTheSameState(t *testing.T) {
	server := apptest.StartServer(t)
	for seed := range uint64(8) {
		random := rand.New(rand.NewPCG(seed, 0))
		server.Clock.Advance(apptest.StartTime.Sub(server.Clock.Now()))
		ordered, shuffled, concurrent := server.CreateCircle(), server.CreateCircle(), server.CreateCircle()
		server.Clock.Advance(4 * time.Hour)
		records := createRecords(random)

		for _, record := range records {
			ordered.PostRecord(record.recordType, record.payload).RequireSuccess()
		}
		arrivals := shuffleWithRepeats(random, records)
		for _, record := range arrivals {
			shuffled.PostRecord(record.recordType, record.payload).RequireSuccess()
		}
		for _, response := range apptest.RunConcurrently(len(arrivals), func(index int) apptest.Response {
			return concurrent.PostRecord(arrivals[index].recordType, arrivals[index].payload)
		}) {
			response.RequireSuccess()
		}

		expected := getState(ordered)
		require.Equal(t, expected, getState(shuffled), "seed %d, shuffled", seed)
		require.Equal(t, expected, getState(concurrent), "seed %d, concurrent", seed)
	}
}
