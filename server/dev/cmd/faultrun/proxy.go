package main

import (
	"context"
	"io"
	"net"
	"sync"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// databaseProxy forwards TCP connections to PostgreSQL until it is cut.
type databaseProxy struct {
	listener         net.Listener
	network, address string

	mutex sync.Mutex
	// connectionCtx closes all connections when it is done, and until restore also the new ones.
	connectionCtx     context.Context
	cancelConnections context.CancelFunc
}

func startDatabaseProxy(target *pgx.ConnConfig) (*databaseProxy, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	proxy := &databaseProxy{listener: listener}
	proxy.network, proxy.address = pgconn.NetworkAddress(target.Host, target.Port)
	proxy.restore()
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forward(client)
		}
	}()
	return proxy, nil
}

func (p *databaseProxy) cut() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cancelConnections()
}

func (p *databaseProxy) restore() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connectionCtx, p.cancelConnections = context.WithCancel(context.Background())
}

func (p *databaseProxy) forward(client net.Conn) {
	defer func() { _ = client.Close() }()
	p.mutex.Lock()
	ctx, closeConnection := context.WithCancel(p.connectionCtx)
	p.mutex.Unlock()
	defer closeConnection()
	server, err := (&net.Dialer{}).DialContext(ctx, p.network, p.address)
	if err != nil {
		return
	}
	defer func() { _ = server.Close() }()

	copyBytes := func(destination, source net.Conn) {
		defer closeConnection()
		_, _ = io.Copy(destination, source)
	}
	go copyBytes(server, client)
	go copyBytes(client, server)
	<-ctx.Done()
}
