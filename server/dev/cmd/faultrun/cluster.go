package main

import (
	"context"
	"fmt"
	"net/url"
	"sync/atomic"

	"kinbell.app/server/dev/loadtest"
)

const instanceCount = 2

// cluster is the instances, each behind a database proxy of its own.
type cluster struct {
	environment *loadtest.Environment
	proxies     []*databaseProxy
	// processes holds nil for an instance that is down, whose port may belong to another program.
	processes [instanceCount]atomic.Pointer[loadtest.Process]
}

func (c *cluster) start(ctx context.Context) error {
	for index := range instanceCount {
		proxy, err := startDatabaseProxy(c.environment.DB.Config().ConnConfig)
		if err != nil {
			return err
		}
		c.proxies = append(c.proxies, proxy)
		if err := c.startInstance(ctx, index); err != nil {
			return err
		}
	}
	return nil
}

func (c *cluster) startInstance(ctx context.Context, index int) error {
	databaseURL, err := url.Parse(c.environment.DatabaseURL)
	if err != nil {
		return fmt.Errorf("parse -database: %w", err)
	}
	databaseURL.Host = c.proxies[index].listener.Addr().String()
	process, err := c.environment.StartProcess(ctx,
		"DATABASE_URL="+databaseURL.String(), "DATABASE_MAX_CONNECTIONS=8", "DATABASE_MAX_ALERT_CONNECTIONS=4")
	c.processes[index].Store(process)
	return err
}

// getProcess returns the instance that any non-negative number selects, or nil while it is down.
func (c *cluster) getProcess(number int) *loadtest.Process {
	return c.processes[number%instanceCount].Load()
}

// killInstance fails if the instance has already exited, because no fault may make it crash.
func (c *cluster) killInstance(index int) error {
	process := c.processes[index].Swap(nil)
	if process == nil {
		return nil
	}
	if process.HasExited() {
		return fmt.Errorf("instance %d exited by itself, see %s", index, process.LogPath)
	}
	process.Kill()
	return nil
}

func (c *cluster) stop() {
	for index, proxy := range c.proxies {
		// checkInstancesRunning has reported an instance that exited.
		_ = c.killInstance(index)
		_ = proxy.listener.Close()
	}
}
