version: '2'
overrides:
  go:
    rename: { imei: IMEI, watch_imei: WatchIMEI }
    overrides:
      - { db_type: uuid, go_type: github.com/google/uuid.UUID }
      - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
      - { db_type: timestamptz, go_type: time.Time }
      - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
      - { db_type: pg_catalog.timestamptz, go_type: time.Time }
      - { db_type: pg_catalog.timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
      - { db_type: date, go_type: time.Time }
      - { db_type: date, nullable: true, go_type: { import: time, type: Time, pointer: true } }
      - { db_type: pg_catalog.int4, go_type: int }
      - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
      - { db_type: integer, go_type: int }
      - { db_type: integer, nullable: true, go_type: { type: int, pointer: true } }

# The SQL files of each package generate its own <package>db package.
sql:
  - &package
    engine: postgresql
    schema: migrations
    queries: internal/access
    gen:
      go: &go
        out: internal/access/accessdb
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        emit_empty_slices: true
        omit_unused_structs: true
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        output_batch_file_name: batch.gen.go
  - { <<: *package, queries: internal/account, gen: { go: { <<: *go, out: internal/account/accountdb } } }
  - { <<: *package, queries: internal/alert, gen: { go: { <<: *go, out: internal/alert/alertdb } } }
  - { <<: *package, queries: internal/circle, gen: { go: { <<: *go, out: internal/circle/circledb } } }
  - { <<: *package, queries: internal/device, gen: { go: { <<: *go, out: internal/device/devicedb } } }
  - { <<: *package, queries: internal/invite, gen: { go: { <<: *go, out: internal/invite/invitedb } } }
  - { <<: *package, queries: internal/location, gen: { go: { <<: *go, out: internal/location/locationdb } } }
  - { <<: *package, queries: internal/message, gen: { go: { <<: *go, out: internal/message/messagedb } } }
  - { <<: *package, queries: internal/outbox, gen: { go: { <<: *go, out: internal/outbox/outboxdb } } }
  - { <<: *package, queries: internal/pairing, gen: { go: { <<: *go, out: internal/pairing/pairingdb } } }
  - { <<: *package, queries: internal/planner, gen: { go: { <<: *go, out: internal/planner/plannerdb } } }
  - { <<: *package, queries: internal/push, gen: { go: { <<: *go, out: internal/push/pushdb } } }
  - { <<: *package, queries: internal/ratelimit, gen: { go: { <<: *go, out: internal/ratelimit/ratelimitdb } } }
  - { <<: *package, queries: internal/realtime, gen: { go: { <<: *go, out: internal/realtime/realtimedb } } }
  - { <<: *package, queries: internal/telemetry, gen: { go: { <<: *go, out: internal/telemetry/telemetrydb } } }
  - { <<: *package, queries: internal/vitals, gen: { go: { <<: *go, out: internal/vitals/vitalsdb } } }
  - { <<: *package, queries: internal/wearer, gen: { go: { <<: *go, out: internal/wearer/wearerdb } } }
