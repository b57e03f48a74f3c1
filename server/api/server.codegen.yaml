package: httpapi
output: internal/httpapi/server.gen.go
generate:
  std-http-server: true
  strict-server: true
additional-imports:
  - package: kinbell.app/server/internal/api
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IMEI, UTC, FAQ]
  # These operations need the raw request and are registered in routes.go.
  exclude-operation-ids: [openSocket, postWatchRecord, getMessageAudio]
