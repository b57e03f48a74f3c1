package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/clock"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/realtime/realtimedb"
)

const (
	// maxSocketsPerUser holds per instance. A further socket closes the oldest, which may be dead.
	maxSocketsPerUser     = 10
	announcementQueueSize = 1024
)

// Hub holds the sockets of this instance.
type Hub struct {
	db            *postgres.DB
	clock         clock.Clock
	logger        *slog.Logger
	socketCount   prometheus.Gauge
	announcements chan notification
	// ready is closed when the listener connects for the first time.
	ready     chan struct{}
	readyOnce sync.Once

	mutex         sync.Mutex
	isListening   bool
	socketsByUser map[uuid.UUID][]*Socket
	// socketCountByWearer only saves audience queries. Permissions are always read from the database.
	socketCountByWearer map[uuid.UUID]int
}

// NewHub creates a Hub.
func NewHub(db *postgres.DB, clock clock.Clock, logger *slog.Logger, metrics prometheus.Registerer) *Hub {
	socketCount := prometheus.NewGauge(prometheus.GaugeOpts{Name: "kinbell_sockets", Help: "Open WebSockets."})
	metrics.MustRegister(socketCount)
	return &Hub{
		db:                  db,
		clock:               clock,
		logger:              logger,
		socketCount:         socketCount,
		announcements:       make(chan notification, announcementQueueSize),
		ready:               make(chan struct{}),
		socketsByUser:       map[uuid.UUID][]*Socket{},
		socketCountByWearer: map[uuid.UUID]int{},
	}
}

// Run delivers events until ctx is done, then closes all sockets.
func (h *Hub) Run(ctx context.Context) {
	var workers sync.WaitGroup
	workers.Go(func() { h.listenUntilDone(ctx) })
	workers.Go(func() { h.deliverAnnouncementsUntilDone(ctx) })
	workers.Wait()
}

// WaitUntilReady blocks until the listener has connected once.
func (h *Hub) WaitUntilReady(ctx context.Context) error {
	select {
	case <-h.ready:
		return nil
	case <-ctx.Done():
		return fmt.Errorf("wait for the event listener: %w", ctx.Err())
	}
}

// IsListening reports whether events currently reach this instance.
func (h *Hub) IsListening() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.isListening
}

// Register starts collecting events for principal. Call it before the handshake completes, so that
// no event falls between the refetch of the client and its first frame. Then call Serve or Close.
func (h *Hub) Register(ctx context.Context, principal access.Principal) (*Socket, error) {
	socket := &Socket{hub: h, userID: principal.UserID, isWriting: true}
	// Queued before any event can be, so it is always the first frame.
	socket.sendHeartbeatFrame()
	if !h.addSocket(socket) {
		return nil, apperror.New(api.ErrorCodeUnavailable, "the event listener is reconnecting")
	}
	// Reading the session after addSocket catches a sign-out whose disconnect came just before it.
	wearerIDs, err := realtimedb.New(h.db).ListWearerIDsOfSession(ctx, principal.SessionID)
	if err != nil {
		socket.Close()
		if postgres.IsNoRows(err) {
			return nil, apperror.New(api.ErrorCodeUnauthorized, "the session has ended")
		}
		return nil, fmt.Errorf("list circles of session: %w", err)
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, wearerID := range wearerIDs {
		h.subscribe(socket, wearerID)
	}
	return socket, nil
}

func (h *Hub) addSocket(socket *Socket) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening {
		return false
	}
	if sockets := h.socketsByUser[socket.userID]; len(sockets) >= maxSocketsPerUser {
		h.removeSocket(sockets[0])
	}
	h.socketsByUser[socket.userID] = append(h.socketsByUser[socket.userID], socket)
	socket.isRegistered = true
	h.socketCount.Inc()
	return true
}

// removeSocket unregisters socket and closes its connection. The caller holds h.mutex.
func (h *Hub) removeSocket(socket *Socket) {
	if !socket.isRegistered {
		return
	}
	socket.isRegistered = false
	h.socketCount.Dec()
	// The slice is copied because callers may be ranging over it.
	remaining := slices.DeleteFunc(slices.Clone(h.socketsByUser[socket.userID]), func(other *Socket) bool { return other == socket })
	h.socketsByUser[socket.userID] = remaining
	if len(remaining) == 0 {
		delete(h.socketsByUser, socket.userID)
	}
	for _, wearerID := range socket.wearerIDs {
		h.socketCountByWearer[wearerID]--
		if h.socketCountByWearer[wearerID] == 0 {
			delete(h.socketCountByWearer, wearerID)
		}
	}
	socket.closeConnection()
}

// subscribe notes that the user of socket is in the circle of wearerID. The caller holds h.mutex.
func (h *Hub) subscribe(socket *Socket, wearerID uuid.UUID) {
	if socket.isRegistered && !slices.Contains(socket.wearerIDs, wearerID) {
		socket.wearerIDs = append(socket.wearerIDs, wearerID)
		h.socketCountByWearer[wearerID]++
	}
}

func (h *Hub) filterSubscribedWearers(wearerIDs []uuid.UUID) []uuid.UUID {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.DeleteFunc(wearerIDs, func(wearerID uuid.UUID) bool { return h.socketCountByWearer[wearerID] == 0 })
}

func (h *Hub) sendToUsers(wearerID uuid.UUID, data []byte, userIDs ...uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, userID := range userIDs {
		for _, socket := range h.socketsByUser[userID] {
			// The circle:update of joining a circle subscribes the sockets that are already open.
			h.subscribe(socket, wearerID)
			socket.enqueue(data)
		}
	}
}

func (h *Hub) setListening(isListening bool) {
	h.mutex.Lock()
	h.isListening = isListening
	h.mutex.Unlock()
	if isListening {
		h.readyOnce.Do(func() { close(h.ready) })
	} else {
		h.closeAllSockets()
	}
}

func (h *Hub) closeSocketsOfUser(userID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, socket := range h.socketsByUser[userID] {
		h.removeSocket(socket)
	}
}

func (h *Hub) closeAllSockets() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, sockets := range h.socketsByUser {
		for _, socket := range sockets {
			h.removeSocket(socket)
		}
	}
}
