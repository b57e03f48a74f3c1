// Package api holds the data types of api/openapi.yaml. Domain packages return them directly.
package api

// AlertWithDetails is the Go type of the Alert schema. Embedding keeps AlertSummary reusable.
type AlertWithDetails struct {
	AlertSummary
	AlertDetails
}
