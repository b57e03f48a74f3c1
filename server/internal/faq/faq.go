// Package faq holds the frequently asked questions that the app shows.
package faq

import (
	_ "embed"
	"fmt"
	"sync"

	"go.yaml.in/yaml/v3"

	"kinbell.app/server/internal/api"
)

//go:embed faq.yaml
var source []byte

type section struct {
	Title   string
	Entries []api.FAQEntry
}

// ListEntries returns the entries of faq.yaml in file order. Callers share the slice.
var ListEntries = sync.OnceValues(func() ([]api.FAQEntry, error) {
	var sections []section
	if err := yaml.Unmarshal(source, &sections); err != nil {
		return nil, fmt.Errorf("parse faq.yaml: %w", err)
	}
	var entries []api.FAQEntry
	for _, section := range sections {
		for _, entry := range section.Entries {
			entry.Section, entry.Order = section.Title, len(entries)+1
			entries = append(entries, entry)
		}
	}
	return entries, nil
})
