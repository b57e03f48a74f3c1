package main

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"kinbell.app/server/dev/fake"
	"kinbell.app/server/dev/simulator"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/mail"
)

const (
	maxEntryCount        = 40
	maxPayloadCharacters = 200
)

// GetActivity implements simulator.Controls.
func (s *devServer) GetActivity(ctx context.Context) (simulator.Activity, error) {
	// names maps each push token to its user, and each IMEI to its wearer.
	names := map[string]string{}
	var key, name string
	rows, _ := s.db.Query(ctx, `
		SELECT push_token, name FROM devices JOIN users ON users.id = user_id WHERE push_token IS NOT NULL
		UNION ALL SELECT watch_imei, name FROM wearers WHERE watch_imei IS NOT NULL`)
	_, err := pgx.ForEachRow(rows, []any{&key, &name}, func() error {
		names[key] = name
		return nil
	})
	return simulator.Activity{
		Pushes: listNewestEntries(s.pushes.List(), func(sent fake.Push) simulator.Entry {
			return simulator.Entry{Label: string(sent.Data.Type), Recipient: cmp.Or(names[sent.Token], "a removed device"), Title: sent.Title, Text: sent.Body}
		}),
		Mails: listNewestEntries(s.mails.List(), func(sent mail.Message) simulator.Entry {
			return simulator.Entry{Recipient: sent.To, Title: sent.Subject, Text: sent.Text}
		}),
		Commands: listNewestEntries(s.commands.List(), func(sent command.Command) simulator.Entry {
			// Payloads are plain data, whose encoding cannot fail.
			payload, _ := json.Marshal(sent.Payload)
			return simulator.Entry{Label: string(sent.Type), Recipient: cmp.Or(names[sent.IMEI], sent.IMEI), Text: fmt.Sprintf("%.*s", maxPayloadCharacters, payload)}
		}),
	}, err
}

func listNewestEntries[Item any](items []Item, convert func(Item) simulator.Entry) []simulator.Entry {
	var entries []simulator.Entry
	for _, item := range slices.Backward(items[max(0, len(items)-maxEntryCount):]) {
		entries = append(entries, convert(item))
	}
	return entries
}
