version: '2'
linters:
  default: standard
  enable: [bodyclose, copyloopvar, errorlint, gocritic, misspell, nilerr, nolintlint, revive, unconvert, unparam, usestdlibvars]
  settings:
    nolintlint: { require-explanation: true, require-specific: true }
    misspell: { ignore-rules: [cancelled, cancelling] }
  exclusions:
    generated: strict
    presets: [std-error-handling]
    rules:
      # The OpenAPI contract documents each handler.
      - { path: internal/httpapi/, linters: [revive], text: 'exported method Handlers\.' }
formatters:
  enable: [gofmt]
run:
  allow-parallel-runners: true
