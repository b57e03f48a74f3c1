// Package server holds the directives of `go generate`, which rebuilds the code generated from
// api/openapi.yaml and from the SQL files.
package server

//go:generate go tool -modfile=tools/go.mod oapi-codegen -config api/types.codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/go.mod oapi-codegen -config api/server.codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/go.mod sqlc generate
