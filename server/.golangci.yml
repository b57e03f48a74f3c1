version: '2'
linters:
  default: standard
  enable: [bodyclose, errorlint, exhaustive, misspell, modernize, nilerr, revive, testifylint, unconvert, unparam, usestdlibvars]
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    revive:
      rules:
        - name: context-as-argument
        - name: error-return
        - name: error-strings
        - name: exported
        - name: indent-error-flow
        - name: package-comments
        - name: receiver-naming
        - name: unused-parameter
        - name: var-naming
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [kinbell.app/server]
run:
  allow-parallel-runners: true
