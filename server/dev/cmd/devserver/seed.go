package main

import (
	"context"
	"fmt"

	"kinbell.app/server/dev/seed"
)

const (
	seedStatusKey      = "seedStatus"
	seedStatusStarted  = "started"
	seedStatusFinished = "finished"
)

// seedOnce creates the sample circle in a database that never had it, and prints the test logins.
func (s *devServer) seedOnce(ctx context.Context) error {
	var status string
	if err := s.state.Load(ctx, seedStatusKey, &status); err != nil {
		return err
	}
	switch status {
	case "":
		if err := s.createSampleCircle(ctx); err != nil {
			return fmt.Errorf("create the sample circle: %w", err)
		}
	case seedStatusStarted:
		fmt.Println("The sample circle is incomplete, because its creation was interrupted. Drop the database to recreate it.")
	}
	fmt.Printf("Test logins, all with the password %s:\n", seed.Password)
	for _, account := range seed.Accounts {
		fmt.Printf("  %-20s %s, %s\n", account.Email, account.Name, account.Description)
	}
	return nil
}

func (s *devServer) createSampleCircle(ctx context.Context) error {
	if err := s.state.Save(ctx, seedStatusKey, seedStatusStarted); err != nil {
		return err
	}
	if err := seed.Run(ctx, seed.Server{App: s.app, Clock: s.clock, Gateway: s.gateway, Simulator: s.simulator}); err != nil {
		return err
	}
	// What the history caused, such as a push for a missed task, is sent now and left out of the lists.
	if err := s.AdvanceClock(ctx, 0); err != nil {
		return err
	}
	s.pushes.Clear()
	s.mails.Clear()
	s.commands.Clear()
	return s.state.Save(ctx, seedStatusKey, seedStatusFinished)
}
