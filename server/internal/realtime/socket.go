package realtime

import (
	"context"
	"encoding/json"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"kinbell.app/server/internal/api"
)

const (
	maxFrameBytes = 4 << 10
	// maxQueuedFrames bounds the memory of a client that does not read. It is closed and refetches.
	maxQueuedFrames   = 256
	heartbeatInterval = 25 * time.Second
	writeTimeout      = 10 * time.Second
	pongTimeout       = 2*heartbeatInterval + writeTimeout
	requestTimeout    = 10 * time.Second
)

// RequestFunc handles one client frame and returns its id and result.
type RequestFunc func(ctx context.Context, userID uuid.UUID, data []byte) (string, api.RequestResult)

// Socket is one client connection. An idle socket has one goroutine, for reading.
type Socket struct {
	hub    *Hub
	userID uuid.UUID

	// Guarded by hub.mutex.
	isRegistered bool
	wearerIDs    []uuid.UUID

	mutex     sync.Mutex
	conn      *websocket.Conn
	heartbeat *time.Timer
	queue     [][]byte
	// isWriting is also true until Serve, so that earlier frames stay queued.
	isWriting bool
	isClosed  bool
}

// Serve starts exchanging frames on conn and returns at once.
func (s *Socket) Serve(conn *websocket.Conn, handleRequest RequestFunc) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.isClosed {
		_ = conn.Close()
		return
	}
	s.conn = conn
	s.heartbeat = time.AfterFunc(heartbeatInterval, s.sendHeartbeat)
	go s.writeQueuedFrames()
	go s.readFrames(handleRequest)
}

// Close unregisters the socket and closes its connection.
func (s *Socket) Close() {
	s.hub.mutex.Lock()
	defer s.hub.mutex.Unlock()
	s.hub.removeSocket(s)
}

func (s *Socket) closeConnection() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isClosed, s.queue = true, nil
	if s.conn != nil {
		s.heartbeat.Stop()
		_ = s.conn.Close()
	}
}

// readFrames handles requests one at a time, which keeps the messages of a client in order.
func (s *Socket) readFrames(handleRequest RequestFunc) {
	defer s.Close()
	extendDeadline := func(string) error { return s.conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.conn.SetReadLimit(maxFrameBytes)
	s.conn.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		_, data, err := s.conn.ReadMessage()
		if err != nil {
			return
		}
		ctx, cancel := context.WithTimeout(context.Background(), requestTimeout)
		requestID, result := handleRequest(ctx, s.userID, data)
		cancel()
		s.sendFrame(frame{Type: api.ServerFrameTypeRequestAck, ID: requestID, Payload: result})
	}
}

// sendHeartbeat sends a frame for the client, whose JavaScript cannot see pings, and a ping for the server.
func (s *Socket) sendHeartbeat() {
	s.sendHeartbeatFrame()
	if err := s.conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)); err != nil {
		s.Close()
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if !s.isClosed {
		s.heartbeat.Reset(heartbeatInterval)
	}
}

func (s *Socket) sendHeartbeatFrame() {
	s.sendFrame(frame{Type: api.ServerFrameTypeConnectionHeartbeat, Payload: api.Heartbeat{ServerTime: s.hub.clock.Now()}})
}

func (s *Socket) sendFrame(outgoing frame) {
	data, err := json.Marshal(outgoing)
	if err != nil {
		s.hub.logger.Error("encode frame", "frame_type", outgoing.Type, "error", err)
		return
	}
	s.enqueue(data)
}

// enqueue never blocks, so a slow client delays no other.
func (s *Socket) enqueue(data []byte) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	switch {
	case s.isClosed:
	case len(s.queue) >= maxQueuedFrames:
		s.isClosed = true
		go s.Close()
	default:
		s.queue = append(s.queue, data)
		if !s.isWriting {
			s.isWriting = true
			go s.writeQueuedFrames()
		}
	}
}

func (s *Socket) writeQueuedFrames() {
	for frames := s.takeQueuedFrames(); len(frames) > 0; frames = s.takeQueuedFrames() {
		for _, data := range frames {
			if s.conn.SetWriteDeadline(time.Now().Add(writeTimeout)) != nil || s.conn.WriteMessage(websocket.TextMessage, data) != nil {
				s.Close()
				return
			}
		}
	}
}

func (s *Socket) takeQueuedFrames() [][]byte {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	frames := s.queue
	s.queue, s.isWriting = nil, len(frames) > 0
	return frames
}
