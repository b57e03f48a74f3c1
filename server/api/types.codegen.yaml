package: api
output: internal/api/types.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # No route refers to the WebSocket frames, so pruning would drop them.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IMEI, UTC, FAQ]
