package main

import (
	"context"
	"encoding/json"
	"net"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"

	"kinbell.app/server/dev/apiclient"
	"kinbell.app/server/dev/loadtest"
	"kinbell.app/server/internal/api"
)

const unreadBufferBytes = 1024

var statusRanks = map[api.AlertStatus]int{api.AlertStatusOpen: 0, api.AlertStatusAcknowledged: 1, api.AlertStatusResolved: 2}

// observer follows the alert of one watch as the app does: it fetches once after each connect, and
// otherwise relies on events.
type observer struct {
	watch loadtest.Watch
	alert atomic.Pointer[api.AlertSummary]
}

func createObservers(size profile) []*observer {
	observers := make([]*observer, size.observerCount)
	for index := range observers {
		observers[index] = &observer{watch: loadtest.GetWatch(index * size.sosCount / size.observerCount)}
	}
	return observers
}

func (o *observer) run(ctx context.Context, instances *cluster) {
	for number := o.watch.Index; loadtest.Sleep(ctx, retryDelay); number++ {
		if process := instances.getProcess(number); process != nil {
			// Every error is a lost connection. checkObservers decides whether it did harm.
			_ = o.followAlert(ctx, process.CreateMemberClient(o.watch.GetMember(1)))
		}
	}
}

func (o *observer) followAlert(ctx context.Context, client apiclient.Client) error {
	socket, err := client.OpenSocket(ctx)
	if err != nil {
		return err
	}
	defer func() { _ = socket.Close() }()
	var page api.AlertPage
	if err := client.Request(ctx, http.MethodGet, "/circles/"+o.watch.WearerID.String()+"/alerts", nil, &page); err != nil {
		return err
	}
	for _, alert := range page.Items {
		o.applyAlert(alert)
	}
	return socket.ReadFrames(ctx, func(frame apiclient.Frame) error {
		if frame.Type != api.ServerFrameTypeAlertNew && frame.Type != api.ServerFrameTypeAlertUpdate {
			return nil
		}
		var alert api.AlertSummary
		if err := json.Unmarshal(frame.Payload, &alert); err != nil {
			return err
		}
		o.applyAlert(alert)
		return nil
	})
}

// applyAlert ignores an event that is older than the fetched state.
func (o *observer) applyAlert(alert api.AlertSummary) {
	if current := o.alert.Load(); current == nil || statusRanks[alert.Status] >= statusRanks[current.Status] {
		o.alert.Store(&alert)
	}
}

// getUnreadMember returns a user without a device who is in every circle. It is the admin of one
// additional watch that sends nothing.
func getUnreadMember(size profile) loadtest.Member {
	return loadtest.GetWatch(size.sosCount).GetMember(0)
}

func seedDatabase(ctx context.Context, environment *loadtest.Environment, size profile) error {
	if err := environment.SeedFleet(ctx, size.sosCount+1); err != nil {
		return err
	}
	_, err := environment.DB.Exec(ctx, `
		WITH deleted_device AS (DELETE FROM devices WHERE user_id = $1)
		INSERT INTO memberships (wearer_id, user_id, role, rights, joined_at)
		SELECT id, $1, 'member', '{alerts,location,vitals}', created_at FROM wearers
		ON CONFLICT DO NOTHING`, getUnreadMember(size).UserID)
	return err
}

// holdUnreadSocket keeps a socket open on an instance. It gets every event and is never read.
func holdUnreadSocket(ctx context.Context, instances *cluster, index int, size profile) {
	for loadtest.Sleep(ctx, retryDelay) {
		process := instances.getProcess(index)
		if process == nil {
			continue
		}
		socket, err := process.CreateMemberClient(getUnreadMember(size)).OpenSocket(ctx)
		if err != nil {
			continue
		}
		// A small receive buffer fills sooner.
		_ = socket.NetConn().(*net.TCPConn).SetReadBuffer(unreadBufferBytes)
		// Writing detects a closed connection without reading.
		loadtest.WaitUntil(ctx, runTimeout, retryDelay, func() bool {
			return socket.WriteControl(websocket.PongMessage, nil, time.Now().Add(time.Second)) != nil
		})
		_ = socket.Close()
	}
}
